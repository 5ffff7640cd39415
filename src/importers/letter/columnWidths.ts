import { boundsOf, widthOf } from '../pdf/geometry';
import { hasCjk } from '../pdf/text/characters';
import { paragraphsIn, type SourceBlock, type SourceTable } from '../source';

// In the editor's pixels: the width of the page's text, an em of body text, and a cell's padding.
const TABLE_WIDTH = 640;
const EM = 16.5;
const PADDING = 20;
const NARROWEST_COLUMN = 25;
/** The editor sets a heading about this many times as large as body text. */
const HEADING_SCALE = 1.3;
/** Japanese and Chinese wrap anywhere, and need only this many ems. */
const CJK_WORD = 2;

const sum = (values: number[]) => values.reduce((total, value) => total + value, 0);

/** The ems that the longest word and the longest line need. */
function needsOf(blocks: SourceBlock[], bodySize: number): { word: number; line: number } {
  const needs = { word: 0, line: 0 };
  for (const block of blocks) {
    if (block.kind === 'table' && block.position)
      needs.line = Math.max(needs.line, widthOf(block.position) / bodySize);
  }
  for (const runs of paragraphsIn(blocks).flatMap(paragraph => paragraph.lines)) {
    const line = widthOf(boundsOf(runs.flatMap(run => run.position ?? [])));
    for (const { text, position, size = bodySize } of runs) {
      if (!position) continue;
      const em = Math.min(size, bodySize * HEADING_SCALE);
      const longest = Math.max(...text.split(' ').map(word => word.length));
      const word = (widthOf(position) * longest) / (text.trim().length || 1) / em;
      needs.word = Math.max(needs.word, hasCjk(text) ? CJK_WORD : word);
      needs.line = Math.max(needs.line, line / em);
    }
  }
  return needs;
}

/** Widens the columns that are narrower than they need, as far as others have room to spare. */
function meet(widths: number[], needs: number[]): number[] {
  const spare = widths.map((width, column) => width - (needs[column] ?? 0));
  const lacking = -sum(spare.filter(room => room < 0));
  const offered = sum(spare.filter(room => room > 0));
  const moved = Math.min(lacking, offered);
  return widths.map((width, column) => {
    const room = spare[column] ?? 0;
    return room === 0 ? width : width - (room * moved) / (room < 0 ? lacking : offered);
  });
}

/** The column of each cell, row by row. */
export function columnsOfCells({ rows, widths }: SourceTable): number[][] {
  const takenUntil = widths.map(() => 0);
  return rows.map((cells, row) =>
    cells.map(({ colspan, rowspan }) => {
      const column = takenUntil.findIndex(until => until <= row);
      takenUntil.fill(row + rowspan, column, column + colspan);
      return column;
    }),
  );
}

/** The original's proportions, adjusted because a letter's type is often larger than the original's. */
export function columnWidths(table: SourceTable, bodySize: number): number[] {
  const columns = columnsOfCells(table);
  const needs = table.widths.map((_, column) =>
    needsOf(
      table.rows.flatMap((cells, row) =>
        cells.flatMap((cell, index) =>
          cell.colspan === 1 && columns[row]?.[index] === column ? cell.blocks : [],
        ),
      ),
      bodySize,
    ),
  );
  const pixels = (ems: number) => ems * EM + PADDING;
  const total = sum(table.widths);
  const drawn = table.widths.map(width => (width / total) * TABLE_WIDTH || 0);
  const roomy = meet(
    drawn,
    needs.map(({ line }) => pixels(line)),
  );
  return meet(
    roomy,
    needs.map(({ word }) => pixels(word)),
  ).map(width => Math.max(NARROWEST_COLUMN, Math.round(width)));
}
