// The layout's working shapes. `sourceBlocks.ts` turns them into what consumers get.
import type { Align, Numbering } from '../source';
import type { Span } from './geometry';
import type { Box, Face, Rule } from './page';

/** A word, or the part of a word that has one style. Its box is seen in its direction of writing. */
export interface Run extends Box, Face {
  text: string;
  baseline: number;
  size: number;
  angle: number;
  /** Its place in the order of drawing. */
  order: number;
  /** Whether a space parts it from the run that was drawn before it. */
  spaced: boolean;
  /** Set once the pages are put together. */
  page?: number;
  /** Pale or translucent. */
  faint?: boolean;
  underline?: boolean;
  href?: string;
  /** Set on the textless run that stands for a ruled table while the page is arranged. */
  grid?: Grid;
}

/** Runs on one baseline, from left to right. */
export interface Line extends Box {
  runs: Run[];
  text: string;
  baseline: number;
  size: number;
}

/** A line across the whole region, and the pieces that wide gaps cut it into. */
export interface Row extends Line {
  pieces: Line[];
}

/** The room that text has. */
export interface Frame extends Span {
  /** Whether text really wraps at the right edge, or the edge is only where the longest line ends. */
  walled: boolean;
  align?: Align;
}

export interface Cell<Content> {
  content: Content;
  colspan: number;
  rowspan: number;
}

export interface Region {
  runs: Run[];
  frame: Frame;
}

export interface Grid<Content = Region> extends Box {
  rows: Cell<Content>[][];
  widths: number[];
  border?: Pick<Rule, 'thickness' | 'color' | 'dashed'>;
}

export interface Marker {
  /** None for a bullet. */
  numbering?: Numbering;
  value: number;
}

/** One of the columns that share a `set`. */
export interface Column {
  set: symbol;
}

interface Located extends Box {
  page?: number;
  /** The columns that it stands in, from the outermost. */
  columns?: Column[];
}

export interface Paragraph extends Located {
  kind: 'paragraph';
  /** Each entry is a stretch of wrapped lines; a line break parts it from the next. */
  stretches: Line[][];
  size: number;
  align: Align;
  marker?: Marker;
  /** Whether its last line is full, so that it may go on in the next column or on the next page. */
  open: boolean;
}

export interface Table extends Grid<Block[]>, Located {
  kind: 'table';
}

export type Block = Paragraph | Table | (Located & { kind: 'divider' | 'pageBreak' | 'emptyPage' });
