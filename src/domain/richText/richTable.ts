import type { RichNode } from './richText';

export const BORDER_WIDTHS = [0, 0.5, 1, 1.5, 2, 2.5, 3] as const;
export const BORDER_STYLES = ['solid', 'dashed'] as const;

export type TableBorder = {
  /** In points. */
  borderWidth: number;
  borderStyle: (typeof BORDER_STYLES)[number];
  /** `#rrggbb`. */
  borderColor: string;
};

export const DEFAULT_BORDER: TableBorder = {
  borderWidth: 1,
  borderStyle: 'solid',
  borderColor: '#000000',
};

/** `#rrggbb` for a typed `#rgb` or `#rrggbb`, with or without its `#`. */
export function hexColor(typed: unknown): string | undefined {
  const digits = /^#?([\da-f]{3}|[\da-f]{6})$/i.exec(String(typed).trim())?.[1]?.toLowerCase();
  return digits && `#${digits.length === 3 ? digits.replace(/./g, '$&$&') : digits}`;
}

/** The border that a table's attributes ask for, brought into the allowed range. */
export function borderOf(attrs: RichNode['attrs']): TableBorder {
  const width = parseFloat(String(attrs?.borderWidth));
  return {
    borderWidth: Number.isNaN(width)
      ? DEFAULT_BORDER.borderWidth
      : width <= 0
        ? 0
        : Math.min(3, Math.max(0.5, Math.round(width * 2) / 2)),
    borderStyle: attrs?.borderStyle === 'dashed' ? 'dashed' : 'solid',
    borderColor: hexColor(attrs?.borderColor) ?? DEFAULT_BORDER.borderColor,
  };
}

export type CellShape = { colspan: number; rowspan: number; colwidth: number[] | null };

const MAX_COLUMN_SPAN = 64;

export function cellShape(attrs: RichNode['attrs'], rowsLeft = Infinity): CellShape {
  const span = (value: unknown, most: number) =>
    Math.min(most, Math.max(1, Math.floor(Number(value)) || 1));
  const colspan = span(attrs?.colspan, MAX_COLUMN_SPAN);
  const widths = Array.isArray(attrs?.colwidth) ? attrs.colwidth.map(Number) : [];
  const known = widths.length === colspan && widths.every(width => width >= 0 && width < Infinity);
  return { colspan, rowspan: span(attrs?.rowspan, rowsLeft), colwidth: known ? widths : null };
}

/** Each column's width, 0 where no cell gives one, and how many cells each row lacks to be full. */
export function tableGrid(rows: readonly RichNode[]): { widths: number[]; missing: number[] } {
  const widths: number[] = [];
  const takenUntil: number[] = [];
  const filled = rows.map((row, rowIndex) => {
    let column = 0;
    for (const cell of row.content ?? []) {
      const { colspan, rowspan, colwidth } = cellShape(cell.attrs);
      while ((takenUntil[column] ?? 0) > rowIndex) column++;
      for (let part = 0; part < colspan; part++, column++) {
        widths[column] ||= colwidth?.[part] ?? 0;
        takenUntil[column] = rowIndex + rowspan;
      }
    }
    return takenUntil.filter(until => until > rowIndex).length;
  });
  return { widths, missing: filled.map(count => widths.length - count) };
}

/** Each column's share of the table's width, in per cent. A column without a width gets the mean. */
export function columnShares(rows: readonly RichNode[]): number[] {
  const { widths } = tableGrid(rows);
  const known = widths.filter(Boolean);
  const mean = known.reduce((sum, width) => sum + width, 0) / known.length || 1;
  const total = mean * widths.length;
  return widths.map(width => Math.round(((width || mean) / total) * 10000) / 100);
}
