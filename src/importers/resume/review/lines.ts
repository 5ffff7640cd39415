import { LISTS, richTextOf, type RichNode, type RichText } from '../../../domain/richText/richText';
import { splitWhere } from '../../../utils/collections';

/** A text's paragraphs and bullets. Each bullet is a list of its own, with the bullets under it. */
export const linesIn = (text: RichText | undefined): RichNode[] =>
  (text?.content ?? []).flatMap(block =>
    LISTS.has(block.type)
      ? (block.content ?? []).map(item => ({ ...block, content: [item] }))
      : block,
  );

/** The reverse of `linesIn`. */
export function textOfLines(lines: readonly RichNode[]): RichText | undefined {
  const content = splitWhere(lines, (a, b) => a.type !== b.type || !LISTS.has(a.type)).map(group =>
    group.length > 1
      ? { ...group[0], content: group.flatMap(list => list.content ?? []) }
      : group[0],
  );
  return content.length > 0 ? { type: 'doc', content } : undefined;
}

/** The linked words of a line, with their addresses. */
export function linksIn({
  text = '',
  marks,
  content = [],
}: RichNode): { text: string; href: string }[] {
  const href = marks?.find(({ type }) => type === 'link')?.attrs?.href;
  return typeof href === 'string' ? [{ text, href }] : content.flatMap(linksIn);
}

export const plainLines = (text: string): RichNode[] =>
  (richTextOf(text).content ?? []).filter(line => line.content);

export const extended = (text: RichText | undefined, lines: readonly RichNode[]) =>
  textOfLines([...linesIn(text), ...lines]);
