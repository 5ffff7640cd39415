import { LITERAL_MARK } from '../letters/fields/tree';
import type { CellShape, TableBorder } from './richTable';

// The shapes that `tidyRichText` gives. A stored tree is a `RichNode`, which may hold anything.

export const ALIGNMENTS = ['left', 'center', 'right', 'justify'] as const;
export type Alignment = (typeof ALIGNMENTS)[number];

export const HEADING_LEVELS = [1, 2, 3] as const;
export const NUMBERINGS = ['a', 'A', 'i', 'I'] as const;
export const PLAIN_MARKS = ['bold', 'italic', 'underline', LITERAL_MARK] as const;

export type TidyMark =
  { type: 'link'; attrs: { href: string } } | { type: (typeof PLAIN_MARKS)[number] };

export type TidyInline =
  | { type: 'text'; text: string; marks?: TidyMark[] }
  | { type: 'field'; attrs: Record<string, unknown>; marks?: TidyMark[] }
  | { type: 'hardBreak' };

export type TextBlock = {
  type: 'paragraph' | 'heading';
  attrs?: { level?: number; textAlign?: Alignment; role?: string };
  content?: TidyInline[];
};

export type ListItem = { type: 'listItem'; content: TidyBlock[] };

export type Numbering = { start: number; type?: (typeof NUMBERINGS)[number] };

export type List =
  | { type: 'bulletList'; content: ListItem[] }
  | { type: 'orderedList'; attrs: Numbering; content: ListItem[] };

export type TableCell = {
  type: 'tableCell' | 'tableHeader';
  attrs: CellShape;
  content: TidyBlock[];
};

export type TableRow = { type: 'tableRow'; content: TableCell[] };

export type Table = { type: 'table'; attrs: TableBorder; content: TableRow[] };

export type TidyBlock =
  | TextBlock
  | List
  | Table
  | { type: 'notice'; attrs: { page: number | null } }
  | { type: 'horizontalRule' | 'pageBreak' };

export type TidyText = { type: 'doc'; content: TidyBlock[] };

export const isTextBlock = (block: TidyBlock | undefined): block is TextBlock =>
  block?.type === 'paragraph' || block?.type === 'heading';
