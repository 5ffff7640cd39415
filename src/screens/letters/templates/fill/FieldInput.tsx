import type { ComponentType } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ChipField } from '../../../../components/controls/ChipField';
import { Row } from '../../../../components/controls/Row';
import { TextField } from '../../../../components/controls/TextField';
import { labelOf, type FieldKind } from '../../../../domain/letters/fields';
import { optionIn, switchIn, switchWord } from '../../../../domain/letters/fields/inputs';
import { kindOf, meaningOf } from '../../../../domain/letters/fields/knownFields';
import { joined } from '../../../../domain/text';
import { DateField } from '../../../shared/DateField';
import { GreetingInput } from './GreetingInput';
import { KEYPADS, NUMBER_KEYPAD, type InputProps } from './inputProps';

/** What every typed field has. An empty one shows what will print, or else its example. */
function useTyping({ field, answers, onNext, ref }: InputProps) {
  const { t } = useTranslation();
  const { name, fallback, hint } = field;
  const example = field.example && t('fill.example', { text: field.example });
  const optional = !answers.missing.some(other => other.name === name);
  return {
    box: {
      ref,
      label: labelOf(field),
      value: answers.values.get(name) ?? '',
      error: answers.errors.get(name),
      placeholder: fallback ?? example ?? (optional ? t('fill.optional') : undefined),
      hint: joined([hint, fallback && example], ' ') || undefined,
    },
    next: { enterKeyHint: 'next', submitBehavior: 'submit', onSubmitEditing: onNext } as const,
    change: (value = '') => answers.answer(name, value),
  };
}

function TextInput(props: InputProps) {
  const { box, next, change } = useTyping(props);
  const { language } = props.answers;
  const meaning = meaningOf(props.field, language);
  // An address that filled itself keeps its lines in a field of any kind.
  if (kindOf(props.field, language) === 'lines' || box.value.includes('\n'))
    return <TextField {...box} multiline onChangeText={change} style={styles.lines} />;
  return <TextField {...box} {...next} {...(meaning && KEYPADS[meaning])} onChangeText={change} />;
}

function DateInput(props: InputProps) {
  const { t } = useTranslation();
  const { box, next, change } = useTyping(props);
  const { name, days, hint } = props.field;
  const following = days !== undefined && {
    placeholder: props.answers.texts.get(name),
    hint: hint ?? t('fill.daysAfter', { count: days }),
  };
  return <DateField {...box} {...next} {...following} dayOnly onChange={change} />;
}

function MoneyInput(props: InputProps) {
  const { box, next, change } = useTyping(props);
  const hint = props.answers.texts.get(props.field.name) || box.hint;
  return <TextField {...box} {...next} {...NUMBER_KEYPAD} hint={hint} onChangeText={change} />;
}

function ChoiceInput({ field, answers }: InputProps) {
  const { name, options = [], fallback = '' } = field;
  return (
    <ChipField
      label={labelOf(field)}
      hint={field.hint}
      options={options.map(option => ({ value: option, label: option }))}
      value={optionIn(answers.values.get(name) || fallback, field)}
      onChange={option => answers.answer(name, option)}
      onClear={() => answers.answer(name, '')}
    />
  );
}

function SwitchInput({ field, answers }: InputProps) {
  const on = !!switchIn(answers.values.get(field.name) ?? '');
  return (
    <Row
      label={labelOf(field)}
      detail={field.hint}
      checked={on}
      onPress={() => answers.answer(field.name, switchWord(!on, answers.language))}
    />
  );
}

/** Any other kind is typed as text. */
const INPUTS: Partial<Record<FieldKind, ComponentType<InputProps>>> = {
  date: DateInput,
  money: MoneyInput,
  choice: ChoiceInput,
  switch: SwitchInput,
  greeting: GreetingInput,
};

export function FieldInput(props: InputProps) {
  const Input = INPUTS[kindOf(props.field, props.answers.language)] ?? TextInput;
  return <Input {...props} />;
}

const styles = StyleSheet.create({ lines: { minHeight: 88 } });
