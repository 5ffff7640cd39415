import {
  dateFromSerial,
  format,
  getFormatDateInfo,
  getFormatFromId,
  isDateFormat,
  parseDate,
} from 'numfmt';
import { child, childrenNamed, type Element } from '../word/xml';

/** A workbook does not say how its program wrote numbers and short dates. */
export interface SheetLocale {
  numbers: string;
  dates: string;
}

interface Shared {
  strings: Element | undefined;
  styles: Element | undefined;
  from1904: boolean;
  locale: SheetLocale;
}

const DAYS_TO_1904 = 1462;
const GENERAL = 'General';
/** Excel keeps this many digits of a number. */
const EXACT_BELOW = 1e15;

/** Without the readings that Japanese Excel keeps beside a text. */
const textOf = (item: Element | undefined) =>
  [item, ...childrenNamed(item, 'r')].map(run => child(run, 't')?.text ?? '').join('');

const unescaped = (text: string) =>
  text.replace(/_x([\da-f]{4})_/gi, (_, hex: string) => String.fromCharCode(parseInt(hex, 16)));

function patternsOf({ styles, locale }: Shared): string[] {
  const own = new Map(
    childrenNamed(child(styles, 'numFmts'), 'numFmt').map(({ attrs }) => [
      attrs.numFmtId,
      attrs.formatCode,
    ]),
  );
  return childrenNamed(child(styles, 'cellXfs'), 'xf').map(
    ({ attrs: { numFmtId } }) =>
      own.get(numFmtId) || getFormatFromId(Number(numFmtId ?? 0), locale.dates) || GENERAL,
  );
}

function dayOf(serial: number, pattern: string): string | undefined {
  const { year, month, day, hours } = getFormatDateInfo(pattern);
  if (!year || !month || !day || hours) return undefined;
  return dateFromSerial(serial)
    .slice(0, 3)
    .map(part => String(part).padStart(2, '0'))
    .join('-');
}

/** Gives a cell's text as the sheet shows it, and its day if it shows a whole one. */
export function cellReader(shared: Shared): (cell: Element) => { text: string; day?: string } {
  const strings = childrenNamed(shared.strings, 'si').map(item => unescaped(textOf(item)));
  const patterns = patternsOf(shared);
  const options = { locale: shared.locale.numbers, throws: false, invalid: '###' };
  // The narrow space of French is missing from the letters' fonts.
  const shown = (pattern: string, value: unknown) =>
    format(pattern, value, options).replace(/\u202f/g, '\u00a0');

  return cell => {
    const { t: type, s: style = 0 } = cell.attrs;
    const value = child(cell, 'v')?.text ?? '';
    const pattern = patterns[Number(style)] ?? GENERAL;
    const words = (text = '') => ({
      text: text && pattern.includes('@') ? shown(pattern, text) : text,
    });
    if (type === 'inlineStr') return words(unescaped(textOf(child(cell, 'is'))));
    if (type === 'str') return words(unescaped(value));
    // A formula that no program has worked out must not pass for an empty cell.
    if (value === '') return { text: child(cell, 'f') ? '#N/A' : '' };
    if (type === 's') return words(strings[Number(value)]);
    if (type === 'b') return { text: shown(GENERAL, value === '1' || value === 'true') };
    const number = type === 'd' ? parseDate(value.replace('T', ' ').slice(0, 19))?.value : +value;
    if (number === undefined || Number.isNaN(number)) return { text: value };
    if (isDateFormat(pattern)) {
      const { year, month, day } = getFormatDateInfo(pattern);
      const isShifted = shared.from1904 && type !== 'd' && (year || month || day);
      const serial = number + (isShifted ? DAYS_TO_1904 : 0);
      return { text: shown(pattern, serial), day: dayOf(serial, pattern) };
    }
    // A narrow column shows a phone number as 4.9E+12, which nobody wants in a letter.
    const isWhole = Number.isInteger(number) && Math.abs(number) < EXACT_BELOW;
    return { text: shown(isWhole && /^(general|@)$/i.test(pattern) ? '0' : pattern, number) };
  };
}
