/// <reference lib="es2023.array" />
import { prevailing } from '../../utils/collections';
import type { Aside, AsideReason, SourceDocument } from '../source';
import type { Block, Run } from './blocks';
import { carryOver } from './continuation';
import { boundsOf, heightOf, widthOf } from './geometry';
import { findHeadings } from './headings';
import { blocksOf } from './pageLayout';
import { FOOT_MARGIN, runningRows } from './runningHeads';
import type { Sheet } from './sheet';
import { sourceBlocks } from './sourceBlocks';
import { spellingOf } from './text/hyphens';
import { runsIn } from './text/rows';

/** In points. Small print can outweigh the body, and would turn all the rest into headings. */
const SMALLEST_BODY = 9;

interface Page {
  number: number;
  sheet: Sheet;
  body: Block[];
  /** Whether its text reaches the bottom margin. */
  full: boolean;
  /** Whether it opens with the rest of a paragraph. */
  continues: boolean;
  asides: { reason: AsideReason; blocks: Block[] }[];
}

function pagesOf(sheets: readonly Sheet[]): Page[] {
  const running = runningRows(sheets);
  let bodyBefore: Block[] = [];
  return sheets.map((sheet, index) => {
    const number = index + 1;
    const [head, foot] = [runsIn(running[index]?.head ?? []), runsIn(running[index]?.foot ?? [])];
    const apart = [
      { reason: 'head' as const, runs: head },
      { reason: 'foot' as const, runs: foot },
      ...sheet.asides,
    ].filter(aside => aside.runs.length > 0);
    const taken = new Set(apart.flatMap(aside => aside.runs));
    for (const run of [...sheet.runs, ...taken]) run.page = number;
    const read = (runs: Run[], rules?: Sheet['rules']) =>
      blocksOf(sheet, runs, rules).map(block => Object.assign(block, { page: number }));

    const runs = sheet.runs.filter(run => !taken.has(run));
    const body: Block[] = read(runs, sheet.rules);
    const { paper } = sheet;
    const full = boundsOf(body).bottom > paper.bottom - heightOf(paper) * FOOT_MARGIN;
    const continues = carryOver(bodyBefore, body);
    if (body.length > 0 || !continues) bodyBefore = body;
    const asides = apart.map(aside => ({ reason: aside.reason, blocks: read(aside.runs) }));
    return { number, sheet, body, full, continues, asides };
  });
}

/** The printed lines of each stretch of wrapped text. */
const printedLines = (blocks: Block[]): string[][] =>
  blocks.flatMap(block => {
    if (block.kind === 'paragraph')
      return block.stretches.map(part => part.map(({ text }) => text));
    return block.kind === 'table' ? printedLines(block.rows.flat().flatMap(c => c.content)) : [];
  });

/** The pages as one flow, with a break wherever the writer began a new page. */
function flowOf(pages: Page[], headings: ReadonlyMap<Block, number>): Block[] {
  let before: Page | undefined;
  return pages.flatMap((page): Block[] => {
    const { number, sheet, body, continues } = page;
    const { paper } = sheet;
    if (sheet.runs.length === 0) return [{ ...paper, kind: 'emptyPage', page: number }];
    const [first] = body;
    const breaks = !!before && !!first && !continues && (!before.full || headings.has(first));
    const start = { ...paper, bottom: paper.top, page: number };
    before = page;
    return breaks ? [{ ...start, kind: 'pageBreak' }, ...body] : body;
  });
}

/** The document that the pages show. */
export function readSource(sheets: readonly Sheet[]): SourceDocument {
  const pages = pagesOf(sheets);
  const bodies = pages.flatMap(page => page.body);
  const runs = sheets.flatMap(sheet => sheet.runs);
  const usualSize = prevailing(runs, run => Math.round(run.size * 2) / 2) ?? 0;
  const bodySize = Math.max(SMALLEST_BODY, usualSize);
  const style = {
    spelling: spellingOf(printedLines(bodies)),
    headings: findHeadings(bodies, bodySize),
  };
  const asides = pages.flatMap(({ number: page, sheet, asides: apart }) =>
    apart.flatMap(({ reason, blocks }): Aside[] =>
      // Hidden texts have nothing to do with each other; each belongs to its own place.
      (reason === 'hidden' ? blocks.map(block => [block]) : [blocks]).map(part => ({
        reason,
        // A slanted text has no top or bottom on the page.
        position: { ...(reason === 'watermark' ? sheet.paper : boundsOf(part)), page },
        blocks: sourceBlocks(part, style),
      })),
    ),
  );
  return {
    blocks: sourceBlocks(flowOf(pages, style.headings), style),
    asides,
    pages: sheets.map(({ paper }) => ({ width: widthOf(paper), height: heightOf(paper) })),
    bodySize,
    serif: !!prevailing(runs, run => run.serif),
  };
}
