import { sortBy } from 'es-toolkit/array';
import type { Language } from '../../domain/language';
import { fieldForLabel, labelKey, labelOf } from '../../domain/letters/fields/field';
import { listFields } from '../../domain/letters/fields/placeholders';
import { holdsInline } from '../../domain/letters/fields/tree';
import { plainText, type RichNode, type RichText } from '../../domain/richText/richText';
import { memoized } from '../../utils/memoized';
import { isAddress, isLabel } from '../wording';
import { defaultLabel, fieldKindOf, findsIn, type Find, type LikelyKind } from './likelyFields';
import { occurrences, placeOf, withFieldAt, type Place } from './places';
import { FIELD_SIGN, inlineText } from './stretches';

/** A text that is offered as a field, at every place where it has the same label. */
export interface Suggestion {
  key: string;
  text: string;
  kind: LikelyKind;
  label: string;
  places: Place[];
}

function findsInBlock(text: string): Find[] {
  const lines = text.split('\n');
  let offset = 0;
  const finds = lines.flatMap(line => {
    const from = offset;
    offset += line.length + 1;
    return findsIn(line).map(find => ({ ...find, start: from + find.start, end: from + find.end }));
  });
  if (finds.length > 0 || text.includes(FIELD_SIGN) || !isAddress(lines)) return finds;
  const [first = ''] = lines;
  const label = isLabel(first) ? first.slice(0, -1).trim() : undefined;
  return [{ kind: 'address', start: label ? first.length + 1 : 0, end: text.length, label }];
}

// Confirming a suggestion leaves the other paragraphs the same objects, so they are searched once.
const findsAmong = memoized((nodes: RichNode[]) => findsInBlock(inlineText(nodes)));

/** In a table row such as "Total | $610.00", the cell before gives the label. */
function cellLabel(cell: RichNode | undefined): string | undefined {
  const text = plainText(cell).replace(/ ?[:：]$/, '');
  return /^\p{L}[^\n{]{0,30}$/u.test(text) && findsIn(text).length === 0 ? text : undefined;
}

type Searched = { text: string; finds: Find[]; row?: string };

/** Each paragraph that has text, with what the patterns find in it. */
function search(node: RichNode, cellsBefore: RichNode[] = []): Searched[] {
  const { content = [] } = node;
  if (!holdsInline(node)) {
    return content.flatMap((child, index) =>
      search(child, node.type === 'tableRow' ? content.slice(0, index) : cellsBefore),
    );
  }
  const text = inlineText(content);
  const finds = findsAmong(content).map(find => {
    const alone = find.end - find.start === text.length;
    return {
      ...find,
      label: find.label ?? (alone ? cellLabel(cellsBefore[cellsBefore.length - 1]) : undefined),
    };
  });
  return [{ text, finds, row: plainText(cellsBefore[0]).split('\n')[0] }];
}

const foundAs = (paragraphs: Searched[], kind: LikelyKind) =>
  paragraphs.flatMap(({ text, finds }) =>
    finds
      .filter(find => find.kind === kind)
      .map(({ start, end, label }) => ({ kind, label, wanted: text.slice(start, end) })),
  );

/** The names in the body's salutations. */
export const namesIn = (body: RichText) => [
  ...new Set(foundAs(search(body), 'name').map(({ wanted }) => wanted)),
];

/** Initials and particles such as "von" are not looked for alone. */
const partsOf = (name: string) =>
  name.split(' ').filter(part => /^(\p{Lu}.*\p{L}|\p{Lo}{2,})$/u.test(part));

/** A name or a number that one place gives away is also found where the letter repeats it. */
function withRepeats(paragraphs: Searched[], earlierNames: readonly string[]): Searched[] {
  const names = [...earlierNames, ...foundAs(paragraphs, 'name').map(({ wanted }) => wanted)];
  const sought = [
    ...foundAs(paragraphs, 'number'),
    ...[...new Set([...names, ...names.flatMap(partsOf)])].map(wanted => ({
      kind: 'name' as const,
      label: undefined,
      wanted,
    })),
  ];
  const longestFirst = sortBy(sought, [({ wanted }) => -wanted.length]);
  return paragraphs.map(({ text, finds, row }) => {
    const all = [...finds];
    for (const { kind, label, wanted } of longestFirst) {
      for (const { start, end } of occurrences(text, wanted)) {
        // An address may stay text, so the name in it is offered as well.
        const taken = all.some(
          other => other.kind !== 'address' && other.start < end && start < other.end,
        );
        if (!taken) all.push({ kind, label, start, end });
      }
    }
    return { text, row, finds: sortBy(all, [find => find.start]) };
  });
}

/** The likely fields of a body in reading order. Different texts get different labels. */
export function suggestFields(
  body: RichText,
  language: Language,
  earlierNames: readonly string[] = [],
): Suggestion[] {
  const taken = new Set(
    listFields(body).flatMap(field => [field.name, labelOf(field)].map(labelKey)),
  );
  const lastNumber = new Map<string, number>();
  const freeLabel = (stem: string) => {
    let number = lastNumber.get(stem) ?? 1;
    const label = () => (number === 1 ? stem : `${stem} ${number}`);
    while (taken.has(labelKey(label()))) number++;
    lastNumber.set(stem, number);
    taken.add(labelKey(label()));
    return label();
  };
  const suggestions = new Map<string, Suggestion>();
  withRepeats(search(body), earlierNames).forEach(({ text, finds, row }, paragraph) => {
    for (const find of finds) {
      const place = { ...placeOf(paragraph, text, find), row };
      const key = `${find.label ?? ''}\n${place.text}`;
      const known = suggestions.get(key);
      if (known) known.places.push(place);
      else {
        const { kind } = find;
        const stem = find.label ?? defaultLabel(kind, language);
        const label = kind === 'marked' ? stem : freeLabel(stem);
        suggestions.set(key, { key, kind, label, text: place.text, places: [place] });
      }
    }
  });
  return [...suggestions.values()];
}

/** Puts a field in the places of a suggestion for this very body. A label that a field has already means that field. */
export function acceptSuggestion(
  body: RichText,
  { kind, places }: Suggestion,
  label: string,
): RichText {
  const existing = listFields(body);
  const found = fieldForLabel(label, existing);
  const fieldKind = existing.includes(found) ? undefined : fieldKindOf(kind);
  return withFieldAt(body, places, fieldKind ? { ...found, kind: fieldKind } : found);
}
