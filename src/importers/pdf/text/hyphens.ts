import { endsCjk, SOFT_HYPHEN, startsCjk } from './characters';

/** First and second halves that are written with a hyphen wherever the line ends. */
const FIRST_HALVES =
  /^(self|well|full|half|non|long|short|high|cross|follow|decision|problem|third|hands|customer|client|user|award|detail|results|peut|rendez|\p{L})$/u;
const SECOND_HALVES =
  /^(based|related|oriented|driven|focused|friendly|known|facing|effective|solving|paced|functional|specific|minded|vous|nous|même|joint|lhe|feira)$/;
const CONJUNCTIONS = /^(und|oder|bzw|sowie|and|or)$/;

const WORD = /\p{L}+(?:-\p{L}+)*/gu;

export const vocabularyOf = (text: string) => new Set(text.toLowerCase().match(WORD));

/** How two wrapped lines join: what goes between them, and whether the hyphen that ends the first goes. */
export function jointOf(line: string, next: string, vocabulary: ReadonlySet<string>) {
  if (line.endsWith(SOFT_HYPHEN)) return { between: '', dropsHyphen: true };
  if (!/[\p{L}\d]-$/u.test(line)) {
    const tight = endsCjk(line) || startsCjk(next) || /(\S[—–]|\p{L}\/)$/u.test(line);
    return { between: tight ? '' : ' ', dropsHyphen: false };
  }
  const word = line.slice(line.lastIndexOf(' ') + 1, -1);
  const first = /\p{L}*$/u.exec(word)?.[0].toLowerCase() ?? '';
  const written = /^\p{L}*/u.exec(next)?.[0] ?? '';
  const second = written.toLowerCase();
  if (first && second && vocabulary.has(first + second)) return { between: '', dropsHyphen: true };
  if (CONJUNCTIONS.test(written)) return { between: ' ', dropsHyphen: false };
  const compound =
    !first ||
    !/^\p{Ll}/u.test(written) ||
    /[/@]|\p{Lu}{2}$/u.test(word) ||
    vocabulary.has(`${first}-${second}`) ||
    FIRST_HALVES.test(first) ||
    SECOND_HALVES.test(second);
  return { between: '', dropsHyphen: !compound };
}
