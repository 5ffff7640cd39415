import { xor } from 'es-toolkit/array';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../../components/layout/Text';
import type { Place } from '../../../importers/letter/places';
import { fonts, radius, space, useColors } from '../../../theme';
import { TickList } from './TickList';

function Excerpt({ place: { before, text, after } }: { place: Place }) {
  return (
    <Text aria-live="polite" tone="quietOnFill">
      {before}
      <Text style={styles.found}>{text}</Text>
      {after}
    </Text>
  );
}

type Props = {
  places: Place[];
  /** Indexes into `places`. */
  unticked: number[];
  onChange: (unticked: number[]) => void;
};

/** The places of a text among the words around them. Where there are several, each has a tick. */
export function Places({ places, unticked, onChange }: Props) {
  const colors = useColors();
  const [only, second] = places;
  if (only && !second) {
    return (
      <View style={[styles.single, { backgroundColor: colors.recessed }]}>
        <Excerpt place={only} />
      </View>
    );
  }
  const rows = places.map((place, index) => ({
    label: place.before + place.text + place.after,
    shown: <Excerpt place={place} />,
    detail: place.row,
    checked: !unticked.includes(index),
    onPress: () => onChange(xor(unticked, [index])),
  }));
  return <TickList rows={rows} />;
}

export const ticked = (places: Place[], unticked: number[]) =>
  places.filter((_, index) => !unticked.includes(index));

const styles = StyleSheet.create({
  single: { minHeight: 72, justifyContent: 'center', padding: space.md, borderRadius: radius.card },
  found: { fontFamily: fonts.bold },
});
