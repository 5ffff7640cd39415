import { maxBy } from 'es-toolkit/array';
import { hasBrace } from '../../domain/letters/fields/placeholders';
import { FOOTER_COLUMNS, FOOTER_LENGTH } from '../../domain/records/letter';
import { FOOT_MARGIN, PAGE_NUMBER } from '../pdf/runningHeads';
import { paragraphsIn, textOfRuns, type SourceBlock, type SourceDocument } from '../source';

/** In points on the page. Lower pictures are rules and icons, and higher ones backgrounds. */
const LOGO_HEIGHT = { least: 14, most: 160 };
/** The share of the first page in which a logo begins. */
export const LOGO_ZONE = 0.2;
/** A footer in the body's own type stands at least so many ems below the text. */
const CLEARANCE = 3;

/** The largest picture of a letter's head that has the size of a logo. */
export const likelyLogo = <T extends { width: number; height: number }>(pictures: readonly T[]) =>
  maxBy(
    pictures.filter(({ height }) => height >= LOGO_HEIGHT.least && height <= LOGO_HEIGHT.most),
    ({ width, height }) => width * height,
  );

const linesIn = (blocks: SourceBlock[]) =>
  paragraphsIn(blocks).flatMap(({ lines }) => lines.map(textOfRuns));

function rowsOf(block: SourceBlock): string[][][] {
  if (block.kind === 'columns') return [block.columns.map(linesIn)];
  if (block.kind === 'table') return block.rows.map(row => row.map(cell => linesIn(cell.blocks)));
  return linesIn([block]).map(line => line.split('\t').map(cell => [cell]));
}

/** Blocks as a letter's footer, without page numbers. Nothing if a footer could not hold all the rest. */
export function footerColumns(blocks: SourceBlock[]): string[] | undefined {
  const columns = Array.from({ length: FOOTER_COLUMNS }, (): string[] => []);
  for (const row of blocks.flatMap(rowsOf))
    row.forEach((lines, at) => columns[Math.min(at, FOOTER_COLUMNS - 1)]?.push(...lines));
  const texts = columns
    .map(lines =>
      lines
        .map(line => line.trim())
        .filter(line => line && !PAGE_NUMBER.test(line))
        .join('\n'),
    )
    .filter(Boolean);
  const fits = texts.every(text => text.length <= FOOTER_LENGTH && !hasBrace(text));
  return fits && texts.length > 0 ? texts : undefined;
}

/** What stands apart at the foot of the first page. With no other page to repeat it, it was read as body. */
export function footInBody(blocks: SourceBlock[], { pages, bodySize }: SourceDocument) {
  const zone = (pages[0]?.height ?? 0) * (1 - FOOT_MARGIN);
  const low = blocks.filter(({ position }) => position?.page === 1 && position.top > zone);
  const isSmall = (block: SourceBlock) =>
    paragraphsIn([block]).some(({ lines }) =>
      lines.flat().every(({ size = bodySize }) => size < bodySize - 1),
    );
  const start = low.findIndex(
    block => isSmall(block) || (block.spaceAbove ?? 0) > bodySize * CLEARANCE,
  );
  return start < 0 ? [] : low.slice(start).filter(block => paragraphsIn([block]).length > 0);
}
