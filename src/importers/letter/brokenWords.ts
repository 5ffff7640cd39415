import { mapInline } from '../../domain/letters/fields/tree';
import type { BrokenWord } from '../../domain/letters/importReview';
import type { RichNode, RichText } from '../../domain/richText/richText';
import { groupBy } from '../../utils/collections';
import { memoized } from '../../utils/memoized';
import { paragraphsIn, textOfRuns, type SourceBlock } from '../source';
import { WORDS } from '../wording';
import { inlineText, replaceStretches } from './stretches';

const lettersOf = (word: string) => word.replace(/-/g, '');

/** The words whose hyphen the reader kept or dropped by a guess. */
export function brokenWordsIn(blocks: readonly SourceBlock[]): BrokenWord[] {
  const seen = new Map<string, number>();
  const broken: BrokenWord[] = [];
  for (const runs of paragraphsIn(blocks).flatMap(paragraph => paragraph.lines)) {
    let offset = 0;
    const cuts = runs.flatMap(run => {
      offset += run.text.length;
      return run.hyphen ? [offset] : [];
    });
    for (const { 0: word, index } of textOfRuns(runs).matchAll(WORDS)) {
      const occurrence = seen.get(lettersOf(word)) ?? 0;
      seen.set(lettersOf(word), occurrence + 1);
      for (const cut of cuts) {
        if (cut <= index || cut >= index + word.length) continue;
        const start = word.slice(0, cut - index).replace(/-$/, '');
        broken.push({ start, end: word.slice(cut - index), occurrence });
      }
    }
  }
  return broken;
}

const wordsOf = memoized((body: RichText) => {
  const words: { nodes: RichNode[]; word: string; index: number }[] = [];
  mapInline(body, nodes => {
    for (const { 0: word, index } of inlineText(nodes).matchAll(WORDS))
      words.push({ nodes, word, index });
    return nodes;
  });
  return groupBy(words, ({ word }) => lettersOf(word));
});

/** Where the first part ends in the body, and whether a hyphen follows. Nothing once the word is edited away. */
export function findCut(body: RichText, { start, end, occurrence }: BrokenWord) {
  const found = wordsOf(body).get(lettersOf(start + end))?.[occurrence];
  if (!found) return undefined;
  const { nodes, word, index } = found;
  let length = lettersOf(start).length;
  while (lettersOf(word.slice(0, length)) !== lettersOf(start)) length++;
  return { nodes, offset: index + length, hyphenated: word[length] === '-' };
}

/** Gives the word its hyphen, or takes it away. */
export function toggleHyphen(body: RichText, word: BrokenWord): RichText {
  const cut = findCut(body, word);
  if (!cut) return body;
  const { offset, hyphenated } = cut;
  const stretch = { start: offset - 1, end: hyphenated ? offset + 1 : offset };
  const rewrite = ([last]: RichNode[]) =>
    last ? [{ ...last, text: (last.text ?? '').charAt(0) + (hyphenated ? '' : '-') }] : [];
  return mapInline(body, nodes =>
    nodes === cut.nodes ? replaceStretches(nodes, [stretch], rewrite) : nodes,
  );
}
