import { dateParts, isBefore, type CalendarDate } from '../../domain/dates/calendarDate';
import type { RichNode, RichText } from '../../domain/richText/richText';
import { tidyRichText } from '../../domain/richText/tidyRichText';
import { parseTypedDate } from '../../domain/dates/typedDate';
import type { Period } from '../../documents/resume/dates';
import { asDate, asUri, typedKey, type Format } from '../../documents/jsonResume/formats';
import { meansPresent } from '../../documents/jsonResume/levels';
import { readListItem, readMarkdown } from '../../documents/jsonResume/readMarkdown';
import type { Source } from '../../documents/jsonResume/source';

/** A field whose form the schema fixes. What our export noted as typed wins while the two still agree. */
export function readFormatted(
  source: Source,
  format: Format,
  key: string,
  ...olderKeys: string[]
): string | undefined {
  const value = source.text(key, ...olderKeys);
  const typed = source.text(typedKey(key));
  return typed && format(typed) === value ? typed : value;
}

export const readUrl = (source: Source) => readFormatted(source, asUri, 'url', 'website', 'link');

/** A date such as 01/02/2020 does not say which number is the month, so only its year is sure. */
export function readDate(
  source: Source,
  key: string,
  ...olderKeys: string[]
): CalendarDate | undefined {
  const text = readFormatted(source, asDate, key, ...olderKeys);
  if (!text) return undefined;
  const day = text.replace(/^(\d{4}-\d\d-\d\d)[T ]\d\d:.*$/, '$1');
  if (dateParts(day)) return day;
  const dayFirst = parseTypedDate(day, 'dd.MM.yyyy');
  if (!dayFirst) return source.leave(key, text, 'unreadable');
  if (day.includes('.') || dayFirst === parseTypedDate(day, 'MM/dd/yyyy')) return dayFirst;
  source.leave(key, text, 'ambiguous');
  return dayFirst.slice(0, 4);
}

/** An end date, unless it lies before the start. */
export function readEnd(
  source: Source,
  startDate: string | undefined,
  key: string,
  ...olderKeys: string[]
) {
  const end = readDate(source, key, ...olderKeys);
  return end && startDate && isBefore(end, startDate) ? source.leave(key, end, 'beforeStart') : end;
}

/** By the format's convention, what has a start and no end is still going on. */
export function readPeriod(source: Source): Period {
  const startDate = readDate(source, 'startDate', 'start');
  const stated = source.flag('current', 'isCurrentRole', 'isCurrent');
  const endExpected = source.flag('endExpected');
  const endKey = ['endDate', typedKey('endDate'), 'end'].find(key => source.peek(key));
  const end = endKey && source.peek(endKey);
  if (endKey && typeof end === 'string' && meansPresent(end)) {
    source.take(endKey);
    return { startDate, current: true };
  }
  return {
    startDate,
    endDate: readEnd(source, startDate, 'endDate', 'end'),
    endExpected,
    current: stated ?? (!!startDate && !(typeof end === 'string' ? end.trim() : end)),
  };
}

/** The paragraphs under `textKeys`, then one list of the items under `listKeys`. */
export function readProse(
  source: Source,
  textKeys: string[],
  listKeys: string[],
): RichText | undefined {
  const paragraphs = textKeys.flatMap(key => source.texts(key)).flatMap(readMarkdown);
  const items = listKeys.flatMap(key => source.texts(key)).map(readListItem);
  const content: RichNode[] =
    items.length > 0 ? [...paragraphs, { type: 'bulletList', content: items }] : paragraphs;
  return content.length > 0 ? tidyRichText({ type: 'doc', content }) : undefined;
}
