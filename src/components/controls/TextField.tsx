import { useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { fonts, MAX_FONT_SCALE, space, useColors } from '../../theme';
import { useFinishing } from './finishing';
import { Field, useFieldBox, type FieldProps } from './Field';

export type TextFieldProps = FieldProps &
  TextInputProps & {
    ref?: Ref<TextInput>;
    /** A button inside the box, after the text. */
    trailing?: ReactNode;
    /** The user has left or confirmed the field. */
    onFinish?: () => void;
  };

export function TextField({
  label,
  hint,
  error,
  accessory,
  trailing,
  onFocus,
  onBlur,
  onChangeText,
  onSubmitEditing,
  onFinish,
  style,
  ...input
}: TextFieldProps) {
  const colors = useColors();
  const [focused, setFocused] = useState(false);
  const finishing = useFinishing(onFinish);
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
            finishing.begin();
            onFocus?.(event);
          }}
          onBlur={event => {
            setFocused(false);
            finishing.end(event);
            onBlur?.(event);
          }}
          onChangeText={text => {
            finishing.begin();
            onChangeText?.(text);
          }}
          onSubmitEditing={event => {
            finishing.end();
            onSubmitEditing?.(event);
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
