import { lastOf, shareOf, splitWhere } from '../../../utils/collections';
import { sameStyle, textOfRuns, type SourceRun } from '../../source';
import type { Line, Run } from '../blocks';
import { boundsOf, near } from '../geometry';
import { reversed, RIGHT_TO_LEFT, SOFT_HYPHEN } from './characters';
import { jointOf, type Spelling } from './hyphens';
import { COLUMN_GAP, spaceBetween } from './rows';
import { SAME_SIZE } from './runs';

/** A word, or the space between two. */
interface Piece extends SourceRun {
  word?: Run;
}

/** A space has the styles that both of its neighbours have. */
const gapPiece = (text: string, a: Piece, b: Piece): Piece => ({
  text,
  bold: a.bold && b.bold,
  italic: a.italic && b.italic,
  underline: a.underline && b.underline,
  href: a.href === b.href ? a.href : undefined,
});

/** Hebrew and Arabic are found from the left and stored from the right. */
function inWritingOrder(pieces: Piece[]): Piece[] {
  const isRtl = (piece: Piece | undefined) => RIGHT_TO_LEFT.test(piece?.text ?? '');
  const words = pieces.filter(piece => piece.text !== ' ');
  const rtlLine = shareOf(words, isRtl) >= 0.5;
  const directed = pieces.map((piece, index) => {
    const [before, after] = [isRtl(pieces[index - 1]), isRtl(pieces[index + 1])];
    const rtlSpace = rtlLine ? before || after : before && after;
    return { piece, rtl: piece.text === ' ' ? rtlSpace : isRtl(piece) };
  });
  const groups = splitWhere(directed, (a, b) => a.rtl !== b.rtl).map(group =>
    group[0].rtl
      ? group.map(({ piece }) => ({ ...piece, text: reversed(piece.text) })).reverse()
      : group.map(({ piece }) => piece),
  );
  return (rtlLine ? groups.reverse() : groups).flat();
}

function piecesOfLine({ runs, text }: Line): Piece[] {
  const pieces = runs.flatMap((run, index): Piece[] => {
    const before = runs[index - 1];
    const { bold, italic, underline, href } = run;
    const piece = { text: run.text, bold, italic, underline, href, word: run };
    return before && spaceBetween(before, run) ? [gapPiece(' ', before, run), piece] : [piece];
  });
  return RIGHT_TO_LEFT.test(text) ? inWritingOrder(pieces) : pieces;
}

function piecesOf(lines: Line[], spelling: Spelling): Piece[] {
  const pieces: Piece[] = [];
  lines.forEach((line, index) => {
    const next = piecesOfLine(line);
    const [above, last, first] = [lines[index - 1], pieces[pieces.length - 1], next[0]];
    if (above && last && first) {
      const { between, hyphen } = jointOf(above.text, line.text, spelling);
      const brokenAddress =
        !!last.href && last.href === first.href && last.href.includes(last.text + first.text);
      if (!brokenAddress) {
        last.hyphen = hyphen;
        if (hyphen === 'dropped') last.text = last.text.slice(0, -1);
        if (between) pieces.push(gapPiece(between, last, first));
      }
    }
    pieces.push(...next);
  });
  return pieces;
}

/** Whether a word follows another on the same printed line, in the same size, font and colour, and after no wide gap. */
const goesOn = (before: Run, word: Run) =>
  near(word.baseline, before.baseline, word.size / 2) &&
  near(word.size, before.size, SAME_SIZE) &&
  word.color === before.color &&
  word.font === before.font &&
  word.left - before.right < word.size * COLUMN_GAP;

/** The text of wrapped lines, cut where its style changes, at a wide gap and at the end of each printed line. */
export function sourceRuns(lines: Line[], spelling: Spelling): SourceRun[] {
  const groups = splitWhere(piecesOf(lines, spelling), (piece, before, group) => {
    const wordBefore = before.word ?? group[group.length - 2]?.word;
    const apart = !!piece.word && !!wordBefore && !goesOn(wordBefore, piece.word);
    return apart || !!before.hyphen || !sameStyle(piece, before);
  });
  const runs = groups.map((group): SourceRun => {
    const words = group.flatMap(piece => piece.word ?? []);
    const [first] = words;
    const { bold, italic, underline, href } = group[0];
    return {
      // A soft hyphen that is drawn inside a line is a hyphen.
      text: textOfRuns(group).replaceAll(SOFT_HYPHEN, '-'),
      bold,
      italic,
      underline,
      href,
      size: first?.size,
      font: first?.font,
      color: first?.color,
      position: first && { ...boundsOf(words), page: first.page ?? 1 },
      hyphen: lastOf(group).hyphen,
    };
  });
  // A dropped hyphen that had a style of its own leaves an empty run.
  return runs.filter((run, index) => {
    const before = runs[index - 1];
    if (!run.text && before) before.hyphen = run.hyphen;
    return run.text;
  });
}
