import { sortBy } from 'es-toolkit/array';
import { splitWhere } from '../../utils/collections';
import type { SourceBlock } from '../source';
import { child, descendants, type Element } from './xml';

/** In points, from the corner that the drawing is anchored to. */
interface Frame {
  left: number;
  top: number;
  width: number;
  height: number;
}

export interface TextBox extends Frame {
  blocks: SourceBlock[];
}

/** A text box's content or a picture's relation, with its place. */
export type Drawn = Frame & { content?: Element; picture?: string };

const EMU = 12_700;
const UNITS: Record<string, number> = { in: 72, cm: 28.35, mm: 2.835, px: 0.75 };
/** Where a drawing is aligned and not placed: roughly, on a usual page. */
const ALIGNED: Record<string, number> = { center: 150, right: 350, bottom: 700 };
/** Frames have padding, so their texts stay apart although they overlap by this much. */
const OVERLAP = 15;
/** More boxes than this in one place are read from the top, without a search for columns. */
const MOST_ARRANGED = 200;

const lengths = (element: Element | undefined, ...names: string[]) =>
  names.map(name => Number(element?.attrs[name]) / EMU || 0);

function anchorFrame(anchor: Element): Frame {
  const [width = 0, height = 0] = lengths(child(anchor, 'extent'), 'cx', 'cy');
  const [left = 0, top = 0] = ['positionH', 'positionV'].map(name => {
    const text = descendants(child(anchor, name), 'posOffset', 'align')[0]?.text ?? '';
    return ALIGNED[text] ?? (Number(text) / EMU || 0);
  });
  return { left, top, width, height };
}

/** A group gives its members coordinates of its own. */
function memberFrame(member: Element, group: Element | undefined, outer: Frame): Frame {
  const own = child(member, 'spPr', 'xfrm') ?? child(member, 'grpSpPr', 'xfrm');
  const [spanX, spanY] = lengths(child(group, 'chExt'), 'cx', 'cy');
  if (!own || !spanX || !spanY) return outer;
  const [x0 = 0, y0 = 0] = lengths(child(group, 'chOff'), 'x', 'y');
  const [x = 0, y = 0] = lengths(child(own, 'off'), 'x', 'y');
  const [width = 0, height = 0] = lengths(child(own, 'ext'), 'cx', 'cy');
  const [scaleX, scaleY] = [outer.width / spanX, outer.height / spanY];
  return {
    left: outer.left + (x - x0) * scaleX,
    top: outer.top + (y - y0) * scaleY,
    width: width * scaleX,
    height: height * scaleY,
  };
}

/** The drawings of Word before 2010 are placed by CSS. */
function styledFrame(style: string): Frame {
  const length = (name: string) => {
    const [, amount, unit = ''] = new RegExp(`(?:^|;) ?${name}:([-\\d.]+)(\\w*)`).exec(style) ?? [];
    return Number(amount) * (UNITS[unit] ?? 1) || 0;
  };
  const [left, top] = [length('(?:margin-)?left'), length('(?:margin-)?top')];
  return { left, top, width: length('width'), height: length('height') };
}

const NOWHERE: Frame = { left: 0, top: 0, width: 0, height: 0 };

export function drawnIn(element: Element, outer = NOWHERE, group?: Element): Drawn[] {
  const { name, attrs, children } = element;
  if (name === 'Fallback') return [];
  if (name === 'txbxContent') return [{ ...outer, content: element }];
  if (name === 'blip' || name === 'imagedata')
    return [{ ...outer, picture: attrs.embed ?? attrs.id }];
  let frame = memberFrame(element, group, outer);
  if (name === 'anchor' || name === 'inline') frame = anchorFrame(element);
  else if (attrs.style?.includes('width:')) frame = styledFrame(attrs.style);
  const ownGroup = child(element, 'grpSpPr', 'xfrm');
  return children.flatMap(inner => drawnIn(inner, frame, ownGroup));
}

/** Word stores boxes in the order in which they were drawn. This reads them by columns, from the top. */
export function inReadingOrder(boxes: readonly TextBox[]): SourceBlock[] {
  const fromTop = sortBy(boxes, ['top']);
  const [first, ...rest] = fromTop;
  if (!first || rest.length === 0 || boxes.length > MOST_ARRANGED)
    return fromTop.flatMap(box => box.blocks);
  const columns = splitWhere(sortBy(boxes, ['left']), (box, _, column) =>
    column.every(({ left, width }) => left + width - OVERLAP < box.left),
  );
  return columns.length > 1
    ? [{ kind: 'columns', columns: columns.map(inReadingOrder) }]
    : [...first.blocks, ...inReadingOrder(rest)];
}
