// What a reader finds in a file, before anyone decides whether it is a letter or a résumé.
// It is plain JSON, so it can cross the bridge. Lengths are points.

/** A box on the page as it is read; y grows downwards. Formats without pages have none. */
export interface Position {
  /** From 1. */
  page: number;
  left: number;
  right: number;
  top: number;
  bottom: number;
}

/** Text of one style and link on one printed line, with the space that follows it. */
export interface SourceRun {
  text: string;
  bold?: boolean;
  italic?: boolean;
  underline?: boolean;
  href?: string;
  size?: number;
  /** These two only tell one kind of text from another; they are never printed. */
  font?: string;
  color?: string;
  position?: Position;
  /** The printed line ended here in a hyphen, and the reader had to guess whether the word has one. */
  hyphen?: 'kept' | 'dropped';
}

export type Align = 'left' | 'center' | 'right' | 'justify';

/** As HTML names them. */
export type Numbering = '1' | 'a' | 'A' | 'i' | 'I';

interface Placed {
  /** For a block that runs on to the next page, the page on which it starts. */
  position?: Position;
  /** The white space between it and the block before. */
  spaceAbove?: number;
}

export interface SourceParagraph extends Placed {
  kind: 'paragraph';
  /** The lines that the writer broke. Lines that merely wrapped are joined. */
  lines: SourceRun[][];
  align: Align;
  /** 1 is the largest. */
  headingLevel?: number;
}

export interface SourceList extends Placed {
  kind: 'list';
  /** None for bullets. */
  numbering?: Numbering;
  start: number;
  /** Each item without its marker. A deeper list is a block of its item. */
  items: SourceBlock[][];
}

export interface SourceCell {
  blocks: SourceBlock[];
  colspan: number;
  rowspan: number;
}

/** Also any text that is aligned in rows, such as a job with its dates at the right margin. */
export interface SourceTable extends Placed {
  kind: 'table';
  rows: SourceCell[][];
  widths: number[];
  border?: { thickness: number; color: string; dashed: boolean };
}

/** Columns or a sidebar, which are read one after the other, from the left. */
export interface SourceColumns extends Placed {
  kind: 'columns';
  columns: SourceBlock[][];
}

export interface SourceMark extends Placed {
  /** There is no `pageBreak` where the text flows on. `emptyPage` has no text, and may be a scan. */
  kind: 'divider' | 'pageBreak' | 'emptyPage';
}

export type SourceBlock = SourceParagraph | SourceList | SourceTable | SourceColumns | SourceMark;

export const ASIDE_REASONS = ['head', 'foot', 'watermark', 'hidden', 'stamp'] as const;
export type AsideReason = (typeof ASIDE_REASONS)[number];

/** Text that is in the file but is not its body. A consumer uses it or shows it to the user. */
export interface Aside {
  reason: AsideReason;
  position?: Position;
  blocks: SourceBlock[];
}

export interface SourceDocument {
  /** In reading order. */
  blocks: SourceBlock[];
  asides: Aside[];
  pages: { width: number; height: number }[];
  /** The size and kind of type that most of the text has. */
  bodySize: number;
  serif: boolean;
}

function childrenOf(block: SourceBlock): SourceBlock[] {
  if (block.kind === 'list') return block.items.flat();
  if (block.kind === 'columns') return block.columns.flat();
  return block.kind === 'table' ? block.rows.flat().flatMap(cell => cell.blocks) : [];
}

/** Every paragraph in reading order, however deep it sits. */
export const paragraphsIn = (blocks: readonly SourceBlock[]): SourceParagraph[] =>
  blocks.flatMap(block => (block.kind === 'paragraph' ? block : paragraphsIn(childrenOf(block))));

/** Every run, also those outside the body. */
export const runsIn = ({ blocks, asides }: SourceDocument) =>
  paragraphsIn([...blocks, ...asides.flatMap(aside => aside.blocks)]).flatMap(({ lines }) =>
    lines.flat(),
  );

export const textOfRuns = (runs: readonly SourceRun[]) => runs.map(run => run.text).join('');

export const sameStyle = (a: SourceRun, b: SourceRun) =>
  !a.bold === !b.bold &&
  !a.italic === !b.italic &&
  a.href === b.href &&
  (!!a.href || !a.underline === !b.underline);
