import { outlineOf } from '../outline';
import { proseText, resumeText } from '../resumeText';
import type { VisibleResume } from '../visible';
import type { Form, FormBlock, FormRow } from './formBlocks';
import { rirekisho } from './rirekisho';
import { shokumu } from './shokumu';

/** Nothing for a résumé that prints in a theme. */
export function japaneseForm(visible: VisibleResume): Form | undefined {
  const { format } = visible.convention;
  if (format === 'rirekisho') return rirekisho(visible);
  return format === 'shokumu' ? shokumu(visible) : undefined;
}

const lines = (texts: string[], separator = '\n') => texts.filter(Boolean).join(separator);

function rowText({ cells, columnHeads }: FormRow): string {
  const texts = cells.map(cell =>
    lines(cell.texts.map(blockText), cell.texts.some(({ kind }) => kind === 'prose') ? '\n' : ' '),
  );
  return columnHeads ? (texts[2] ?? '') : lines(texts, ' ');
}

function blockText(block: FormBlock): string {
  switch (block.kind) {
    case 'line':
      return block.style === 'heading' ? `\n${block.text}` : block.text;
    case 'prose':
      return proseText(block.text);
    case 'table':
      return `${lines(block.rows.map(rowText))}\n`;
    case 'sheetEnd':
      return '';
  }
}

/** The form's words without its ruling, a row to a line. */
const formText = ({ blocks }: Form) =>
  lines(blocks.map(blockText))
    .replace(/\n{3,}/g, '\n\n')
    .trim();

/** The text view of a résumé in any format. */
export function visibleText(visible: VisibleResume): string {
  const form = japaneseForm(visible);
  return form ? formText(form) : resumeText(outlineOf(visible));
}
