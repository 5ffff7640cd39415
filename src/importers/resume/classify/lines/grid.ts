import { splitWhere } from '../../../../utils/collections';
import { skillLevelOf } from '../../../jsonResume/levels';
import { periodsIn } from '../vocabulary/periods';
import { cellsOf, firstRun, styleOf, type Line, type Phrase } from './phrase';

/** In points: how far a cell may start before the head of its column. */
const SLACK = 12;

const leftOf = (cell: Phrase) => firstRun(cell).position?.left;

/** Whether the line holds the first lines of several entries that stand side by side. */
function headsColumns(line: Line, next: Line | undefined): boolean {
  const cells = cellsOf(line);
  const isHead = (cell: Phrase) =>
    styleOf(cell) === styleOf(line) &&
    leftOf(cell) !== undefined &&
    periodsIn(cell.text).length === 0 &&
    !/[,:]/.test(cell.text);
  if (cells.length < 2 || !next || line.depth > 0 || !cells.every(isHead)) return false;
  const below = cellsOf(next);
  if (below.length < cells.length && !next.depth) return false;
  return (
    next.depth > 0 ||
    below.every(cell => styleOf(cell) !== styleOf(line) || skillLevelOf(cell.text))
  );
}

/** Entries that stand side by side, one after the other. */
export function downColumns(lines: Line[]): Line[] {
  const groups = splitWhere(lines, (line, _, [first], index) =>
    headsColumns(line, lines[index + 1])
      ? styleOf(line) === styleOf(first) || !first.text.includes('\t')
      : styleOf(line) === styleOf(first) && !!firstRun(line).bold && !line.depth,
  );
  return groups.flatMap(group => {
    if (!headsColumns(group[0], group[1])) return group;
    const starts = cellsOf(group[0]).map(cell => (leftOf(cell) ?? 0) - SLACK);
    const columns = starts.map((): Line[] => []);
    for (const [row, line] of group.entries()) {
      for (const cell of cellsOf(line)) {
        const column = starts.filter(start => start <= (leftOf(cell) ?? 0)).length - 1;
        columns[Math.max(0, column)]?.push({
          ...line,
          ...cell,
          gap: row === 0 ? Math.max(1, line.gap) : line.gap,
        });
      }
    }
    return columns.flat();
  });
}
