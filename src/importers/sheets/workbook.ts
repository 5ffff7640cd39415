import { strFromU8 } from 'fflate';
import { sizeLimit } from '../../domain/sizeLimit';
import { UserError } from '../../domain/userError';
import { openArchive } from '../archive';
import { readPart, relatedPart } from '../word/parts';
import { child, childrenNamed, readXml, type Element } from '../word/xml';
import { cellReader, type SheetLocale } from './cellText';
import { printable, type Sheet } from './table';

/** One shared text can fill any number of cells, so the archive's limit does not bound them. */
const TEXT_LIMIT = sizeLimit(10, 'error.workbookTooLarge');
/** A sheet with more is far past the limit, and is only counted. */
const MAX_ROWS_READ = 2000;

const isSet = (flag: string | undefined) => flag === '1' || flag === 'true';

const filledRowCount = (xml: Uint8Array) =>
  strFromU8(xml)
    .split(/<\/(?:\w+:)?row>/)
    .filter(row => /<(\w+:)?[vt]( [^<>]*)?>[^<]/.test(row)).length;

/** `B7` is column 2 of line 7. */
function placeOf(reference = '') {
  const [, letters = '', line = ''] = /^([A-Z]{1,3})(\d+)$/.exec(reference) ?? [];
  const column = [...letters].reduce((sum, letter) => sum * 26 + letter.charCodeAt(0) - 64, 0);
  return { column, line: Number(line) };
}

type Line = { line: number; hidden: boolean; texts: Map<number, string> };
type Spend = (characters: number) => void;

/** A cell that is merged down over several rows belongs to each of them. */
function spreadMerged(root: Element | undefined, lines: Line[], spend: Spend) {
  const indexOf = new Map(lines.map(({ line }, index) => [line, index]));
  for (const { attrs } of childrenNamed(child(root, 'mergeCells'), 'mergeCell')) {
    const [from, to] = (attrs.ref ?? '').split(':').map(placeOf);
    const start = indexOf.get(from?.line ?? 0) ?? -1;
    const text = lines[start]?.texts.get(from?.column ?? 0);
    if (!from || !to || !text) continue;
    for (let at = start + 1, row; (row = lines[at]) && row.line <= to.line; at++) {
      spend(text.length);
      row.texts.set(from.column, text);
    }
  }
}

function contentOf(root: Element | undefined, read: ReturnType<typeof cellReader>, spend: Spend) {
  const lines: Line[] = [];
  const days = new Map<string, string>();
  let line = 0;
  for (const row of childrenNamed(child(root, 'sheetData'), 'row')) {
    line = Number(row.attrs.r) || line + 1;
    const texts = new Map<number, string>();
    let column = 0;
    for (const cell of childrenNamed(row, 'c')) {
      column = placeOf(cell.attrs.r).column || column + 1;
      const { text: raw, day } = read(cell);
      spend(raw.length);
      const text = printable(raw).trim();
      if (text) texts.set(column, text);
      // Two formats can show different days alike.
      if (day) days.set(text, (days.get(text) ?? day) === day ? day : '');
    }
    if (texts.size > 0) lines.push({ line, hidden: isSet(row.attrs.hidden), texts });
  }
  spreadMerged(root, lines, spend);
  const columns = [...new Set(lines.flatMap(({ texts }) => [...texts.keys()]))].sort(
    (a, b) => a - b,
  );
  spend(columns.length * lines.length);
  return {
    rows: lines.map(({ texts, hidden, line: own }) => ({
      line: own,
      cells: columns.map(column => texts.get(column) ?? ''),
      ...(hidden && { hidden }),
    })),
    days: [...days].filter(([, day]) => day),
  };
}

/** The sheets of an .xlsx file that are on show and not empty. */
export function readWorkbook(bytes: Uint8Array, locale: SheetLocale): Sheet[] {
  const archive = openArchive(bytes);
  if (!archive.names.some(name => /^xl\/workbook\w*\.xml$/.test(name)))
    throw new UserError('error.csvSpreadsheet');
  const book = relatedPart(archive, readPart(archive, ''), 'officeDocument');
  if (!book?.root) throw new UserError('error.archiveDamaged');
  const read = cellReader({
    strings: relatedPart(archive, book, 'sharedStrings')?.root,
    styles: relatedPart(archive, book, 'styles')?.root,
    from1904: isSet(child(book.root, 'workbookPr')?.attrs.date1904),
    locale,
  });
  let spent = 0;
  const spend = (characters: number) => {
    if ((spent += characters) > TEXT_LIMIT.maxBytes) throw TEXT_LIMIT.tooLarge(spent);
  };
  const active = Number(child(book.root, 'bookViews', 'workbookView')?.attrs.activeTab ?? 0);
  const sheets = childrenNamed(child(book.root, 'sheets'), 'sheet').flatMap(
    ({ attrs: { name = '', id, state = 'visible' } }, index): Sheet[] => {
      const relation = book.relations.get(id);
      if (state !== 'visible' || relation?.type !== 'worksheet') return [];
      const xml = archive.read(relation.target);
      if (!xml) throw new UserError('error.archiveDamaged');
      const sheet = { name, active: index === active };
      const unread = filledRowCount(xml);
      if (unread > MAX_ROWS_READ) return [{ ...sheet, rows: [], days: [], unread }];
      const content = contentOf(readXml(xml), read, spend);
      return content.rows.length > 0 ? [{ ...sheet, ...content }] : [];
    },
  );
  if (sheets.length === 0) throw new UserError('error.fileEmpty');
  return sheets;
}
