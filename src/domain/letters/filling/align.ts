import { diffArrays } from 'diff/lib/diff/array.js';
import { fieldOf } from '../fields';
import { isSpace, startsBlock, textOf, type Unit } from './units';

/** Japanese and Chinese have no spaces, so each of their characters counts as a word. */
const LETTER = '(?![\\u2e80-\\uffef])[\\p{L}\\p{N}\\p{M}]';
const WORDS = new RegExp(`(?:${LETTER})+|\\S|\\n`, 'gu');
const WITHIN_WORD = new RegExp(`^(?:${LETTER}){2}$`, 'u');

export const splitsWord = (text: string, at: number) =>
  at > 0 && WITHIN_WORD.test(text.slice(at - 1, at + 1));

/** Comparing costs the square of the differences. Past this many words, only the equal start and end are paired. */
const MAX_DIFFERENCES = 1500;

interface Word {
  key: string;
  start: number;
  length: number;
}

function wordsOf(units: readonly Unit[]): Word[] {
  return [...textOf(units).matchAll(WORDS)].map(({ 0: text, index: start }) => {
    const unit = units[start];
    let key = text;
    if (unit?.node.type === 'field') key = `{${fieldOf(unit.node).name}}`;
    else if (unit && startsBlock(unit))
      key = `<${unit.depth} ${unit.node.type.replace('heading', 'paragraph')}>`;
    return { key, start, length: text.length };
  });
}

function equalWords(before: Word[], after: Word[]): [number, number][] {
  const pairs: [number, number][] = [];
  const [old = [], now = []] = [before, after].map(words => words.map(({ key }) => key));
  let [start, oldEnd, newEnd] = [0, old.length, now.length];
  const goesOn = () => start < oldEnd && start < newEnd;
  while (goesOn() && old[start] === now[start]) pairs.push([start, start++]);
  while (goesOn() && old[oldEnd - 1] === now[newEnd - 1]) pairs.push([--oldEnd, --newEnd]);
  const changes = diffArrays(old.slice(start, oldEnd), now.slice(start, newEnd), {
    maxEditLength: MAX_DIFFERENCES,
  });
  let [from, to] = [start, start];
  for (const { added, removed, count } of changes ?? []) {
    if (added) to += count;
    else if (removed) from += count;
    else for (let step = 0; step < count; step++) pairs.push([from++, to++]);
  }
  return pairs;
}

/** For each unit of a text, where it stands after the text was edited, or -1. Whole words are compared, whatever their format. */
export function align(before: readonly Unit[], after: readonly Unit[]): number[] {
  const positions = before.map(() => -1);
  const [oldWords, newWords] = [wordsOf(before), wordsOf(after)];
  for (const [from, to] of equalWords(oldWords, newWords)) {
    const [old, now] = [oldWords[from], newWords[to]];
    if (!old || !now) continue;
    const isShared = (step: number) =>
      step < old.length || (isSpace(before[old.start + step]) && isSpace(after[now.start + step]));
    for (let step = 0; isShared(step); step++) positions[old.start + step] = now.start + step;
  }
  return positions;
}
