import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { chosenState } from '../../components/controls/Chip';
import { ChipRow } from '../../components/controls/ChipGroup';
import { Field } from '../../components/controls/Field';
import { Icon } from '../../components/layout/Icon';
import { TextField } from '../../components/controls/TextField';
import { hexColor } from '../../domain/richText/richTable';
import { size, useColors } from '../../theme';

type Props = {
  label: string;
  inks: { name: string; ink: string }[];
  /** `#rrggbb`. */
  value: string;
  /** Stands under the colour's code. */
  hint?: string;
  onChange: (color: string) => void;
};

/** A few colours to press, and the code of any other. */
export function ColorField({ label, inks, value, hint, onChange }: Props) {
  const { t } = useTranslation();
  const colors = useColors();
  const [typed, setTyped] = useState<string>();
  const [left, setLeft] = useState(false);
  // A change from elsewhere, such as Reset, replaces what was typed.
  const [known, setKnown] = useState(value);
  if (known !== value) {
    setKnown(value);
    if (hexColor(typed) !== value) setTyped(undefined);
  }
  return (
    <>
      <Field label={label}>
        <ChipRow label={label}>
          {inks.map(({ name, ink }) => (
            <Pressable
              key={name}
              role="button"
              aria-label={name}
              {...chosenState(ink === value)}
              onPress={() => {
                setTyped(undefined);
                onChange(ink);
              }}
              style={({ pressed }) => pressed && styles.pressed}
            >
              <View style={[styles.swatch, { backgroundColor: ink, borderColor: colors.quiet }]}>
                {ink === value && <Icon name="checkmark" color={colors.onBrand} />}
              </View>
            </Pressable>
          ))}
        </ChipRow>
      </Field>
      <TextField
        label={t('editor.colorCode')}
        value={typed ?? value}
        hint={hint}
        error={left && !hexColor(typed ?? value) ? t('editor.colorInvalid') : undefined}
        onChangeText={text => {
          const color = hexColor(text);
          setTyped(text);
          if (color) onChange(color);
        }}
        onFocus={() => setLeft(false)}
        onBlur={() => setLeft(true)}
        autoCapitalize="none"
        autoCorrect={false}
      />
    </>
  );
}

const styles = StyleSheet.create({
  swatch: {
    width: size.touch,
    height: size.touch,
    borderRadius: size.touch / 2,
    borderWidth: 1,
    alignItems: 'center',
    justifyContent: 'center',
  },
  pressed: { opacity: 0.7 },
});
