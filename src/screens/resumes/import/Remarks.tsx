import { useTranslation } from 'react-i18next';
import { ChipGroup } from '../../../components/controls/ChipGroup';
import { printedDate } from '../../../documents/resume/dates';
import { levelName } from '../../../documents/resume/sectionOutline';
import { WORDING } from '../../../documents/resume/wording';
import { REMARK_KINDS, type Reading, type Remark } from '../../../importers/resume/importedResume';
import { entryName } from './entryName';
import { Finding, Findings } from './Finding';
import type { ReviewProps } from './reviewProps';

/** The reader's guesses, each with its other readings. */
export function Remarks({ imported: { entries, remarks }, decisions, onChange }: ReviewProps) {
  const { t } = useTranslation();
  const { language, readings } = decisions;

  function labelOf(reading: Reading) {
    if (reading.name === 'date') return printedDate(reading.date, language);
    if (reading.name !== 'standardWord') return t(`review.reading.${reading.name}`);
    const { employmentType } = reading.values;
    const words = WORDING[language];
    return employmentType ? words.employment[employmentType] : levelName(reading.values, words);
  }

  function finding(remark: Remark, index: number) {
    const entry = entries[remark.entries[0] ?? -1];
    const group = remark.entries.length > 1 ? entry?.group : undefined;
    const place = entry
      ? group || entryName(entry) || t('common.untitled')
      : t('review.part.personal');
    return (
      <Finding
        key={index}
        place={place}
        text={remark.written || printedDate(entry?.startDate, language)}
      >
        <ChipGroup
          label={place}
          options={remark.readings.map((reading, value) => ({ value, label: labelOf(reading) }))}
          value={Math.max(
            0,
            remark.readings.findIndex(reading => reading === readings.get(remark)),
          )}
          onChange={chosen => {
            const reading = remark.readings[chosen];
            if (reading)
              onChange({ ...decisions, readings: new Map(readings).set(remark, reading) });
          }}
        />
      </Finding>
    );
  }

  return REMARK_KINDS.map(kind => (
    <Findings
      key={kind}
      kind="info"
      message={t(`review.remark.${kind}`)}
      items={remarks.filter(remark => remark.kind === kind)}
    >
      {finding}
    </Findings>
  ));
}
