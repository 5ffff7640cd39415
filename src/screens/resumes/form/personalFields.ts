import type { Personal } from '../../../domain/records/resume';
import type { FieldSpec } from './fieldSpec';

// prettier-ignore
export const PERSONAL_FIELDS: readonly FieldSpec<Personal>[] = [
  { name: 'fullName', kind: 'text', label: 'personal.fullName', keyboard: 'name', autofill: 'name' },
  { name: 'nameReading', kind: 'text', label: 'personal.nameReading', hint: 'personal.nameReadingHint', keyboard: 'name', more: true, commonIn: ['ja'] },
  { name: 'headline', kind: 'text', label: 'personal.headline', hint: 'personal.headlineHint' },
  { name: 'email', kind: 'text', label: 'personal.email', keyboard: 'email', autofill: 'email' },
  { name: 'phone', kind: 'text', label: 'personal.phone', keyboard: 'phone', autofill: 'tel' },
  { name: 'street', kind: 'text', label: 'personal.street', keyboard: 'name', autofill: 'street-address', more: true, commonIn: ['de', 'ja'] },
  { name: 'postcode', kind: 'text', label: 'personal.postcode', keyboard: 'code', autofill: 'postal-code', half: true, more: true, commonIn: ['de', 'ja'] },
  { name: 'city', kind: 'text', label: 'personal.city', keyboard: 'name', autofill: 'postal-address-locality', half: true },
  { name: 'region', kind: 'text', label: 'personal.region', keyboard: 'name', autofill: 'postal-address-region', half: true, more: true, commonIn: ['en', 'ja', 'pt'] },
  { name: 'country', kind: 'text', label: 'personal.country', keyboard: 'name', autofill: 'country', half: true, more: true },
  { name: 'website', kind: 'text', label: 'personal.website', keyboard: 'url', autofill: 'url' },
  { name: 'birthDate', kind: 'date', label: 'personal.birthDate', precision: 'day', more: true, commonIn: ['de', 'ja', 'zh'] },
  { name: 'birthPlace', kind: 'text', label: 'personal.birthPlace', keyboard: 'name', half: true, more: true },
  { name: 'nationality', kind: 'text', label: 'personal.nationality', half: true, more: true },
  { name: 'summary', kind: 'rich', label: 'personal.summary', hint: 'personal.summaryHint' },
  { name: 'links', kind: 'links', label: 'personal.links', more: true },
];
