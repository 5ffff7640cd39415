import { useDeferredValue } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SketchLine } from '../../../../domain/letters/templateSketch';
import { light, useColors } from '../../../../theme';

const TEXT_WIDTH = 44;

/** A first page as bars. Paper is white in both colour schemes, so its inks are the light ones. */
export function Thumbnail({ sketch }: { sketch: SketchLine[] }) {
  const colors = useColors();
  // The bars are most of a card's views, so they follow once its name is on screen.
  const lines = useDeferredValue(sketch, []);
  return (
    <View
      aria-hidden
      style={[styles.page, { backgroundColor: colors.paper, borderColor: colors.hairline }]}
    >
      {lines.map(({ kind, left, width, spaced }, index) => (
        <View
          key={index}
          style={[
            styles[kind],
            spaced && styles.spaced,
            { marginLeft: left * TEXT_WIDTH, width: width * TEXT_WIDTH },
          ]}
        />
      ))}
    </View>
  );
}

const bar = { height: 1.5, marginTop: 1.5, borderRadius: 1 };

const styles = StyleSheet.create({
  page: {
    width: TEXT_WIDTH + 16,
    height: 84,
    paddingHorizontal: 7,
    paddingTop: 4,
    borderWidth: 1,
    borderRadius: 4,
    overflow: 'hidden',
  },
  text: { ...bar, backgroundColor: light.quiet, opacity: 0.5 },
  field: { ...bar, backgroundColor: light.brand, opacity: 0.65 },
  strong: { ...bar, height: 2.5, backgroundColor: light.text },
  row: { height: 4, borderWidth: 0.5, borderColor: light.quiet, opacity: 0.5 },
  spaced: { marginTop: 3.5 },
});
