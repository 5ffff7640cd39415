import type { Margins } from '../../printDocument';

export interface Theme {
  /** At normal density. The styles can read the side margins as `--left` and `--right`. */
  margins: Margins;
  /** The first page's top margin, for a header that starts at the sheet's edge. */
  firstPageTop?: number;
  /** Where a post's dates stand: ruled off to the right or left of its title, beside it, or above it. */
  dates: 'right' | 'left' | 'beside' | 'above';
  /** A skill group's name runs into its line, stands in the dates' column, or heads a row of tags. */
  skills: 'line' | 'column' | 'tags';
  contactIcons?: boolean;
  css: string;
}
