import { range } from 'es-toolkit/math';
import { fieldOf, ITEM_PARTS, LITERAL_MARK } from '../fields';
import { roleOf } from '../letterRoles';
import { splitsWord } from './align';
import type { FirstDraft, Place } from './firstDraft';
import { isSpace, sameFormat, startsBlock, startsLine, textOf, type Unit } from './units';

/** A place in the letter as it is now. */
export interface Found extends Place {
  /** Its text is the writer's own: changed, partly formatted, or typed again elsewhere. */
  byHand: boolean;
  origin?: Place;
  /** The place that it left, if it was moved as it stood. */
  moved?: Place;
}

export interface Comparison {
  draft: FirstDraft;
  now: Unit[];
  /** Where each unit of the draft stands now, or -1. */
  positions: number[];
}

type Span = Pick<Place, 'from' | 'to'>;

/** The nearest position from `start` on, in steps of `step`, that is not a space. */
function skipSpace(units: readonly Unit[], start: number, step: 1 | -1): number {
  let at = start;
  while (isSpace(units[at])) at += step;
  return at;
}

/** A value may run on into a new paragraph of its own kind, up to its last word or within its part of the letter. */
function withinBlock(now: Unit[], { from, to }: Span, lastWord: number): Span {
  let start = from - 1;
  while (start > 0 && !startsBlock(now[start])) start--;
  const block = now[start];
  const role = block && roleOf(block.node);
  const belongs = ({ node, depth }: Unit, at: number) =>
    node.type === 'text' ||
    node.type === 'hardBreak' ||
    (node.type === 'paragraph' &&
      depth === block?.depth &&
      (at < lastWord || (!!role && roleOf(node) === role)));
  const stranger = now.slice(from, to).findIndex((unit, step) => !belongs(unit, from + step));
  let end = stranger < 0 ? to : from + stranger;
  while (end > from && (isSpace(now[end - 1]) || startsLine(now[end - 1]))) end--;
  return { from: skipSpace(now, from, 1), to: end };
}

/** What stands where a value stood: known by the words on both sides of it, or by most of its own. */
function spanOf({ from, to }: Place, { draft, now, positions }: Comparison): Span | undefined {
  const positionOf = (at: number) => positions[at] ?? now.length;
  const own = range(from, to).filter(at => !isSpace(draft.units[at]));
  const kept = own.map(positionOf).filter(at => at >= 0);
  const before = positionOf(skipSpace(draft.units, from - 1, -1));
  const after = positionOf(skipSpace(draft.units, to, 1));
  if ((before < 0 || after < 0) && kept.length * 2 < own.length) return undefined;
  const lastWord = kept[kept.length - 1];
  let start = kept[0] ?? before + 1;
  let end = lastWord === undefined ? after : lastWord + 1;
  if (positionOf(from) < 0 && before >= 0)
    while (start > before + 1 && !startsLine(now[start - 1])) start--;
  if (positionOf(to - 1) < 0 && after >= 0) while (end < after && !startsLine(now[end])) end++;
  const span = withinBlock(now, { from: start, to: end }, lastWord ?? -1);
  return span.from < span.to ? span : undefined;
}

function* occurrences(text: string, value: string): Generator<Span> {
  for (let from = text.indexOf(value); from >= 0; from = text.indexOf(value, from + 1)) {
    const to = from + value.length;
    if (!splitsWord(text, from) && !splitsWord(text, to)) yield { from, to };
  }
}

const formatOf = ({ node }: Unit) => {
  const marks = node.marks?.filter(({ type }) => type !== LITERAL_MARK);
  return { type: 'field', ...(marks?.length ? { marks } : {}) };
};

/** A shorter answer, such as a quantity, may well stand elsewhere by chance. */
const isDistinct = (value: string) =>
  value.length >= 4 || /[\u2e80-\uffef].|.[\u2e80-\uffef]/.test(value);

/**
 * Finds each filled value in a letter that may have been edited since, in reading order.
 * `answers` gives, by field name, the ways in which each answer may be spelled.
 */
export function locate(comparison: Comparison, answers: ReadonlyMap<string, string[]>): Found[] {
  const { draft, now, positions } = comparison;
  const text = textOf(now);
  const found: Found[] = [];
  const taken = new Set<number>();
  const printedAt = ({ from, to }: Place) => textOf(draft.units.slice(from, to));
  // An option or an item's cell that is typed again elsewhere is an ordinary word there.
  const answersAt = ({ field }: Place) => {
    const { name, options, part } = fieldOf(field);
    return options || (part && ITEM_PARTS[part].per !== 'letter') ? [] : (answers.get(name) ?? []);
  };

  function take(
    span: Span,
    place: Place,
    more: Pick<Found, 'byHand' | 'origin' | 'moved'>,
  ): boolean {
    const covered = range(span.from, span.to);
    if (covered.some(at => taken.has(at))) return false;
    covered.forEach(at => taken.add(at));
    const formats = now
      .slice(span.from, span.to)
      .filter(({ node }) => node.type === 'text')
      .map(formatOf);
    const [format = { type: 'field' }] = formats;
    const byHand = more.byHand || formats.some(other => !sameFormat(other, format));
    found.push({ ...span, ...more, byHand, field: { ...format, attrs: place.field.attrs } });
    return true;
  }

  const lost = draft.places.filter(place => {
    const span = spanOf(place, comparison);
    if (!span) return true;
    const there = text.slice(span.from, span.to);
    const [intact] = [printedAt(place), ...answersAt(place)].flatMap(value => [
      ...occurrences(there, value),
    ]);
    const exact = intact && { from: span.from + intact.from, to: span.from + intact.to };
    return !take(exact ?? span, place, { byHand: !intact, origin: place });
  });

  // What is left to find was moved, or typed again.
  const old = new Set(positions);
  const isNew = ({ from, to }: Span) => range(from, to).some(at => !old.has(at));
  const unseen = (value: string) => [...occurrences(text, value)].filter(isNew);
  for (const place of lost)
    unseen(printedAt(place)).some(span => take(span, place, { byHand: false, moved: place }));
  const longestFirst = draft.places
    .flatMap(place => answersAt(place).map(value => ({ place, value })))
    .sort((a, b) => b.value.length - a.value.length);
  for (const { place, value } of longestFirst)
    if (isDistinct(value)) for (const span of unseen(value)) take(span, place, { byHand: true });
  return found.sort((a, b) => a.from - b.from);
}
