import { sum } from 'es-toolkit/math';
import type { HtmlPart } from '../html';
import {
  FRAME_LABEL,
  LINE_SIZES,
  PHOTO_BOX,
  SIDES,
  TABLE_GAP,
  type Form,
  type FormBlock,
  type FormCell,
  type FormLine,
  type FormTable,
} from '../resume/japanese/formBlocks';
import { pictureXml } from './pictureXml';
import { richTextXml } from './richTextXml';
import { WordPackage } from './WordPackage';
import { paragraph, run, twips, value, xml } from './xml';

const BLACK = '#000000';
const STYLES: Partial<Record<FormLine['style'], string>> = { title: 'Title', heading: 'Heading1' };
const NO_RULE = xml`<w:pBdr><w:bottom w:val="nil"/></w:pBdr>`;
const CELL_PADDING = 8;
const CELL_MARGINS = xml`<w:tblCellMar><w:left w:w="${twips(CELL_PADDING)}" w:type="dxa"/><w:right w:w="${twips(CELL_PADDING)}" w:type="dxa"/></w:tblCellMar>`;

/** Japanese typefaces bring so much leading of their own that rows would outgrow their sheet. */
const exactly = (pixels: number) => xml`<w:spacing w:line="${twips(pixels)}" w:lineRule="exact"/>`;
const gap = (pixels: number, newPage = false) => paragraph('', { newPage, more: exactly(pixels) });

function lineXml({ text, style, align, indented }: FormLine, keep?: boolean): HtmlPart {
  const size = LINE_SIZES[style];
  return paragraph(run(text, { size }), {
    style: STYLES[style],
    keep: keep || style === 'heading',
    more: [
      style === 'heading' && NO_RULE,
      exactly(size * 1.32),
      indented && xml`<w:ind w:left="${twips(size)}"/>`,
      align && value('jc', align),
    ],
  });
}

/** One bordered line as large as the photo, in the middle of a cell of this width. */
function frameXml(cellWidth: number): HtmlPart {
  const side = twips((cellWidth - PHOTO_BOX.width) / 2 - CELL_PADDING);
  const borders = SIDES.map(name => xml`<w:${name} w:val="dashed" w:sz="4" w:color="000000"/>`);
  return paragraph(run(FRAME_LABEL, { size: LINE_SIZES.label }), {
    more: [
      xml`<w:pBdr>${borders}</w:pBdr>`,
      exactly(PHOTO_BOX.height),
      xml`<w:ind w:left="${side}" w:right="${side}"/>`,
      value('jc', 'center'),
    ],
  });
}

/** A cell `continued` from the row above has its look and none of its content. */
function cellXml(
  file: WordPackage,
  cell: FormCell,
  width: number,
  continued: boolean,
  keep?: boolean,
) {
  const { texts, span = 1, rowSpan = 1, edges = {}, top, shaded, photo, frame } = cell;
  const borders = SIDES.map(
    side =>
      edges[side] !== 'none' &&
      xml`<w:${side} w:val="${edges[side] ?? 'single'}" w:sz="6" w:color="000000"/>`,
  );
  const look = [
    xml`<w:tcW w:w="${twips(width)}" w:type="dxa"/>`,
    value('gridSpan', span),
    rowSpan > 1 && value('vMerge', continued ? 'continue' : 'restart'),
    xml`<w:tcBorders>${borders}</w:tcBorders>`,
    shaded && xml`<w:shd w:val="clear" w:fill="ECECEC"/>`,
    top && xml`<w:tcMar><w:top w:w="${twips(3)}" w:type="dxa"/></w:tcMar>`,
    value('vAlign', top ? 'top' : 'center'),
  ];
  const content = !continued && [
    photo && paragraph(pictureXml(file, photo, PHOTO_BOX), { more: value('jc', 'center') }),
    frame && frameXml(width),
    texts.map(text => (text.kind === 'line' ? lineXml(text, keep) : richTextXml(file, text.text))),
  ];
  return xml`<w:tc><w:tcPr>${look}</w:tcPr>${xml`${content}`.markup ? content : gap(LINE_SIZES.text)}</w:tc>`;
}

/** Only a row's last cell spans rows in these forms. */
function tableXml(file: WordPackage, { widths, rows }: FormTable): HtmlPart {
  let tall: { cell: FormCell; until: number } | undefined;
  const body = rows.map(({ cells, height = 0, keep }, index) => {
    const fromAbove = tall && tall.until > index ? [tall.cell] : [];
    let column = 0;
    const content = [...cells, ...fromAbove].map((cell, place) => {
      const continued = place >= cells.length;
      if (cell.rowSpan && !continued) tall = { cell, until: index + cell.rowSpan };
      const width = sum(widths.slice(column, (column += cell.span ?? 1)));
      return cellXml(file, cell, width, continued, keep);
    });
    return xml`<w:tr><w:trPr><w:trHeight w:val="${twips(height)}" w:hRule="atLeast"/></w:trPr>${content}</w:tr>`;
  });
  const columns = widths.map(width => xml`<w:gridCol w:w="${twips(width)}"/>`);
  return xml`<w:tbl><w:tblPr><w:tblW w:w="${twips(sum(widths))}" w:type="dxa"/><w:tblLayout w:type="fixed"/>${CELL_MARGINS}</w:tblPr><w:tblGrid>${columns}</w:tblGrid>${body}</w:tbl>`;
}

function blockXml(file: WordPackage, block: FormBlock, next?: FormBlock): HtmlPart {
  switch (block.kind) {
    case 'line':
      return lineXml(block);
    case 'prose':
      return richTextXml(file, block.text);
    case 'sheetEnd':
      return gap(1, true);
    case 'table':
      // Two tables without a paragraph between them become one, and a document must end with one.
      return [tableXml(file, block), gap(next?.kind === 'table' ? TABLE_GAP : 1)];
  }
}

/** A Japanese form as real tables, which can be filled in further. */
export function formDocx({ blocks, margins }: Form, title: string, name: string): Uint8Array {
  const file = new WordPackage({
    palette: { ink: BLACK, quiet: BLACK, accent: BLACK, paper: '#ffffff' },
    typefaces: { text: 'serif', display: 'serif' },
    language: 'ja',
    paper: 'a4',
    margins,
    size: LINE_SIZES.text,
    space: 0.7,
  });
  return file.pack(
    blocks.map((block, index) => blockXml(file, block, blocks[index + 1])),
    title,
    name,
  );
}
