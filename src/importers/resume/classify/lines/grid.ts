import { splitWhere } from '../../../../utils/collections';
import { fluencyOf, skillLevelOf } from '../../../jsonResume/levels';
import { boundsOf } from '../../../pdf/geometry';
import { periodsIn, wholePeriod } from '../vocabulary/periods';
import { namesRole } from '../vocabulary/work';
import { cellsOf, firstRun, hrefOf, isProse, styleOf, type Line, type Phrase } from './phrase';

/** The lines of an entry up to its dates. */
const HEAD_LINES = 4;

const boxOf = (cell: Phrase) => boundsOf(cell.runs.flatMap(run => run.position ?? []));

/** Whether each cell of the line has its own dates below it. */
function headsDated([line, ...below]: Line[]): boolean {
  const count = line?.depth === 0 ? cellsOf(line).length : 0;
  const end = below.findIndex(other => cellsOf(other).length !== count);
  const rows = below.slice(0, end < 0 ? undefined : end);
  return (
    count > 1 &&
    !periodsIn(line?.text ?? '')[0] &&
    rows.some(row => cellsOf(row).every(({ text }) => wholePeriod(text)))
  );
}

/** Whether the cells of the line are names that are set alike, each above text that is set otherwise. */
function headsGroups([line, next]: Line[]): boolean {
  if (!line || !next || line.depth > 0) return false;
  const [cells, below] = [cellsOf(line), cellsOf(next)];
  const isName = (cell: Phrase) =>
    styleOf(cell) === styleOf(line) && periodsIn(cell.text).length === 0 && !/[,:]/.test(cell.text);
  if (cells.length < 2 || !cells.every(isName)) return false;
  const isDetail = (cell: Phrase) =>
    styleOf(cell) !== styleOf(line) ||
    skillLevelOf(cell.text) ||
    namesRole(cell.text) ||
    fluencyOf(cell.text).level;
  return next.depth > 0 || (below.length >= cells.length && below.every(isDetail));
}

function byColumn(rows: Line[]): Line[] {
  const heads = (rows[0] ? cellsOf(rows[0]) : []).map(boxOf);
  const starts = heads.map(({ left }, at) => (left + (heads[at - 1]?.right ?? -Infinity)) / 2);
  const columns = heads.map((): Line[] => []);
  rows.forEach((line, row) => {
    const gap = row === 0 ? Math.max(1, line.gap) : line.gap;
    for (const cell of cellsOf(line))
      columns[starts.filter(start => start <= boxOf(cell).left).length - 1]?.push({
        ...line,
        ...cell,
        gap,
      });
  });
  return columns.flat();
}

/** Entries that stand side by side on a page, one after the other. Posts count only with their dates. */
export function downColumns(lines: Line[], arePosts: boolean): Line[] {
  if (!lines.every(line => firstRun(line).position)) return lines;
  const isHead = (index: number) => {
    const rows = lines.slice(index, index + HEAD_LINES);
    return !!rows[0]?.text.includes('\t') && (headsDated(rows) || (!arePosts && headsGroups(rows)));
  };
  const groups = splitWhere([...lines.entries()], ([index, line], [, above], [[start, first]]) => {
    if (!isHead(start)) return isHead(index);
    const isSpaced = line.gap > above.gap + 0.5 && index > start + 1;
    return (
      !line.depth &&
      styleOf(line) === styleOf(first) &&
      (!!firstRun(line).bold || (isSpaced && !isProse(line.text) && !hrefOf(line)))
    );
  });
  return groups.flatMap(group => {
    const rows = group.map(([, line]) => line);
    return isHead(group[0][0]) ? byColumn(rows) : rows;
  });
}
