import type { Language } from '../language';
import { fold } from '../text';
import { splitWhere } from '../../utils/collections';
import { labelOf } from './fields';
import type { Input } from './fields/inputs';
import { meaningOf } from './fields/knownFields';

export const JOINTS = { line: '\n', space: ' ', comma: ', ', none: '' } as const;
export type Joint = keyof typeof JOINTS;

/** One of several columns that make a value, and what stands before it. */
export interface Part {
  column: number;
  joint: Joint;
}

/** An empty cell leaves no gap, stray comma or blank line. */
export function joinedCells(parts: readonly Part[], cells: readonly string[]): string {
  return splitWhere(parts, ({ joint }) => joint === 'line')
    .map(line =>
      line
        .filter(({ column }) => cells[column])
        .map(({ column, joint }, index) => (index > 0 ? JOINTS[joint] : '') + cells[column])
        .join(''),
    )
    .filter(Boolean)
    .join('\n');
}

/** `First Name`, `first_name` and `FirstName` alike. */
export const looseKey = (text: string) => fold(text).replace(/[^\p{L}\p{N}]/gu, '');

/** The usual headers of an address list, the surest first. */
const ROLES = {
  first: 'first name|given name|forename|vorname|prénom|nombre de pila|primeiro nome|名',
  last: 'last name|surname|family name|nachname|familienname|apellidos|apellido|nom de famille|sobrenome|apelido|姓',
  name: 'full name|name|nombre|nom|nome|氏名|名前|姓名',
  street:
    'street|street address|address 1|address line 1|straße|strasse|straße und hausnummer|straße nr|calle|rue|rua|logradouro|番地|街道|address|adresse|anschrift|dirección|endereço|住所|地址',
  house: 'house number|hausnummer|hausnr',
  extra: 'address 2|address line 2|adresszusatz|complément|complemento|建物名',
  postcode:
    'postcode|postal code|zip|zip code|plz|postleitzahl|código postal|code postal|cp|cep|郵便番号|邮编|邮政编码',
  city: 'city|town|ort|wohnort|stadt|ciudad|localidad|población|ville|commune|cidade|市区町村|城市',
  region: 'state|province|county|provincia|uf|都道府県|省|省份',
  country: 'country|land|país|pays|国|国家',
} as const;
type Role = keyof typeof ROLES;

function columnsByRole(headers: readonly string[]): Map<Role, number> {
  const keys = headers.map(looseKey);
  const found = new Map<Role, number>();
  for (const role of Object.keys(ROLES) as Role[]) {
    const columns = ROLES[role].split('|').map(header => keys.indexOf(looseKey(header)));
    const column = columns.find(index => index >= 0);
    if (column !== undefined) found.set(role, column);
  }
  // Beside a first name, "Name" is the surname; beside a surname, "Nombre" is the first name.
  const name = found.get('name');
  if (name === undefined || found.has('first') === found.has('last')) return found;
  if (found.has('first') && /^(name|nom)$/.test(keys[name] ?? '')) found.set('last', name);
  if (found.has('last') && /^(nombre|nome)$/.test(keys[name] ?? '')) found.set('first', name);
  return found;
}

type Pattern = (Role | [Joint, Role])[];

const EUROPEAN: Pattern = ['street', ['space', 'house'], 'extra', 'postcode', ['space', 'city']];
const EASTERN: Pattern = ['postcode', 'region', ['none', 'city'], ['none', 'street'], 'extra'];
const ADDRESSES: Record<Language, Pattern> = {
  en: ['house', ['space', 'street'], 'extra', 'city', ['comma', 'region'], ['space', 'postcode']],
  de: EUROPEAN,
  es: [...EUROPEAN, 'region'],
  fr: ['house', ['space', 'street'], 'extra', 'postcode', ['space', 'city']],
  ja: EASTERN,
  pt: [...EUROPEAN, ['comma', 'region']],
  zh: EASTERN,
};
const NAMES: Partial<Record<Language, Pattern>> = {
  ja: ['last', ['space', 'first']],
  zh: ['last', ['none', 'first']],
};

/** A column that is missing hands its new line on to the next. */
function partsOf(pattern: Pattern, columns: Map<Role, number>): Part[] {
  const steps = pattern.map(step => (typeof step === 'string' ? (['line', step] as const) : step));
  return splitWhere(steps, ([joint]) => joint === 'line').flatMap(line =>
    line
      .flatMap(([joint, role]) => {
        const column = columns.get(role);
        return column === undefined ? [] : { column, joint };
      })
      .map((part, index): Part => (index === 0 ? { ...part, joint: 'line' } : part)),
  );
}

/** The columns of a list that name a person, if any do. */
export function nameParts(headers: readonly string[], language: Language): Part[] {
  const columns = columnsByRole(headers);
  const isSplit = columns.has('first') && columns.has('last');
  const split = NAMES[language] ?? ['first', ['space', 'last']];
  return partsOf(isSplit ? split : [columns.has('name') ? 'name' : 'last'], columns);
}

const ADDRESS = /^(address|adresse|anschrift|direccion|endereco|住所|地址)$/;

/** What an address list's usual columns give to a field that has no column of its own. */
export function usualParts(field: Input, headers: readonly string[], language: Language): Part[] {
  const columns = columnsByRole(headers);
  const meaning = meaningOf(field, language);
  if (field.kind === 'greeting') return partsOf(['last'], columns);
  if (field.name.endsWith('.first')) return partsOf(['first'], columns);
  if (meaning === 'contact') return nameParts(headers, language);
  const isAddress = meaning === 'recipient_address' || ADDRESS.test(looseKey(labelOf(field)));
  return isAddress && columns.has('street')
    ? partsOf([...ADDRESSES[language], 'country'], columns)
    : [];
}

const SHARE_A_LINE: Role[][] = [
  ['first', 'last'],
  ['street', 'house'],
  ['postcode', 'city', 'region'],
];

/** With one more column, on the line of the one before if the two belong together. */
export function withPart(parts: Part[], column: number, headers: string[], lines: boolean): Part[] {
  const columns = columnsByRole(headers);
  const isIn = (roles: Role[], index?: number) => roles.some(role => columns.get(role) === index);
  const before = parts.at(-1)?.column ?? -1;
  const together = SHARE_A_LINE.some(roles => isIn(roles, before) && isIn(roles, column));
  const startsLine = lines || isIn(['street', 'extra', 'postcode', 'city', 'country'], column);
  return [...parts, { column, joint: startsLine && !together ? 'line' : 'space' }];
}
