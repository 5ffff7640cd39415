import type { Row } from './blocks';
import { heightOf, near } from './geometry';
import type { Sheet } from './sheet';
import { spaceBelow } from './text/rows';

/** The shares of a page's height in which a running head and a running foot stand. */
export const [HEAD_MARGIN, FOOT_MARGIN] = [0.12, 0.18];
const MOST_ROWS = 4;
/** The least white space between them and the body, in ems. */
const CLEARANCE = 1;
/** How far the same head may shift from page to page, in points. */
const DRIFT = 12;

/** "3", "- 3 -", "Page 3 of 5", "3/5", "第3页 共5页". Group 1 is the number. */
export const PAGE_NUMBER =
  /^[^\p{L}\d]*(?:(?:page|seite|p[áa]g(?:ina)?|blatt|[ps]|第)\.? ?)?(\d{1,3})(?:[ ,，/\p{L}]{1,6}\d{1,3})? ?(?:[页頁]|ページ)?[^\p{L}\d]*$/iu;

const isPageNumber = (row: Row, page: number) => Number(PAGE_NUMBER.exec(row.text)?.[1]) === page;

/** Whether two rows say the same, but for page numbers that are `distance` apart. */
function repeats(row: Row, other: Row, distance: number): boolean {
  const [own, others] = [row.text.split(/(\d+)/), other.text.split(/(\d+)/)];
  const counts = (part: string, index: number) =>
    /^\d{1,3}$/.test(part) && Number(others[index]) - Number(part) === distance;
  return (
    near(row.top, other.top, DRIFT) &&
    own.length === others.length &&
    own.every((part, index) => part === others[index] || counts(part, index))
  );
}

/** The rows in each margin, from the paper's edge inwards. */
function marginsOf({ rows, paper }: Sheet) {
  const height = heightOf(paper);
  return {
    head: rows.slice(0, MOST_ROWS).filter(row => row.bottom < paper.top + height * HEAD_MARGIN),
    foot: rows
      .slice(-MOST_ROWS)
      .reverse()
      .filter(row => row.top > paper.bottom - height * FOOT_MARGIN),
  };
}

/** For each page, its number and the rows at its top and foot that other pages repeat. */
export function runningRows(sheets: readonly Sheet[]): Record<'head' | 'foot', Row[]>[] {
  const margins = sheets.map(marginsOf);
  return sheets.map(({ rows }, index) => {
    const running = (side: 'head' | 'foot') => {
      const inwards = side === 'head' ? rows : [...rows].reverse();
      const candidates = margins[index]?.[side] ?? [];
      const isRunning = (row: Row) =>
        isPageNumber(row, index + 1) ||
        margins.some(
          (other, at) => at !== index && other[side].some(like => repeats(row, like, at - index)),
        );
      const standsClear = (row: Row, at: number) => {
        const next = inwards[at + 1];
        return !!next && Math.max(spaceBelow(row, next), spaceBelow(next, row)) > CLEARANCE;
      };
      const last = candidates.findLastIndex(
        (row, at) => standsClear(row, at) && candidates.slice(0, at + 1).every(isRunning),
      );
      // A page number may also stand next to a footer that only the first page has.
      return candidates.filter(
        (row, at) =>
          at <= last ||
          (isPageNumber(row, index + 1) && /\p{L}/u.test(row.text) && rows.length > 1),
      );
    };
    return { head: running('head'), foot: running('foot') };
  });
}
