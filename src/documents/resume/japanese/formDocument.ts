import { sum } from 'es-toolkit/math';
import { html, type Html } from '../../html';
import type { PrintDocument } from '../../printDocument';
import { RICH_TEXT_CSS, richTextBlocks } from '../../richTextHtml';
import { textHtml } from '../../textHtml';
import { PAGE_NUMBER } from '../headerMarkup';
import { tag } from '../pieceMarkup';
import {
  FRAME_LABEL,
  LINE_SIZES,
  PHOTO_BOX,
  SIDES,
  TABLE_GAP,
  type Form,
  type FormBlock,
  type FormCell,
  type FormTable,
} from './formBlocks';

const FORM_CSS = `
.page { --rt-gap: 0px; --rt-indent: 1.2em; --wide: var(--serif-wide); font: 400 ${LINE_SIZES.text}px/1.5 var(--serif); line-break: strict; }
${Object.entries(LINE_SIZES)
  .map(([style, size]) => `.as-${style} { font-size: ${size}px; }`)
  .join('\n')}
.as-title { font-weight: 700; letter-spacing: 0.24em; }
.as-heading { font-weight: 700; margin: 18px 0 5px; }
.flow > .as-title { margin-bottom: 10px; }
.center { text-align: center; }
.right { text-align: right; }
.indented { padding-left: 1em; }
.page .rt { overflow-wrap: anywhere; }
.ruled { table-layout: fixed; border-collapse: collapse; margin-bottom: ${TABLE_GAP}px; }
.ruled + .as-label { margin-top: ${4 - TABLE_GAP}px; }
.box { border: 1px solid #000; padding: 1px 8px; vertical-align: middle; }
.box > p:not(.rt) { line-height: 1.32; }
.box.top { vertical-align: top; padding-top: 4px; padding-bottom: 4px; }
.box.shaded { background: #ececec; padding-top: 4px; padding-bottom: 4px; }
.portrait { display: block; margin: 0 auto; width: ${PHOTO_BOX.width}px; height: ${PHOTO_BOX.height}px; object-fit: cover; }
.portrait.empty { box-sizing: border-box; border: 1px dashed #000; line-height: ${PHOTO_BOX.height - 2}px; }
.folio { padding-bottom: 26px; font-size: ${LINE_SIZES.label}px; text-align: center; }`;

function cellMarkup({
  texts,
  span = 1,
  rowSpan = 1,
  edges = {},
  top,
  shaded,
  photo,
  frame,
}: FormCell): Html {
  const classes = ['box', top && 'top', shaded && 'shaded'].filter(Boolean).join(' ');
  const style = SIDES.flatMap(side =>
    edges[side] ? `border-${side}-style:${edges[side]}` : [],
  ).join(';');
  const portrait = [
    photo && html`<img class="portrait" alt="" data-image="${photo}" />`,
    frame && html`<div class="portrait empty as-label center">${FRAME_LABEL}</div>`,
  ];
  return html`<td class="${classes}" colspan="${span}"${rowSpan > 1 && html` rowspan="${rowSpan}"`} style="${style}">${portrait}${texts.map(blockMarkup)}</td>`;
}

function tableMarkup({ widths, rows }: FormTable): Html {
  const columns = widths.map(width => html`<col style="width:${width}px" />`);
  const body = rows.map(
    ({ cells, height = 0, keep }) =>
      html`<tr style="height:${height}px"${keep && html` data-keep`}>${cells.map(cellMarkup)}</tr>`,
  );
  return html`<table class="ruled" style="width:${sum(widths)}px"><colgroup>${columns}</colgroup><tbody>${body}</tbody></table>`;
}

function blockMarkup(block: FormBlock): Html[] {
  switch (block.kind) {
    case 'line': {
      const { style, align, indented, text } = block;
      const classes = [`as-${style}`, align, indented && 'indented'].filter(Boolean).join(' ');
      const name = style === 'title' ? 'h1' : style === 'heading' ? 'h2' : 'p';
      return [tag(name, classes, textHtml(text), style === 'heading')];
    }
    case 'prose':
      return richTextBlocks(block.text).map(({ markup }) => markup);
    case 'table':
      return [tableMarkup(block)];
    case 'sheetEnd':
      return [html`<div data-page-break></div>`];
  }
}

/** A form is black on A4 in a Mincho face, whatever the résumé's theme and paper. */
export function formDocument(
  { margins, blocks, photo, numbered }: Form,
  title: string,
): PrintDocument {
  return {
    title,
    language: 'ja',
    paper: 'a4',
    margins,
    css: RICH_TEXT_CSS + FORM_CSS,
    parts: [
      {
        blocks: blocks.flatMap(blockMarkup).map(({ markup }) => markup),
        footer: numbered ? PAGE_NUMBER : undefined,
      },
    ],
    images: photo ? [photo] : [],
  };
}
