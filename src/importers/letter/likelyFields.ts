import { knownField } from '../../domain/letters/fields/knownFields';
import { PLACEHOLDER } from '../../domain/letters/fields/placeholders';
import type { FieldKind } from '../../domain/letters/fields/field';
import { LANGUAGES, type Language } from '../../domain/language';

export type LikelyKind = 'marked' | 'date' | 'amount' | 'name' | 'number' | 'address';

/** A stretch of one line that probably changes from letter to letter. */
export interface Find {
  start: number;
  end: number;
  kind: LikelyKind;
  /** The label that the text itself gives it. */
  label?: string;
}

const MONTH =
  '(?:jan(?:uary|uar|vier|eiro)?|jänner|ene(?:ro)?|feb(?:ruary|ruar|rero)?|f[eé]v(?:r|rier|ereiro)?|m[aä]r(?:ch|z|zo|s|ço)?|' +
  'apr(?:il)?|a[bv]r(?:il)?|ma[yi]o?|ju[nl](?:[eyi]|io|ho)?|juin|juil(?:let)?|aug(?:ust)?|ago(?:sto)?|août|' +
  'sep(?:t|tember|tiembre|tembre)?|set(?:embro)?|o[ck]t(?:ober|ubre|obre)?|out(?:ubro)?|' +
  'nov(?:ember|iembre|embre|embro)?|d[eéi][cz](?:ember|iembre|embre|embro)?)\\.?';
const DAY = '(?:3[01]|[12]\\d|0?[1-9])';
const YEAR = '(?:19|20)\\d\\d';
const CJK_NUMBER = '[\\d０-９〇一二三四五六七八九十元]{1,4}';
const DATES = [
  `${DAY}(?:\\.|st|nd|rd|th|er|º)?[ -](?:de |of )?${MONTH},?[ -](?:del? )?${YEAR}`,
  `${MONTH} ${DAY}(?:st|nd|rd|th)?,? ${YEAR}`,
  `${YEAR}[-/.]${DAY}[-/.]${DAY}`,
  `${DAY}[-/.] ?${DAY}[-/.] ?${YEAR}`,
  `\\d\\d[/.][01]\\d[/.]\\d\\d|${DAY}/${DAY}/\\d\\d`,
];
const CJK_DATE = `(?:令和|平成|昭和)? ?${CJK_NUMBER} ?年 ?${CJK_NUMBER} ?月 ?${CJK_NUMBER} ?日`;

const FIGURE = "(?:\\d{1,3}(?:[.,' ]\\d{3})+|\\d+)(?:[.,](?:\\d{1,2}|[-–]))?(?!\\d)";
const CURRENCY = '(?:R\\$|US\\$|[$€£¥￥]|EUR|USD|GBP|CHF|JPY|CNY|RMB|BRL|MXN|CAD|AUD)';
const CURRENCY_WORD = '(?:[Ee]uros?|dollars|pounds|reais|pesos)(?![a-z])|万?[円元]';

const GREETING =
  '(?:Dear|Hello|Hi|Sehr geehrter?|sehr geehrter?|Liebe[r]?|Hallo|Guten Tag|Estimad[oa]|Querid[oa]|Apreciad[oa]|Distinguid[oa]|Hola|Cher|Chère|Bonjour|Prezad[oa]|Car[oa]|Olá|Exm[oa]\\.)';
const TITLE =
  '(?:(?:Mr|Mrs|Ms|Mx|Miss|Dra?|Prof|Professor|Herr|Frau|Sra?|Srta|[Ss]eñora?|[Ss]enhora?|Don|Doña|M|Mme|Monsieur|Madame)\\.? )';
const NAME_WORD = "\\p{Lu}[\\p{L}'’.-]*";
const NAME = `${NAME_WORD}(?: (?:(?:&|and|von|van|der|de|da|dos|del|la) ){0,2}${NAME_WORD}){0,4}`;
const NOBODY =
  /^(Sirs?|Madam|Damen|Herren|Hiring|Customers?|Team|All|Colleagues?|Members?|Friends?|Parents?|Kund\p{L}+|Kolleg\p{L}+|Mitglied\p{L}*|Eltern|Monsieur|Madame|Clientes?|Señor\p{L}*|Senhor\p{L}*|World)(?!\p{L})|担当|客|各位|皆|领导|经理$|用户|同事/u;

const NUMBER_LABEL =
  '(?:invoice|order|customer|reference|ref|account|rechnungs|kunden|bestell|auftrags|factura|facture|fatura|pedido|commande|cliente?|請求書|注文|发票|订单)' +
  '[ .-]?(?:(?:no\\.?|nr\\.?|n\\.?[º°]|number|nummer|id|#|番号|号码|编号|号) ?[:：#]?|[:：]) ?';

/** In each pattern, group 1 comes before the find and group 2 is the find. The first to claim a stretch keeps it. */
const PATTERNS: [LikelyKind, RegExp][] = [
  ['marked', new RegExp(`()(${PLACEHOLDER.source})`, 'gu')],
  ['marked', /()([[［](?=[^\]］]{0,40}\p{L}{2})([^[\]［］]{2,40})[\]］])/gu],
  ['marked', /()(<<([^<>]{1,40})>>|«(\w{2,40})»)/gu],
  ['date', new RegExp(`(^|[^\\dA-Za-z./-])(${DATES.join('|')})(?![./-]?\\d)`, 'gi')],
  ['date', new RegExp(`()(${CJK_DATE})`, 'g')],
  [
    'amount',
    new RegExp(
      `(^|[^\\d.,])(${FIGURE} ?(?:${CURRENCY}(?! ?\\d|[A-Za-z])|${CURRENCY_WORD})|${CURRENCY} ?${FIGURE})`,
      'g',
    ),
  ],
  ['name', new RegExp(`((?:^|, )${GREETING},? ${TITLE}*)(${NAME})(?= ?[,:!]|$)`, 'gu')],
  ['name', new RegExp(`^((?:Monsieur|Madame) )(${NAME})(?=,$)`, 'gu')],
  ['name', /^((?:\S+(?:会社|部|課|長) )*)(\p{Lo}{1,6}(?: \p{Lo}{1,6})??)(?= ?(?:様|殿|さま)$)/gu],
  [
    'name',
    /^((?:尊敬的|亲爱的) ?)(\p{Lo}{1,4}?)(?= ?(?:先生|女士|老师|经理|教授|同学)?[：:，,！]?$)/gu,
  ],
  [
    'number',
    new RegExp(
      `((?:^|[^A-Za-z])${NUMBER_LABEL})((?=[A-Z/-]{0,8}\\d)[A-Z\\d][A-Z\\d/-]{2,20})(?![.,]?[A-Z\\d])`,
      'gi',
    ),
  ],
];

/** "Due date" in "Due date: 1 May 2026". */
function labelBefore(text: string): string | undefined {
  return /(?:^|[.,;|] )(\p{L}[\p{L}.º°# -]{0,30}?) ?[:：] ?$/u.exec(text.slice(-40))?.[1];
}

/** The likely fields of one line, from the left. */
export function findsIn(line: string): Find[] {
  const text = line.replace(/[\u00A0\u202F\u3000]/g, ' ');
  const finds: Find[] = [];
  for (const [kind, pattern] of PATTERNS) {
    for (const match of text.matchAll(pattern)) {
      const [, before = '', found = '', marked, merged] = match;
      const start = match.index + before.length;
      const end = start + found.length;
      if (kind === 'name' && NOBODY.test(found)) continue;
      if (finds.some(other => other.start < end && start < other.end)) continue;
      const named = kind === 'number' ? before.replace(/^\P{L}|[ :：#]+$/gu, '') : undefined;
      const label = marked ?? merged ?? labelBefore(text.slice(0, start)) ?? named;
      finds.push({ start, end, kind, label: label?.trim() });
    }
  }
  return finds.sort((a, b) => a.start - b.start);
}

/** In the order of `LANGUAGES`. */
const LABELS = {
  address: 'Address|Anschrift|Dirección|Adresse|住所|Endereço|地址',
  amount: 'Amount|Betrag|Importe|Montant|金額|Valor|金额',
  name: 'Name|Name|Nombre|Nom|氏名|Nome|姓名',
};

/** What a find is called, in the document's language, when its text gives no label. */
export function defaultLabel(kind: LikelyKind, language: Language): string {
  if (kind === 'date') return knownField('date', language).label ?? kind;
  return (
    LABELS[kind === 'amount' || kind === 'address' ? kind : 'name'].split('|')[
      LANGUAGES.indexOf(language)
    ] ?? kind
  );
}

export const fieldKindOf = (kind: LikelyKind): FieldKind | undefined =>
  kind === 'date' ? kind : kind === 'address' ? 'lines' : undefined;
