import { sortBy } from 'es-toolkit/array';
import { lastOf, median, splitWhere } from '../../../utils/collections';
import type { Cell, Grid, Region, Run } from '../blocks';
import {
  boundsOf,
  centreOf,
  holds,
  middleOf,
  near,
  overlap,
  turnPoint,
  widthOf,
} from '../geometry';
import type { Box, Rule } from '../page';
import { rowsOf } from '../text/rows';
import { isHorizontal, SNAP, transposed } from './rules';
import { bandedGrids } from './bandedTables';
import { itemTops } from './items';

/** More lines or cells than this make a drawing. */
const MAX_RULES = 1500;
const MAX_CELLS = 5000;
/** The share of a cell's side that a rule must cover to be its border. */
const DRAWN_SHARE = 0.6;
/** In points. */
const MOST_PADDING = 8;
/** Words that are closer than this many ems belong to one phrase. */
const PHRASE_GAP = 0.35;
/** A grid with fewer words than this may be boxes that only happen to touch. */
const FEW_WORDS = 8;

const touch = (a: Box, b: Box) =>
  overlap(a, b) >= -SNAP && Math.min(a.bottom, b.bottom) - Math.max(a.top, b.top) >= -SNAP;

/** Sets of rules that touch, the widest first. */
function latticesOf(rules: readonly Rule[]): Rule[][] {
  const free = new Set(rules);
  const lattices: Rule[][] = [];
  for (const seed of free) {
    free.delete(seed);
    const lattice = [seed];
    for (const member of lattice) {
      for (const rule of free) if (touch(member, rule) && free.delete(rule)) lattice.push(rule);
    }
    if (lattice.length > 2) lattices.push(lattice);
  }
  return sortBy(lattices, [lattice => -widthOf(boundsOf(lattice))]);
}

const distinct = (positions: number[]) =>
  splitWhere(
    [...positions].sort((a, b) => a - b),
    (position, before) => position - before > SNAP + 1,
  ).map(group => (group[0] + lastOf(group)) / 2);

/** Whether horizontal rules at `y` cover most of the way from `left` to `right`. */
const isDrawn = (rules: Rule[], y: number, left: number, right: number) =>
  rules.some(
    rule =>
      near(rule.top, y, SNAP + 1) && overlap(rule, { left, right }) > (right - left) * DRAWN_SHARE,
  );

interface Placed {
  run: Run;
  x: number;
  y: number;
}

/** The tops of the items, after the first, that share the room between two horizontal rules. */
function unruledRowTops(placed: Placed[], xs: number[], top: number, bottom: number): number[] {
  const inBand = placed.filter(({ y }) => y > top && y < bottom);
  const columns = xs.slice(1).map((right, index) => {
    const inColumn = inBand.filter(({ x }) => x >= (xs[index] ?? 0) && x < right);
    return rowsOf(inColumn.map(({ run }) => run));
  });
  return itemTops(columns.filter(rows => rows.length > 0));
}

function cellOf(box: Box, placed: Placed[], colspan: number, rowspan: number): Cell<Region> {
  const runs = placed
    .filter(({ x, y }) => x >= box.left && x < box.right && y >= box.top && y < box.bottom)
    .map(({ run }) => run);
  const text = boundsOf(runs);
  const padding = Math.max(0, Math.min(MOST_PADDING, text.left - box.left, box.right - text.right));
  const frame = { left: box.left + padding, right: box.right - padding, walled: true };
  return { content: { runs, frame }, colspan, rowspan };
}

/** Boxes that only happen to touch, such as a form's, have phrases that run out of their bounds. */
const cutsPhrase = (bounds: Box, placed: Placed[]) =>
  placed.some((next, index) => {
    const before = placed[index - 1];
    return (
      !!before &&
      near(before.y, next.y, 1) &&
      near(before.run.right, next.run.left, next.run.size * PHRASE_GAP) &&
      holds(bounds, before.x, before.y) !== holds(bounds, next.x, next.y)
    );
  });

function gridOf(lattice: Rule[], everything: Placed[]): Grid | undefined {
  const bounds = boundsOf(lattice);
  const across = lattice.filter(isHorizontal);
  const down = lattice.filter(rule => !isHorizontal(rule)).map(transposed);
  const xs = distinct([bounds.left, bounds.right, ...down.map(rule => rule.top)]);
  const ruled = distinct([bounds.top, bounds.bottom, ...across.map(rule => rule.top)]);
  if (xs.length < 3 || across.length < 2 || xs.length * ruled.length > MAX_CELLS) return undefined;
  const placed = everything.filter(({ x, y }) => holds(bounds, x, y));
  if (placed.length < FEW_WORDS && cutsPhrase(bounds, everything)) return undefined;
  const unruled = ruled.flatMap((top, index) =>
    unruledRowTops(placed, xs, top, ruled[index + 1] ?? top),
  );
  const ys = [...ruled, ...unruled].sort((a, b) => a - b);
  const x = (column: number) => xs[column] ?? bounds.right;
  const y = (row: number) => ys[row] ?? bounds.bottom;
  const wall = (column: number, row: number) => isDrawn(down, x(column), y(row), y(row + 1));

  const takenUntil = xs.map(() => 0);
  const rows = ys.slice(1).map((_, row) => {
    const cells: Cell<Region>[] = [];
    const isFree = (column: number) => column < xs.length - 1 && (takenUntil[column] ?? 0) <= row;
    for (let column = 0; column < xs.length - 1; column++) {
      if (!isFree(column)) continue;
      let right = column + 1;
      while (isFree(right) && !wall(right, row)) right++;
      const reaches = (below: number) =>
        below < ys.length - 1 &&
        !unruled.includes(y(below)) &&
        wall(column, below) &&
        wall(right, below) &&
        !isDrawn(across, y(below), x(column), x(right));
      let bottom = row + 1;
      while (reaches(bottom)) bottom++;
      takenUntil.fill(bottom, column, right);
      const box = { left: x(column), right: x(right), top: y(row), bottom: y(bottom) };
      cells.push(cellOf(box, placed, right - column, bottom - row));
    }
    return cells;
  });
  const filled = rows.flat().filter(cell => cell.content.runs.length > 0);
  if (filled.length < 2 || rows.some(cells => cells.length === 0)) return undefined;
  const thickness = median(lattice.map(rule => rule.thickness));
  return {
    ...bounds,
    rows,
    widths: xs.slice(1).map((right, column) => right - x(column)),
    border: lattice.find(rule => rule.thickness === thickness),
  };
}

/**
 * Replaces the runs inside each ruled table by one run that stands for the table.
 * `angle` is the direction in which the rules are seen.
 */
export function gatherRuledTables(runs: Run[], rules: readonly Rule[], angle: number): Run[] {
  if (rules.length > MAX_RULES) return runs;
  let free = runs.map((run): Placed => {
    const [x, y] = turnPoint(centreOf(run), middleOf(run), angle - run.angle);
    return { run, x, y };
  });
  const tables: Run[] = [];
  const gather = (grid: Grid | undefined) => {
    const inside = grid?.rows.flat().flatMap(cell => cell.content.runs) ?? [];
    const [first] = inside;
    if (!grid || !first) return;
    const taken = new Set(inside);
    free = free.filter(({ run }) => !taken.has(run));
    const { left, right, top, bottom } = grid;
    tables.push({ ...first, text: '', left, right, top, bottom, baseline: top, angle, grid });
  };
  for (const lattice of latticesOf(rules)) gather(gridOf(lattice, free));
  const upright = free.flatMap(({ run }) => (run.angle === angle ? run : []));
  for (const grid of bandedGrids(upright, rules)) gather(grid);
  return [...free.map(({ run }) => run), ...tables];
}
