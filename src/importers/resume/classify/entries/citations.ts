import { textOf } from '../found';
import { isProse, wordCount } from '../lines/phrase';
import { JOINT, spanOf } from './atoms';
import { take, unitsOf, type Head } from './taking';

const AUTHOR = /^(?:(?:and|&) )?(?:\p{Lu}[\p{L}'’-]*\.?,? ?){1,4}(?: et al\.?)?\.?$/u;

const areAuthors = (text: string) =>
  /[,、&]| and |et al/.test(text) &&
  text.split(/[,、;] ?| (?=and |& )/).every(name => AUTHOR.test(name));

/** "Lee, A. (2020). On tides. Sea Letters.", whose date stands between its authors and its title. */
export function takeCitation(head: Head): void {
  const [before, ...after] = unitsOf(head.atoms, JOINT.bar);
  const rest = after[0];
  if (
    !before ||
    !rest ||
    rest[0].row !== before[0].row ||
    !/\.$/.test(spanOf(before).text) ||
    !areAuthors(spanOf(before).text)
  )
    return;
  if (head.values.organisation) return;
  head.values.authors = take(head, before);
  const [title = '', ...source] = take(head, rest)
    .replace(/^[.。\s]+/, '')
    .split(/\.\s|。/);
  Object.assign(head.values, {
    title,
    organisation: source.filter(Boolean).join('. ') || undefined,
  });
}

/** The lines under a title name its authors and where it appeared, in either order. */
export function takeAuthorsAndSource(head: Head): void {
  for (const unit of unitsOf(head.atoms, JOINT.bar)) {
    const text = textOf(spanOf(unit));
    if (!head.values.authors && areAuthors(text)) head.values.authors = take(head, unit);
  }
  for (const unit of unitsOf(head.atoms, JOINT.dash)) {
    const { text } = spanOf(unit);
    if (unit[0].label) continue;
    if (!head.values.doi && /^(doi:? ?)?10\.\d{4,}\/\S+$/i.test(text))
      head.values.doi = take(head, unit).replace(/^doi:? ?/i, '');
    else if (!head.values.organisation && !isProse(text) && wordCount(text) > 0)
      head.values.organisation = take(head, unit);
  }
}
