import { LANGUAGES, type Language } from '../../language';
import { fold } from '../../text';

/** `person` is a named person of no stated gender, `nobody` a company or an office. */
export const ADDRESS_FORMS = ['female', 'male', 'family', 'nobody', 'person'] as const;
export type AddressForm = (typeof ADDRESS_FORMS)[number];

/** The words that stand beside a name, in the order of `ADDRESS_FORMS`. The first is the usual one. */
const SPOKEN: Record<Language, string> = {
  en: 'Ms.,Mrs.,Miss|Mr.|Family||Mx.',
  de: 'Frau,Fr.|Herr,Herrn,Hr.|Familie,Fam.|Firma,Fa.|',
  es: 'Sra.,Señora,Srta.,Doña|Sr.,Señor|Familia||',
  fr: 'Madame,Mme,Mlle|Monsieur,M.|Famille||',
  ja: '||ご家族||',
  pt: 'Sra.,Senhora,Srta.|Sr.,Senhor|Família||',
  zh: '女士,小姐|先生|全家||',
};

/** What else a list's column may hold. In Spanish, M can be either of the two. */
const LISTED =
  'f,w,female,woman,weiblich,mujer,femenino,femme,feminino,mulher,女,女性|m,male,man,männlich,hombre,masculino,homme,homem,男,男性|家族,家庭|–,company,empresa,société,法人,公司,御中|d,x,divers,diverse,neutral,other,none,non-binary,様,殿';

const keyOf = (word: string) => fold(word).replace(/[.\s]/g, '');

const wordsOf = (list: string, form: AddressForm) =>
  list.split('|')[ADDRESS_FORMS.indexOf(form)]?.split(',').filter(Boolean) ?? [];

const tableOf = (list: string) =>
  new Map(
    ADDRESS_FORMS.flatMap(form => wordsOf(list, form).map(word => [keyOf(word), form] as const)),
  );

const SPOKEN_FORMS = new Map(LANGUAGES.map(language => [language, tableOf(SPOKEN[language])]));
const ANY_FORM = new Map([...SPOKEN_FORMS.values(), tableOf(LISTED)].flatMap(table => [...table]));

/** A word that may stand beside a name in this language. "Sr." is a sister in English, and "M." an initial. */
export const spokenForm = (word: string, language: Language) =>
  SPOKEN_FORMS.get(language)?.get(keyOf(word));

/** The answer to "Form of address", in any language. */
export const addressFormIn = (text: string, language: Language) =>
  language === 'es' && keyOf(text) === 'm' ? undefined : ANY_FORM.get(keyOf(text));

/** Japanese has no words for the genders. */
export const spokenWord = (form: AddressForm, language: Language): string | undefined =>
  wordsOf(SPOKEN[language], form)[0];

export const answerFor = (form: AddressForm, language: Language) =>
  spokenWord(form, language) ?? wordsOf(LISTED, form)[0] ?? '';
