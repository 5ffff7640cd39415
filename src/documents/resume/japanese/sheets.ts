import { sum, sumBy } from 'es-toolkit/math';
import { dateParts } from '../../../domain/dates/calendarDate';
import {
  LINE_SIZES,
  line,
  typedProse,
  type FormBlock,
  type FormRow,
  type FormTable,
} from './formBlocks';
import type { GridRow } from './history';
import { yearOf } from './years';

/** Room is counted in ruled rows of this height. */
const ROW = 36;
const WIDTHS = [78, 42, 566];
/** In pixels: the text of a grid row, that of a box, and the height of a line in a box. */
const TEXT = { gridWidth: 535, boxWidth: 660, boxLine: 21 };

/** The rows of the first sheet's grid, of a sheet that is all grid, and of the last sheet with its four heads. */
const ROOM = { first: 15, full: 27, last: 27 };

/** The parts of the last sheet: the rows that the model gives each, and the fewest that still look like it. */
const PARTS = {
  history: { model: 7, least: 0 },
  licences: { model: 6, least: 2 },
  motivation: { model: 6, least: 3 },
  requests: { model: 4, least: 2 },
};
type Rows = Record<keyof typeof PARTS, number>;

const HEADS = {
  history: '学歴・職歴（各別にまとめて書く）',
  licences: '免許・資格',
  motivation: '志望の動機、特技、好きな学科、アピールポイントなど',
  requests:
    '本人希望記入欄（特に給料・職種・勤務時間・勤務地・その他についての希望などがあれば記入）',
};

const GENDER_NOTE = '※「性別」欄：記載は任意です。未記載とすることも可能です。';

/** An estimate on the high side, since a form is divided into sheets before any of it is measured. */
function lineCount(text: string, size: number, width: number): number {
  const wide = text.replace(/[\x20-\u04ff]/g, '').length;
  return Math.ceil(((wide + (text.length - wide) * 0.62) * size) / width) || 1;
}

/** A text too long for one line is set smaller, at two lines to the row. */
const isLong = ({ text }: GridRow) => lineCount(text, LINE_SIZES.text, TEXT.gridWidth) > 1;
const heightOf = ({ text }: GridRow) =>
  Math.ceil(lineCount(text, LINE_SIZES.small, TEXT.gridWidth) / 2);

function boxHeight(text: string): number {
  const lines = sumBy(text.trim().split('\n'), words =>
    lineCount(words, LINE_SIZES.text, TEXT.boxWidth),
  );
  return Math.ceil(((lines + 0.6) * TEXT.boxLine) / ROW);
}

/** Removes and gives the leading rows that fit. A heading stays with the row after it, and 以上 with the row before. */
function take(rows: GridRow[], room: number): GridRow[] {
  let count = 0;
  let used = 0;
  for (const row of rows) {
    used += heightOf(row);
    if (used > room && count > 0) break;
    count += 1;
  }
  if (count > 1 && (rows[count - 1]?.align === 'center' || rows[count]?.align === 'right'))
    count -= 1;
  const taken = rows.splice(0, count);
  if (rows[0]?.text === '' && !rows[0].date) rows.shift();
  return taken;
}

function gridRow(row: GridRow, eraYears: boolean): FormRow {
  const { date = '', text, align, indented } = row;
  const parts = dateParts(date);
  const centred = (words?: string) => ({ texts: line(words, 'text', { align: 'center' }) });
  return {
    height: ROW * heightOf(row),
    cells: [
      centred(parts ? yearOf(date, eraYears) : date),
      centred(parts?.month?.toString()),
      { texts: line(text, isLong(row) ? 'small' : 'text', { align, indented }) },
    ],
  };
}

function grid(head: string, rows: GridRow[], room: number, eraYears: boolean): FormTable {
  const blanks = Array.from({ length: room - sumBy(rows, heightOf) }, () => ({ text: '' }));
  const heads = ['年', '月', head].map(text => ({
    texts: line(text, 'small', { align: 'center' }),
  }));
  return {
    kind: 'table',
    widths: WIDTHS,
    rows: [
      { height: 24, keep: true, columnHeads: true, cells: heads },
      ...[...rows, ...blanks].map(row => gridRow(row, eraYears)),
    ],
  };
}

const box = (head: string, text: string, room: number): FormTable => ({
  kind: 'table',
  widths: [sum(WIDTHS)],
  rows: [
    { height: 24, keep: true, cells: [{ texts: line(head, 'label') }] },
    { height: ROW * room, cells: [{ texts: typedProse(text), top: true }] },
  ],
});

/** Shares the last sheet out as the model does, as far as what each part needs allows. Nothing if they do not fit. */
function shareOut(needed: Rows, withHistory: boolean): Rows | undefined {
  const rows = { ...needed };
  const parts = (['requests', 'motivation', 'licences', 'history'] as const).filter(
    part => withHistory || part !== 'history',
  );
  for (const part of parts) rows[part] = Math.max(rows[part], PARTS[part].least);
  let spare = ROOM.last - parts.length - sum(Object.values(rows));
  if (spare < 0) return undefined;
  for (const part of parts) {
    const more = Math.min(spare, Math.max(0, PARTS[part].model - rows[part]));
    rows[part] += more;
    spare -= more;
  }
  return rows;
}

export interface Entered {
  history: GridRow[];
  licences: GridRow[];
  motivation: string;
  requests: string;
}

/** All that follows the personal details: the model's two sheets, and between them as many of plain grid as it takes. */
export function ruledSheets(entered: Entered, eraYears: boolean): FormBlock[] {
  const left = { history: [...entered.history], licences: [...entered.licences] };
  const fill = (part: keyof typeof left, room: number) =>
    grid(HEADS[part], take(left[part], room), room, eraYears);
  const boxes = {
    motivation: boxHeight(entered.motivation),
    requests: boxHeight(entered.requests),
  };
  // Rows past a sheet's worth need no counting.
  const height = (rows: GridRow[]) => sumBy(rows.slice(0, ROOM.last + 1), heightOf);
  const share = (isSecondSheet: boolean) =>
    shareOut(
      { history: height(left.history), licences: height(left.licences), ...boxes },
      isSecondSheet || left.history.length > 0,
    );

  const blocks: FormBlock[] = [
    fill('history', ROOM.first),
    ...line(GENDER_NOTE, 'label'),
    { kind: 'sheetEnd' },
  ];
  let rows = share(true) ?? share(false);
  while (!rows && left.history.length + left.licences.length > 0) {
    const needed = height(left.history);
    const beneath = ROOM.full - needed - 2;
    if (needed === 0) blocks.push(fill('licences', ROOM.full));
    else if (left.licences.length > 0 && beneath >= PARTS.licences.least)
      blocks.push(fill('history', needed), fill('licences', beneath));
    else blocks.push(fill('history', ROOM.full));
    blocks.push({ kind: 'sheetEnd' });
    rows = share(false);
  }
  const licencesDone = entered.licences.length > 0 && left.licences.length === 0;
  if (rows?.history) blocks.push(fill('history', rows.history));
  if (!licencesDone) blocks.push(fill('licences', rows?.licences ?? PARTS.licences.least));
  // A text longer than a sheet sets its own height, and the paginator divides it.
  for (const part of ['motivation', 'requests'] as const)
    blocks.push(box(HEADS[part], entered[part], rows?.[part] ?? PARTS[part].least));
  return blocks;
}
