import { LANGUAGES, type Language } from '../../language';
import type { RichNode } from '../../richText/richText';
import { fieldNode, type ItemPart, type TemplateField } from './field';
import { usualCurrency } from './numbers';

/** In the order of `LANGUAGES`. */
const LABELS: Record<ItemPart, string> = {
  text: 'Description|Leistung|Concepto|Désignation|品目|Descrição|项目',
  quantity: 'Quantity|Menge|Cantidad|Quantité|数量|Qtd.|数量',
  price: 'Unit price|Einzelpreis|Precio|Prix HT|単価|Valor unitário|单价',
  taxRate: 'Tax|USt.|IVA|TVA|税率|Imposto|税率',
  amount: 'Amount|Betrag|Importe|Montant HT|金額|Valor|金额',
  subtotal: 'Subtotal|Nettobetrag|Base imponible|Total HT|小計|Subtotal|小计',
  rate: 'Tax rate|Steuersatz|Tipo de IVA|Taux de TVA|適用税率|Alíquota|适用税率',
  taxed: 'Taxed amount|Entgelt|Base|Base HT|対象額|Base de cálculo|计税金额',
  tax: 'Tax due|Umsatzsteuer|Cuota de IVA|Montant de TVA|消費税|Impostos|税额',
  total: 'Total|Gesamtbetrag|Total|Total TTC|合計|Total a pagar|应付合计',
};

/** A tax line, where 1 is the rate and 2 the amount that it is due on. */
const TAX_LINE =
  'Tax 1 on 2|Umsatzsteuer 1 auf 2|IVA 1 sobre 2|TVA 1 sur 2|消費税 1 対象額 2|Impostos 1 sobre 2|税额 1 计税金额 2';

const COLUMNS = { text: 225, quantity: 90, price: 110, taxRate: 65, amount: 120 };
const BORDER = { borderWidth: 0.5, borderStyle: 'solid', borderColor: '#9ca3af' };
const BOLD = [{ type: 'bold' }];

const wordIn = (words: string, language: Language) =>
  words.split('|')[LANGUAGES.indexOf(language)] ?? '';

export function itemField(
  part: ItemPart,
  language: Language,
  currency = usualCurrency(language),
): TemplateField {
  return {
    name: `item_${part}`,
    label: wordIn(LABELS[part], language),
    kind: 'item',
    part,
    currency,
  };
}

/** A table with one row for the items, and its sums. */
export function itemTable(language: Language, currency?: string): RichNode {
  const widths = Object.values(COLUMNS);
  const parts = Object.keys(COLUMNS) as ItemPart[];
  const field = (part: ItemPart, marks?: typeof BOLD) =>
    fieldNode(itemField(part, language, currency), marks);
  const label = (part: ItemPart, marks?: typeof BOLD) => ({
    type: 'text',
    text: wordIn(LABELS[part], language),
    ...(marks && { marks }),
  });
  const cell = (content: RichNode[], from: number, to = from + 1): RichNode => ({
    type: 'tableCell',
    attrs: { colspan: to - from, rowspan: 1, colwidth: widths.slice(from, to) },
    content: [{ type: 'paragraph', ...(to > 1 && { attrs: { textAlign: 'right' } }), content }],
  });
  const last = widths.length - 1;
  const sum = (words: RichNode[], amount: RichNode) => [cell(words, 0, last), cell([amount], last)];
  const taxLine = wordIn(TAX_LINE, language)
    .split(/(\d)/)
    .filter(Boolean)
    .map(text =>
      /\d/.test(text) ? field(text === '1' ? 'rate' : 'taxed') : { type: 'text', text },
    );
  const rows = [
    parts.map((part, column) => cell([label(part, BOLD)], column)),
    parts.map((part, column) => cell([field(part)], column)),
    sum([label('subtotal')], field('subtotal')),
    sum(taxLine, field('tax')),
    sum([label('total', BOLD)], field('total', BOLD)),
  ];
  return {
    type: 'table',
    attrs: BORDER,
    content: rows.map(content => ({ type: 'tableRow', content })),
  };
}
