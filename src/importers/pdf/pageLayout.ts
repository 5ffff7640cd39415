import { prevailing } from '../../utils/collections';
import type { Block, Frame, Row, Run } from './blocks';
import { boundsOf, turnBox, widthOf } from './geometry';
import { layOut } from './layout';
import type { Box, PageContent, Rule } from './page';
import { rowsOf, runsIn, spaceBelow } from './text/rows';
import { isHorizontal, joinRules, readDecorations } from './tables/rules';
import { runsOf } from './text/runs';

/** A page's words and lines, seen in its main direction of writing. */
export interface Sheet {
  paper: Box;
  angle: number;
  runs: Run[];
  rules: Rule[];
  /** The rows that stand apart at the top and at the foot. */
  margins: [head: Row[], foot: Row[]];
}

function marginRows(rows: Row[], isInMargin: (row: Row) => boolean): Row[] {
  const count = rows.slice(0, 4).findLastIndex((row, index) => {
    const next = rows[index + 1];
    return isInMargin(row) && !!next && Math.max(spaceBelow(row, next), spaceBelow(next, row)) > 1;
  });
  return rows.slice(0, count + 1);
}

export function sheetOf(page: PageContent): Sheet {
  const words = runsOf(page);
  const angle = prevailing(words, run => run.angle) ?? 0;
  const paper = turnBox({ left: 0, top: 0, right: page.width, bottom: page.height }, angle);
  const main = words.filter(run => run.angle === angle);
  const { bullets, rules } = readDecorations(
    main,
    joinRules(page.rules.map(rule => turnBox(rule, angle))),
    page.dots.map(dot => turnBox(dot, angle)),
  );
  const rows = rowsOf(main);
  const margin = (paper.bottom - paper.top) * 0.12;
  const head = marginRows(rows, row => row.bottom < paper.top + margin);
  const foot = marginRows(rows.reverse(), row => row.top > paper.bottom - margin * 1.5);
  return { paper, angle, runs: [...words, ...bullets], rules, margins: [head, foot] };
}

/** The margins, where the text shows them; short lines leave the right one to symmetry. */
function frameOf({ paper, runs, angle }: Sheet): Frame {
  const text = boundsOf(runs.filter(run => run.angle === angle));
  const indent = text.left - paper.left;
  const margin = indent > widthOf(paper) * 0.3 ? widthOf(paper) * 0.12 : indent;
  const reachesMargin = paper.right - text.right < margin * 1.3 + 10;
  return {
    left: paper.left + margin,
    right: reachesMargin ? text.right : paper.right - margin,
    walled: true,
  };
}

function withDividers(blocks: Block[], rules: Rule[], frame: Frame): Block[] {
  const long = rules.filter(rule => isHorizontal(rule) && widthOf(rule) > widthOf(frame) * 0.7);
  return blocks.flatMap((block, index): Block[] => {
    const above = blocks[index - 1];
    if (!above || [above, block].some(one => one.kind === 'table' && one.border)) return [block];
    const rule = long.find(({ top }) => top > above.bottom - 1 && top < block.top);
    return rule ? [{ ...boundsOf([rule]), kind: 'divider' }, block] : [block];
  });
}

const PAGE_NUMBER = /^\W*(\p{L}{1,6}\.? ?)?#( ?(\/|\p{L}{1,3}) ?#)? ?[页頁]?\W*$/u;
const patternOf = (row: Row) => row.text.replace(/\d+/g, '#');

/** A page's blocks, with its running head and foot apart so that a paragraph can run past them. */
export function blocksOf(sheet: Sheet, all: readonly Sheet[]) {
  const repeated = new Set(
    all.flatMap(other => (other === sheet ? [] : other.margins.flat().map(patternOf))),
  );
  const [head = [], foot = []] = sheet.margins.map(rows =>
    rows.every(row => repeated.has(patternOf(row)) || PAGE_NUMBER.test(patternOf(row)))
      ? runsIn(rows)
      : [],
  );
  const apart = new Set([...head, ...foot]);
  const frame = frameOf(sheet);
  const { paper } = sheet;
  const letterhead = {
    ...paper,
    left: frame.left + widthOf(frame) * 0.55,
    bottom: paper.top + (paper.bottom - paper.top) * 0.3,
  };
  const read = (runs: Run[], rules: Rule[]) =>
    withDividers(
      layOut({ runs, frame }, { rules, angle: sheet.angle, depth: 0, letterhead }),
      rules,
      frame,
    );
  const inHead = new Set(head);
  return {
    head: read(head, []),
    body: read(
      sheet.runs.filter(run => !apart.has(run)),
      sheet.rules,
    ),
    foot: read(
      foot.filter(run => !inHead.has(run)),
      [],
    ),
  };
}
