import { uniq } from 'es-toolkit/array';
import { cloneDeep } from 'es-toolkit/object';
import { UNKNOWN_LETTERS } from '../../pdf/text/characters';
import { runsIn, type SourceDocument } from '../../source';

/** Each pair with the words that have it, where `_` is its place. Most others have "fi". */
const LIGATURES = Object.entries({
  ffi: /o_c|e_[cz]|su_[cx]|tra_c|di_c|a_[lr]/,
  ff: /e_(ect|ort|ekt|et)|(sta|sto|tari|o)_(s|ing|ed)?$|di_[eéu]|[oö]_(er|r|en|b|s)|a_(air|ect|ord)|co_ee/,
  fl: /_(ex|ow|u|ight|ect|eet|o|a[gstwm]|y|eisch|ege)|con_ict|o_ine/,
});

function spelt(word: string): string {
  return word.replace(new RegExp(UNKNOWN_LETTERS, 'g'), (_, at: number) => {
    const shape = `${word.slice(0, at)}_${word.slice(at + 1)}`.toLowerCase();
    return LIGATURES.find(([, words]) => words.test(shape))?.[0] ?? 'fi';
  });
}

/** The document with a guess for each ligature that has no text, and the words that hold one. */
export function withLigatures(written: SourceDocument) {
  // In text that was pasted, the sign stands for any letter.
  if (
    written.pages.length === 0 ||
    !runsIn(written).some(({ text }) => text.includes(UNKNOWN_LETTERS))
  )
    return { source: written };
  const source = cloneDeep(written);
  const words: string[] = [];
  for (const run of runsIn(source)) {
    run.text = run.text.replace(/[\p{L}\uFFFD]+/gu, word => {
      if (!word.includes(UNKNOWN_LETTERS)) return word;
      words.push(spelt(word));
      return spelt(word);
    });
  }
  return { source, guessedWords: uniq(words) };
}
