import { sortedBy, splitWhere } from '../../../utils/collections';
import type { Row, Run } from '../blocks';
import { middleOf, near, overlap, widthOf } from '../geometry';
import type { Box, Rule } from '../page';
import { rowsOf } from '../text/rows';

/** Lines that are closer than this are one line. */
export const SNAP = 3;

/** A shorter piece is a dash. */
const DASH = 10;

export const isHorizontal = (rule: Rule) => widthOf(rule) > rule.bottom - rule.top;

export const transposed = <T extends Box>(box: T): T => ({
  ...box,
  left: box.top,
  right: box.bottom,
  top: box.left,
  bottom: box.right,
});

function joinHorizontal(rules: Rule[]): Rule[] {
  const levels = splitWhere(
    sortedBy(rules, rule => rule.top),
    (rule, _, [first]) => rule.top - first.top > 1,
  );
  return levels.flatMap(level => {
    const joined: Rule[] = [];
    for (const rule of sortedBy(level, ({ left }) => left)) {
      const last = joined[joined.length - 1];
      const reach = widthOf(rule) < DASH ? DASH * 0.6 : SNAP;
      if (last && rule.left <= last.right + reach) {
        last.dashed ||= widthOf(rule) < DASH && rule.left > last.right + 1;
        last.right = Math.max(last.right, rule.right);
      } else joined.push({ ...rule });
    }
    return joined.filter(rule => widthOf(rule) > 5);
  });
}

/** Whole lines from the pieces that a file draws them in. */
export function joinRules(rules: readonly Rule[]): Rule[] {
  const vertical = rules.filter(rule => !isHorizontal(rule));
  return [
    ...joinHorizontal(rules.filter(isHorizontal)),
    ...joinHorizontal(vertical.map(transposed)).map(transposed),
  ];
}

function underlinedBy(rule: Rule, row: Row): Run[] {
  const drop = (rule.top - row.baseline) / row.size;
  if (drop < -0.05 || drop > 0.33) return [];
  const runs = row.runs.filter(run => overlap(run, rule) > widthOf(run) * 0.6);
  const covered = runs.reduce((sum, run) => sum + widthOf(run), 0);
  const fits =
    near(runs[0]?.left ?? Infinity, rule.left, row.size * 0.6) &&
    near(runs[runs.length - 1]?.right ?? Infinity, rule.right, row.size * 0.6);
  return fits && covered > widthOf(rule) * 0.7 ? runs : [];
}

function bulletBefore(dot: Box, row: Row): Run | undefined {
  if (middleOf(dot) < row.top || middleOf(dot) > row.bottom) return undefined;
  const next = row.runs.find(run => run.right > dot.left - run.size * 0.8);
  if (!next || next.left < dot.right || next.left > dot.right + next.size * 2) return undefined;
  if (!near(middleOf(dot), middleOf(next), next.size * 0.3)) return undefined;
  if (widthOf(dot) > next.size * 0.55) return undefined;
  const { left, right } = dot;
  return { ...next, text: '•', left, right, order: next.order - 0.5, href: undefined };
}

/** Reads drawings that are part of the text: underlines mark their runs, and dots before lines become bullets. */
export function readDecorations(runs: Run[], rules: Rule[], dots: Box[]) {
  const rows = rules.length + dots.length > 0 ? rowsOf(runs) : [];
  const remaining = rules.filter(rule => {
    const underlined = isHorizontal(rule) ? rows.flatMap(row => underlinedBy(rule, row)) : [];
    for (const run of underlined) run.underline = true;
    return underlined.length === 0;
  });
  const bullets = new Map<number, Run>();
  for (const dot of dots) {
    for (const bullet of rows.flatMap(row => bulletBefore(dot, row) ?? [])) {
      bullets.set(bullet.order, bullet);
    }
  }
  return { bullets: [...bullets.values()], rules: remaining };
}
