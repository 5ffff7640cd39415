import { PLACEHOLDERS } from '../../../domain/letters/fields';
import { fieldForLabel, fieldNode, labelKey, labelOf } from '../../../domain/letters/fields/field';
import { hasBrace, listFields } from '../../../domain/letters/fields/placeholders';
import { holdsInline, LITERAL_MARK, mapInline } from '../../../domain/letters/fields/tree';
import type { Language } from '../../../domain/language';
import { memoized } from '../../../utils/memoized';
import { plainText, type RichNode, type RichText } from '../../../domain/richText/richText';
import { defaultLabel, fieldKindOf, findsIn, type Find, type LikelyKind } from './likelyFields';
import { isAddress, isLabel } from '../text/wording';

/** A text that is offered as a field, at every place where it has the same label. */
export interface Suggestion {
  key: string;
  text: string;
  kind: LikelyKind;
  label: string;
  /** The words around its first place. */
  before: string;
  after: string;
  places: number;
}

const CONTEXT = 32;

/** One character stands for each field or line break, so that offsets match the nodes. */
const textOf = (nodes: RichNode[]) =>
  nodes.map(node => node.text ?? (node.type === 'hardBreak' ? '\n' : '…')).join('');

function findsInBlock(text: string): Find[] {
  const lines = text.split('\n');
  let offset = 0;
  const finds = lines.flatMap(line => {
    const from = offset;
    offset += line.length + 1;
    return findsIn(line).map(find => ({ ...find, start: from + find.start, end: from + find.end }));
  });
  if (finds.length > 0 || text.includes('…') || !isAddress(lines)) return finds;
  const [first = ''] = lines;
  const label = isLabel(first) ? first.slice(0, -1).trim() : undefined;
  return [{ kind: 'address', start: label ? first.length + 1 : 0, end: text.length, label }];
}

// Confirming a suggestion leaves the other paragraphs the same objects, so they are searched once.
const findsAmong = memoized((nodes: RichNode[]) => findsInBlock(textOf(nodes)));

type Visit = (nodes: RichNode[], finds: (Find & { key: string })[], text: string) => RichNode[];

/** In a table row such as "Total | $610.00", the cell before gives the label. */
function cellLabel(cell: RichNode | undefined): string | undefined {
  const text = plainText(cell).replace(/ ?[:：]$/, '');
  return /^\p{L}[^\n{]{0,30}$/u.test(text) && findsIn(text).length === 0 ? text : undefined;
}

/** Rewrites the inline content of each paragraph that has finds. */
function visitFinds<Node extends RichNode>(node: Node, visit: Visit, cellBefore?: RichNode): Node {
  if (!holdsInline(node)) {
    const content = node.content?.map((child, index, cells) =>
      visitFinds(child, visit, node.type === 'tableRow' ? cells[index - 1] : cellBefore),
    );
    return content ? { ...node, content } : node;
  }
  return mapInline(node, nodes => {
    const text = textOf(nodes);
    const finds = findsAmong(nodes);
    const labelled = finds.map(find => {
      const alone = find.end - find.start === text.length;
      const label = find.label ?? (alone ? cellLabel(cellBefore) : undefined);
      return { ...find, label, key: `${label ?? ''}\n${text.slice(find.start, find.end)}` };
    });
    return finds.length > 0 ? visit(nodes, labelled, text) : nodes;
  });
}

function excerptOf(text: string, { start, end }: Find) {
  const before = text.slice(0, start).split('\n').pop() ?? '';
  const [after = ''] = text.slice(end).split('\n');
  return {
    text: text.slice(start, end),
    before:
      before.length > CONTEXT ? `…${before.slice(-CONTEXT).replace(/^\S{0,12} /, '')}` : before,
    after: after.length > CONTEXT ? `${after.slice(0, CONTEXT).replace(/ \S{0,12}$/, '')}…` : after,
  };
}

/** The likely fields of a body in reading order. Different texts get different labels. */
export function suggestFields(body: RichText, language: Language): Suggestion[] {
  const taken = new Set(
    listFields(body).flatMap(field => [field.name, labelOf(field)].map(labelKey)),
  );
  const lastNumber = new Map<string, number>();
  const freeLabel = (stem: string) => {
    let number = lastNumber.get(stem) ?? 1;
    const label = () => (number === 1 ? stem : `${stem} ${number}`);
    while (taken.has(labelKey(label()))) number++;
    lastNumber.set(stem, number);
    taken.add(labelKey(label()));
    return label();
  };
  const suggestions = new Map<string, Suggestion>();
  visitFinds(body, (nodes, finds, text) => {
    for (const find of finds) {
      const { key, kind } = find;
      const known = suggestions.get(key);
      if (known) known.places++;
      else {
        const stem = find.label ?? defaultLabel(kind, language);
        const label = kind === 'marked' ? stem : freeLabel(stem);
        suggestions.set(key, { key, kind, label, places: 1, ...excerptOf(text, find) });
      }
    }
    return nodes;
  });
  return [...suggestions.values()];
}

function slice(nodes: RichNode[], from: number, to: number): RichNode[] {
  let end = 0;
  return nodes.flatMap(node => {
    const start = end;
    end += node.text?.length ?? 1;
    if (Math.max(from, start) >= Math.min(to, end)) return [];
    return node.text
      ? { ...node, text: node.text.slice(Math.max(0, from - start), to - start) }
      : node;
  });
}

function replaceStretches(
  nodes: RichNode[],
  stretches: { start: number; end: number }[],
  replace: (covered: RichNode[]) => RichNode[],
): RichNode[] {
  const replaced = stretches.flatMap(({ start, end }, index) => [
    ...slice(nodes, stretches[index - 1]?.end ?? 0, start),
    ...replace(slice(nodes, start, end)),
  ]);
  return [...replaced, ...slice(nodes, stretches[stretches.length - 1]?.end ?? 0, Infinity)];
}

/** Puts a field in each place of a suggestion. A label that a field has already means that field. */
export function acceptSuggestion(
  body: RichText,
  { key, kind }: Suggestion,
  label: string,
): RichText {
  const existing = listFields(body);
  const found = fieldForLabel(label, existing);
  const fieldKind = existing.includes(found) ? undefined : fieldKindOf(kind);
  const field = fieldKind ? { ...found, kind: fieldKind } : found;
  return visitFinds(body, (nodes, finds) =>
    replaceStretches(
      nodes,
      finds.filter(find => find.key === key),
      ([first]) => [
        fieldNode(
          field,
          first?.marks?.filter(({ type }) => type !== LITERAL_MARK && type !== 'link'),
        ),
      ],
    ),
  );
}

/** Keeps a PDF's own `{{…}}` as text until the user confirms it. */
export function withBracesAsText(body: RichText): RichText {
  return mapInline(body, nodes => {
    const text = textOf(nodes);
    if (!hasBrace(text)) return nodes;
    const stretches = [...text.matchAll(PLACEHOLDERS)].map(({ index, 0: found }) => ({
      start: index,
      end: index + found.length,
    }));
    return replaceStretches(nodes, stretches, covered =>
      covered.map(node =>
        node.text ? { ...node, marks: [...(node.marks ?? []), { type: LITERAL_MARK }] } : node,
      ),
    );
  });
}
