import type { Block, Table } from '../blocks';
import { widthOf } from '../geometry';
import { hasCjk } from '../text/characters';

// In the editor's pixels: the width of the page's text, an em of body text, and a cell's padding.
const TABLE_WIDTH = 640;
const EM = 16.5;
const PADDING = 20;

const sum = (values: number[]) => values.reduce((total, value) => total + value, 0);

/** The ems that the longest word and the longest line need. Headings are set larger than the rest. */
function needsOf(blocks: Block[], bodySize: number): { word: number; line: number } {
  const needs = { word: 0, line: 0 };
  for (const block of blocks) {
    const em = block.kind === 'paragraph' ? Math.min(block.size, bodySize * 1.3) : bodySize;
    needs.line = Math.max(needs.line, widthOf(block) / em);
    if (block.kind !== 'paragraph') continue;
    for (const run of block.stretches.flat().flatMap(line => line.runs)) {
      needs.word = Math.max(needs.word, hasCjk(run.text) ? 2 : widthOf(run) / em);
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
export function columnsOfCells({ rows, widths }: Table): number[][] {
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
export function columnWidths(table: Table, bodySize: number): number[] {
  const columns = columnsOfCells(table);
  const needs = table.widths.map((_, column) =>
    needsOf(
      table.rows.flatMap((cells, row) =>
        cells.flatMap((cell, index) =>
          cell.colspan === 1 && columns[row]?.[index] === column ? cell.content : [],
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
  ).map(width => Math.max(25, Math.round(width)));
}
