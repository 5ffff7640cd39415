import { minBy } from 'es-toolkit/array';
import type { FoundFooter, ImportReview, LeftOut } from '../../domain/letters/importReview';
import { isBlank, plainText, type RichNode, type RichText } from '../../domain/richText/richText';
import { groupBy } from '../../utils/collections';

/** A running head is one choice for all of its pages, whatever their numbers. */
export const groupLeftOut = (leftOut: readonly LeftOut[]) => [
  ...groupBy(leftOut, ({ reason, text }) => {
    const running = reason === 'head' || reason === 'foot';
    return reason + (running ? plainText(text).replace(/\d+/g, '#') : plainText(text));
  }).values(),
];

const nodesOf = (item: LeftOut) => (item.text.content ?? []).filter(node => !isBlank(node));

/** Takes out the copy of each node that is nearest to `at`. What the user has rewritten stays. */
function remove(content: RichNode[], nodes: RichNode[], at: number): void {
  for (const text of nodes.map(plainText)) {
    const copies = content.flatMap((node, index) => (plainText(node) === text ? [index] : []));
    const nearest = minBy(copies, index => Math.abs(index - at));
    if (nearest !== undefined) content.splice(nearest, 1);
  }
}

/** Puts the chosen texts back at their places, or takes them out again. */
export function setRestored(
  body: RichText,
  leftOut: readonly LeftOut[],
  chosen: readonly LeftOut[],
  restored: boolean,
): { body: RichText; leftOut: LeftOut[] } {
  const content = [...(body.content ?? [])];
  const present: LeftOut[] = [];
  const updated = leftOut.map(item => {
    const changes = chosen.includes(item) && !!item.restored !== restored;
    const at = item.at + present.filter(other => other.at <= item.at).flatMap(nodesOf).length;
    if (changes && restored) content.splice(at, 0, ...nodesOf(item));
    else if (changes) remove(content, nodesOf(item), at);
    if (changes ? restored : item.restored) present.push(item);
    return changes ? { ...item, restored } : item;
  });
  return { body: { ...body, content }, leftOut: updated };
}

/** Makes what was found the template's footer. Its text then is neither in the body nor left out. */
export function withFooterKept(
  body: RichText,
  review: ImportReview,
  { columns, inBody }: FoundFooter,
) {
  const [first = ''] = columns.flatMap(column => column.split('\n'));
  const { leftOut = [] } = review;
  const all = inBody ? [...leftOut, inBody] : leftOut;
  const kept = all.filter(item => item.reason === 'foot' && plainText(item.text).includes(first));
  return {
    footer: columns,
    body: setRestored(body, all, kept, false).body,
    importReview: { ...review, leftOut: leftOut.filter(item => !kept.includes(item)) },
  };
}
