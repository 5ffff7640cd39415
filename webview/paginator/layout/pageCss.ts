import { PAGE_BOXES } from '../../../src/documents/paperSize';
import type { PrintDocument } from '../../../src/documents/printDocument';

// A faked slant, which CJK text would get, breaks the lines that software reads back.
const BEFORE = `
:where(.page, .page *), .page ::before, .page ::after { box-sizing: border-box; }
:where(.page *) { margin: 0; padding: 0; }
:where(.page a) { color: inherit; text-decoration: none; }
:where(.page td, .page th) { vertical-align: top; }
.art { position: absolute; top: 0; right: 0; bottom: 0; left: 0; }
.foot { position: absolute; right: 0; bottom: 0; left: 0; }
.flow { position: relative; display: flow-root; }
.page {
  position: relative; overflow: hidden; contain: strict;
  background: #fff; color: #000; font: 400 14px/1.4 var(--sans); font-synthesis: weight;
  overflow-wrap: anywhere; text-rendering: geometricPrecision; text-spacing-trim: space-all;
  -webkit-text-size-adjust: none; text-size-adjust: none;
  -webkit-print-color-adjust: exact; print-color-adjust: exact;
}`;

const AFTER = `
.page:not([data-first]) > .flow > :first-child { margin-top: 0 !important; }
[data-continued] { margin-top: 0 !important; min-height: 0 !important; text-indent: 0 !important; }
[data-continued]::before, [data-continues]::after, li[data-continued]::marker { content: none !important; }
li[data-continued] { list-style-type: none !important; }`;

/** All the styles of a document's page boxes. */
export function pageCss(document: PrintDocument, fontVariables: string, step = ''): string {
  const { width, height } = PAGE_BOXES[document.paper];
  const { top, right, bottom, left } = document.margins;
  const firstTop = document.firstPageTop ?? top;
  return `${BEFORE}
.page { ${fontVariables} width: ${width}px; height: ${height}px; padding: ${top}px ${right}px ${bottom}px ${left}px; }
.page:where([data-first]) { padding-top: ${firstTop}px; }
.flow > [data-page-break] { margin-bottom: ${height}px; }
:where(.flow img) { max-width: 100%; max-height: ${height - Math.max(top, firstTop) - bottom}px; }
${document.css}${step}${AFTER}`;
}
