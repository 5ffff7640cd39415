import { sortBy } from 'es-toolkit/array';
import { splitWhere } from '../../utils/collections';
import type { Block, Paragraph } from './blocks';
import { isBold } from './text/rows';
import { isCapitals, isFigure, isLabel } from '../wording';

/** In characters: the most in a heading, and the least in a paragraph that a bold line heads. */
const [LONGEST_HEADING, SHORTEST_SECTION] = [120, 60];
/** Multiples of the body's size that a heading needs. */
const SIZE = { boldAlone: 0.85, bold: 1.12, plain: 1.22, sentence: 1.4, title: 1.45 };
/** A heading that is smaller than this share of another has a lower level. */
const SAME_LEVEL = 0.94;
const LOWEST_LEVEL = 3;

const linesOf = (paragraph: Paragraph) => paragraph.stretches.flat();
const textOf = (paragraph: Paragraph) =>
  linesOf(paragraph)
    .map(line => line.text)
    .join(' ');

function isShort(block: Block): block is Paragraph {
  if (block.kind !== 'paragraph' || block.marker || block.stretches.length > 2) return false;
  const text = textOf(block);
  return (
    text.length < LONGEST_HEADING &&
    /\p{L}/u.test(text) &&
    !/[,;，、]$/.test(text) &&
    !isFigure(text)
  );
}

/** Bold text of body size is a heading when it stands alone above what it heads. */
function headsSection(paragraph: Paragraph, next: Block | undefined): boolean {
  const text = textOf(paragraph);
  if (!next || paragraph.stretches.length > 1 || !linesOf(paragraph).every(isBold)) return false;
  if (/[.!。]$/.test(text)) return false;
  if (next.kind !== 'paragraph' || next.marker) return true;
  if (isCapitals(text) && !isLabel(text)) return true;
  return !linesOf(next).every(isBold) && textOf(next).length > SHORTEST_SECTION;
}

/** The level of each heading: the largest type is 1, and from the third size down all are 3. */
export function findHeadings(blocks: readonly Block[], bodySize: number): Map<Block, number> {
  const all = blocks.flatMap(block =>
    block.kind === 'table' && !block.border && block.rows.length === 1
      ? block.rows.flat().flatMap(cell => cell.content)
      : block,
  );
  const large = all
    .filter(isShort)
    .filter(block => !/[.。]$/.test(textOf(block)) || block.size > bodySize * SIZE.sentence)
    .filter(
      block => block.size > bodySize * (linesOf(block).every(isBold) ? SIZE.bold : SIZE.plain),
    );
  const sizes = splitWhere(
    sortBy(large, [block => -block.size]),
    (block, _, [first]) => block.size < first.size * SAME_LEVEL,
  );
  const highest = (sizes[0]?.[0].size ?? 0) > bodySize * SIZE.title ? 1 : 2;
  const levels = new Map<Block, number>();
  sizes.forEach((group, rank) =>
    group.forEach(block => levels.set(block, Math.min(LOWEST_LEVEL, highest + rank))),
  );
  blocks.forEach((block, index) => {
    if (levels.has(block) || !isShort(block) || block.size < bodySize * SIZE.boldAlone) return;
    if (headsSection(block, blocks[index + 1])) levels.set(block, LOWEST_LEVEL);
  });
  return levels;
}
