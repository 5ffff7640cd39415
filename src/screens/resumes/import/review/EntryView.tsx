import { partition } from 'es-toolkit/array';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../../../components/controls/IconButton';
import { Text } from '../../../../components/layout/Text';
import { specOf, type EntryField } from '../../../../domain/resume/sectionTable';
import { canSwap, swap } from '../../../../importers/resume/review/entryOperations';
import {
  fieldsAsText,
  fieldText,
  filledFields,
} from '../../../../importers/resume/review/fieldText';
import type { Doubt, Item } from '../../../../importers/resume/review/review';
import { space, useColors } from '../../../../theme';
import { DoubtView } from './DoubtView';
import { showEntryMenu } from './menus';
import { entryName, excerpt, labelOf } from './names';
import { Part } from './Panel';
import { Prose } from './Prose';
import type { ReviewProps } from './reviewProps';

type Props = ReviewProps & { item: Item; doubts: Doubt[] };

const LONGEST_VALUE = 400;

function Value({ label, text, strong }: { label: string; text: string; strong?: boolean }) {
  return (
    <View accessible style={styles.value}>
      <Text variant="meta" tone="quiet">
        {label}
      </Text>
      <Text variant={strong ? 'label' : 'body'}>{excerpt(text, LONGEST_VALUE) || '–'}</Text>
    </View>
  );
}

/** An entry as it will be stored. Each value has its label, so that one in the wrong field stands out. */
export function EntryView({ item, doubts, ...props }: Props) {
  const { t } = useTranslation();
  const { brandText, quiet } = useColors();
  const { review, onChange } = props;
  const { key, entry } = item;
  const { language } = review.resume;
  const name = entryName(entry, t);
  const isName = ({ name: field }: EntryField) => field === 'title' || field === 'organisation';
  const [filledNames, others] = partition(filledFields(entry), isName);
  const [period, details] = partition(others, ({ print }) => print === 'dates');
  const { layout, fields } = specOf(entry.section);
  // A job that lacks one of the two has likely been misread, so the gap shows.
  const names = layout === 'employers' ? fields.filter(isName) : filledNames;
  const textOf = (field: EntryField) => fieldText(entry, field, language);
  const description = entry.description && <Prose text={entry.description} />;
  return (
    <Part>
      <View style={styles.top}>
        <View style={styles.names}>
          {names.map(field => (
            <Value
              key={field.name}
              strong
              label={labelOf(field, t)}
              text={filledNames.includes(field) ? textOf(field) : ''}
            />
          ))}
          {names.length === 0 && description}
        </View>
        {canSwap(entry) && (
          <IconButton
            icon="swap-vertical"
            color={brandText}
            label={t('review.swapIn', { name })}
            onPress={() => onChange(swap(review, [key]))}
          />
        )}
        <IconButton
          icon="ellipsis-horizontal"
          color={quiet}
          label={t('common.actionsFor', { name })}
          onPress={() => showEntryMenu({ ...props, t }, item)}
        />
      </View>
      {others.length > 0 && (
        <View style={styles.details}>
          {period.length > 0 && (
            <Value label={t('review.dates')} text={fieldsAsText(entry, period, language)} />
          )}
          {details.map(field => (
            <Value key={field.name} label={labelOf(field, t)} text={textOf(field)} />
          ))}
        </View>
      )}
      {doubts.map((doubt, index) => (
        <DoubtView key={index} doubt={doubt} {...props} />
      ))}
      {names.length > 0 && description}
    </Part>
  );
}

const styles = StyleSheet.create({
  top: { flexDirection: 'row', alignItems: 'flex-start', marginRight: -12 },
  names: { flex: 1, gap: space.sm },
  details: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.lg, rowGap: space.sm },
  value: { maxWidth: '100%' },
});
