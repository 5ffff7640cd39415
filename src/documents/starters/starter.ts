import type { LetterPage } from '../../domain/records/letter';

export const STARTERS = [
  'coverExperienced',
  'coverFirstJob',
  'thankYou',
  'followUp',
  'resignation',
  'reference',
  'invoice',
] as const;
export type Starter = (typeof STARTERS)[number];

/** The fields that starters use besides the known ones. `item_2` is labelled as `item`, with its number. */
export type StarterField =
  | 'salutation'
  | 'expertise'
  | 'achievement'
  | 'motivation'
  | 'degree'
  | 'school'
  | 'practice'
  | 'interview_date'
  | 'topic'
  | 'applied_date'
  | 'last_day'
  | 'person'
  | 'period'
  | 'strengths'
  | 'example'
  | 'invoice_number'
  | 'service_date'
  | 'tax_id'
  | 'item'
  | 'quantity'
  | 'amount'
  | 'subtotal'
  | 'tax_rate'
  | 'tax'
  | 'total'
  | 'due_date'
  | 'payment';

/** One language's starters. Their text is in the notation that `starterBody` reads. */
export interface StarterSet {
  page: LetterPage;
  labels: Record<StarterField, string>;
  letters: Record<Starter, { name: string; text: string }>;
}

/** The invoice's table under a language's column headings. */
export function invoiceTable(labels: StarterSet['labels']): string {
  return [
    `| **${labels.item}** | **${labels.quantity}** | **${labels.amount}**`,
    ...[1, 2, 3, 4].map(row => `| {{item_${row}}} | {{quantity_${row}}} | {{amount_${row}}}`),
    `| ${labels.subtotal} | {{subtotal}}`,
    `| ${labels.tax} {{tax_rate}} | {{tax}}`,
    `| **${labels.total}** | **{{total}}**`,
  ].join('\n');
}
