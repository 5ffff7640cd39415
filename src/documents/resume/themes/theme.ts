import type { PhotoShape } from '../../../domain/records/design';
import type { Margins } from '../../printDocument';
import type { Look } from './look';

export interface Theme {
  look: Look;
  /** At normal density. The styles can read the side margins as `--left` and `--right`. */
  margins: Margins;
  /** The first page's top margin, for a header that starts at the sheet's edge. */
  firstPageTop?: number;
  /** Dates stand at the right edge, or share a column on the left with the names of skill groups. */
  dates: 'right' | 'left';
  /** The nearest to what `css` draws, for files that have no styles of ours. */
  photoShape: PhotoShape;
  contactIcons?: boolean;
  /** Names no colour and no typeface, only the variables of `lookCss`. */
  css: string;
}
