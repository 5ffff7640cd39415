import { isAddress, isFigure, startsLower } from '../../wording';
import type { Line } from '../blocks';
import { near } from '../geometry';
import { isBold } from '../text/rows';

/** Lines of neighbouring cells are level within this many points. */
const LEVEL = 2;

const levelWith = (line: Line, column: Line[]) =>
  column.find(other => near(other.baseline, line.baseline, LEVEL));

/** Three columns or more whose lines are all level, and none of which runs on from the line above. */
export function areParallelLists(columns: Line[][]): boolean {
  const [first = []] = columns;
  const isList = (lines: Line[]) =>
    lines.length === first.length &&
    lines.every(line => levelWith(line, first) && !startsLower(line.text) && !isBold(line)) &&
    !isAddress(lines.map(line => line.text));
  return columns.length > 2 && first.length > 1 && columns.every(isList);
}

/** The figures of a column that holds nothing else below its bold heading. "2019 –" starts a range. */
function figuresOf(column: Line[]): Line[] {
  const start = column.findIndex(line => isFigure(line.text) || !isBold(line));
  const figures = start < 0 ? [] : column.slice(start);
  const plain = figures.every(({ text }) => isFigure(text) && !/[^,.][-–]$/.test(text));
  return plain && figures.length > 1 ? figures : [];
}

/**
 * Invoices and timetables often rule their columns but not their items. Given the lines of the cells
 * in one ruled row, this finds where each item after the first begins.
 */
export function itemTops(columns: Line[][]): number[] {
  const tops = (lines: Line[]) => lines.map(line => line.top);
  if (areParallelLists(columns)) return tops(columns[0]?.slice(1) ?? []);
  const amounts = columns.findLast(column => figuresOf(column).length > 0);
  if (!amounts) return [];
  const figures = figuresOf(amounts);
  const others = columns.filter(column => column !== amounts);
  const everyColumnHasOne =
    others.length > 1 && others.every(column => figures.every(line => levelWith(line, column)));
  const namesEach = (column: Line[]) =>
    figures.every(line => {
      const name = levelWith(line, column);
      return name && !startsLower(name.text);
    });
  const named = columns.slice(0, columns.indexOf(amounts)).some(namesEach);
  const headed = figures.length < amounts.length;
  return everyColumnHasOne || named ? tops(figures.slice(headed ? 0 : 1)) : [];
}
