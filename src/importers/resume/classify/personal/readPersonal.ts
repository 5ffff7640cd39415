import type { Personal } from '../../../../domain/records/resume';
import { safeHref } from '../../../../domain/links';
import { hasCjk } from '../../../pdf/text/characters';
import { textOf } from '../found';
import {
  bare,
  hasWords,
  hrefOf,
  isProse,
  joinedBy,
  slice,
  split,
  wordCount,
  type Line,
  type Phrase,
} from '../lines/phrase';
import { EMAIL, isUrl, phoneIn, URL } from '../vocabulary/contacts';
import { personalLabel, type PersonalLabel } from '../vocabulary/labels';
import { periodsIn } from '../vocabulary/periods';
import { lettersOf } from '../vocabulary/terms';
import { isDocumentName, namesRole } from '../vocabulary/work';
import { addAddress, isAddress } from './address';

const SEPARATOR = /[\t|｜•●▪◆♦⋄◇⋅∙]|\s·\s?/g;
const NETWORKS = [
  'LinkedIn',
  'GitHub',
  'GitLab',
  'Xing',
  'Twitter',
  'Behance',
  'Dribbble',
  'Instagram',
  'StackOverflow',
  'ORCID',
];
const MOST_HEADLINE_WORDS = 16;

/** The personal details so far, and the text that is none of them. */
export interface Details {
  personal: Personal;
  summary: Line[];
  rest: string[];
}

interface Labelled {
  field?: PersonalLabel;
  written: string;
}

function addLink({ personal }: Details, url: string, written: string): void {
  const network = NETWORKS.find(name => url.toLowerCase().includes(`${name.toLowerCase()}.`));
  const isSite = !written || /^(web|home|sit|个人|网站)/i.test(written);
  if (
    personal.website === url ||
    personal.links?.some(link => link.url === url && (!written || link.label === written))
  )
    return;
  if (!personal.website && isSite && (!network || /github\.io/.test(url))) personal.website = url;
  else (personal.links ??= []).push({ label: written || (network ?? ''), url });
}

/** Takes the addresses and the number out of a stretch, and gives the text around them. */
function takeContacts(details: Details, part: Phrase, label: Labelled): Phrase[] {
  const { personal } = details;
  const around = (from: number, to: number) => {
    const before = bare(slice(part, 0, from));
    const own = personalLabel(before.text)?.length === before.text.length ? [] : [before];
    const after = bare(slice(part, to));
    const isTag = /^\(.*\)$/.test(after.text) && personalLabel(after.text.slice(1, -1))?.certain;
    return [...own, ...(isTag ? [] : [after])]
      .filter(hasWords)
      .flatMap(rest => takeContacts(details, rest, { written: '' }));
  };
  const email = EMAIL.exec(part.text);
  if (email) {
    if ((personal.email ||= email[0]) !== email[0]) details.rest.push(email[0]);
    return around(email.index, email.index + email[0].length);
  }
  const url = URL.exec(part.text);
  if (url) {
    const href = hrefOf(slice(part, url.index, url.index + url[0].length));
    const before = bare(slice(part, 0, url.index)).text;
    const named = !label.written && /^[\p{L} ]{1,20}[:：]\s?$/u.test(part.text.slice(0, url.index));
    addLink(
      details,
      href?.includes(url[0]) ? href : url[0],
      named || personalLabel(before)?.length === before.length ? before : label.written,
    );
    return named
      ? takeContacts(details, bare(slice(part, url.index + url[0].length)), { written: '' }).filter(
          hasWords,
        )
      : around(url.index, url.index + url[0].length);
  }
  const phone = label.field === 'birthDate' ? undefined : phoneIn(part.text);
  if (phone) {
    const number = part.text.slice(phone.from, phone.to);
    if ((personal.phone ||= number) !== number)
      details.rest.push(`${label.written} ${number}`.trim());
    return around(phone.from, phone.to);
  }
  const href = hrefOf(part);
  if (!href || /map/.test(href) || wordCount(part.text) > 4) return [part];
  if (href.startsWith('mailto:')) personal.email ||= href.slice('mailto:'.length);
  if (!href.startsWith('http')) return [part];
  addLink(details, href, href.includes(part.text.replace(/^@/, '')) ? label.written : textOf(part));
  return [];
}

/** Whether the value found its field. */
function takeLabelled(details: Details, part: Phrase, { field, written }: Labelled): boolean {
  const { personal, rest } = details;
  const text = textOf(part);
  switch (field) {
    case 'birthDate': {
      const [date] = periodsIn(text);
      if (!date?.start || date.range || personal.birthDate) return false;
      personal.birthDate = date.start;
      const more = `${text.slice(0, date.from)} ${text.slice(date.to)}`
        .replace(/^[\s,]+/, '')
        .trim();
      const place = /^(?:in|en|em|à) (.+)/.exec(more)?.[1];
      if (place && !personal.birthPlace) personal.birthPlace = place;
      else if (hasWords({ text: more })) rest.push(more);
      return true;
    }
    case 'address':
      rest.push(...addAddress(personal, text));
      return true;
    case 'link':
      if (/\s/.test(text) || personalLabel(text)?.length === text.length) return false;
      (personal.links ??= []).push({ label: written, url: text });
      return true;
    case 'fullName':
      return lettersOf(text) === lettersOf(personal.fullName);
    case 'email':
    case 'phone':
    case 'headline':
    case 'nameReading':
    case 'birthPlace':
    case 'nationality':
      return (
        !personal[field] && (field !== 'phone' || /\d/.test(text)) && !!(personal[field] = text)
      );
    case undefined:
      return false;
  }
}

function readLine(details: Details, line: Line, underName: boolean): void {
  const { personal } = details;
  const parts = split(line, SEPARATOR);
  const loose: Phrase[] = [];
  let label: Labelled = { written: '' };
  let labelPart: Phrase | undefined;
  for (const part of parts) {
    const own = personalLabel(part.text);
    const value = slice(part, own?.length ?? 0);
    const isLabel =
      own &&
      (own.certain ||
        hasCjk(part.text.slice(0, own.length)) ||
        /^[\d+(〒]/.test(value.text) ||
        isUrl(value.text) ||
        EMAIL.exec(value.text)?.index === 0) &&
      (value.text || !hrefOf(part));
    if (isLabel) {
      if (labelPart) loose.push(labelPart);
      label = { field: own.field, written: bare(slice(part, 0, own.length)).text };
      labelPart = value.text ? undefined : part;
      if (labelPart) continue;
    }
    for (const rest of takeContacts(details, isLabel ? value : part, label)) {
      const whole = rest.text === (isLabel ? value : part).text;
      if (whole && takeLabelled(details, rest, label)) continue;
      if (!(whole && label.field) && isAddress(rest.text) && !isProse(rest.text))
        details.rest.push(...addAddress(personal, textOf(rest)));
      else if (!isDocumentName(rest.text))
        loose.push(whole && labelPart ? joinedBy([labelPart, rest], ' ') : whole ? part : rest);
    }
    [label, labelPart] = [{ written: '' }, undefined];
  }
  if (labelPart) loose.push(labelPart);
  if (loose.length === 0) return;
  const untouched = loose.length === parts.length && loose.every((part, at) => part === parts[at]);
  const text = textOf(untouched ? line : joinedBy(loose, ' · '));
  const isHeadline =
    ((underName && !hasCjk(text)) || namesRole(text)) &&
    wordCount(text) <= MOST_HEADLINE_WORDS &&
    !/[:：@]|\d{3}/.test(text) &&
    (untouched || namesRole(text)) &&
    !safeHref(text);
  if (
    !personal.nameReading &&
    hasCjk(personal.fullName) &&
    /^[ぁ-ゖー ]+$|^[ァ-ヺー]+ [ァ-ヺー]+$/.test(text) &&
    !namesRole(text)
  )
    personal.nameReading = text;
  else if (!isHeadline || (isProse(text) && /[.。]$/.test(text))) details.rest.push(text);
  else if (!personal.headline) personal.headline = text;
  else if (underName && namesRole(text) && !namesRole(personal.headline)) {
    details.rest.push(personal.headline);
    personal.headline = text;
  } else details.rest.push(text);
}

/** A label on a line of its own names the line below it. */
function withLabelsJoined(lines: readonly Line[]): Line[] {
  const joined: Line[] = [];
  for (const line of lines) {
    const above = joined.at(-1);
    const isLone =
      above && personalLabel(above.text)?.length === above.text.length && !hrefOf(above);
    if (
      isLone &&
      !personalLabel(line.text)?.certain &&
      !(hrefOf(line) && personalLabel(above.text)?.field === 'link' && !isUrl(line.text))
    )
      joined.splice(-1, 1, { ...above, ...joinedBy([above, line], '\t') });
    else joined.push(line);
  }
  return joined;
}

/** Reads the lines around the name, or under a heading such as "Contact". */
export function readDetails(details: Details, lines: readonly Line[], underName: boolean): void {
  withLabelsJoined(lines).forEach((line, index) => {
    const tells =
      isProse(line.text) &&
      !EMAIL.test(line.text) &&
      !phoneIn(line.text) &&
      split(line, SEPARATOR).some(({ text }) => isProse(text)) &&
      !personalLabel(line.text)?.certain;
    const isHeadline =
      underName &&
      index === 0 &&
      wordCount(line.text) <= MOST_HEADLINE_WORDS &&
      !/[.。]$/.test(line.text);
    if (
      (tells && !isHeadline) ||
      (line.depth > 0 && details.summary.length > 0 && !/[@\d]/.test(line.text))
    )
      details.summary.push(line);
    else readLine(details, line, underName && index < 2);
  });
}
