import type { SourceRun } from '../source';
import type { Fields } from './fields';
import type { readNumbering } from './numbering';
import type { Part } from './parts';
import type { Styles } from './styles';

/** A picture's file in the archive, and its size on the page in points. */
export interface WordPicture {
  path: string;
  width: number;
  height: number;
}

/** What the body, a header or a footnote is read with. */
export interface Story {
  part: Part;
  styles: Styles;
  markerOf: ReturnType<typeof readNumbering>;
  fields: Fields;
  /** Collected over the whole document. */
  found: {
    pictures: WordPicture[];
    hidden: SourceRun[][];
    fonts: { font: string; text: string }[];
  };
}
