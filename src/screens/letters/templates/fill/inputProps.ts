import type { Ref } from 'react';
import { Platform, type TextInput, type TextInputProps } from 'react-native';
import type { Input } from '../../../../domain/letters/fields/inputs';
import type { KnownName } from '../../../../domain/letters/fields/knownFields';
import type { Answers } from './useAnswers';

export interface InputProps {
  field: Input;
  answers: Answers;
  /** Moves on to the next field. */
  onNext: () => void;
  ref: Ref<TextInput>;
}

export const KEYPADS: Partial<Record<KnownName, TextInputProps>> = {
  sender_email: { inputMode: 'email', autoCapitalize: 'none', autoComplete: 'email' },
  sender_phone: { inputMode: 'tel', autoComplete: 'tel' },
  sender_name: { autoCapitalize: 'words', autoComplete: 'name' },
};

/** Digits, both decimal marks and a minus, which the decimal pad of iOS lacks. */
export const NUMBER_KEYPAD: TextInputProps = {
  autoCorrect: false,
  keyboardType: Platform.select({
    ios: 'numbers-and-punctuation',
    android: 'numeric',
    default: 'decimal-pad',
  }),
};
