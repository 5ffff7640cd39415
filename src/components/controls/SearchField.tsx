import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { MAX_FONT_SCALE, radius, size, space, useColors } from '../../theme';
import { useFieldBox } from './Field';
import { Icon } from '../layout/Icon';
import { IconButton } from './IconButton';
import { inputStyle } from './TextField';

type Props = { label: string; value: string; onChange: (text: string) => void };

export function SearchField({ label, value, onChange }: Props) {
  const { t } = useTranslation();
  const colors = useColors();
  const [focused, setFocused] = useState(false);
  return (
    <View style={[useFieldBox({ focused }), styles.box]}>
      <Icon name="search" size={18} color={colors.quiet} />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={colors.quiet}
        value={value}
        onChangeText={onChange}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        autoCorrect={false}
        autoCapitalize="none"
        enterKeyHint="search"
        style={[inputStyle, { color: colors.text }]}
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          label={t('common.clear')}
          color={colors.quiet}
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: size.touch + 2,
    borderRadius: radius.search,
    paddingLeft: 12,
    gap: space.sm,
  },
});
