import { hasRightToLeft } from '../../richText/direction';
import type { RichNode, RichText } from '../../richText/richText';
import type { TemplateField } from './field';
import { omitEmpty } from './omit';
import { nameIn, textAt, type Values } from './place';
import { hasBrace, listFields, PLACEHOLDER, withFieldNodes } from './placeholders';
import { isLiteral, LITERAL_MARK, mapInline, textRuns } from './tree';

const asLiteral = (node: RichNode): RichNode =>
  node.text && !isLiteral(node)
    ? { ...node, marks: [...(node.marks ?? []), { type: LITERAL_MARK }] }
    : node;

const guardBraces = (node: RichNode) => (hasBrace(node.text ?? '') ? asLiteral(node) : node);

/** A value as inline content, in the format of its field. */
export function valueNodes(value: string, { marks }: RichNode): RichNode[] {
  return value
    .split(/\r\n|\r|\n/)
    .flatMap((text, index) => [
      ...(index > 0 ? [{ type: 'hardBreak' }] : []),
      ...(text ? [{ type: 'text', text, ...(marks && { marks }) }] : []),
    ]);
}

function fillInline(content: RichNode[], texts: Values): RichNode[] {
  const values = content.map(node => textAt(node, texts));
  // Where directions mix, the mark also keeps a value apart from the words round it.
  const mixed = content.some((node, index) => hasRightToLeft(values[index] ?? node.text ?? ''));
  const filled = content.flatMap((node, index) => {
    const value = values[index];
    return value === undefined
      ? node
      : valueNodes(value, node).map(mixed ? asLiteral : guardBraces);
  });
  // Stray braces on both sides of a value must not turn it into a new placeholder.
  const formsPlaceholder = textRuns(filled).some(
    ({ text }) => hasBrace(text) && PLACEHOLDER.test(text),
  );
  return formsPlaceholder ? filled.map(guardBraces) : filled;
}

/** What prints for each field that has a value: the value, or in place of an empty one the fallback. */
export function printedTexts(fields: readonly TemplateField[], values: Values): Values {
  const fallbacks = new Map(fields.map(({ name, fallback }) => [name, fallback]));
  return new Map(
    [...values].map(([key, value]) => [
      key,
      value.trim() === '' ? (fallbacks.get(nameIn(key)) ?? '') : value,
    ]),
  );
}

/** `fillFields` for many sets of values, with the body read once. */
export function fieldFiller(body: RichText): (values: Values) => RichText {
  const doc = withFieldNodes(body);
  const fields = listFields(doc);
  return values => {
    const texts = printedTexts(fields, values);
    const filled = mapInline(omitEmpty(doc, texts), content => fillInline(content, texts));
    return { ...filled, type: 'doc' };
  };
}

/**
 * Puts each value, by field name, in place of its field, once and as text. An empty value prints the
 * field's fallback, or else nothing, and a line that is then empty goes. A field without a value stays.
 */
export function fillFields(body: RichText, values: Values): RichText {
  return fieldFiller(body)(values);
}
