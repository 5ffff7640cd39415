import { sumBy } from 'es-toolkit/math';
import type { Paper } from '../../domain/paper';
import { html } from '../html';
import { PAGE_BOXES } from '../paperSize';
import type { Margins } from '../printDocument';
import { textHtml } from '../textHtml';
import { widthOf } from './returnLine';

/** In CSS pixels. The page number stands in the room below. */
const FOOT = { size: 10, line: 13, gap: 16, above: 20, below: 52 };

/** A column with more lines runs them together, so that the text keeps most of the page. */
const MAX_LINES = 12;

/** The share of a column that text can count on, since it breaks between words. */
const FILL = 0.9;

function linesOf(column: string): string[] {
  const lines = column.split('\n').filter(line => line.trim());
  return lines.length > MAX_LINES ? [lines.join(' · ')] : lines;
}

/** A letter's footer, and the margins that leave room for it. Empty columns take no room. */
export function footerOf(texts: readonly string[] | undefined, paper: Paper, margins: Margins) {
  const columns = (texts ?? []).map(linesOf).filter(lines => lines.length > 0);
  if (columns.length === 0) return undefined;
  const room = PAGE_BOXES[paper].width - margins.left - margins.right;
  const width = (room - FOOT.gap * (columns.length - 1)) / columns.length;
  const rowsOf = (line: string) => Math.ceil((widthOf(line) * FOOT.size) / (width * FILL));
  const height = Math.max(...columns.map(lines => sumBy(lines, rowsOf))) * FOOT.line;
  const cells = columns.map(
    lines => html`<div>${lines.map(line => html`<div>${textHtml(line)}</div>`)}</div>`,
  );
  return {
    markup: html`<div class="footer">${cells}</div>`.markup,
    margins: { ...margins, bottom: Math.max(margins.bottom, FOOT.above + height + FOOT.below) },
    css: `
.page .footer { display: flex; margin: 0 ${margins.right}px ${FOOT.below}px ${margins.left}px; padding-top: 6px; border-top: 1px solid #999; font-size: ${FOOT.size}px; line-height: ${FOOT.line}px; color: #444; overflow-wrap: break-word; }
.page .footer > div { flex: 1; min-width: 0; }
.page .footer > div + div { margin-left: ${FOOT.gap}px; }
.page .footer > div:only-child { text-align: center; }`,
  };
}
