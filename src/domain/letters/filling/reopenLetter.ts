import { partition, uniqBy } from 'es-toolkit/array';
import type { Filling } from '../../records/letter';
import type { RichText } from '../../richText/richText';
import { tidyRichText } from '../../richText/tidyRichText';
import { fieldOf, listFields, printedTexts, withFieldNodes, type TemplateField } from '../fields';
import { withOneRowEach } from '../fields/itemRows';
import { omitEmpty } from '../fields/omit';
import { withSumsOverTaxColumn } from '../fields/taxColumn';
import { align } from './align';
import { firstDraft, type Omission } from './firstDraft';
import { locate, type Comparison, type Found } from './locate';
import { remainsOf, type Remains } from './remains';
import { startsBlock, startsLine, treeOf, unitsOf, type Unit } from './units';

export interface Reopened {
  /** The letter with its edits, and a field in place of every answer. */
  template: RichText;
  /** The same, but a value that was changed by hand is still text. Filling this overwrites nothing. */
  refillable: RichText;
  /** The fields that have such a value. */
  changedByHand: TemplateField[];
  /** Absent where nothing was filled. */
  remains?: Remains;
}

/** The text with a field for each of `found`, and each omission back at its position. */
function rebuilt(now: Unit[], found: Found[], omissions: Omission[]): RichText {
  const fields = new Map(found.map(place => [place.from, place]));
  const returning = new Map<number, Unit[]>();
  for (const { at, units } of omissions)
    returning.set(at, [...(returning.get(at) ?? []), ...units]);
  const result: Unit[] = [];
  for (let at = 0, skipTo = 0; at <= now.length; at++) {
    returning.get(at)?.forEach(unit => result.push(unit));
    const [unit, place] = [now[at], fields.get(at)];
    if (!unit || at < skipTo) continue;
    result.push(place ? { ...unit, sign: '\ufffc', node: place.field } : unit);
    skipTo = place?.to ?? 0;
  }
  return tidyRichText(withSumsOverTaxColumn(treeOf(result)));
}

/** Where an omission may go back, the likelier position first: a line before the next line, a word after the last word. */
function positionsFor({ at, units }: Omission, { now, positions }: Comparison, found: Found[]) {
  const previous = at === 0 ? -1 : (positions[at - 1] ?? -1);
  const afterLast =
    found.find(({ origin }) => origin?.to === at)?.to ??
    (at === 0 || previous >= 0 ? previous + 1 : -1);
  const beforeNext = found.find(({ origin }) => origin?.from === at)?.from ?? positions[at];
  const choices = [afterLast, beforeNext ?? now.length];
  return (startsLine(units[0]) ? choices.reverse() : choices).filter(position => position >= 0);
}

/** The omissions that can go back: those that filling would take out again without a trace. */
function restorable(comparison: Comparison, found: Found[], texts: ReadonlyMap<string, string>) {
  const live = found.filter(({ byHand }) => !byHand);
  const outcome = (omissions: Omission[]) =>
    unitsOf(omitEmpty(rebuilt(comparison.now, live, omissions), texts).content)
      .map(unit =>
        startsBlock(unit)
          ? JSON.stringify([unit.depth, unit.node.type, unit.node.attrs])
          : unit.sign,
      )
      .join('');
  const wanted = outcome([]);
  const candidates = comparison.draft.omissions.map(omission =>
    positionsFor(omission, comparison, found).map(at => ({ ...omission, at })),
  );
  // Nearly all fit, so they are tried together and halved only round one that does not.
  const accept = (accepted: Omission[], open: Omission[][]): Omission[] => {
    const together = [...accepted, ...open.flatMap(choices => choices.slice(0, 1))];
    if (outcome(together) === wanted) return together;
    if (open.length === 1)
      return accept(
        accepted,
        open.map(choices => choices.slice(1)),
      );
    const half = Math.ceil(open.length / 2);
    return accept(accept(accepted, open.slice(0, half)), open.slice(half));
  };
  // The cells of a column fit only all together.
  const [cells, others] = partition(candidates, ([first]) =>
    (first?.units ?? []).some(
      ({ node }) => node.type === 'tableCell' || node.type === 'tableHeader',
    ),
  );
  const inTables = cells.flatMap(choices => choices.slice(0, 1));
  return inTables.length > 0 && outcome(inTables) === wanted
    ? accept(inTables, others)
    : accept([], candidates);
}

/**
 * Undoes the filling of a letter and keeps what was edited since. The body holds plain text, so this
 * compares it with what its `filling` first gave. `respelled` has answers as they would print today.
 */
export function reopenLetter(
  { body, filling }: { body: RichText; filling?: Filling },
  respelled?: ReadonlyMap<string, string>,
): Reopened {
  if (!filling) return { template: body, refillable: body, changedByHand: [] };
  const source = withFieldNodes(tidyRichText(filling.source));
  const given = new Map(filling.answers.map(({ name, text }) => [name, text]));
  const texts = printedTexts(listFields(source), given);
  const draft = firstDraft(source, texts);
  const now = unitsOf(withFieldNodes(tidyRichText(body)).content);
  const comparison = { draft, now, positions: align(draft.units, now) };
  const spellings = [...given].map(
    ([name, text]) =>
      [name, [...new Set([text, respelled?.get(name) ?? ''])].filter(Boolean)] as const,
  );
  const found = locate(comparison, new Map(spellings));
  const omissions = restorable(comparison, found, texts);
  const changed = found.filter(({ byHand, origin }) => byHand && origin);
  const template = rebuilt(now, found, omissions);
  return {
    template: withOneRowEach(template),
    remains: remainsOf({ source, template }, [...given.values()], draft.places, found),
    refillable: rebuilt(
      now,
      found.filter(({ byHand }) => !byHand),
      omissions,
    ),
    changedByHand: uniqBy(
      changed.map(({ field }) => fieldOf(field)),
      ({ name }) => name,
    ),
  };
}
