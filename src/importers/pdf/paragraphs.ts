import { lastOf, splitWhere } from '../../utils/collections';
import type { Align, Frame, Line, Paragraph } from './blocks';
import { hasCjk } from './text/characters';
import { boundsOf, centreOf, near, overlap, widthOf, type Span } from './geometry';
import { markListLines, type MarkedLine } from './listLines';
import { isBold } from './text/rows';
import { endsSentence, isCapitals, isLabel, startsLower } from './text/wording';
import { wrapEdge, wraps } from './text/wrapping';

export const sameSize = (a: { size: number }, b: { size: number }) =>
  near(a.size, b.size, Math.max(a.size, b.size) * 0.07);

/** The distance between two baselines, in ems. */
const pitch = (upper: Line | undefined, lower: Line | undefined) =>
  upper && lower && sameSize(upper, lower)
    ? (lower.baseline - upper.baseline) / lower.size
    : Infinity;

/** Lines that follow each other at one even distance, in one style. */
function stanzasOf(lines: MarkedLine[]) {
  return splitWhere(lines, (line, above, stanza, index) => {
    const distance = pitch(above, line);
    if (line.marker || distance > 2.5 || overlap(above, line) < 0) return true;
    if (stanza[0].marker && line.left < stanza[0].left - line.size * 2) return true;
    const runsOn = startsLower(line.text) && !endsSentence(above.text);
    const closest = Math.min(pitch(lines[index - 2], above), pitch(line, lines[index + 1]));
    if (distance > Math.max(1, closest) * (runsOn ? 1.4 : 1.2)) return true;
    return distance > 1.7 && stanza.length === 1 && endsSentence(above.text) && !hasCjk(line.text);
  });
}

function alignOf(lines: Line[], frame: Frame): Align {
  const bounds = boundsOf(lines);
  const em = lines[0]?.size ?? 0;
  const share = (edge: (span: Span) => number, among = lines) =>
    among.every(line => near(edge(line), edge(bounds), em * 0.2));
  const [indent, rest] = [bounds.left - frame.left, frame.right - bounds.right];
  if (frame.align === 'right' && share(span => span.right)) return 'right';
  if (!share(span => span.left)) {
    if (share(centreOf)) return 'center';
    const firstIndented = share(span => span.left, lines.slice(1)) && indent < em && !frame.align;
    if (share(span => span.right) && !firstIndented) return 'right';
  } else if (frame.align) return frame.align;
  else if (indent > em * 0.5 && (lines.length === 1 || share(centreOf))) {
    if (near(indent, rest, Math.min(em, indent * 0.3))) return 'center';
    if (rest < em * 0.3 && indent > Math.min(em * 4, widthOf(frame) * 0.1)) return 'right';
  }
  // Paragraphs have no indent, so a block on the right half keeps its side by alignment.
  return indent > widthOf(frame) * 0.5 ? 'right' : 'left';
}

const isJustified = (lines: Line[]) =>
  lines.length > 2 &&
  !hasCjk(lines[0]?.text ?? '') &&
  lines.slice(0, -1).every(line => near(line.right, lines[0]?.right ?? 0, 0.7));

/** Rejoins the lines of one column. Lines that the writer broke stay apart, inside one paragraph where they are close. */
export function paragraphsOf(rows: readonly Line[], frame: Frame): Paragraph[] {
  const lines = markListLines(rows);
  return stanzasOf(lines).flatMap(stanza => {
    const align = stanza[0].marker ? 'left' : alignOf(stanza, frame);
    const stretches = splitWhere(stanza, (line, above, stretch) => {
      const runsOn = startsLower(line.text);
      if (isBold(above) && !line.runs[0]?.bold && !runsOn) return true;
      if (isBold(line) && !above.runs[above.runs.length - 1]?.bold && !runsOn) return true;
      const indented =
        align === 'left' && stretch.length > 1 && line.left > above.left + line.size * 0.8;
      if (indented && endsSentence(above.text)) return true;
      // Once lines have wrapped, they show their own edge, which may be short of the column's.
      const edge =
        stretch.length > 1 && !endsSentence(above.text)
          ? boundsOf(stretch).right
          : wrapEdge(above, lines, frame);
      return !wraps(above, line, edge, frame, align);
    });
    const paragraphs = splitWhere(stretches, (stretch, above, [first]) => {
      if (first[0].marker) return stretch[0].left < first[0].left - stretch[0].size * 0.5;
      const close = pitch(lastOf(above), stretch[0]) < (hasCjk(stretch[0].text) ? 1.9 : 1.65);
      const titled = isBold(above[0]) && isCapitals(above[0].text) && !isLabel(above[0].text);
      return !close || titled || (frame.walled && (stretch.length > 1 || above.length > 1));
    });
    return paragraphs.map((parts): Paragraph => {
      const [first] = parts[0];
      const last = lastOf(lastOf(parts));
      return {
        kind: 'paragraph',
        ...boundsOf(parts.flat()),
        stretches: parts,
        size: first.size,
        align: align === 'left' && parts.some(isJustified) ? 'justify' : align,
        marker: first.marker,
        open:
          wrapEdge(last, lines, frame) - last.right < Math.min(last.size * 6, widthOf(last) * 0.4),
      };
    });
  });
}
