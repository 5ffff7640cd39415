import { lastOf, splitWhere } from '../../utils/collections';
import type { Align } from '../source';
import type { Frame, Line, Paragraph } from './blocks';
import { hasCjk } from './text/characters';
import { boundsOf, centreOf, near, overlap, widthOf, type Span } from './geometry';
import { markListLines, type MarkedLine } from './listLines';
import { isBold } from './text/rows';
import { endsSentence, isCapitals, isLabel, startsLower } from '../wording';
import { wrapEdge, wraps } from './text/wrapping';

/** The share by which two sizes of the same text may differ. */
const SIZE_TOLERANCE = 0.07;
/** Distances between baselines, in ems, beyond which a paragraph ends. */
const PITCH = { always: 2.5, afterLoneSentence: 1.7, afterBreak: 1.65, afterCjkBreak: 1.9 };
/** It also ends at this multiple of the distance between the neighbouring lines. */
const WIDER = { usually: 1.2, inMidSentence: 1.4 };
/** In ems: edges that count as one, an indent that counts, a first line's, and a marker's room. */
const EDGE = { same: 0.2, flush: 0.3, indent: 0.5, firstLine: 0.8, marker: 2 };
/** The two margins of a centred line differ by at most this share. */
const OFF_CENTRE = 0.3;
/** Text at the right margin is right-aligned if it leaves so many ems, or this share of the frame, free. */
const RIGHT_ALIGNED = { ems: 4, share: 0.1 };
/** Justified lines end within this many points of each other. */
const JUSTIFIED = 0.7;
/** A last line is full if it leaves less than so many ems, and this share of itself, free. */
const FULL = { ems: 6, share: 0.4 };

export const sameSize = (a: { size: number }, b: { size: number }) =>
  near(a.size, b.size, Math.max(a.size, b.size) * SIZE_TOLERANCE);

/** The distance between two baselines, in ems. */
const pitch = (upper: Line | undefined, lower: Line | undefined) =>
  upper && lower && sameSize(upper, lower)
    ? (lower.baseline - upper.baseline) / lower.size
    : Infinity;

/** Lines that follow each other at one even distance, in one style. */
function stanzasOf(lines: MarkedLine[]) {
  return splitWhere(lines, (line, above, stanza, index) => {
    const distance = pitch(above, line);
    if (line.marker || distance > PITCH.always || overlap(above, line) < 0) return true;
    if (stanza[0].marker && line.left < stanza[0].left - line.size * EDGE.marker) return true;
    const runsOn = startsLower(line.text) && !endsSentence(above.text);
    const closest = Math.min(pitch(lines[index - 2], above), pitch(line, lines[index + 1]));
    if (distance > Math.max(1, closest) * (runsOn ? WIDER.inMidSentence : WIDER.usually))
      return true;
    return (
      distance > PITCH.afterLoneSentence &&
      stanza.length === 1 &&
      endsSentence(above.text) &&
      !hasCjk(line.text)
    );
  });
}

function alignOf(lines: Line[], frame: Frame): Align {
  const bounds = boundsOf(lines);
  const em = lines[0]?.size ?? 0;
  const share = (edge: (span: Span) => number, among = lines) =>
    among.every(line => near(edge(line), edge(bounds), em * EDGE.same));
  const [indent, rest] = [bounds.left - frame.left, frame.right - bounds.right];
  if (frame.align === 'right' && share(span => span.right)) return 'right';
  if (!share(span => span.left)) {
    if (share(centreOf)) return 'center';
    const firstIndented = share(span => span.left, lines.slice(1)) && indent < em && !frame.align;
    if (share(span => span.right) && !firstIndented) return 'right';
  } else if (frame.align) return frame.align;
  else if (indent > em * EDGE.indent && (lines.length === 1 || share(centreOf))) {
    if (near(indent, rest, Math.min(em, indent * OFF_CENTRE))) return 'center';
    if (
      rest < em * EDGE.flush &&
      indent > Math.min(em * RIGHT_ALIGNED.ems, widthOf(frame) * RIGHT_ALIGNED.share)
    )
      return 'right';
  }
  // The editor has no indents, so a block in the right half is right-aligned to stay there.
  return indent > widthOf(frame) / 2 ? 'right' : 'left';
}

const isJustified = (lines: Line[]) =>
  lines.length > 2 &&
  !hasCjk(lines[0]?.text ?? '') &&
  lines.slice(0, -1).every(line => near(line.right, lines[0]?.right ?? 0, JUSTIFIED));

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
        align === 'left' &&
        stretch.length > 1 &&
        line.left > above.left + line.size * EDGE.firstLine;
      if (indented && endsSentence(above.text)) return true;
      // Once lines have wrapped, they show their own edge, which may be short of the column's.
      const edge =
        stretch.length > 1 && !endsSentence(above.text)
          ? boundsOf(stretch).right
          : wrapEdge(above, lines, frame);
      return !wraps(above, line, edge, frame, align);
    });
    const paragraphs = splitWhere(stretches, (stretch, above, [first]) => {
      if (first[0].marker) return stretch[0].left < first[0].left - stretch[0].size * EDGE.indent;
      const close =
        pitch(lastOf(above), stretch[0]) <
        (hasCjk(stretch[0].text) ? PITCH.afterCjkBreak : PITCH.afterBreak);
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
          wrapEdge(last, lines, frame) - last.right <
          Math.min(last.size * FULL.ems, widthOf(last) * FULL.share),
      };
    });
  });
}
