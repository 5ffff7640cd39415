import { fieldNode, type TemplateField } from '../../domain/letters/fields';
import { itemField, itemTable } from '../../domain/letters/fields/itemTable';
import { greetingField, knownFields } from '../../domain/letters/fields/knownFields';
import { usualCurrency } from '../../domain/letters/fields/numbers';
import type { Language } from '../../domain/language';
import { LETTER_ROLES } from '../../domain/letters/letterRoles';
import type { RichNode, RichText } from '../../domain/richText/richText';

/** A label, or a whole definition. */
export type StarterLabels = Record<string, string | Partial<TemplateField>>;

/** What a field is in every language. */
const SPECS: Record<string, Partial<TemplateField>> = {
  achievement: { kind: 'lines' },
  motivation: { kind: 'lines' },
  practice: { kind: 'lines' },
  example: { kind: 'lines' },
  interview_date: { kind: 'date' },
  applied_date: { kind: 'date' },
  last_day: { kind: 'date' },
  invoice_number: { kind: 'number' },
  due_date: { kind: 'date', days: 14 },
  pronoun: { kind: 'choice' },
  work: { kind: 'switch', on: true },
  team: { kind: 'switch', on: true },
  lead: { kind: 'switch' },
  message: { kind: 'lines' },
  end_date: { kind: 'date' },
  stop_debit: { kind: 'switch', on: true },
  no_offers: { kind: 'switch' },
  purchase_date: { kind: 'date' },
  problem: { kind: 'lines' },
  remedy: { kind: 'choice' },
  reply_by: { kind: 'date', days: 14 },
  receipt: { kind: 'switch' },
  invoiced_on: { kind: 'date' },
  amount: { kind: 'money' },
  pay_by: { kind: 'date', days: 10 },
  last_notice: { kind: 'switch' },
  fee: { kind: 'money' },
  fee_by: { kind: 'date', days: 30 },
  debit: { kind: 'switch' },
};

/**
 * Reads a starter's text. An empty line separates paragraphs; `@recipient`, `@right` or `@heading`
 * at the start of one gives its part, alignment or type; `@items` is the table of items; `**`
 * switches bold. `{{name}}` is a field, `{{name=text}}` gives it a fallback, and `{{name:her|his}}`
 * words a choice in that place.
 */
export function starterBody(text: string, labels: StarterLabels, language: Language): RichText {
  const known = [...knownFields(language), greetingField(language), itemField('total', language)];
  const fallbacks = new Map(
    [...text.matchAll(/\{\{(\w+)=(.+?)\}\}/g)].map(([, name, fallback]) => [name, fallback]),
  );

  function fieldNamed(name: string): TemplateField {
    const spec = labels[name];
    const field = known.find(other => other.name === name) ?? {
      name,
      ...SPECS[name],
      ...(typeof spec === 'string' ? { label: spec } : spec),
    };
    const currency = field.kind === 'money' ? usualCurrency(language) : undefined;
    return { currency, ...field, fallback: fallbacks.get(name) ?? field.fallback };
  }

  const inline = (source: string) =>
    source.split('**').flatMap((run, index) => {
      const marks = index % 2 ? [{ type: 'bold' }] : undefined;
      return run
        .split(/(\{\{.+?\}\}|\n)/)
        .filter(Boolean)
        .map((piece): RichNode => {
          const [, name, wordings] = /^\{\{(\w+)(?::(.*)\}\})?/.exec(piece) ?? [];
          if (name)
            return fieldNode({ ...fieldNamed(name), wordings: wordings?.split('|') }, marks);
          return piece === '\n' ? { type: 'hardBreak' } : { type: 'text', text: piece, marks };
        });
    });

  function paragraph(source: string): RichNode {
    const prefix = /^(@\w+ )*/.exec(source)?.[0] ?? '';
    const has = (tag: string) => prefix.includes(`@${tag} `);
    const attrs = { role: LETTER_ROLES.find(has), textAlign: ['right', 'center'].find(has) };
    const content = inline(source.slice(prefix.length));
    return has('heading')
      ? { type: 'heading', attrs: { ...attrs, level: 2 }, content }
      : { type: 'paragraph', attrs, content };
  }

  const block = (source: string) => (source === '@items' ? itemTable(language) : paragraph(source));

  return { type: 'doc', content: text.split('\n\n').map(block) };
}
