import type { Align } from '../../source';
import type { Frame, Line } from '../blocks';
import { hasCjk, SOFT_HYPHEN, startsCjk } from './characters';
import { near, widthOf } from '../geometry';
import {
  endsSentence,
  hasPostcode,
  isContact,
  isFigure,
  startsLower,
  startsWithLabel,
} from '../../wording';

/** A line of this many ems is running text rather than part of an address. */
const LONG = 16;
/** A line of this many ems is running text even where no margin is known. */
export const PROSE_LINE = 24;
/** A shorter line with more words than this is running text too. */
export const FEW_WORDS = 3;
/** In ems: the width of a space, and the most that a first line is indented. */
const [SPACE, FIRST_INDENT] = [0.3, 2];
/** Shares of a line's width that may be free at its end although it wrapped. */
const RAGGED = { atEdge: 0.08, countedByHand: 0.1, afterComma: 0.25 };

/** Ends in a word such as "the" or "und". */
const DANGLING = / (\p{Ll}{2,3}|[aàey&])$/u;

const isLong = (line: Line) => widthOf(line) > line.size * LONG;

function firstWordWidth({ runs, text, size, left }: Line): number {
  // Japanese and Chinese break anywhere, but never before punctuation.
  if (startsCjk(text)) return size * 2;
  const next = runs.findIndex((run, index) => index > 0 && run.spaced);
  return (runs[(next < 0 ? runs.length : next) - 1]?.right ?? left) - left + size * SPACE;
}

/** Where lines that start as `line` does are wrapped: indented text has an edge of its own. */
export function wrapEdge(line: Line, lines: readonly Line[], frame: Frame): number {
  const alike = lines.filter(
    other => isLong(other) && near(other.left, line.left, line.size * FIRST_INDENT),
  );
  const longest = Math.max(...alike.map(other => other.right));
  const reaching = alike.filter(other => other.right > longest - widthOf(other) * RAGGED.atEdge);
  return reaching.length > 2 ? longest : frame.right;
}

/** Whether `next` goes on where `line` ran out of room, rather than after a break that the writer made. */
export function wraps(line: Line, next: Line, edge: number, frame: Frame, align: Align): boolean {
  if (line.text.endsWith(SOFT_HYPHEN)) return true;
  const lower = startsLower(next.text);
  if (/^\p{Ll}/u.test(next.text) && /\p{L}-$/u.test(line.text)) return true;
  const centred = align === 'center' || align === 'right';
  const room = centred ? widthOf(frame) - widthOf(line) : edge - line.right;
  const spare = room - firstWordWidth(next);
  const ended = endsSentence(line.text);
  if (lower && !ended && (isLong(line) || line.runs.length > FEW_WORDS)) {
    // A German letter goes on in lower case after the comma of its salutation.
    return !line.text.endsWith(',') || spare < widthOf(line) * RAGGED.afterComma;
  }
  if (isLong(line) && !ended && DANGLING.test(line.text)) return true;
  const flush = isLong(line) && room < 1;
  if (startsWithLabel(next.text) && startsWithLabel(line.text)) return false;
  if (!isLong(line) && (isContact(next.text) || hasPostcode(next.text))) return false;
  if (isFigure(line.text) && isFigure(next.text)) return false;
  if (isLong(line) && (frame.walled || widthOf(line) > line.size * PROSE_LINE)) {
    // Text that was wrapped by counting characters leaves an uneven edge.
    const slack = ended || hasCjk(line.text) ? 0 : widthOf(line) * RAGGED.countedByHand;
    return spare < slack;
  }
  if (spare >= 0) return false;
  return frame.walled || lower || (flush && hasCjk(line.text)) || DANGLING.test(line.text);
}
