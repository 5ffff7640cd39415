import type { Block, Paragraph } from './blocks';
import { sameSize } from './paragraphs';
import { isBold } from './text/rows';
import { PROSE_LINE } from './text/wrapping';
import { endsSentence, startsLower } from '../wording';

function continues(before: Paragraph, after: Paragraph): boolean {
  const last = before.stretches.flat().pop();
  const first = after.stretches[0]?.[0];
  if (!last || !first || after.marker || !sameSize(before, after)) return false;
  if (before.align === 'center' || before.align === 'right') return false;
  if (endsSentence(last.text) || isBold(last) !== isBold(first)) return false;
  const wrapped = before.stretches.some(lines => lines.length > 1);
  if (startsLower(first.text)) return before.open || wrapped;
  return before.open && (wrapped || last.right - last.left > last.size * PROSE_LINE);
}

/** Moves the start of `after` into `before` where a paragraph runs on from one column or page to the next, and says whether it did. */
export function carryOver(before: Block[], after: Block[]): boolean {
  const last = before[before.length - 1];
  const [first] = after;
  if (last?.kind !== 'paragraph' || first?.kind !== 'paragraph' || !continues(last, first))
    return false;
  const [rest = [], ...others] = first.stretches;
  last.stretches[last.stretches.length - 1]?.push(...rest);
  last.stretches.push(...others);
  last.open = first.open;
  last.bottom = first.bottom;
  after.shift();
  return true;
}
