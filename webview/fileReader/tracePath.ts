import { OPS } from 'pdfjs-dist/legacy/build/pdf.mjs';
import {
  boundsOf,
  centreOf,
  heightOf,
  middleOf,
  near,
  widthOf,
} from '../../src/importers/pdf/geometry';
import type { Box, PageContent } from '../../src/importers/pdf/page';
import { dotAt } from './matrix';
import { WHITE, type Pen } from './pen';
import { clipTo, traceFill } from './traceFill';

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
const UNFILLED = new Set([OPS.stroke, OPS.closeStroke, OPS.endPath]);

// In points.
const THICKEST_RULE = 3.5;
/** An edge that strays less than this is level or upright. */
const STRAIGHT = 0.5;
const [SMALLEST_DOT, LARGEST_DOT] = [1.8, 8];
/** Length over thickness: a dot has at most the first, a rule at least the second. */
const [DOT_SHAPE, RULE_SHAPE] = [1.2, 1.5];

type Figure = { points: Box[]; edges: Box[] };

const isStraight = (edge: Box) => widthOf(edge) < STRAIGHT || heightOf(edge) < STRAIGHT;

/** Four corners, and perhaps the first once or twice more, with no curve between them. */
const isRectangle = ({ points, edges }: Figure) =>
  points.length <= 6 &&
  edges.length === points.length - 1 &&
  edges.length > 2 &&
  edges.every(isStraight);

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
        : dotAt(pen.matrix, steps[at - 2] ?? 0, steps[at - 1] ?? 0);
    if (!figure || !to) continue;
    if (from && (code === LINE || code === CLOSE)) figure.edges.push(boundsOf([from, to]));
    figure.points.push(to);
  }
  return figures;
}

/** Adds what one path paints, and clips to it if asked. Of an annotation's drawing, only fills count. */
export function tracePath(
  {
    paint,
    steps,
    clips,
    annotation,
  }: { paint: number; steps: ArrayLike<number>; clips: boolean; annotation: boolean },
  pen: Pen,
  page: PageContent,
): void {
  const figures = figuresOf(steps, pen);
  const bounds = boundsOf(figures.flatMap(figure => figure.points));
  const rectangle = figures.length === 1 && figures.every(isRectangle);
  if (!UNFILLED.has(paint) && Math.min(widthOf(bounds), heightOf(bounds)) > THICKEST_RULE)
    traceFill(rectangle ? 'rectangle' : 'other', bounds, pen, page);
  if (!annotation && paint !== OPS.endPath) traceRules(paint, figures, pen, page);
  if (clips) clipTo(pen, bounds, rectangle);
}

function traceRules(paint: number, figures: Figure[], pen: Pen, page: PageContent): void {
  const stroked = STROKES.has(paint);
  const color = stroked ? pen.strokeColor : pen.fillColor;
  if (color === WHITE || !/^#[\da-f]{6}$/.test(color)) return;
  const addRule = (box: Box, thickness: number) => {
    const [x, y] = [centreOf(box), middleOf(box)];
    const flat = widthOf(box) > heightOf(box) ? { top: y, bottom: y } : { left: x, right: x };
    page.rules.push({ ...box, ...flat, thickness, color, dashed: stroked && pen.dashed });
  };
  const addEdges = ({ edges }: Figure, thickness: number) => {
    for (const edge of edges) {
      if (widthOf(edge) < STRAIGHT !== heightOf(edge) < STRAIGHT) addRule(edge, thickness);
    }
  };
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
    if (short > SMALLEST_DOT && long < LARGEST_DOT && long < short * DOT_SHAPE) {
      if (figures.length === 1) page.dots.push(box);
    } else if (stroked) addEdges(figure, pen.lineWidth * Math.hypot(pen.matrix[0], pen.matrix[1]));
    else if (short <= THICKEST_RULE && long > short * RULE_SHAPE) addRule(box, short);
    else if (isRing) addEdges(figure, ring);
  }
}
