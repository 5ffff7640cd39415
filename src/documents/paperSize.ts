import type { Paper } from '../domain/paper';

export interface Size {
  width: number;
  height: number;
}

/** The sheet, in points. */
export const SHEETS: Record<Paper, Size> = {
  a4: { width: 595.28, height: 841.89 },
  letter: { width: 612, height: 792 },
};

/** A page box, in CSS pixels. It is 4 short of the sheet, so that no converter's rounding adds a page. */
export const PAGE_BOXES: Record<Paper, Size> = {
  a4: { width: 794, height: 1119 },
  letter: { width: 816, height: 1052 },
};
