import { plainText, type RichNode } from '../../domain/richText/richText';
import { html } from '../html';
import { markupOf, mm, type Layout } from './layout';
import { returnLine, widthOf } from './returnLine';

const POINTS_PER_MM = 72 / 25.4;
const WINDOW = { top: 45, height: 45, textWidth: 80 };
const HEAD_TOP = 15;
const RETURN_LINE_HEIGHT = 5;
const LINE_HEIGHT = 1.22;

const linesOf = (blocks: RichNode[]) => blocks.flatMap(block => plainText(block).split('\n'));

/** The largest font size, in points, at which the address fits the envelope's window. */
function addressSize(lines: string[]): number {
  const room = (WINDOW.height - RETURN_LINE_HEIGHT - 1) * POINTS_PER_MM;
  const rows = (size: number) =>
    lines
      .map(line => Math.ceil((widthOf(line) * size) / (WINDOW.textWidth * POINTS_PER_MM)) || 1)
      .reduce((sum, count) => sum + count, 0);
  return [10.5, 10, 9, 8, 7].find(size => rows(size) * size * LINE_HEIGHT <= room) ?? 6;
}

function returnAddress(sender: RichNode[]) {
  const line = returnLine(linesOf(sender), WINDOW.textWidth * POINTS_PER_MM);
  return line && html`<span style="font-size:${line.size.toFixed(1)}pt">${line.text}</span>`;
}

const mark = (top: number, length: number) =>
  html`<div class="fold" style="top:${mm(top)}px;width:${mm(length)}px"></div>`;

/** DIN 5008 form B: the address shows in the window of a DL or C6/5 envelope. */
export const din5008: Layout = {
  margins: { top: mm(20), right: mm(20), bottom: mm(20), left: mm(25) },
  firstPageTop: mm(HEAD_TOP),
  lifts: ['sender', 'recipient'],
  head({ part, logo }) {
    const recipient = part('recipient');
    const size = addressSize(linesOf(recipient));
    return [
      html`<div>
        <div class="letterhead">${logo}</div>
        <div class="addresses">
          <div class="window">
            <div class="return">${recipient.length > 0 && returnAddress(part('sender'))}</div>
            <div class="notes"></div>
            <div style="font-size:${size}pt">${markupOf(recipient)}</div>
          </div>
          <div class="information">${markupOf(part('sender'))}</div>
        </div>
      </div>`,
    ];
  },
  firstPageArt: html`${mark(105, 4)}${mark(148.5, 6)}${mark(210, 4)}`,
  css: `
.page .letterhead { height: ${mm(WINDOW.top - HEAD_TOP)}px; text-align: right; }
.page .addresses { display: flex; align-items: flex-start; min-height: ${mm(WINDOW.height)}px; margin-bottom: ${mm(8.46)}px; }
.page .window { flex: none; display: flex; flex-direction: column; width: ${mm(WINDOW.textWidth) - 1}px; height: ${mm(WINDOW.height - 1)}px; line-height: ${LINE_HEIGHT}; }
.page .window > * { flex: none; }
.page .window .rt { margin: 0; text-align: left !important; font-size: inherit; line-height: inherit; }
.page .return { display: flex; align-items: center; min-height: ${mm(RETURN_LINE_HEIGHT)}px; line-height: 1.17; text-decoration: underline; color: #444; }
.page .window > .notes { flex: 0 1 ${mm(17.7 - RETURN_LINE_HEIGHT)}px; }
.page .information { flex: 1; min-width: 0; margin: ${mm(5)}px 0 0 ${mm(20)}px; font-size: 9.5pt; }
.page .information .rt { margin: 0; }
.page .information .rt:first-child::first-line { font-weight: 700; }
.page [data-role='date'] { text-align: right; }
.page [data-role='subject'] { margin-bottom: 1.8em; }
.fold { position: absolute; left: ${mm(5)}px; border-top: 1px solid #999; }`,
};
