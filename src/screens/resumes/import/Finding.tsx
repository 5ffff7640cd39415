import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/controls/Button';
import { Notice } from '../../../components/feedback/Notice';
import { Batches } from '../../../components/layout/Batches';
import { Text } from '../../../components/layout/Text';
import { truncate } from '../../../domain/text';
import { radius, space, useColors } from '../../../theme';

const BATCH = 30;
const EXCERPT_LENGTH = 160;
/** Each press shows this many times more, so that no length of text stalls the screen. */
const GROWTH = 20;

type GroupProps<Item> = {
  kind: 'info' | 'warning';
  message: string;
  items: Item[];
  children: (item: Item, index: number) => ReactNode;
};

/** Findings of one kind, under the sentence that explains them. */
export function Findings<Item>({ kind, message, items, children }: GroupProps<Item>) {
  if (items.length === 0) return null;
  return (
    <View style={styles.group}>
      <Notice kind={kind} message={message} />
      <Batches items={items} size={BATCH}>
        {shown => shown.map(children)}
      </Batches>
    </View>
  );
}

type Props = { place: string; text: string; children?: ReactNode };

/** Where something stands, what it says, and the controls that decide on it. */
export function Finding({ place, text, children }: Props) {
  const { t } = useTranslation();
  const colors = useColors();
  const [length, setLength] = useState(EXCERPT_LENGTH);
  const shown = truncate(text, length);
  return (
    <View style={[styles.finding, { borderColor: colors.hairline }]}>
      <View accessible>
        <Text variant="label">{place}</Text>
        {text ? (
          <Text variant="meta" tone="quiet">
            {shown === text ? text : `${shown}…`}
          </Text>
        ) : null}
      </View>
      {shown !== text && (
        <Button
          kind="plain"
          label={t('review.readOn')}
          onPress={() => setLength(length * GROWTH)}
        />
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: space.sm },
  finding: { borderWidth: 1, borderRadius: radius.card, padding: 12, gap: space.sm },
});
