import type { ParseKeys } from 'i18next';
import { Platform, type TextInputProps } from 'react-native';
import { safeHref } from '../../../domain/links';
import { isEmail } from '../../../domain/resume/advice';
import type { FormField, Keyboard } from '../../../domain/resume/sectionTable/spec';

type Autofill = TextInputProps['autoComplete'] | 'city' | 'region';

/** One row of a form's table. */
export type FieldSpec<Values> = FormField<Values, ParseKeys> & { autofill?: Autofill };

const VERBATIM = { autoCapitalize: 'none', autoCorrect: false } as const;

export const KEYBOARDS = {
  sentence: { autoCapitalize: 'sentences' },
  name: { autoCapitalize: 'words', autoCorrect: false },
  code: { autoCapitalize: 'characters', autoCorrect: false },
  postcode: { autoCapitalize: 'characters', autoCorrect: false },
  identifier: VERBATIM,
  email: { ...VERBATIM, inputMode: 'email' },
  phone: { ...VERBATIM, inputMode: 'tel' },
  url: { ...VERBATIM, inputMode: 'url' },
} as const satisfies Record<Keyboard, TextInputProps>;

// React Native has no name for these two that all platforms know.
const PLACES = {
  city: { android: 'postal-address-locality', ios: 'addressCity', web: 'address-level2' },
  region: { android: 'postal-address-region', ios: 'addressState', web: 'address-level1' },
} as const;

export function autofillProps(
  autofill: Autofill = 'off',
): Pick<TextInputProps, 'autoComplete' | 'textContentType'> {
  if (autofill !== 'city' && autofill !== 'region') return { autoComplete: autofill };
  const { android, ios, web } = PLACES[autofill];
  return {
    autoComplete: (Platform.OS === 'web' ? web : android) as typeof android,
    textContentType: ios,
  };
}

/** An input method left on types full-width letters and digits, which no mail program or phone accepts. */
export function narrowed(text: string, keyboard: keyof typeof KEYBOARDS): string {
  if (!['identifier', 'email', 'phone', 'url', 'postcode'].includes(keyboard)) return text;
  return text
    .replace(/[！-～]/g, wide => wide.normalize('NFKC'))
    .replace(/(\d)[ー−](?=\d)/g, '$1-')
    .trim();
}

/** A likely slip that still saves and prints, because the user may know better. */
export function doubtAbout(text: string, keyboard?: keyof typeof KEYBOARDS) {
  if (!text.trim()) return undefined;
  if (keyboard === 'email' && !isEmail(text)) return 'resume.doubt.email';
  if (keyboard === 'url' && !safeHref(text)) return 'resume.doubt.url';
  return undefined;
}
