import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ChipGroup } from '../../../../components/controls/ChipGroup';
import { Field } from '../../../../components/controls/Field';
import { TextField } from '../../../../components/controls/TextField';
import { Card } from '../../../../components/layout/Card';
import { Text } from '../../../../components/layout/Text';
import { labelOf } from '../../../../domain/letters/fields';
import {
  answerFor,
  spokenWord,
  type AddressForm,
} from '../../../../domain/letters/fields/addressForms';
import { formOf, likelySurname } from '../../../../domain/letters/fields/greeting';
import {
  addresseeOf,
  greetingKey,
  type GreetingPart,
} from '../../../../domain/letters/fields/inputs';
import { space } from '../../../../theme';
import type { InputProps } from './inputProps';

/** The greeting as it will print, above the few answers that it is made from. */
export function GreetingInput({ field, answers }: InputProps) {
  const { t } = useTranslation();
  const { fields, values, language } = answers;
  const addressee = addresseeOf(field, fields, values, language);
  const form = formOf(addressee, language);
  const label = labelOf(field);
  const options = [
    ...(['female', 'male', 'family'] as const).flatMap(value => {
      const word = spokenWord(value, language);
      return word ? { value, label: word } : [];
    }),
    { value: 'person', label: t('fill.greeting.person') },
    { value: 'nobody', label: t('fill.greeting.nobody') },
  ] as const;
  const answer = (part: GreetingPart, value: string) =>
    answers.answer(greetingKey(field, part), value);

  function choose(chosen: AddressForm) {
    answer('form', answerFor(chosen, language));
    if (!addressee.name && chosen !== 'person' && chosen !== 'nobody')
      answer('name', likelySurname(addressee.contact ?? '', language));
  }

  const input = (part: Exclude<GreetingPart, 'form'>) => (
    <TextField
      label={t(`fill.greeting.${part}`)}
      value={addressee[part] ?? ''}
      autoCapitalize="words"
      autoCorrect={false}
      onChangeText={value => answer(part, value)}
    />
  );
  const named =
    form !== 'nobody' && !!(form ?? (addressee.name || addressee.title || addressee.first));
  return (
    <Field label={label} hint={field.hint} error={answers.errors.get(field.name)}>
      <Card style={styles.card}>
        <Text aria-live="polite">{answers.texts.get(field.name)}</Text>
        <ChipGroup<AddressForm>
          compact
          label={label}
          options={options}
          value={form}
          onChange={choose}
          onClear={() => answer('form', '')}
        />
        {named && (form ?? 'person') === 'person' && input('first')}
        {named && (
          <View style={styles.line}>
            <View style={styles.title}>{input('title')}</View>
            <View style={styles.name}>{input('name')}</View>
          </View>
        )}
      </Card>
    </Field>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm },
  line: { flexDirection: 'row', alignItems: 'flex-end', gap: space.sm },
  title: { flex: 1 },
  name: { flex: 2 },
});
