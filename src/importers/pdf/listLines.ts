import type { Line, Marker } from './blocks';
import { near } from './geometry';
import { markerIn } from './text/markers';
import { isBold, lineOf } from './text/rows';
import { endsSentence } from '../wording';

/** A gap of this many ems after a marker is a tab. */
const TAB = 0.65;
/** How many lines away a dash may have its sibling. */
const SIBLING_REACH = 6;

export interface MarkedLine extends Line {
  marker?: Marker;
}

function withoutMarker({ runs: [first, ...rest] }: Line, length: number): Line | undefined {
  if (!first) return undefined;
  const text = first.text.slice(length);
  const left = first.left + ((first.right - first.left) * length) / first.text.length;
  const runs = text ? [{ ...first, text, left }, ...rest] : rest;
  return runs.length > 0 ? lineOf(runs) : undefined;
}

/** Takes the markers off list items. A dash or a number counts only with a tab after it or a sibling nearby. */
export function markListLines(lines: readonly Line[]): MarkedLine[] {
  const written = lines.map(line => markerIn(line.runs[0]?.text ?? ''));
  return lines.map((line, index) => {
    const found = written[index];
    const rest = found && withoutMarker(line, found.length);
    if (!found || !rest) return line;
    const word = line.runs[0]?.text;
    const hasSibling = ({ numbering, value }: Marker) =>
      lines.some((other, at) => {
        if (at === index || !near(other.left, line.left, line.size)) return false;
        if (!numbering)
          return other.runs[0]?.text === word && word !== 'o' && near(at, index, SIBLING_REACH);
        return written[at]?.readings.some(
          reading =>
            reading.numbering === numbering && reading.value === value + Math.sign(at - index),
        );
      });
    const above = lines[index - 1];
    const tabbed = rest.left - (line.runs[0]?.right ?? 0) > line.size * TAB;
    const midSentence =
      !!above &&
      near(above.left, line.left, 1) &&
      near(above.right, line.right, 1) &&
      !endsSentence(above.text);
    const marker =
      found.readings.find(hasSibling) ??
      (found.certain || (tabbed && !midSentence)
        ? found.readings.reduce<Marker | undefined>(
            (a, b) => (a && a.value <= b.value ? a : b),
            undefined,
          )
        : undefined);
    // A numbered heading keeps its number as text.
    const below = lines[index + 1];
    const isHeading =
      !!marker?.numbering && isBold(line) && !(below && written[index + 1] && isBold(below));
    return marker && !isHeading ? { ...rest, marker } : line;
  });
}
