import { uniq, uniqBy } from 'es-toolkit/array';
import type { RichText } from '../../richText/richText';
import { fieldOf, type TemplateField } from '../fields';
import { splitsWord } from './align';
import type { Place } from './firstDraft';
import type { Found } from './locate';
import { textOf, unitsOf } from './units';

/** What a template made from a letter may still hold of its answers. */
export interface Remains {
  /** The fields with a place that was reworded or deleted together with its neighbours. */
  fields: TemplateField[];
  /** Words of the answers that stand in the text more often than before it was filled. */
  words: string[];
}

/** Names and numbers, which say more about a person than "the" does. */
const TELLING = /[\p{Lu}\p{N}][\p{L}\p{N}\p{M}]{2,}|[\u30a1-\u30fc]{2,}|[\u4e00-\u9fff]{2}/gu;

function timesIn(text: string, word: string): number {
  let count = 0;
  for (let at = text.indexOf(word); at >= 0; at = text.indexOf(word, at + 1))
    if (!splitsWord(text, at) && !splitsWord(text, at + word.length)) count++;
  return count;
}

export function remainsOf(
  texts: { source: RichText; template: RichText },
  answers: readonly string[],
  places: readonly Place[],
  found: readonly Found[],
): Remains {
  const [before = '', now = ''] = [texts.source, texts.template].map(({ content }) =>
    textOf(unitsOf(content)),
  );
  const restored = new Set(found.map(({ origin, moved }) => origin ?? moved));
  const lost = places.filter(place => !restored.has(place)).map(({ field }) => fieldOf(field));
  return {
    fields: uniqBy(lost, ({ name }) => name),
    words: uniq(answers.flatMap(answer => answer.match(TELLING) ?? [])).filter(
      word => timesIn(now, word) > timesIn(before, word),
    ),
  };
}
