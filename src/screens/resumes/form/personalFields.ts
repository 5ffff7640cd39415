import type { Language } from '../../../domain/language';
import { isOneOf } from '../../../domain/records/laterValues';
import type { Personal, PersonalField } from '../../../domain/records/resume';
import { RIREKISHO_ONLY } from '../../../domain/resume/format';
import type { FieldSpec } from './fieldSpec';

// prettier-ignore
const PERSONAL_FIELDS: readonly FieldSpec<Personal>[] = [
  { name: 'fullName', kind: 'text', label: 'personal.fullName', keyboard: 'name', autofill: 'name' },
  { name: 'nameReading', kind: 'text', label: 'personal.nameReading', hint: 'personal.nameReadingHint', keyboard: 'name', more: true, commonIn: ['ja'] },
  { name: 'headline', kind: 'text', label: 'personal.headline', hint: 'personal.headlineHint' },
  { name: 'email', kind: 'text', label: 'personal.email', keyboard: 'email', autofill: 'email' },
  { name: 'phone', kind: 'text', label: 'personal.phone', keyboard: 'phone', autofill: 'tel' },
  { name: 'street', kind: 'text', label: 'personal.street', keyboard: 'name', autofill: 'street-address', more: true, commonIn: ['de', 'ja'] },
  { name: 'postcode', kind: 'text', label: 'personal.postcode', keyboard: 'postcode', autofill: 'postal-code', half: true, more: true, commonIn: ['de', 'ja'] },
  { name: 'city', kind: 'text', label: 'personal.city', keyboard: 'name', autofill: 'city', half: true },
  { name: 'region', kind: 'text', label: 'personal.region', keyboard: 'name', autofill: 'region', half: true, more: true, commonIn: ['en', 'ja', 'pt'] },
  { name: 'addressReading', kind: 'text', label: 'personal.addressReading', keyboard: 'name' },
  { name: 'country', kind: 'text', label: 'personal.country', keyboard: 'name', autofill: 'country', half: true, more: true },
  { name: 'website', kind: 'text', label: 'personal.website', keyboard: 'url', autofill: 'url' },
  { name: 'birthDate', kind: 'date', label: 'personal.birthDate', precision: 'day', period: 'past', more: true, commonIn: ['de', 'ja', 'zh'] },
  { name: 'gender', kind: 'text', label: 'personal.gender' },
  { name: 'birthPlace', kind: 'text', label: 'personal.birthPlace', keyboard: 'name', half: true, more: true, commonIn: ['de'] },
  { name: 'nationality', kind: 'text', label: 'personal.nationality', half: true, more: true },
  { name: 'summary', kind: 'rich', label: 'personal.summary', hint: 'personal.summaryHint' },
  { name: 'links', kind: 'links', label: 'personal.links', more: true },
  { name: 'contactAddress', kind: 'text', label: 'personal.contactAddress', hint: 'personal.contactAddressHint', keyboard: 'name', more: true },
  { name: 'contactAddressReading', kind: 'text', label: 'personal.contactAddressReading', keyboard: 'name', more: true },
  { name: 'contactPhone', kind: 'text', label: 'personal.contactPhone', keyboard: 'phone', more: true },
];

const LARGEST_FIRST: PersonalField[] = ['postcode', 'region', 'city', 'street'];
const POSTCODE_LAST: PersonalField[] = ['street', 'city', 'region', 'postcode'];
const ADDRESS_ORDERS: Partial<Record<Language, PersonalField[]>> = {
  en: POSTCODE_LAST,
  pt: POSTCODE_LAST,
  ja: LARGEST_FIRST,
  zh: LARGEST_FIRST,
};

/** The fields of a résumé in this language, with the parts of the address in the order in which it writes them. */
export function personalFields(language: Language): readonly FieldSpec<Personal>[] {
  const order = ADDRESS_ORDERS[language] ?? [];
  const address = order.flatMap(part => PERSONAL_FIELDS.filter(({ name }) => name === part));
  return PERSONAL_FIELDS.filter(
    ({ name }) => language === 'ja' || !isOneOf(RIREKISHO_ONLY, name),
  ).map(field => (order.includes(field.name) && address.shift()) || field);
}
