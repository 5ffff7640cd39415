import { StyleSheet, Text as NativeText, type TextProps } from 'react-native';
import { MAX_FONT_SCALE, textStyles, useColors } from '../../theme';

export type Tone = 'text' | 'quiet' | 'quietOnFill' | 'brandText' | 'onBrand' | 'error';

type Props = TextProps & { variant?: keyof typeof textStyles; tone?: Tone };

export function Text({ variant = 'body', tone = 'text', style, ...rest }: Props) {
  const colors = useColors();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[styles.text, textStyles[variant], { color: colors[tone] }, style]}
      {...rest}
    />
  );
}

// In a row, a browser would otherwise keep text as wide as its longest word.
const styles = StyleSheet.create({ text: { minWidth: 0 } });
