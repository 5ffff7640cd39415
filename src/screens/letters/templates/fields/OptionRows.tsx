import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../../components/controls/Button';
import { IconButton } from '../../../../components/controls/IconButton';
import { TextField } from '../../../../components/controls/TextField';
import { Text } from '../../../../components/layout/Text';
import type { OptionEdit } from '../../../../domain/letters/fields/fieldEdit';
import { space, useColors } from '../../../../theme';

type Props = {
  options: OptionEdit[];
  /** Whether one place in the text is being worded. */
  atPlace: boolean;
  error: string | undefined;
  onChange: (options: OptionEdit[]) => void;
};

/** A choice's options, each beside the words that it prints. */
export function OptionRows({ options, atPlace, error, onChange }: Props) {
  const { t } = useTranslation();
  const colors = useColors();
  const change = (at: number, patch: Partial<OptionEdit>) =>
    onChange(options.map((option, index) => (index === at ? { ...option, ...patch } : option)));
  return (
    <>
      {options.map(({ name, wording }, index) => {
        const number = index + 1;
        return (
          <View key={index} style={styles.row}>
            <View style={styles.input}>
              <TextField
                label={t('fields.option', { number })}
                value={name}
                maxLength={80}
                autoCapitalize="none"
                onChangeText={text => change(index, { name: text })}
              />
            </View>
            {atPlace && (
              <View style={styles.input}>
                <TextField
                  label={t('fields.wording')}
                  aria-label={t('fields.wordingOf', { number })}
                  value={wording ?? name}
                  placeholder={name && t('fields.nothing')}
                  autoCapitalize="none"
                  selectTextOnFocus
                  onChangeText={text => change(index, { wording: text })}
                />
              </View>
            )}
            {options.length > 2 && (
              <IconButton
                icon="trash-outline"
                label={t('fields.removeOption', { number })}
                color={colors.quiet}
                onPress={() => onChange(options.filter((_, other) => other !== index))}
              />
            )}
          </View>
        );
      })}
      <Text variant="meta" role={error ? 'alert' : undefined} tone={error ? 'error' : 'quiet'}>
        {error ?? t('fields.wordingHint')}
      </Text>
      <Button
        kind="tinted"
        icon="add"
        label={t('fields.addOption')}
        onPress={() => onChange([...options, { name: '' }])}
      />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: space.sm },
  input: { flex: 1 },
});
