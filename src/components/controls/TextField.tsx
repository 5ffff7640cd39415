import { useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { fonts, MAX_FONT_SCALE, space, useColors } from '../../theme';
import { Field, useFieldBox, type FieldProps } from './Field';

export type TextFieldProps = FieldProps &
  TextInputProps & {
    ref?: Ref<TextInput>;
    /** A button inside the box, after the text. */
    trailing?: ReactNode;
  };

export function TextField({
  label,
  hint,
  error,
  accessory,
  trailing,
  onFocus,
  onBlur,
  style,
  ...input
}: TextFieldProps) {
  const colors = useColors();
  const [focused, setFocused] = useState(false);
  const box = useFieldBox({ focused, error });
  return (
    <Field label={label} hint={hint} error={error} accessory={accessory}>
      <View style={box}>
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.quiet}
          onFocus={event => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setFocused(false);
            onBlur?.(event);
          }}
          style={[
            inputStyle,
            styles.input,
            input.multiline && styles.lines,
            { color: colors.text },
            style,
          ]}
          {...input}
        />
        {trailing}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  bare: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    fontFamily: fonts.regular,
    fontSize: 14,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  input: { paddingHorizontal: space.md, paddingVertical: 12 },
  lines: { minHeight: 132, textAlignVertical: 'top' },
});

/** Text entry whose surrounding box shows the focus. */
export const inputStyle = styles.bare;
