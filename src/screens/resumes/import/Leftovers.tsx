import { useTranslation } from 'react-i18next';
import { Chip } from '../../../components/controls/Chip';
import { ChipRow } from '../../../components/controls/ChipGroup';
import { defaultHeading } from '../../../documents/resume/wording';
import { toggled } from '../../../domain/resume/content';
import { joined, truncate } from '../../../domain/text';
import { LEFTOVER_REASONS, type Leftover } from '../../../importers/resume/importedResume';
import { useSetting } from '../../../redux/settings';
import { entryName } from './entryName';
import { Finding, Findings } from './Finding';
import type { ReviewProps } from './reviewProps';

const MAX_PLACE_LENGTH = 140;

/** What found no place, with the offer to keep it as text. */
export function Leftovers({ imported: { entries, leftovers }, decisions, onChange }: ReviewProps) {
  const { t } = useTranslation();
  const language = useSetting('uiLanguage');

  function partName({ part }: Leftover) {
    return part === 'personal' ? t('review.part.personal') : part && defaultHeading(part, language);
  }

  function finding(leftover: Leftover, index: number) {
    const entry = entries[leftover.entry ?? -1];
    const steps = [(entry && entryName(entry)) || partName(leftover), ...leftover.place];
    const place = truncate(joined(steps, ' › '), MAX_PLACE_LENGTH);
    const isKept = decisions.kept.includes(leftover);
    return (
      <Finding key={index} place={place} text={leftover.text}>
        {leftover.reason !== 'notFetched' && (
          <ChipRow label={place}>
            <Chip
              icon={isKept ? 'checkmark' : 'add'}
              label={t(entry ? 'review.keepInDescription' : 'review.keepInSummary')}
              selected={isKept}
              onPress={() => onChange({ ...decisions, kept: toggled(decisions.kept, leftover) })}
            />
          </ChipRow>
        )}
      </Finding>
    );
  }

  return LEFTOVER_REASONS.map(reason => (
    <Findings
      key={reason}
      kind="warning"
      message={t(`review.left.${reason}`)}
      items={leftovers.filter(leftover => leftover.reason === reason)}
    >
      {finding}
    </Findings>
  ));
}
