import type { Line } from './descriptionLines';

/** The lines after a command, and where the line that it was given now stands. */
export interface Arranged {
  lines: Line[];
  index: number;
}

/** Acts on a line together with those under it. Gives nothing where it cannot be done. */
type Command = (lines: readonly Line[], index: number) => Arranged | undefined;

/** Three levels of bullets are as many as a page can tell apart. */
const MAX_DEPTH = 2;

const depthAt = (lines: readonly Line[], index: number) => lines[index]?.depth ?? -1;

/** The position after a line and those under it. */
export function endOf(lines: readonly Line[], index: number): number {
  let end = index + 1;
  while (depthAt(lines, end) > depthAt(lines, index)) end++;
  return end;
}

/** The nearest line before `index` that is no deeper than `depth`, or -1. */
function before(lines: readonly Line[], index: number, depth: number): number {
  let found = index - 1;
  while (found >= 0 && depthAt(lines, found) > depth) found--;
  return found;
}

function previousSibling(lines: readonly Line[], index: number): number | undefined {
  const found = before(lines, index, depthAt(lines, index));
  return depthAt(lines, found) === depthAt(lines, index) ? found : undefined;
}

function changed(lines: readonly Line[], index: number, change: (line: Line) => Line): Arranged {
  const end = endOf(lines, index);
  return { lines: lines.map((line, at) => (at >= index && at < end ? change(line) : line)), index };
}

export const moveUp: Command = (lines, index) => {
  const to = previousSibling(lines, index);
  if (to === undefined) return undefined;
  const end = endOf(lines, index);
  return {
    lines: [
      ...lines.slice(0, to),
      ...lines.slice(index, end),
      ...lines.slice(to, index),
      ...lines.slice(end),
    ],
    index: to,
  };
};

export const moveDown: Command = (lines, index) => {
  const next = endOf(lines, index);
  const swapped = depthAt(lines, next) === depthAt(lines, index) && moveUp(lines, next);
  return swapped ? { lines: swapped.lines, index: index + endOf(lines, next) - next } : undefined;
};

/** A paragraph becomes a bullet, and a bullet goes under the one before it. */
export const indent: Command = (lines, index) => {
  const line = lines[index];
  if (line?.block.type === 'paragraph' && !line.list)
    return {
      lines: lines.map(each => (each === line ? { ...line, list: { type: 'bulletList' } } : each)),
      index,
    };
  const parent = lines[previousSibling(lines, index) ?? -1];
  if (!line?.list || !parent?.list || (parent.hidden && !line.hidden)) return undefined;
  if (lines.slice(index, endOf(lines, index)).some(({ depth }) => depth >= MAX_DEPTH))
    return undefined;
  return changed(lines, index, each => ({ ...each, depth: each.depth + 1 }));
};

/** The reverse of `indent`. As in a word processor, the bullets after it stay where they are. */
export const outdent: Command = (lines, index) => {
  const line = lines[index];
  if (!line?.list) return undefined;
  if (line.depth > 0) return changed(lines, index, each => ({ ...each, depth: each.depth - 1 }));
  return changed(lines, index, each =>
    each === line ? { ...each, list: undefined } : { ...each, depth: each.depth - 1 },
  );
};

/** Showing a line also shows the bullets that it stands under, without which it would change its meaning. */
export function toggleHidden(lines: readonly Line[], index: number): Arranged {
  const hidden = !lines[index]?.hidden;
  const result = changed(lines, index, line => ({ ...line, hidden }));
  for (let at = index; !hidden && depthAt(lines, at) > 0;) {
    at = before(lines, at, depthAt(lines, at) - 1);
    const parent = lines[at];
    if (parent) result.lines[at] = { ...parent, hidden };
  }
  return result;
}
