import type { NewEntry } from '../../../../domain/resume/content';
import { splitWhere } from '../../../../utils/collections';
import { hasCjk } from '../../../pdf/text/characters';
import { employmentTypeOf, isEmploymentWord } from '../../../jsonResume/levels';
import { asLine, textOf, type Found } from '../found';
import { bare, hrefOf, isProse, slice, wordCount, type Line } from '../lines/phrase';
import { isUrl } from '../vocabulary/contacts';
import { entryLabel, type EntryLabel } from '../vocabulary/labels';
import { isDuration, isPresent, wholePeriod, type Period } from '../vocabulary/periods';
import { isCity, isCountry, isPlace, isRegion } from '../vocabulary/places';
import {
  namesBusiness,
  namesCompany,
  namesDegree,
  namesRole,
  namesSchool,
} from '../vocabulary/work';
import { atomsOf, balanced, isBracketed, JOINT, spanOf, type Atom } from './atoms';
import type { Row } from './rows';

const MOST_HEAD_ROWS = 5;
/** More parts than this are a list, not the names of an entry. */
const MOST_ATOMS = 14;

/** An entry while its first lines are given to its fields. */
export interface Head {
  rows: Row[];
  /** Those that no field has taken yet. */
  atoms: Atom[];
  body: Line[];
  period?: Period & { written: string };
  values: Partial<NewEntry>;
  /** The row in which its place stood. */
  placeRow?: number;
  leftovers: Found['leftovers'];
}

/** Which labelled details a kind of entry has fields for. */
export type Details = readonly (EntryLabel | 'employmentType' | 'url')[];

export function take(head: Head, atoms: readonly Atom[]): string {
  head.atoms = head.atoms.filter(atom => !atoms.includes(atom));
  return textOf(spanOf(atoms));
}

/** The atoms that follow each other in the text with nothing stronger than `joint` between them. */
export const unitsOf = (atoms: readonly Atom[], joint: number) =>
  splitWhere(
    atoms,
    (atom, before) =>
      atom.joint > joint || atom.source !== before.source || atom.place !== before.place + 1,
  );

function setDetail(head: Head, field: EntryLabel, text: string): boolean {
  const { values } = head;
  if (field === 'period') return false;
  if (field === 'technologies') {
    if (values.technologies || isProse(text.replace(/[,、].*/, ''))) return false;
    values.technologies = text.split(/[,、，]\s*(?![^(]*\))/).filter(Boolean);
  } else if (field === 'validUntil') {
    const date = wholePeriod(text);
    if (!date || date.range || date.loose || values.endDate) return false;
    values.endDate = date.start;
  } else if (values[field] || wordCount(text) > 12) return false;
  else values[field] = text;
  return true;
}

const namesSomething = ({ text }: Atom) =>
  [namesRole, namesCompany, namesSchool, namesBusiness, namesDegree].some(test => test(text));

export const couldBeTown = (atom: Atom) =>
  wordCount(atom.text) <= 4 &&
  /^[\p{Lu}\p{Lo}][^\d]*$/u.test(atom.text) &&
  (isCity(atom.text) || !namesSomething(atom));

const bareName = ({ text }: Atom) =>
  text.replace(/^.*, |^(美国|中国|日本).*/, '$1').replace(/ \d{4,5}$|^\d{4,5} |\.$/, '');
const isListed = (atom: Atom | undefined) => !!atom && atom.joint !== JOINT.word;

/** "Austin, TX" or "Berlin". Two names must be left for the title and the organisation. */
function takePlace(head: Head): void {
  const places = unitsOf(head.atoms, JOINT.comma).flatMap(unit =>
    splitWhere(unit, (a, b) => isPlace(bareName(a)) !== isPlace(bareName(b))).flatMap(run => {
      const [first] = run;
      const at = unit.indexOf(first);
      const bound = hasCjk(first.text) ? [] : [first, unit[at + run.length] ?? first];
      if (!isPlace(bareName(first)) || !bound.every(isListed)) return [];
      const town = unit[at - 1];
      const spare = head.atoms.filter(isListed).length - run.length > 2;
      const isState = /^[A-Z]{2}( \d+)?\.?$/.test(first.text) && !isCountry(first.text);
      const lacksTown =
        !isBracketed(first) && (!isCity(bareName(first)) || isRegion(bareName(first)));
      const isTown =
        town && isListed(town) && (couldBeTown(town) || (isState && wordCount(town.text) === 1));
      if (lacksTown && isTown && (spare || (at === 1 && town !== head.atoms[0])))
        return [[town, ...run]];
      // Two capitals alone may be a degree.
      return isState && (unit.length === 1 || (at === 0 && run.length === 1)) ? [] : [run];
    }),
  );
  const [best] = places.sort((a, b) => b.length - a.length);
  if (best && best.length < head.atoms.length) takeAsPlace(head, best);
}

export function takeAsPlace(head: Head, atoms: Atom[]): void {
  head.placeRow = atoms[0]?.row;
  head.values.location = take(head, atoms);
}

const GRADE = /^(?:C?GPA|Note|Nota|Grade)\s+(?=\d)|\s+C?GPA$/i;

function takeDetails(head: Head, details: Details): void {
  const { values } = head;
  for (const unit of unitsOf(head.atoms, JOINT.comma)) {
    const at = unit.findIndex(atom => atom.label);
    const label = unit[at]?.label;
    if (label && details.includes(label) && setDetail(head, label, textOf(spanOf(unit.slice(at)))))
      take(head, unit.slice(at));
  }
  for (const atom of head.atoms) {
    const { text } = atom;
    if (isDuration(text)) head.leftovers.push({ reason: 'noPlace', text: take(head, [atom]) });
    else if (
      details.includes('url') &&
      !values.url &&
      isUrl(text) &&
      (/\/|^www/.test(text) || head.atoms.indexOf(atom) > 1 || (atom.row > 0 && !!hrefOf(atom)))
    )
      ((values.url = hrefOf(atom) ?? text), take(head, [atom]));
    else if (details.includes('grade') && !values.grade && GRADE.test(text))
      values.grade = take(head, [atom]).replace(GRADE, '');
  }
  if (details.includes('location') && !values.location) takePlace(head);
  const type = head.atoms
    .filter(atom => isEmploymentWord(atom.text) && atom.joint > JOINT.word)
    .at(-1);
  const hasPost = head.atoms.some(atom => atom !== type && namesRole(atom.text));
  if (
    details.includes('employmentType') &&
    type &&
    type !== head.atoms[0] &&
    (head.atoms.length > 2 || (hasPost && /time|zeit|temp|jornada|フル|职/i.test(type.text)))
  )
    values.employmentType = employmentTypeOf(take(head, [type]));
}

/** A line of the description that is one labelled detail, or only an address. */
function takesLine(head: Head, line: Line, details: Details): boolean {
  if (line.depth > 0) return false;
  if (isUrl(line.text) && details.includes('url') && !head.values.url)
    return !!(head.values.url = hrefOf(line) ?? line.text);
  const label = entryLabel(line.text);
  if (
    !label?.certain ||
    !details.includes(label.field) ||
    /[\t|·•]/.test(line.text.slice(label.length))
  )
    return false;
  return (
    label.length < line.text.length &&
    setDetail(head, label.field, textOf(slice(line, label.length)))
  );
}

/** Two dates in two rows, in either order, as one period. */
function withSecondDate(first: NonNullable<Head['period']>, second: Period, written: string) {
  const [start, end] = [first.start, second.start].sort();
  return { ...first, start, end, range: true, written: `${first.written} ${written}` };
}

const isColumnHeads = ({ text }: Line) =>
  text.includes('\t') &&
  text
    .split('\t')
    .every(
      cell =>
        entryLabel(cell)?.length === cell.length ||
        /^(業務|職務)内容$|^(description|details)$/i.test(cell),
    );

export function headOf(rows: Row[], details: Details): Head {
  const head: Head = { rows, atoms: [], body: [], values: {}, leftovers: [] };
  const dated = rows.findIndex(row => row.period);
  let open = true;
  rows.forEach(({ line, period, tells }, index) => {
    const hasDetails =
      !line.depth &&
      index < MOST_HEAD_ROWS &&
      details.some(field => field === entryLabel(line.text)?.field) &&
      /[\t|·•]/.test(line.text);
    open &&=
      (!tells || (index === 0 && !line.depth && !isProse(line.text)) || hasDetails) &&
      (index < MOST_HEAD_ROWS || index <= dated) &&
      head.atoms.length < MOST_ATOMS;
    if (isColumnHeads(line)) return;
    if (!open && (index > dated || tells))
      return void (takesLine(head, line, details) || head.body.push(line));
    const written = period ? line.text.slice(period.from, period.to) : '';
    const completes =
      period && head.period && !head.period.range && !period.range && index <= dated + 2;
    const takes = period && (index === dated || completes);
    if (takes)
      head.period = head.period
        ? withSecondDate(head.period, period, written)
        : { ...period, written };
    const parts = takes ? [slice(line, 0, period.from), slice(line, period.to)] : [line];
    for (const part of parts.map(one => bare(balanced(bare(one))))) {
      if (
        takes &&
        entryLabel(part.text)?.field === 'period' &&
        entryLabel(part.text)?.length === part.text.length
      )
        continue;
      const atoms = atomsOf(part, index, !takes);
      if (atoms.length > MOST_ATOMS) head.body.push(asLine(part));
      else head.atoms.push(...atoms);
    }
  });
  const present =
    head.period && !head.period.range && head.atoms.find(atom => isPresent(atom.text));
  if (present && head.period)
    Object.assign(head.period, { range: true, current: !!take(head, [present]) });
  takeDetails(head, details);
  return head;
}
