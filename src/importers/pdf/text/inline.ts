import { shareOf, splitWhere } from '../../../utils/collections';
import type { RichMark, RichNode } from '../../../domain/richText/richText';
import type { Line, Paragraph, Run } from '../blocks';
import { reversed, RIGHT_TO_LEFT, SOFT_HYPHEN } from './characters';
import { jointOf } from './hyphens';
import { spaceBetween } from './rows';

interface Piece extends Partial<Pick<Run, 'bold' | 'italic' | 'underline' | 'href'>> {
  text: string;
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
    const piece = { text: run.text, bold, italic, underline, href };
    return before && spaceBetween(before, run) ? [gapPiece(' ', before, run), piece] : [piece];
  });
  return RIGHT_TO_LEFT.test(text) ? inWritingOrder(pieces) : pieces;
}

function piecesOf(lines: Line[], vocabulary: ReadonlySet<string>): Piece[] {
  const pieces: Piece[] = [];
  lines.forEach((line, index) => {
    const next = piecesOfLine(line);
    const [above, last, first] = [lines[index - 1], pieces[pieces.length - 1], next[0]];
    if (above && last && first) {
      const { between, dropsHyphen } = jointOf(above.text, line.text, vocabulary);
      const brokenAddress =
        !!last.href && last.href === first.href && last.href.includes(last.text + first.text);
      if (dropsHyphen && !brokenAddress) last.text = last.text.slice(0, -1);
      if (!brokenAddress) pieces.push(gapPiece(between, last, first));
    }
    pieces.push(...next);
  });
  // A soft hyphen that is drawn inside a line is a hyphen.
  return pieces.map(piece => ({ ...piece, text: piece.text.replaceAll(SOFT_HYPHEN, '-') }));
}

function marksOf({ bold, italic, underline, href }: Piece): RichMark[] {
  const marks: RichMark[] = [];
  if (href) marks.push({ type: 'link', attrs: { href } });
  if (bold) marks.push({ type: 'bold' });
  if (italic) marks.push({ type: 'italic' });
  if (underline && !href) marks.push({ type: 'underline' });
  return marks;
}

const sameStyle = (a: Piece, b: Piece) =>
  !a.bold === !b.bold &&
  !a.italic === !b.italic &&
  a.href === b.href &&
  (!!a.href || !a.underline === !b.underline);

/** A paragraph's text nodes and line breaks. A heading is bold by itself. */
export function inlineNodes(
  { stretches }: Paragraph,
  vocabulary: ReadonlySet<string>,
  isHeading: boolean,
): RichNode[] {
  return stretches.flatMap((lines, index) => {
    const pieces = piecesOf(lines, vocabulary).filter(piece => piece.text);
    if (isHeading) for (const piece of pieces) piece.bold = false;
    const nodes = splitWhere(pieces, (a, b) => !sameStyle(a, b)).map((group): RichNode => {
      const marks = marksOf(group[0]);
      const text = group.map(piece => piece.text).join('');
      return marks.length > 0 ? { type: 'text', text, marks } : { type: 'text', text };
    });
    return index > 0 ? [{ type: 'hardBreak' }, ...nodes] : nodes;
  });
}
