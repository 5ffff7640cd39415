import { detectLanguage } from '../../../domain/detectLanguage';
import type { SourceRun } from '../../source';
import { WORDS } from '../../wording';
import { endsCjk, SOFT_HYPHEN, startsCjk } from './characters';

/** First and second halves that are written with a hyphen wherever the line ends. */
const FIRST_HALVES =
  /^(self|well|full|part|half|non|long|short|high|cross|follow|decision|problem|third|hands|customer|client|user|award|detail|results|peut|rendez|\p{L})$/u;
const SECOND_HALVES =
  /^(based|related|oriented|driven|focused|friendly|known|facing|effective|solving|paced|functional|specific|minded|vous|nous|même|joint|lhe|feira|(basiert|gestützt|orientiert|konform|zertifiziert|spezifisch)(e[mnrs]?)?)$/;
const CONJUNCTIONS = /^(und|oder|bzw|sowie|and|or)$/;

/** Syllables that are no words, so that only hyphenation leaves them at the end or start of a line. */
const FIRST_SYLLABLES = /^(com|dis|ap|ac|ef|ob|im|ge|zu|exp?e|appli|infor|compa|corres?)$/;
const LAST_SYLLABLES =
  /^(\p{L}?ings|ing|ting|ning|[ts]ion(s|al)?|ments?|ness|it(y|ies)|ty|ous|t?ive|ly|ful|[ae]nces?|tures?|cal|tial|\p{L}?ung(en)?|[hk]eit(en)?|lich(e[mnrs]?)?|schaft|ci[oó]n(es)?|dad|miento|mente|ção|ções|dade)$/u;

/** What a document shows of the way it spells. */
export interface Spelling {
  /** Its words that stand whole on a line, in lower case. */
  words: ReadonlySet<string>;
  /** Whether it cuts words at the end of a line with an ordinary hyphen. */
  hyphenates: boolean;
  /** Some programs give every hyphen the code of a soft one, which then says nothing. */
  marksCuts: boolean;
}

/** How two wrapped lines join. */
export interface Joint {
  between: string;
  /** Set where the first line ends in a hyphen that may or may not belong to its word. */
  hyphen?: SourceRun['hyphen'];
}

const ENDS_IN_HYPHEN = /[\p{L}\d][-\u00AD]$/u;
const CUT_WORD = /\S*[-\u00AD]\n\S*/g;

function halvesOf(line: string, next: string) {
  const before = line.slice(line.lastIndexOf(' ') + 1, -1);
  const [after = ''] = next.split(' ', 1);
  const start = /\p{L}*$/u.exec(before)?.[0] ?? '';
  const end = /^\p{L}*/u.exec(after)?.[0] ?? '';
  return { before, after, start, end, first: start.toLowerCase(), second: end.toLowerCase() };
}
type Halves = ReturnType<typeof halvesOf>;

/** An email or web address, a range, "Baden-Württemberg" or "EU-wide". */
const isPlainlyHyphenated = ({ before, after, start, end }: Halves) =>
  !start ||
  !end ||
  /@|:\/\/|www\.|\p{L}\.\p{Ll}{2}/u.test(before + after) ||
  /^\p{Lu}\p{Ll}/u.test(end);

const isKnownCompound = ({ first, second }: Halves, words: Spelling['words']) =>
  words.has(`${first}-${second}`) || FIRST_HALVES.test(first) || SECOND_HALVES.test(second);

const isPlainlyCut = ({ start, end, first, second }: Halves, words: Spelling['words']) =>
  words.has(first + second) ||
  (!/\p{Lu}$/u.test(start) && (FIRST_SYLLABLES.test(first) || LAST_SYLLABLES.test(end)));

/** `paragraphs` holds the printed lines of each stretch of wrapped text. */
export function spellingOf(paragraphs: readonly string[][]): Spelling {
  const text = paragraphs.map(lines => lines.join('\n')).join(' ');
  const words = new Set(text.replace(CUT_WORD, ' ').toLowerCase().match(WORDS));
  const marksCuts = !/\u00AD[^\n ]/.test(text);
  const cuts = paragraphs.flatMap(lines =>
    lines.slice(1).flatMap((next, index) => {
      const line = lines[index] ?? '';
      const marked = marksCuts && line.endsWith(SOFT_HYPHEN);
      return ENDS_IN_HYPHEN.test(line) && !marked ? [halvesOf(line, next)] : [];
    }),
  );
  const german = cuts.length > 0 && detectLanguage(text) === 'de';
  // After a real hyphen, a German noun goes on with a capital.
  const cutsNoun = ({ start, end }: Halves) =>
    german && /^\p{Lu}\p{Ll}/u.test(start) && /^\p{Ll}/u.test(end) && !CONJUNCTIONS.test(end);
  const hyphenates = cuts.some(
    halves =>
      !isPlainlyHyphenated(halves) &&
      !isKnownCompound(halves, words) &&
      (isPlainlyCut(halves, words) || cutsNoun(halves)),
  );
  return { words, hyphenates, marksCuts };
}

/** A hyphen at the end of a line stays, unless the document shows that it cuts words. */
export function jointOf(line: string, next: string, spelling: Spelling): Joint {
  const { words, hyphenates, marksCuts } = spelling;
  if (marksCuts && line.endsWith(SOFT_HYPHEN)) return { between: '', hyphen: 'dropped' };
  if (!ENDS_IN_HYPHEN.test(line)) {
    const tight = endsCjk(line) || startsCjk(next) || /(\S[—–]|\p{L}\/)$/u.test(line);
    return { between: tight ? '' : ' ' };
  }
  const halves = halvesOf(line, next);
  const { before, after, start, end, first, second } = halves;
  if (isPlainlyHyphenated(halves)) return { between: '' };
  if (CONJUNCTIONS.test(end) && !after.startsWith(`${end}-`) && !words.has(first + second))
    return { between: ' ' };
  const looksCompound =
    (before + after).includes('-') ||
    /\p{Lu}$/u.test(start) ||
    [first, second].every(half => half.length > 2 && words.has(half));
  const cut =
    hyphenates &&
    !isKnownCompound(halves, words) &&
    (isPlainlyCut(halves, words) || !looksCompound);
  return { between: '', hyphen: cut ? 'dropped' : 'kept' };
}
