import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ChipGroup } from '../../../../components/controls/ChipGroup';
import { Icon } from '../../../../components/layout/Icon';
import { Text } from '../../../../components/layout/Text';
import { printedDate } from '../../../../documents/resume/dates';
import { levelName } from '../../../../documents/resume/sectionOutline';
import { WORDING } from '../../../../documents/resume/wording';
import type { Reading } from '../../../../importers/resume/importedResume';
import { chooseReading, type Doubt } from '../../../../importers/resume/review/review';
import { radius, space, useColors } from '../../../../theme';
import { excerpt } from './names';
import type { ReviewProps } from './reviewProps';

/** At full strength a badge's colour is too loud for a whole box. */
const TRANSLUCENT = '66';

/** A guess of the reader, with its other readings. It stays marked until one is chosen. */
export function DoubtView({ doubt, review, onChange }: ReviewProps & { doubt: Doubt }) {
  const { t } = useTranslation();
  const { text, fill } = useColors().status[doubt.settled ? 'draft' : 'interview'];
  const { language } = review.resume;
  const message = t(`review.remark.${doubt.kind}`);

  function labelOf(reading: Reading) {
    if (reading.name === 'date') return printedDate(reading.date, language);
    if (reading.name !== 'standardWord') return t(`review.reading.${reading.name}`);
    const { employmentType } = reading.values;
    const words = WORDING[language];
    return employmentType ? words.employment[employmentType] : levelName(reading.values, words);
  }

  return (
    <View style={[styles.doubt, { backgroundColor: fill + TRANSLUCENT, borderColor: fill }]}>
      <View style={styles.message}>
        <Icon name={doubt.settled ? 'checkmark-circle' : 'help-circle'} size={18} color={text} />
        <View accessible style={styles.fill}>
          <Text variant="badge" style={{ color: text }}>
            {message}
          </Text>
          {doubt.written ? (
            <Text variant="meta" style={{ color: text }}>
              {excerpt(doubt.written)}
            </Text>
          ) : null}
        </View>
      </View>
      <ChipGroup
        compact
        label={message}
        options={doubt.readings.map((reading, value) => ({ value, label: labelOf(reading) }))}
        value={doubt.chosen}
        onChange={chosen => onChange(chooseReading(review, doubt, chosen))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  doubt: { borderWidth: 1, borderRadius: radius.card, padding: 12, gap: space.sm },
  message: { flexDirection: 'row', gap: space.sm },
  fill: { flex: 1, gap: 2 },
});
