import { hasCjk } from '../text/characters';
import { letterDraft } from '../../letter/letterDraft';
import { readSource } from '../readSource';
import { sheetOf } from '../sheet';
import { outline } from './outline';

// Pages of 600 by 800 points in a face whose letters are half an em wide: at size 10, 96 fill the line from 60 to 540.

export function text(x, y, string, { size = 10, angle = 0, ink = undefined, ...face } = {}) {
  const [cos, sin] = [Math.cos((angle * Math.PI) / 180), Math.sin((angle * Math.PI) / 180)];
  let along = 0;
  const glyphs = Array.from(string, (character: string) => {
    const width = hasCjk(character) ? size : size / 2;
    const origin = { x: x + along * cos, y: y + along * sin };
    along += width;
    return {
      text: character,
      ...origin,
      width,
      size,
      angle,
      ink,
      face: { bold: false, italic: false, serif: false, ...face },
    };
  });
  return { glyphs };
}

export const lines = (x, y, strings, style = {}) =>
  strings.map((string, index) => text(x, y + index * 12, string, style));

/** Cells drawn row by row, as tables and tab stops are. */
export const rows = (xs, y, cells, pitch = 12) =>
  cells.flatMap((row, index) =>
    row.map((string, column) => text(xs[column], y + index * pitch, string)),
  );

export const rule = (left, top, right, bottom) => ({
  rules: [{ left, top, right, bottom, thickness: 1, color: '#000000', dashed: false }],
});

/** Opaque white, unless `look` says otherwise. */
export const fill = (left, top, right, bottom, look = {}) => ({
  fill: { left, top, right, bottom, white: true, covers: true, ...look },
});

export const grid = (xs, ys) => [
  ...xs.map(x => rule(x, ys[0], x, ys.at(-1))),
  ...ys.map(y => rule(xs[0], y, xs.at(-1), y)),
];

export function wrap(string, columns) {
  const wrapped = [];
  for (const word of string.split(' ')) {
    if (wrapped.length > 0 && wrapped.at(-1).length + word.length < columns)
      wrapped.push(`${wrapped.pop()} ${word}`);
    else wrapped.push(word);
  }
  return wrapped;
}

function pageOf(parts) {
  const all = name => parts.flat(2).flatMap(part => part[name] ?? []);
  let glyphsBefore = 0;
  const fills = parts.flat(2).flatMap(part => {
    glyphsBefore += part.glyphs?.length ?? 0;
    return part.fill ? [{ ...part.fill, glyphsBefore }] : [];
  });
  return {
    width: 600,
    height: 800,
    glyphs: all('glyphs'),
    rules: all('rules'),
    fills,
    dots: all('dots'),
    links: all('links'),
  };
}

export const sourceOf = (...pages) => readSource(pages.map(parts => sheetOf(pageOf(parts))));

export const draftOf = (...pages) => letterDraft(sourceOf(...pages));

/** The outline of one page. */
export const read = (...parts) => outline(draftOf(parts).body);

export const PROSE =
  'We thank you for your letter and for the samples that came with it, which our workshop has now tried on three of the machines that we told you about in the spring of last year.';
