import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../../../components/controls/Chip';
import { Batches } from '../../../../components/layout/Batches';
import { Text } from '../../../../components/layout/Text';
import { richTextOf } from '../../../../domain/richText/richText';
import { joined } from '../../../../domain/text';
import { entryAt, type Unplaced } from '../../../../importers/resume/review/review';
import { space, useColors } from '../../../../theme';
import { entryName, excerpt } from './names';
import { Panel, Part } from './Panel';
import { Prose } from './Prose';
import type { ReviewProps } from './reviewProps';
import { placeText } from './targets';

const BATCH = { first: 3, more: 30 };

/** What found no place, with the offer to give it one. */
export function UnplacedCard(props: ReviewProps) {
  const { t } = useTranslation();
  const color = useColors().status.interview.text;
  const { review } = props;
  if (review.unplaced.length === 0) return null;

  function originOf({ entry: key, part, place }: Unplaced) {
    const entry = entryAt(review, key);
    const partName = part === 'personal' ? t('review.part.personal') : part && t(`section.${part}`);
    return excerpt(joined([entry ? entryName(entry, t) : partName, ...place], ' › '));
  }

  const draw = (text: Unplaced, index: number) => (
    <Part key={index}>
      <View style={styles.row}>
        <View style={styles.texts}>
          <Prose text={richTextOf(text.text)} />
          <Text variant="meta" tone="quiet">
            {joined(
              [originOf(text), text.reason === 'noPlace' ? '' : t(`review.left.${text.reason}`)],
              ' · ',
            )}
          </Text>
        </View>
        {text.reason !== 'notFetched' && (
          <Chip
            label={t('review.place')}
            name={t('review.placeText', { text: excerpt(text.text) })}
            onPress={() => void placeText({ ...props, t }, text)}
          />
        )}
      </View>
    </Part>
  );

  return (
    <Panel
      icon="file-tray-outline"
      color={color}
      title={t('review.unplaced')}
      detail={t('review.unplacedHint')}
    >
      <Batches items={review.unplaced} size={BATCH.first} step={BATCH.more}>
        {shown => shown.map(draw)}
      </Batches>
    </Panel>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
  texts: { flexGrow: 1, flexBasis: 170, gap: 2 },
});
