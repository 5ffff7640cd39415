import { roleOf, type LetterRole } from './letterRoles';
import type { LetterLayout } from '../records/letter';
import { plainText, type RichNode } from '../richText/richText';

/** One line of a thumbnail. Lengths are shares of the text's width. */
export interface SketchLine {
  kind: 'text' | 'field' | 'strong' | 'row';
  left: number;
  width: number;
  /** Starts a paragraph. */
  spaced: boolean;
}

export const SKETCH_BLOCKS = 12;
const MAX_LINES = 16;
const LINE_CHARACTERS = 70;

/** Where layouts put the parts that are not flush left: 0.5 is the middle and 1 the right edge. */
const PLACES: Partial<Record<LetterLayout, Partial<Record<LetterRole, number>>>> = {
  din5008: { sender: 1, date: 1 },
  japanese: { sender: 1, date: 1, subject: 0.5, closing: 1 },
};
const ALIGNED: Record<string, number> = { center: 0.5, right: 1 };

function blockLines(block: RichNode, layout: LetterLayout): SketchLine[] {
  if (block.type === 'table')
    return (block.content ?? [])
      .slice(0, 5)
      .map((_, row) => ({ kind: 'row', left: 0, width: 1, spaced: row === 0 }));
  const role = roleOf(block);
  const place = ALIGNED[String(block.attrs?.textAlign)] || (role && PLACES[layout]?.[role]) || 0;
  const strong = block.type === 'heading' || role === 'subject';
  const lines = plainText(block)
    .split('\n')
    .filter(line => line.trim());
  return lines.slice(0, role ? 2 : MAX_LINES).flatMap((line, index) => {
    const kind = strong ? 'strong' : /^\s*\{\{.*\}\}$/.test(line) ? 'field' : 'text';
    const length = Math.min(4, line.replace(/[\u2e80-\uffef]/g, '..').length / LINE_CHARACTERS);
    return Array.from({ length: Math.ceil(length) }, (_, row): SketchLine => {
      const width = Math.max(0.2, Math.min(role && !strong ? 0.4 : 1, length - row));
      return { kind, width, left: (1 - width) * place, spaced: index + row === 0 };
    });
  });
}

/** The shape of a first page as bars, cheap enough to draw on every card. */
export function sketchOf(blocks: RichNode[], layout: LetterLayout): SketchLine[] {
  return blocks.flatMap(block => blockLines(block, layout)).slice(0, MAX_LINES);
}
