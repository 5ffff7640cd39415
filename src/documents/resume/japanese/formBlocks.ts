import type { RichText } from '../../../domain/richText/richText';
import { clean } from '../../../domain/text';
import type { Margins } from '../../printDocument';

/** Type sizes in CSS pixels, as every length of a form is. */
export const LINE_SIZES = { title: 26, name: 24, heading: 15, text: 14, small: 12, label: 11 };

export interface FormLine {
  kind: 'line';
  text: string;
  style: keyof typeof LINE_SIZES;
  align?: 'center' | 'right';
  indented?: boolean;
}

export type FormText = FormLine | { kind: 'prose'; text: RichText };

export const SIDES = ['top', 'left', 'bottom', 'right'] as const;

export interface FormCell {
  texts: FormText[];
  span?: number;
  rowSpan?: number;
  /** The sides that are not solid lines. */
  edges?: Partial<Record<(typeof SIDES)[number], 'none' | 'dotted'>>;
  /** The text starts at the top, not in the middle. */
  top?: boolean;
  shaded?: boolean;
  /** A stored image, at `PHOTO_BOX`. */
  photo?: string;
  /** An empty frame of that size, to paste a photo into. */
  frame?: boolean;
}

export interface FormRow {
  cells: FormCell[];
  /** The least height. */
  height?: number;
  /** Stays on the sheet of the next row. */
  keep?: boolean;
  /** Only names the columns. Plain text keeps the name of a grid, in its third. */
  columnHeads?: boolean;
}

export interface FormTable {
  kind: 'table';
  widths: number[];
  rows: FormRow[];
}

export type FormBlock = FormText | FormTable | { kind: 'sheetEnd' };

/** A Japanese form's words and ruling, from which the pages, the text view and the Word file are made. */
export interface Form {
  margins: Margins;
  blocks: FormBlock[];
  photo?: string;
  numbered?: boolean;
}

/** 30 by 40 millimetres. */
export const PHOTO_BOX = { width: 113.4, height: 151.2 };

export const FRAME_LABEL = '写真';

/** The space under a table. */
export const TABLE_GAP = 14;

/** A list of one line, or of none when there is no text. */
export function line(
  text: string | undefined,
  style: FormLine['style'] = 'text',
  rest?: Pick<FormLine, 'align' | 'indented'>,
): FormLine[] {
  return clean(text) ? [{ kind: 'line', text: clean(text), style, ...rest }] : [];
}

/** Text of several lines, as it was typed. */
export function typedProse(text = ''): FormText[] {
  if (!text.trim()) return [];
  const content = text
    .replace(/^(\s*\n)+/, '')
    .trimEnd()
    .split(/\r?\n/)
    .map(words => ({ type: 'paragraph', content: words ? [{ type: 'text', text: words }] : [] }));
  return [{ kind: 'prose', text: { type: 'doc', content } }];
}
