import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { chosenState } from '../../../components/controls/Chip';
import { ChipRow } from '../../../components/controls/ChipGroup';
import { Field } from '../../../components/controls/Field';
import { Icon } from '../../../components/layout/Icon';
import { TextField } from '../../../components/controls/TextField';
import { hexColor } from '../../../domain/richText/richTable';
import { size, useColors } from '../../../theme';

const INKS = [
  ['black', '#000000'],
  ['grey', '#808080'],
  ['blue', '#1d4ed8'],
  ['green', '#15803d'],
  ['red', '#b91c1c'],
] as const;

type Props = { value: string; onChange: (color: string) => void };

export function BorderColorField({ value, onChange }: Props) {
  const { t } = useTranslation();
  const colors = useColors();
  const [typed, setTyped] = useState<string>();
  const [left, setLeft] = useState(false);
  return (
    <>
      <Field label={t('editor.borderColor')}>
        <ChipRow label={t('editor.borderColor')}>
          {INKS.map(([name, ink]) => (
            <Pressable
              key={name}
              role="button"
              aria-label={t(`editor.color.${name}`)}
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
