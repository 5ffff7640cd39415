import { isEqual } from 'es-toolkit/predicate';
import { INLINE, type RichNode, type RichText } from '../../richText/richText';

/** One step through a tree in reading order: a character, a line break, a field, or the start of a block. */
export interface Unit {
  /** One UTF-16 unit, so that a position in `textOf` is a position among the units. */
  sign: string;
  node: RichNode;
  depth: number;
}

export const startsBlock = (unit: Unit | undefined) => !!unit && !INLINE.has(unit.node.type);
export const startsLine = (unit: Unit | undefined) => startsBlock(unit) || unit?.sign === '\n';
export const isSpace = (unit: Unit | undefined) =>
  unit?.node.type === 'text' && /\s/.test(unit.sign);

export const textOf = (units: readonly Unit[]) => units.map(({ sign }) => sign).join('');

export function unitsOf(nodes: readonly RichNode[] = [], depth = 0, units: Unit[] = []): Unit[] {
  for (const node of nodes) {
    if (node.text !== undefined)
      for (const sign of node.text.split('')) units.push({ sign, node, depth });
    else units.push({ sign: node.type === 'hardBreak' ? '\n' : '\ufffc', node, depth });
    unitsOf(node.content, depth + 1, units);
  }
  return units;
}

export const sameFormat = (a: RichNode, b: RichNode) =>
  a === b || isEqual(a.marks ?? [], b.marks ?? []);

/** The reverse of `unitsOf`. Inline units join the block that started last. */
export function treeOf(units: readonly Unit[]): RichText {
  const doc: RichText = { type: 'doc' };
  const open: RichNode[] = [doc];
  for (const unit of units) {
    if (startsBlock(unit)) open.splice(unit.depth + 1);
    const siblings = ((open[open.length - 1] ?? doc).content ??= []);
    const last = siblings[siblings.length - 1];
    const isText = unit.node.text !== undefined;
    if (isText && last?.text !== undefined && sameFormat(last, unit.node)) {
      last.text += unit.sign;
      continue;
    }
    const { content, ...shell } = unit.node;
    const node: RichNode = isText ? { ...shell, text: unit.sign } : shell;
    siblings.push(node);
    if (startsBlock(unit)) open.push(node);
  }
  return doc;
}
