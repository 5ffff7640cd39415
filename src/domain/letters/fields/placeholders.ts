import { linesOf, type RichNode, type RichText } from '../../richText/richText';
import { FIELD_NAME, fieldNode, fieldOf, FieldSet, labelOf, type TemplateField } from './field';
import { keyOf, textAt } from './place';
import { LITERAL_MARK, mapInline, nodesOfType, textRuns } from './tree';

/** `{{name}}` or `{{Any label}}`, also in the full-width braces of a Japanese or Chinese keyboard. Group 1 is the label. */
export const PLACEHOLDER =
  /[{｛]{2}(\w+|(?=[^{}｛｝\n]{0,79}[\p{L}\p{N}_])[^{}｛｝\n]{1,80})[}｝]{2}/u;

/** What is left of a mistyped placeholder, such as `{{name}` or `name}}`, once the whole ones are fields. */
const BROKEN_BRACE = /[{｛]{2}[^\s{}｛｝]{0,30}[}｝]*|[{｛]?[^\s{}｛｝]{0,30}[}｝]{2}/u;

const everywhere = (pattern: RegExp) => new RegExp(pattern.source, 'gu');
export const PLACEHOLDERS = everywhere(PLACEHOLDER);
export const BROKEN_BRACES = everywhere(BROKEN_BRACE);

export const hasBrace = (text: string) => /[{}｛｝]/.test(text);

function convertRun(nodes: RichNode[], text: string, fields: FieldSet): RichNode[] {
  const matches = hasBrace(text) ? [...text.matchAll(PLACEHOLDERS)] : [];
  if (matches.length === 0) return nodes;
  const converted: RichNode[] = [];
  let next = 0;
  let done = 0;
  let end = 0;
  for (const node of nodes) {
    end += node.text?.length ?? 0;
    const copyUpTo = (to: number) => {
      if (to > done) converted.push({ ...node, text: text.slice(done, to) });
      done = Math.max(done, to);
    };
    // A placeholder takes the format of its label's first character.
    for (let match; (match = matches[next]) && match.index + 2 < end; next++) {
      copyUpTo(match.index);
      converted.push(fieldNode(fields.forLabel(match[1] ?? ''), node.marks));
      done = match.index + match[0].length;
    }
    copyUpTo(Math.min(end, matches[next]?.index ?? end));
  }
  return converted;
}

function uniqueFields(doc: RichNode): TemplateField[] {
  const fields = new Map<string, TemplateField>();
  for (const node of nodesOfType(doc, 'field')) {
    const { wordings, ...field } = fieldOf(node);
    fields.set(field.name, { ...field, ...fields.get(field.name) });
  }
  return [...fields.values()];
}

const isMisnamed = (node: RichNode) =>
  node.type === 'field' && !FIELD_NAME.test(fieldOf(node).name);

/**
 * Turns each placeholder that is still plain text into a field node, and gives a valid name to a field
 * from elsewhere that has none. Gives the same object when there is nothing to do.
 */
export function withFieldNodes<Node extends RichNode>(doc: Node): Node {
  let fields: FieldSet | undefined;
  return mapInline(doc, content => {
    if (!content.some(node => hasBrace(node.text ?? '') || isMisnamed(node))) return content;
    const known = (fields ??= new FieldSet(
      uniqueFields(doc).filter(({ name }) => FIELD_NAME.test(name)),
    ));
    const renamed = (node: RichNode) =>
      fieldNode({ ...fieldOf(node), ...known.forLabel(labelOf(fieldOf(node))) }, node.marks);
    return textRuns(content)
      .flatMap(({ nodes, text }) => convertRun(nodes, text, known))
      .map(node => (isMisnamed(node) ? renamed(node) : node));
  });
}

/** Each field once, in reading order. */
export function listFields(doc: RichNode): TemplateField[] {
  return uniqueFields(withFieldNodes(doc));
}

export const placeholderNames = (doc: RichNode) => listFields(doc).map(({ name }) => name);

/** The mistyped placeholders of a body, as they read. */
export function brokenPlaceholders(doc: RichNode): string[] {
  const broken = new Set<string>();
  mapInline(withFieldNodes(doc), content => {
    for (const { text } of textRuns(content))
      if (hasBrace(text)) text.match(BROKEN_BRACES)?.forEach(piece => broken.add(piece));
    return content;
  });
  return [...broken];
}

/**
 * Gives every use of the field called `name` a new definition. `wordingsAt` gives a choice's
 * wordings for each of its places in reading order; without it they stay.
 */
export function replaceField(
  doc: RichText,
  name: string,
  field: TemplateField,
  wordingsAt?: (place: number) => string[] | undefined,
): RichText {
  let place = 0;
  return mapInline(withFieldNodes(doc), content =>
    content.map(node => {
      if (node.type !== 'field' || fieldOf(node).name !== name) return node;
      const wordings = wordingsAt ? wordingsAt(place++) : fieldOf(node).wordings;
      return fieldNode(fieldOf(fieldNode({ ...field, wordings })), node.marks);
    }),
  );
}

function unfilledText(node: RichNode): string {
  const field = fieldOf(node);
  if (field.kind === 'switch') return '';
  if (field.fallback) return textAt(node, new Map([[keyOf(node), field.fallback]])) ?? '';
  return `{{${field.wordings?.join('/') ?? labelOf(field)}}}`;
}

/** A body as it prints while fields are unfilled: each shows its fallback, or else `{{its label}}`. */
export function withFieldsAsText(doc: RichText): RichText {
  return mapInline(doc, content =>
    content.flatMap(node => {
      if (node.type !== 'field') return node;
      const text = unfilledText(node);
      const marks = [...(node.marks ?? []), { type: LITERAL_MARK }];
      return text ? { type: 'text', text, marks } : [];
    }),
  );
}

/** The fields that stand among words of the template, in a line or a table row, and so would leave a hole if empty. */
export function fieldsAmongWords(doc: RichNode): Set<string> {
  const names = new Set<string>();
  const inspect = (line: RichNode[]) => {
    if (!line.some(({ text = '' }) => /[\p{L}\p{N}]/u.test(text))) return;
    for (const node of line) if (node.type === 'field') names.add(fieldOf(node).name);
  };
  const converted = withFieldNodes(doc);
  mapInline(converted, content => {
    linesOf(content).forEach(inspect);
    return content;
  });
  for (const row of nodesOfType(converted, 'tableRow'))
    inspect([...nodesOfType(row, 'text'), ...nodesOfType(row, 'field')]);
  return names;
}
