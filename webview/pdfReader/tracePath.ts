import { OPS } from 'pdfjs-dist/legacy/build/pdf.mjs';
import { boundsOf, centreOf, middleOf, near, widthOf } from '../../src/importers/pdf/geometry';
import type { Box, PageContent } from '../../src/importers/pdf/page';
import { pointAt } from './matrix';
import type { Pen } from './pen';

// pdf.js packs a path as a step's code followed by its coordinates.
const [MOVE, LINE, CLOSE] = [0, 1, 4];
const COORDINATES = [2, 2, 6, 4, 0];

const STROKES = new Set([
  OPS.stroke,
  OPS.closeStroke,
  OPS.fillStroke,
  OPS.eoFillStroke,
  OPS.closeFillStroke,
  OPS.closeEOFillStroke,
]);
const THICKEST_RULE = 3.5;

type Point = [x: number, y: number];
type Figure = { points: Box[]; edges: Box[] };

const dotAt = ([x, y]: Point): Box => ({ left: x, right: x, top: y, bottom: y });
const heightOf = (box: Box) => box.bottom - box.top;

function figuresOf(steps: ArrayLike<number>, pen: Pen): Figure[] {
  const figures: Figure[] = [];
  for (let at = 0; at < steps.length;) {
    const code = steps[at] ?? CLOSE;
    at += 1 + (COORDINATES[code] ?? 0);
    if (code === MOVE) figures.push({ points: [], edges: [] });
    const figure = figures.at(-1);
    const from = figure?.points.at(-1);
    const to =
      code === CLOSE
        ? figure?.points[0]
        : dotAt(pointAt(pen.matrix, steps[at - 2] ?? 0, steps[at - 1] ?? 0));
    if (!figure || !to) continue;
    if (from && (code === LINE || code === CLOSE)) figure.edges.push(boundsOf([from, to]));
    figure.points.push(to);
  }
  return figures;
}

/** Adds the rules and dots that one painted path draws. */
export function tracePath(
  paint: number,
  steps: ArrayLike<number>,
  pen: Pen,
  page: PageContent,
): void {
  const stroked = STROKES.has(paint);
  const color = stroked ? pen.strokeColor : pen.fillColor;
  if (paint === OPS.endPath || color === '#ffffff' || !/^#[\da-f]{6}$/.test(color)) return;
  const addRule = (box: Box, thickness: number) => {
    const [x, y] = [centreOf(box), middleOf(box)];
    const flat = widthOf(box) > heightOf(box) ? { top: y, bottom: y } : { left: x, right: x };
    page.rules.push({ ...box, ...flat, thickness, color, dashed: stroked && pen.dashed });
  };
  const addEdges = ({ edges }: Figure, thickness: number) => {
    for (const edge of edges) {
      if (widthOf(edge) < 0.5 !== heightOf(edge) < 0.5) addRule(edge, thickness);
    }
  };
  const figures = figuresOf(steps, pen);
  const [outer, inner] = figures.map(figure => boundsOf(figure.points));
  // A border can be filled as the space between two outlines.
  const ring =
    outer && inner && figures.length === 2 ? Math.abs(widthOf(outer) - widthOf(inner)) / 2 : 0;
  const isRing =
    !!outer &&
    !!inner &&
    ring > 0 &&
    ring < THICKEST_RULE &&
    near(middleOf(outer), middleOf(inner), 1);

  for (const figure of figures) {
    const box = boundsOf(figure.points);
    const [short, long] = [
      Math.min(widthOf(box), heightOf(box)),
      Math.max(widthOf(box), heightOf(box)),
    ];
    if (short > 1.8 && long < 8 && long < short * 1.2) {
      if (figures.length === 1) page.dots.push(box);
    } else if (stroked) addEdges(figure, pen.lineWidth * Math.hypot(pen.matrix[0], pen.matrix[1]));
    else if (short <= THICKEST_RULE && long > short * 1.5) addRule(box, short);
    else if (isRing) addEdges(figure, ring);
  }
}
