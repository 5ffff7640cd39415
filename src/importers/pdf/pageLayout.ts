import type { Block, Frame, Run } from './blocks';
import { boundsOf, heightOf, widthOf } from './geometry';
import { layOut } from './layout';
import type { Rule } from './page';
import type { Sheet } from './sheet';
import { isHorizontal } from './tables/rules';

// Shares of the paper's width. Text that starts further in than the widest margin is indented.
const [WIDEST_MARGIN, USUAL_MARGIN] = [0.3, 0.12];
/** The right margin may be this many times the left, and this many points more. */
const [MARGIN_RATIO, MARGIN_SLACK] = [1.3, 10];
/** The share of the text's width that a line must span to divide it. */
const DIVIDER_WIDTH = 0.7;
/** A letter's reference block starts right of this share of the text, and above this share of the page. */
const LETTERHEAD = { left: 0.55, bottom: 0.3 };

/** The margins, where the text shows them. Where all lines are short, the right one mirrors the left. */
function frameOf({ paper, runs, angle }: Sheet): Frame {
  const text = boundsOf(runs.filter(run => run.angle === angle));
  const indent = text.left - paper.left;
  const margin = indent > widthOf(paper) * WIDEST_MARGIN ? widthOf(paper) * USUAL_MARGIN : indent;
  const reachesMargin = paper.right - text.right < margin * MARGIN_RATIO + MARGIN_SLACK;
  return {
    left: paper.left + margin,
    right: reachesMargin ? text.right : paper.right - margin,
    walled: true,
  };
}

function withDividers(blocks: Block[], rules: Rule[], frame: Frame): Block[] {
  const long = rules.filter(
    rule => isHorizontal(rule) && widthOf(rule) > widthOf(frame) * DIVIDER_WIDTH,
  );
  return blocks.flatMap((block, index): Block[] => {
    const above = blocks[index - 1];
    if (!above || [above, block].some(one => one.kind === 'table' && one.border)) return [block];
    const rule = long.find(({ top }) => top > above.bottom - 1 && top < block.top);
    if (!rule) return [block];
    const columns = above.columns && block.columns;
    return [{ ...boundsOf([rule]), kind: 'divider', columns }, block];
  });
}

/** Some of a page's runs as blocks, within the margins of the whole page. */
export function blocksOf(sheet: Sheet, runs: Run[], rules: Rule[] = []): Block[] {
  const frame = frameOf(sheet.runs.length > 0 ? sheet : { ...sheet, runs });
  const { paper, angle } = sheet;
  const letterhead = {
    ...paper,
    left: frame.left + widthOf(frame) * LETTERHEAD.left,
    bottom: paper.top + heightOf(paper) * LETTERHEAD.bottom,
  };
  const blocks = layOut({ runs, frame }, { rules, angle, depth: 0, letterhead });
  return withDividers(blocks, rules, frame);
}
