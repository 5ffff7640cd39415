import { partition } from 'es-toolkit/array';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';
import { ChipRow } from '../../../../components/controls/ChipGroup';
import { Text } from '../../../../components/layout/Text';
import { joined } from '../../../../domain/text';
import { fieldsAsText, filledFields } from '../../../../importers/resume/review/fieldText';
import type { Item } from '../../../../importers/resume/review/review';
import { radius, size, useColors } from '../../../../theme';
import { groupBy } from '../../../../utils/collections';
import { showEntryMenu } from './menus';
import { excerpt } from './names';
import { Part } from './Panel';
import type { ReviewProps } from './reviewProps';

function Tag({ item, ...props }: ReviewProps & { item: Item }) {
  const { t } = useTranslation();
  const { recessed } = useColors();
  const { entry } = item;
  // The person's own word prints in place of the level.
  const printed = filledFields(entry).filter(
    ({ name }) => name !== 'group' && !(name === 'level' && entry.levelText),
  );
  const [name, details] = partition(printed, field => field.name === 'title').map(fields =>
    excerpt(fieldsAsText(entry, fields, props.review.resume.language), 200),
  );
  return (
    <Pressable
      role="button"
      aria-label={joined([name, details], ', ')}
      onPress={() => showEntryMenu({ ...props, t }, item)}
      style={({ pressed }) => [
        styles.tag,
        { backgroundColor: recessed },
        pressed && styles.pressed,
      ]}
    >
      <Text>{name}</Text>
      {details ? (
        <Text variant="meta" tone="quietOnFill">
          {details}
        </Text>
      ) : null}
    </Pressable>
  );
}

/** Skills, languages and interests, by their groups. A press opens an entry's menu. */
export function NameTags({
  items,
  label,
  ...props
}: ReviewProps & { items: Item[]; label: string }) {
  return [...groupBy(items, ({ entry }) => entry.group ?? '')].map(([group, own]) => (
    <Part key={group}>
      {group ? <Text variant="label">{group}</Text> : null}
      <ChipRow label={group || label}>
        {own.map(item => (
          <Tag key={item.key} item={item} {...props} />
        ))}
      </ChipRow>
    </Part>
  ));
}

const styles = StyleSheet.create({
  tag: {
    minHeight: size.touch,
    minWidth: size.touch,
    maxWidth: '100%',
    justifyContent: 'center',
    borderRadius: radius.card,
    paddingHorizontal: 12,
    paddingVertical: 6,
  },
  pressed: { opacity: 0.6 },
});
