import { asLine, found, textOf, type Found } from '../found';
import { bare, phraseOf, slice, type Line } from '../lines/phrase';
import { periodsIn } from '../vocabulary/periods';
import { lettersOf } from '../vocabulary/terms';
import { readPosts } from './posts';

// A 履歴書 lists events, not periods: one row for entering a school or company, and one for leaving.

const ENTERS = /[・\s]*(?:に)?(?:入学|入社|入職|入行|編入学?|就職)$/;
const LEAVES = /[・\s]*(?:を)?(?:卒業|修了|中退|中途退学|退社|退職)(見込み?|予定)?$/;
const GOES_ON = /[・\s]*(?:現在に(?:至|いた)る|在職中|在学中)$/;

/** Such a form has a column for the year and one for the month. */
export function withFormDate(line: Line): Line {
  const match = /^((?:令和|平成|昭和)\s?(?:\d\d?|元)|\d\d[\dX]{2})\s?年?\s(\d\d?)\s?月?\t/.exec(
    line.text.normalize('NFKC'),
  );
  if (!match || Number(match[2]) > 12) return line;
  const { runs } = slice(line, match[0].length);
  return { ...line, ...phraseOf([{ ...runs[0], text: `${match[1]}年${match[2]}月\t` }, ...runs]) };
}

export const isHistory = (lines: Line[]) =>
  lines.some(({ text }) => ENTERS.test(text) && periodsIn(text).some(one => !one.range));

export function readHistory(lines: Line[], topic: 'education' | 'experience'): Found[] {
  const entries: Found[] = [];
  const closed = new Set<Found>();
  for (const line of lines) {
    const [period] = periodsIn(line.text);
    const dated = period?.from === 0;
    const date = dated ? period.start : undefined;
    const event = bare(slice(line, dated ? period.to : 0));
    if (event.text === '以上') continue;
    const section = /入学|卒業|修了/.test(event.text)
      ? 'education'
      : /入社|退[社職]/.test(event.text)
        ? 'experience'
        : topic;
    const goesOn = GOES_ON.exec(event.text);
    const [enters, leaves] = [ENTERS, LEAVES].map(pattern =>
      pattern.exec(event.text.slice(0, goesOn?.index)),
    );
    const named = slice(event, 0, (enters ?? leaves ?? goesOn)?.index);
    const last = entries.at(-1);
    const isOpen = last && !closed.has(last);
    const [read = found(section, {})] = readPosts([asLine(named)], section);
    const { organisation } = read.entry;
    const isSame =
      !organisation ||
      /^同/.test(named.text) ||
      lettersOf(organisation) === lettersOf(last?.entry.organisation ?? '') ||
      /都合|満了/.test(named.text);
    const end = leaves
      ? { endDate: date, endExpected: !!leaves[1] || undefined }
      : { current: true };
    if (
      last &&
      isOpen &&
      (leaves || goesOn) &&
      !enters &&
      isSame &&
      (last.entry.startDate ?? '') <= (date ?? '9')
    ) {
      closed.add(last);
      Object.assign(last.entry, end);
      last.leftovers.push(
        ...(/中退|退学|都合|満了/.test(event.text) ||
        (named.text && read.entry.title !== last.entry.title)
          ? [{ reason: 'noPlace' as const, text: textOf(line) }]
          : []),
      );
    } else if (dated && named.text && periodsIn(named.text).length === 0 && (enters || leaves || organisation)) {
      Object.assign(read.entry, leaves ? end : { startDate: date, current: !!goesOn });
      if (leaves) closed.add(read);
      entries.push(read);
    } else if (last) last.leftovers.push({ reason: 'noPlace', text: textOf(line) });
    else entries.push(...readPosts([line], section));
  }
  return entries;
}
