import type { TableBorder } from '../domain/richText/richTable';

// Browsers round a CSS border down to whole pixels, so 2 pt would print as 1.5. These borders are
// vector lines in a background: the table draws its top and left edges and each cell its bottom and
// right ones, which also closes every piece of a table that is split across pages.

const PIXELS_PER_POINT = 4 / 3;

/** Each line lies in a strip of whole pixels. In a picture of the cell's fractional size it gets clipped. */
const STRIP = 4;

const pixels = (value: number) => Math.round(value * 1000) / 1000;

function lines({ borderWidth, borderStyle, borderColor }: TableBorder, edge: 'near' | 'far') {
  if (borderWidth === 0) return 'none';
  const width = borderWidth * PIXELS_PER_POINT;
  const middle = pixels(edge === 'near' ? width / 2 : STRIP - width / 2);
  const dash = Math.max(4, width * 3);
  const dashes =
    borderStyle === 'dashed' ? ` stroke-dasharray='${pixels(dash)} ${pixels(dash * 0.6)}'` : '';
  const picture = (along: string, across: string) => {
    const line = `<line ${along}2='100%' ${across}1='${middle}' ${across}2='${middle}' stroke='${borderColor}' stroke-width='${pixels(width)}'${dashes}/>`;
    const svg = `<svg xmlns='http://www.w3.org/2000/svg'>${line}</svg>`;
    return `url("data:image/svg+xml,${svg.replace(/[%#<>]/g, encodeURIComponent)}")`;
  };
  return `${picture('x', 'y')},${picture('y', 'x')}`;
}

/** The inline style of a table, which `TABLE_CSS` reads. */
export function borderStyleOf(border: TableBorder): string {
  return `--table-lines:${lines(border, 'near')};--cell-lines:${lines(border, 'far')}`;
}

export const TABLE_CSS = `
.rt-table, .rt-table > tbody > tr > * { background-repeat: no-repeat;
  background-size: 100% ${STRIP}px, ${STRIP}px 100%; }
.rt-table { width: 100%; table-layout: fixed; border-collapse: separate; border-spacing: 0;
  background-image: var(--table-lines); -webkit-print-color-adjust: exact; print-color-adjust: exact; }
.rt-table > tbody > tr > * { padding: 6px 9px; vertical-align: top; text-align: left;
  background-image: var(--cell-lines); background-position: left bottom, right top; }
`;
