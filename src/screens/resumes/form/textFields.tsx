import { dequal } from 'dequal';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInputProps } from 'react-native';
import { TextField, type TextFieldProps } from '../../../components/controls/TextField';
import { splitList } from '../../../domain/resume/typedList';
import { doubtAbout, KEYBOARDS, narrowed } from './fieldSpec';

export type LineProps<Value> = Omit<TextFieldProps, 'value' | 'onChange'> & {
  value: Value | undefined;
  onChange: (value: Value) => void;
};

/** The return key moves on, or closes the keyboard after the last field. An input method's own Enter never submits. */
export function nextKey(onNext: (() => void) | undefined) {
  return (
    onNext
      ? { enterKeyHint: 'next', submitBehavior: 'submit', onSubmitEditing: onNext }
      : { enterKeyHint: 'done' }
  ) satisfies TextInputProps;
}

export function LineField({
  value = '',
  onChange,
  keyboard = 'sentence',
  error,
  ...input
}: LineProps<string> & { keyboard?: keyof typeof KEYBOARDS }) {
  const { t } = useTranslation();
  const [typing, setTyping] = useState(false);
  const doubt = typing ? undefined : doubtAbout(value, keyboard);
  return (
    <TextField
      {...KEYBOARDS[keyboard]}
      {...input}
      value={value}
      error={error ?? (doubt && t(doubt))}
      onChangeText={text => {
        setTyping(true);
        onChange(text);
      }}
      onBlur={() => {
        setTyping(false);
        const tidy = narrowed(value, keyboard);
        if (typing && tidy !== value) onChange(tidy);
      }}
    />
  );
}

/** Items on one line. The text is never rewritten while it is typed, which would break an input method. */
export function ListField({ value = [], onChange, ...input }: LineProps<string[]>) {
  const [typed, setTyped] = useState('');
  return (
    <TextField
      {...KEYBOARDS.name}
      {...input}
      value={dequal(splitList(typed), value) ? typed : value.join(', ')}
      onChangeText={text => {
        setTyped(text);
        onChange(splitList(text));
      }}
    />
  );
}
