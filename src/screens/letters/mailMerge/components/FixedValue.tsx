import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ChipGroup } from '../../../../components/controls/ChipGroup';
import { TextField } from '../../../../components/controls/TextField';
import type { Language } from '../../../../domain/language';
import { labelOf } from '../../../../domain/letters/fields';
import {
  optionIn,
  switchIn,
  switchWord,
  type Input,
} from '../../../../domain/letters/fields/inputs';
import { kindOf } from '../../../../domain/letters/fields/knownFields';
import { space } from '../../../../theme';

type Props = { field: Input; language: Language; text: string; onChange: (text: string) => void };

/** The value that a field has in every letter. */
export function FixedValue({ field, language, text, onChange }: Props) {
  const { t } = useTranslation();
  const label = t('merge.textFor', { name: labelOf(field) });
  const isSwitch = field.kind === 'switch';
  const options = isSwitch ? [true, false].map(on => switchWord(on, language)) : field.options;
  return (
    <View style={styles.inset}>
      {options ? (
        <ChipGroup
          label={label}
          options={options.map(value => ({ value, label: value }))}
          value={isSwitch && text ? switchWord(!!switchIn(text), language) : optionIn(text, field)}
          onChange={onChange}
        />
      ) : (
        <TextField
          label={label}
          multiline={kindOf(field, language) === 'lines'}
          value={text}
          onChangeText={onChange}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  inset: { paddingHorizontal: space.md, paddingBottom: space.md },
});
