import type { TemplateField } from '../../domain/letters/fields';
import type { Language } from '../../domain/language';
import type { TableBorder } from '../../domain/richText/richTable';
import type { RichNode, RichText } from '../../domain/richText/richText';
import type { RichTextPatch } from '../../domain/richText/richTextPatch';
import type { Misspelling } from '../../domain/richText/spelling';
import type { Alignment } from '../../domain/richText/tidyNodes';

/** A description grows with its text and offers lists, marks and links; a letter scrolls and offers everything. */
export type EditorKind = 'description' | 'letter';

export interface EditorLook {
  label: string;
  placeholder: string;
  language: Language;
  fontScale: number;
  colors: Record<'card' | 'text' | 'quiet' | 'brand' | 'tinted' | 'hairline' | 'error', string>;
  roleLabels: Record<string, string>;
  /** The scanned-page notice, with `{page}` for its number. */
  notice: string;
  pageBreak: string;
}

export type Spelling = { by: 'browser' | 'nobody' } | { by: 'device'; language: Language };

export type Toggle = 'bold' | 'italic' | 'underline' | 'bulletList' | 'orderedList';

export type TableAction =
  | 'addRowBefore'
  | 'addRowAfter'
  | 'addColumnBefore'
  | 'addColumnAfter'
  | 'deleteRow'
  | 'deleteColumn'
  | 'mergeCells'
  | 'splitCell'
  | 'deleteTable';

export type EditorCommand =
  | { name: Toggle | TableAction | 'focus' | 'undo' | 'redo' | 'insertTable' | 'unlink' }
  | { name: 'pageBreak' }
  /** Level 0 is a paragraph. */
  | { name: 'heading'; level: 0 | 1 | 2 | 3 }
  | { name: 'align'; alignment: Alignment }
  | { name: 'role'; role: string | null }
  | { name: 'link'; href: string; text: string }
  | { name: 'border'; border: Partial<TableBorder> }
  | { name: 'field'; field: TemplateField }
  /** Goes behind the block that the caret is in. */
  | { name: 'block'; block: RichNode };

/** Borders are set from a sheet that stays open, and the keyboard would cover it. */
export const takesFocus = (command: EditorCommand) => command.name !== 'border';

/** What the toolbar shows for the selection. */
export interface EditorStatus {
  focused: boolean;
  active: Toggle[];
  heading: number;
  alignment: Alignment;
  role: string | null;
  href?: string;
  table?: { border: TableBorder; canMerge: boolean; canSplit: boolean };
  canUndo: boolean;
  canRedo: boolean;
}

/** A text from the app. `revision` counts such texts; `seen` is the last edit that it builds on. */
export interface OutsideText {
  doc: RichText | undefined;
  revision: number;
  seen: number;
}

export interface EditorEdit {
  revision: number;
  count: number;
  patch: RichTextPatch;
}

export interface EditorPage {
  open(start: { kind: EditorKind; text: OutsideText; look: EditorLook }): void;
  setText(text: OutsideText): void;
  setLook(look: EditorLook): void;
  setSpelling(spelling: Spelling): void;
  run(command: EditorCommand): void;
  selectedText(): string;
}

export interface EditorApp {
  /** Answers with the app's `seen`. An edit that crossed a newer outside text is dropped, and the page sends it again. */
  edited(edit: EditorEdit): number;
  statusChanged(status: EditorStatus): void;
  /** A description's height, and the bottom of its caret while it has the focus. */
  measured(size: { height: number; caret?: number }): void;
  picturesLeftOut(): void;
  /** A choice or a switch was pressed. `place` counts the uses of that field before this one. */
  fieldPressed(pressed: { field: TemplateField; place: number }): void;
  checkSpelling(texts: string[]): Misspelling[][];
  /** Answers with the chosen replacement, `ignore`, or nothing. */
  offerSuggestions(word: string): { replacement: string } | 'ignore' | undefined;
}
