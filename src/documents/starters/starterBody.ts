import { fieldNode, type FieldKind, type TemplateField } from '../../domain/letters/fields';
import { greetingField, knownFields } from '../../domain/letters/fields/knownFields';
import { usualCurrency } from '../../domain/letters/fields/numbers';
import type { Language } from '../../domain/language';
import { LETTER_ROLES } from '../../domain/letters/letterRoles';
import type { RichNode, RichText } from '../../domain/richText/richText';

/** A label, or a whole definition. */
export type StarterLabels = Record<string, string | Partial<TemplateField>>;

const KINDS: Partial<Record<string, FieldKind>> = {
  achievement: 'lines',
  motivation: 'lines',
  practice: 'lines',
  example: 'lines',
  payment: 'lines',
  interview_date: 'date',
  applied_date: 'date',
  last_day: 'date',
  due_date: 'date',
};

const COLUMN_WIDTHS = [280, 160, 160];
const TABLE_BORDER = { borderWidth: 0.5, borderStyle: 'solid', borderColor: '#9ca3af' };

/**
 * Reads a starter's text. An empty line separates paragraphs; `@recipient`, `@right` or `@heading`
 * at the start of one gives its part, alignment or type; `**` switches bold; lines that start with a
 * bar are a table; `{{name}}` is a field and `{{name=text}}` gives it a fallback.
 */
export function starterBody(text: string, labels: StarterLabels, language: Language): RichText {
  const known = [...knownFields(language), greetingField(language)];
  const fallbacks = new Map(
    [...text.matchAll(/\{\{(\w+)=(.+?)\}\}/g)].map(([, name, fallback]) => [name, fallback]),
  );

  function fieldNamed(name: string): TemplateField {
    const stem = name.replace(/_\d$/, '');
    const spec = labels[stem];
    const field = known.find(other => other.name === name) ?? {
      name,
      kind: KINDS[stem],
      ...(typeof spec === 'string'
        ? { label: `${spec} ${name.slice(stem.length + 1)}`.trim() }
        : spec),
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

  /** A short row's first cell spans the columns that the row lacks. */
  function row(source: string): RichNode {
    const cells = source.split('|').slice(1);
    const span = COLUMN_WIDTHS.length - cells.length + 1;
    const content = cells.map((cell, index) => {
      const colwidth = index
        ? COLUMN_WIDTHS.slice(span + index - 1, span + index)
        : COLUMN_WIDTHS.slice(0, span);
      return {
        type: 'tableCell',
        attrs: { colspan: colwidth.length, rowspan: 1, colwidth },
        content: [paragraph(`${index || span > 1 ? '@right ' : ''}${cell.trim()}`)],
      };
    });
    return { type: 'tableRow', content };
  }

  const block = (source: string): RichNode =>
    source.startsWith('|')
      ? { type: 'table', attrs: TABLE_BORDER, content: source.split('\n').map(row) }
      : paragraph(source);

  return { type: 'doc', content: text.split('\n\n').map(block) };
}
