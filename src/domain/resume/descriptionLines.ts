import { dequal } from 'dequal';
import type { Entry, HiddenBullet } from '../records/entry';
import { isBlank, LISTS, plainText, type RichNode, type RichText } from '../richText/richText';
import { tidyRichText } from '../richText/tidyRichText';

export type Described = Pick<Entry, 'description' | 'hiddenBullets'>;

/** A bullet or a paragraph of a description. The lines under it follow it, with a greater depth. */
export interface Line {
  block: RichNode;
  depth: number;
  /** The list that it is an item of, without its content. Absent for a paragraph. */
  list?: RichNode;
  hidden?: boolean;
}

function flattened(blocks: readonly RichNode[] = [], depth = 0): Line[] {
  return blocks.flatMap((block): Line[] => {
    if (!LISTS.has(block.type)) return [{ block, depth }];
    const { content: items = [], ...list } = block;
    return items.flatMap(({ content: [first, ...rest] = [] }) =>
      first ? [{ block: first, depth, list }, ...flattened(rest, depth + 1)] : [],
    );
  });
}

const linesIn = (text: RichText | undefined) =>
  flattened(tidyRichText(text).content).filter(({ block }) => !isBlank(block));

/** A line that is deeper than the one before it allows moves out as far as it must. */
function nested(lines: readonly Line[]): RichText {
  const top: RichNode[] = [];
  const open = [top];
  for (const { block, depth, list } of lines) {
    open.length = Math.min(open.length, depth + 1);
    const blocks = open[open.length - 1] ?? top;
    if (!list) {
      blocks.push(block);
      continue;
    }
    const item = { type: 'listItem', content: [block] };
    const last = blocks[blocks.length - 1];
    if (last?.type === list.type && dequal(last.attrs, list.attrs)) last.content?.push(item);
    else blocks.push({ ...list, content: [item] });
    open.push(item.content);
  }
  return { type: 'doc', content: top };
}

/** Every line of a description, with the hidden ones in their places. */
export function descriptionLines({ description, hiddenBullets = [] }: Described): Line[] {
  const hidden = hiddenBullets.flatMap(({ after, depth, text }) =>
    linesIn(text).map(line => ({
      at: after - 0.5,
      line: { ...line, depth: depth + line.depth, hidden: true },
    })),
  );
  return [...linesIn(description).map((line, at) => ({ at, line })), ...hidden]
    .map((placed, index) => ({ ...placed, index }))
    .sort((a, b) => a.at - b.at || a.index - b.index)
    .map(({ line }) => line);
}

/** The two fields that hold these lines. */
export function storedLines(lines: readonly Line[]): Described {
  const shown: Line[] = [];
  const hiddenBullets: HiddenBullet[] = [];
  for (const line of lines) {
    if (line.hidden)
      hiddenBullets.push({ after: shown.length, depth: line.depth, text: nested([line]) });
    else shown.push(line);
  }
  return {
    description: shown.length > 0 ? nested(shown) : undefined,
    hiddenBullets: hiddenBullets.length > 0 ? hiddenBullets : undefined,
  };
}

/** All that was written, hidden or not. For keeping it safe, never for printing. */
export const wholeDescription = (entry: Described): RichText | undefined =>
  entry.hiddenBullets?.length ? nested(descriptionLines(entry)) : entry.description;

/** The hidden bullets, each still before the line that it stood before, once the description is `edited`. */
export function hiddenAfterEdit(
  { description, hiddenBullets }: Described,
  edited: RichText | undefined,
) {
  if (!hiddenBullets) return undefined;
  const [old = [], now = []] = [description, edited].map(text =>
    linesIn(text).map(({ block }) => plainText(block)),
  );
  const shortest = Math.min(old.length, now.length);
  let start = 0;
  while (start < shortest && old[start] === now[start]) start++;
  let end = 0;
  while (start + end < shortest && old[old.length - 1 - end] === now[now.length - 1 - end]) end++;
  return hiddenBullets.map(bullet => {
    const { after } = bullet;
    if (after <= start) return bullet;
    const isBelowEdit = after >= old.length - end;
    return {
      ...bullet,
      after: isBelowEdit ? after + now.length - old.length : Math.min(after, now.length - end),
    };
  });
}
