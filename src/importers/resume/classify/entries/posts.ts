import type { NewEntry } from '../../../../domain/resume/content';
import { hasCjk } from '../../../pdf/text/characters';
import { textOf, type Found } from '../found';
import { hrefOf, isProse, wordCount, type Line } from '../lines/phrase';
import { namesDegree } from '../vocabulary/work';
import { isBracketed, JOINT, spanOf, type Atom } from './atoms';
import { finish } from './finish';
import { couldBeTown, headOf, take, unitsOf, type Details, type Head } from './head';
import { degreeLeaning, namer, postLeaning, type Names } from './names';
import { rowsOf } from './rows';
import { segment } from './segment';

const JOB: Details = ['title', 'organisation', 'location', 'employmentType', 'url'];
const DEGREE: Details = ['title', 'organisation', 'location', 'fieldOfStudy', 'grade', 'url'];

/** "Bachelor of Arts, History" and "情報工学 学士" name the degree and its field. */
function takeDegree(head: Head, atoms: Atom[]): void {
  const at = atoms.findIndex(
    (atom, index) => index > 0 && atom.joint === JOINT.comma && !isBracketed(atom),
  );
  const last = atoms.at(-1);
  const degreeLast =
    at > 0 &&
    last?.joint === JOINT.comma &&
    hasCjk(last.text) &&
    namesDegree(last.text) &&
    !/[学修博]士/.test(atoms[0]?.text ?? '');
  const [degree, field] = degreeLast
    ? [atoms.slice(-1), atoms.slice(0, -1)]
    : [atoms.slice(0, at), atoms.slice(at)];
  if (at < 0 || head.values.fieldOfStudy || !namesDegree(spanOf(degree).text))
    head.values.title = take(head, atoms);
  else Object.assign(head.values, { title: take(head, degree), fieldOfStudy: take(head, field) });
}

/** Gives the names their fields, and a short stretch beside them to the field of study or the place. */
function takeNames(head: Head, { title, organisation }: Names, isDegree: boolean): void {
  const { values } = head;
  const all = head.atoms;
  if (title && isDegree) takeDegree(head, title.atoms);
  else if (title) values.title = take(head, title.atoms);
  if (organisation) {
    values.organisation = take(head, organisation.atoms);
    values.url ??= hrefOf(spanOf(organisation.atoms));
  }
  if (title) values.url ??= hrefOf(spanOf(title.atoms));
  for (const unit of unitsOf(head.atoms, JOINT.comma)) {
    const [first] = unit;
    const { text } = spanOf(unit);
    const touches = (span: Names['title']) =>
      span && (all[span.to + 1] === first || (all[span.from - 1] === unit.at(-1) && hasCjk(text)));
    const inRowOf = (span: Names['title']) => span?.atoms[0]?.row === first.row;
    if (first.label || isProse(text) || /\d/.test(text)) continue;
    if (
      isDegree &&
      !values.fieldOfStudy &&
      touches(title) &&
      wordCount(text) <= 7 &&
      ((first.source === title?.atoms[0]?.source &&
        (first.joint < JOINT.bar ||
          all.indexOf(first) < (organisation?.from ?? 0) ||
          hasCjk(text))) ||
        (!inRowOf(title) &&
          !inRowOf(organisation) &&
          title?.atoms.length === 1 &&
          wordCount(values.title ?? '') <= 3))
    )
      values.fieldOfStudy = take(head, unit);
    else if (
      !values.location &&
      unit.length <= 3 &&
      unit.every(couldBeTown) &&
      (wordCount(first.text) <= 3 || isBracketed(first)) &&
      all.indexOf(first) > Math.min(title?.to ?? 9, organisation?.to ?? 9) &&
      (inRowOf(organisation) || inRowOf(title) || !!head.rows[first.row]?.period)
    )
      values.location = take(head, unit);
  }
}

/** An employer with its roles beneath: the first entry names it, and the others do not. */
function shareEmployers(heads: Head[], nameOf: (head: Head) => Names): [Head, Names][] {
  const named: [Head, Names][] = [];
  let employer: Head | undefined;
  let shared: Partial<NewEntry> | undefined;
  heads.forEach((head, index) => {
    let names = nameOf(head);
    const next = heads[index + 1];
    const isEmployer = (one: Names) =>
      !!one.organisation &&
      (!one.title ||
        (one.title.asTitle < 2.5 && one.title.atoms[0]?.row === one.organisation.atoms[0]?.row));
    const isRole = (one: Names, of: Head) =>
      !!one.title &&
      !of.values.organisation &&
      (!one.organisation ||
        (one.organisation.asOrganisation < 4.5 &&
          one.organisation.atoms[0]?.source === one.title.atoms[0]?.source &&
          one.organisation.style === one.title.style));
    const standsAlone =
      !names.organisation &&
      !!names.title &&
      names.title.asTitle < 2.5 &&
      head.rows[0]?.style !== next?.rows[0]?.style;
    if (
      next &&
      (isEmployer(names) || standsAlone) &&
      isRole(nameOf(next), next) &&
      !head.body.some(line => line.depth)
    ) {
      takeNames(
        head,
        standsAlone
          ? { ...names, title: undefined, organisation: names.title }
          : { ...names, title: undefined },
        false,
      );
      employer = head;
      shared = head.values;
      return;
    }
    if (shared && isRole(names, head)) {
      head.values = {
        organisation: shared.organisation,
        url: shared.url,
        ...(employer && { location: shared.location }),
        ...head.values,
      };
      names = nameOf(head);
      if (employer) {
        head.atoms.push(...employer.atoms);
        head.body.unshift(...employer.body);
        head.leftovers.push(...employer.leftovers);
        if (employer.period)
          head.leftovers.push({ reason: 'noPlace', text: employer.period.written });
        if (shared.location && head.values.location !== shared.location)
          head.leftovers.push({ reason: 'noPlace', text: shared.location });
        Object.assign(employer, { atoms: [], body: [], leftovers: [], period: undefined });
      }
    } else {
      const { title, organisation } = names;
      const leads =
        !!title && !!organisation && (organisation.atoms[0]?.row ?? 0) < (title.atoms[0]?.row ?? 0);
      employer = undefined;
      shared = leads
        ? {
            organisation: textOf(spanOf(organisation.atoms)),
            url: head.values.url ?? hrefOf(spanOf(organisation.atoms)),
          }
        : undefined;
    }
    named.push([head, names]);
  });
  return named;
}

/** Jobs, volunteering or degrees. */
export function readPosts(lines: Line[], section: NewEntry['section']): Found[] {
  const isDegree = section === 'education';
  const heads = segment(rowsOf(lines), 'posts').map(rows => headOf(rows, isDegree ? DEGREE : JOB));
  return shareEmployers(heads, namer(heads, isDegree ? degreeLeaning : postLeaning)).map(
    ([head, names]) => {
      takeNames(head, names, isDegree);
      const result = finish(head, section, isDegree ? 'end' : 'both');
      const { title, organisation } = result.entry;
      if (names.unsure)
        result.remarks.push({
          kind: 'titleOrOrganisation',
          written: [title, organisation].filter(Boolean).join(' · '),
          readings: [
            { name: 'asWritten', values: { title, organisation } },
            {
              name: 'swapped',
              values: { title: organisation ?? '', organisation: title || undefined },
            },
          ],
        });
      return result;
    },
  );
}
