import type { TableBorder } from '../domain/richTable';

// Browsers round a CSS border down to whole pixels, so 2 pt would print as 1.5. These borders are
// vector lines in a background: the table draws its top and left edges and each cell its right and
// bottom ones, which also closes every piece of a table that is split across pages.

const PIXELS_PER_POINT = 4 / 3;
const pixels = (value: number) => Math.round(value * 1000) / 1000;

function picture({ borderWidth, borderStyle, borderColor }: TableBorder, edge: '0' | '100%') {
  const width = borderWidth * PIXELS_PER_POINT;
  const inward = pixels(edge === '0' ? width / 2 : -width / 2);
  const dash = Math.max(4, width * 3);
  const dashes =
    borderStyle === 'dashed' ? ` stroke-dasharray='${pixels(dash)} ${pixels(dash * 0.6)}'` : '';
  const svg =
    `<svg xmlns='http://www.w3.org/2000/svg' stroke='${borderColor}' stroke-width='${pixels(width)}'${dashes}>` +
    `<line x2='100%' y1='${edge}' y2='${edge}' transform='translate(0 ${inward})'/>` +
    `<line y2='100%' x1='${edge}' x2='${edge}' transform='translate(${inward} 0)'/></svg>`;
  return `url("data:image/svg+xml,${svg.replace(/[%#<>]/g, encodeURIComponent)}")`;
}

/** The inline style of a table, which `TABLE_CSS` reads. */
export function borderStyleOf(border: TableBorder): string {
  return border.borderWidth === 0
    ? '--table-lines:none;--cell-lines:none'
    : `--table-lines:${picture(border, '0')};--cell-lines:${picture(border, '100%')}`;
}

export const TABLE_CSS = `
.rt-table { width: 100%; table-layout: fixed; border-collapse: separate; border-spacing: 0;
  background: var(--table-lines) 0 0 / 100% 100% no-repeat;
  -webkit-print-color-adjust: exact; print-color-adjust: exact; }
.rt-table > tbody > tr > * { padding: 6px 9px; vertical-align: top; text-align: left;
  background: var(--cell-lines) 0 0 / 100% 100% no-repeat; }
`;
