import { employmentTypeOf, isEmploymentWord } from '../../../jsonResume/levels';
import { asLine, found, textOf, type Found } from '../found';
import { bare, phraseOf, slice, type Line, type Phrase } from '../lines/phrase';
import { periodsIn } from '../vocabulary/periods';
import { lettersOf } from '../vocabulary/terms';
import { namesDegree, namesRole } from '../vocabulary/work';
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

/** "卒業（学士）" */
const NOTE = /\s?[（(]([^（()）]+)[)）]$/;
/** These tell how something ended, which no field holds. */
const REASON = /中退|退学|都合|満了/;

export const isHistory = (lines: Line[]) =>
  lines.some(
    ({ text }) =>
      (ENTERS.test(text.replace(NOTE, '')) || /\s卒業$/.test(text)) &&
      periodsIn(text).some(one => !one.range),
  );

function eventOf(line: Line) {
  const [period] = periodsIn(line.text);
  const dated = period?.from === 0 && !period.range;
  const all = bare(slice(line, dated ? period.to : 0));
  const goesOn = GOES_ON.exec(all.text);
  const note = /(?:入[学社]|卒業|修了)[（(]/.test(all.text) ? NOTE.exec(all.text) : null;
  const end = (goesOn ?? note)?.index;
  const [enters, leaves] = [ENTERS, LEAVES].map(pattern => pattern.exec(all.text.slice(0, end)));
  const named = slice(all, 0, (enters ?? leaves)?.index ?? end);
  return {
    dated,
    date: dated ? period.start : undefined,
    named,
    enters,
    leaves,
    goesOn,
    note: note?.[1],
  };
}

/** The school or company of an event, with what else its row names. */
function entryNamed(named: Phrase, section: 'education' | 'experience'): Found {
  const [read = found(section, {})] = readPosts([asLine(named)], section);
  const { entry } = read;
  if (entry.organisation || namesRole(entry.title) || namesDegree(entry.title)) return read;
  return {
    ...read,
    entry: { ...entry, title: '', organisation: entry.title || undefined },
    remarks: [],
  };
}

function addNote({ entry, leftovers }: Found, note: string | undefined): void {
  if (!note) return;
  if (entry.section === 'education' && namesDegree(note) && !entry.fieldOfStudy)
    Object.assign(entry, { title: note, fieldOfStudy: entry.title || undefined });
  else if (entry.section === 'experience' && isEmploymentWord(note))
    entry.employmentType = employmentTypeOf(note);
  else leftovers.push({ reason: 'noPlace', text: note });
}

export function readHistory(lines: Line[], topic: 'education' | 'experience'): Found[] {
  const entries: Found[] = [];
  let open: Found | undefined;
  for (const line of lines.filter(({ text }) => text !== '以上')) {
    const { dated, date, named, enters, leaves, goesOn, note } = eventOf(line);
    const section = /入学|卒業|修了/.test(line.text)
      ? 'education'
      : /入社|退[社職]/.test(line.text)
        ? 'experience'
        : topic;
    const read = entryNamed(named, section);
    const { title, organisation } = read.entry;
    const end = leaves
      ? { endDate: date, endExpected: (section === 'education' && !!leaves[1]) || undefined }
      : { current: true };
    const refersBack = /^同/.test(named.text) || REASON.test(named.text);
    const isSame =
      refersBack ||
      !organisation ||
      lettersOf(organisation) === lettersOf(open?.entry.organisation ?? '');
    const isRole = !enters && !leaves && !organisation && namesRole(title) && title === named.text;
    const last = entries.at(-1);
    if (
      open &&
      (leaves || goesOn) &&
      !enters &&
      !isRole &&
      isSame &&
      (open.entry.startDate ?? '') <= (date ?? '9')
    ) {
      const said = lettersOf(JSON.stringify(open.entry));
      const saysMore = named.text
        .split(/[\s・]/)
        .some(part => !/^同[校社]?$/.test(part) && !said.includes(lettersOf(part)));
      if (saysMore || REASON.test(line.text))
        open.leftovers.push({ reason: 'noPlace', text: textOf(line) });
      Object.assign(open.entry, end);
      addNote(open, note);
      open = undefined;
    } else if (open && isRole && !dated && !open.entry.title) open.entry.title = title;
    else if (
      dated &&
      named.text &&
      periodsIn(named.text).length === 0 &&
      (enters || leaves || organisation || isRole)
    ) {
      Object.assign(read.entry, leaves ? end : { startDate: date, current: !!goesOn });
      // A new post without 入社 is a promotion.
      if (isRole) read.entry.organisation = open?.entry.organisation;
      addNote(read, note);
      entries.push(read);
      open = leaves ? undefined : read;
    } else if (last) last.leftovers.push({ reason: 'noPlace', text: textOf(line) });
    else entries.push(...readPosts([line], section));
  }
  return entries;
}
