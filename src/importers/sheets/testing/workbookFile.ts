import { zipOf } from '../../word/testing/wordFile';

const MAIN = 'xmlns="http://schemas.openxmlformats.org/spreadsheetml/2006/main"';
const OFFICE = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
const PACKAGE = 'http://schemas.openxmlformats.org/package/2006';

/** A text, a number, a number with its format or a format's id, or a cell's own XML. */
type Cell = string | number | [number, string | number] | { xml: string };

interface TestSheet {
  rows: Cell[][];
  hiddenLines?: number[];
  state?: string;
  /** XML after the rows. */
  after?: string;
}

const escaped = (text: string) =>
  text.replace(/[&<"]/g, character => `&#${character.charCodeAt(0)};`);

const relations = (targets: [type: string, target: string][]) =>
  `<Relationships xmlns="${PACKAGE}/relationships">${targets
    .map(([type, to], at) => `<Relationship Id="r${at}" Type="${OFFICE}/${type}" Target="${to}"/>`)
    .join('')}</Relationships>`;

/** An .xlsx file. `settings` is XML that stands before its list of sheets. */
export function workbookFile(sheets: Record<string, TestSheet>, settings = '') {
  const strings: string[] = [];
  const formats: (string | number)[] = [0];
  const indexIn = <T>(list: T[], item: T) =>
    list.includes(item) ? list.indexOf(item) : list.push(item) - 1;
  function cellXml(cell: Cell, place: string) {
    if (typeof cell === 'string')
      return cell && `<c r="${place}" t="s"><v>${indexIn(strings, cell)}</v></c>`;
    if (typeof cell === 'object' && 'xml' in cell) return cell.xml;
    const [value, format] = typeof cell === 'number' ? [cell, 0] : cell;
    return `<c r="${place}" s="${indexIn(formats, format)}"><v>${value}</v></c>`;
  }
  const all = Object.entries(sheets);
  const parts = all.map(([, { rows, hiddenLines = [], after = '' }], index): [string, string] => {
    const lines = rows.map((cells, at) => {
      const xml = cells.map((cell, column) =>
        cellXml(cell, String.fromCharCode(65 + column) + (at + 1)),
      );
      return `<row r="${at + 1}" hidden="${hiddenLines.includes(at + 1)}">${xml.join('')}</row>`;
    });
    const content = `<sheetData>${lines.join('')}</sheetData>${after}`;
    return [`xl/worksheets/sheet${index}.xml`, `<worksheet ${MAIN}>${content}</worksheet>`];
  });
  const codes = formats.map((code, at) =>
    typeof code === 'string'
      ? `<numFmt numFmtId="${200 + at}" formatCode="${escaped(code)}"/>`
      : '',
  );
  const styles = formats.map(
    (code, at) =>
      `<xf numFmtId="${typeof code === 'string' ? 200 + at : code}" applyNumberFormat="1"/>`,
  );
  const tabs = all.map(
    ([name, { state = 'visible' }], at) =>
      `<sheet name="${name}" sheetId="${at + 1}" state="${state}" r:id="r${at}"/>`,
  );
  return zipOf({
    '[Content_Types].xml': `<Types xmlns="${PACKAGE}/content-types"><Default Extension="rels" ContentType="application/vnd.openxmlformats-package.relationships+xml"/><Override PartName="/xl/workbook.xml" ContentType="application/vnd.openxmlformats-officedocument.spreadsheetml.sheet.main+xml"/></Types>`,
    '_rels/.rels': relations([['officeDocument', 'xl/workbook.xml']]),
    'xl/workbook.xml': `<workbook ${MAIN} xmlns:r="${OFFICE}">${settings}<sheets>${tabs.join('')}</sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': relations([
      ...parts.map(([path]): [string, string] => ['worksheet', `/${path}`]),
      ['sharedStrings', 'sharedStrings.xml'],
      ['styles', 'styles.xml'],
    ]),
    'xl/sharedStrings.xml': `<sst ${MAIN}>${strings.map(text => `<si><t>${escaped(text)}</t></si>`).join('')}</sst>`,
    'xl/styles.xml': `<styleSheet ${MAIN}><numFmts>${codes.join('')}</numFmts><cellXfs>${styles.join('')}</cellXfs></styleSheet>`,
    ...Object.fromEntries(parts),
  });
}
