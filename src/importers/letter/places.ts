import { fieldNode, type TemplateField } from '../../domain/letters/fields/field';
import { LITERAL_MARK, mapInline } from '../../domain/letters/fields/tree';
import type { RichNode, RichText } from '../../domain/richText/richText';
import { groupBy } from '../../utils/collections';
import { hasCjk } from '../pdf/text/characters';
import { inlineText, replaceStretches, type Stretch } from './stretches';

/** One place of a text that may become a field, with the words around it. */
export interface Place extends Stretch {
  /** Counts the body's paragraphs that have text. */
  paragraph: number;
  before: string;
  text: string;
  after: string;
  /** In a table, the text that its row starts with. */
  row?: string;
}

/** How many characters are shown on each side. */
const CONTEXT = 32;

export function placeOf(paragraph: number, text: string, { start, end }: Stretch): Place {
  const before = text.slice(0, start).split('\n').pop() ?? '';
  const [after = ''] = text.slice(end).split('\n');
  return {
    paragraph,
    start,
    end,
    text: text.slice(start, end),
    before:
      before.length > CONTEXT ? `…${before.slice(-CONTEXT).replace(/^\S{0,12} /, '')}` : before,
    after: after.length > CONTEXT ? `${after.slice(0, CONTEXT).replace(/ \S{0,12}$/, '')}…` : after,
  };
}

const isWordy = (character = '') => /[\p{L}\p{N}]/u.test(character) && !hasCjk(character);

/** Where `wanted` stands in `text` as whole words: "Emma" is in "Emma's", but not in "Emmanuel". */
export function occurrences(text: string, wanted: string): Stretch[] {
  const found: Stretch[] = [];
  for (let start = wanted ? text.indexOf(wanted) : -1; start >= 0;) {
    const end = start + wanted.length;
    const cutsWord = [start, end].some(edge => isWordy(text[edge - 1]) && isWordy(text[edge]));
    if (!cutsWord) found.push({ start, end });
    start = text.indexOf(wanted, cutsWord ? start + 1 : end);
  }
  return found;
}

export function placesOf(body: RichText, wanted: string): Place[] {
  const texts: string[] = [];
  mapInline(body, nodes => {
    texts.push(inlineText(nodes));
    return nodes;
  });
  return texts.flatMap((text, paragraph) =>
    occurrences(text, wanted).map(stretch => placeOf(paragraph, text, stretch)),
  );
}

/** Puts the field at each place, in the format of the text that it replaces. */
export function withFieldAt(body: RichText, places: readonly Place[], field: TemplateField) {
  const byParagraph = groupBy(places, place => place.paragraph);
  const replacement = ([first]: RichNode[]) => [
    fieldNode(
      field,
      first?.marks?.filter(({ type }) => type !== LITERAL_MARK && type !== 'link'),
    ),
  ];
  let paragraph = 0;
  return mapInline(body, nodes =>
    replaceStretches(nodes, byParagraph.get(paragraph++) ?? [], replacement),
  );
}
