import { groupBy, sortBy } from 'es-toolkit/array';
import { plainText, type RichNode } from '../../richText/richText';
import { fieldOf, ITEM_PARTS } from './field';
import { rowOf } from './place';
import { mapInline, nodesOfType } from './tree';

const REPEATS = ['item', 'rate'] as const;
type Repeat = (typeof REPEATS)[number];

/** The numbers of a letter's items, and of its tax rates. */
export type Rows = Record<Repeat, number[]>;

function repeatOf(node: RichNode) {
  const part = node.attrs?.part ? fieldOf(node).part : undefined;
  return part ? ITEM_PARTS[part].per : undefined;
}

/** The fields for which a table row repeats. Those of a table inside it are that table's matter. */
const fieldsIn = (node: RichNode, repeat: Repeat): RichNode[] =>
  repeatOf(node) === repeat
    ? [node]
    : (node.content ?? []).flatMap(child =>
        child.type === 'table' ? [] : fieldsIn(child, repeat),
      );

function numberOf(row: RichNode, repeat: Repeat): number | undefined {
  const [field] = fieldsIn(row, repeat);
  const isItem = repeat === 'rate' && fieldsIn(row, 'item').length > 0;
  return field && !isItem ? rowOf(field) : undefined;
}

function numbered(row: RichNode, repeat: Repeat, number: number): RichNode {
  return mapInline(row, content =>
    content.map(node => {
      if (repeatOf(node) !== repeat) return node;
      const { row: _, ...attrs } = node.attrs ?? {};
      return { ...node, attrs: number ? { ...attrs, row: number } : attrs };
    }),
  );
}

/** The rows of the item or rate that was least changed by hand. */
function patternOf({ content = [] }: RichNode, repeat: Repeat): RichNode[] {
  const repeating = content.filter(row => numberOf(row, repeat) !== undefined);
  const candidates = Object.values(groupBy(repeating, row => numberOf(row, repeat) ?? 0));
  const [pattern = []] = sortBy(candidates, [
    rows => -rows.flatMap(row => fieldsIn(row, repeat)).length,
    rows => rows.map(plainText).join('').length,
  ]);
  return pattern;
}

function repeated(rows: RichNode[], repeat: Repeat, wanted: number[], pattern: () => RichNode[]) {
  const numbers = rows.map(row => numberOf(row, repeat));
  const end = numbers.map(number => number !== undefined).lastIndexOf(true) + 1;
  if (end === 0) return rows;
  const present = new Set(numbers);
  const order = new Map(wanted.map((number, at) => [number, at]));
  const models = wanted.every(number => present.has(number)) ? [] : pattern();
  const result: RichNode[] = [];
  let next = 0;
  const addUpTo = (stop: number) => {
    for (const number of wanted.slice(next, stop))
      if (!present.has(number)) result.push(...models.map(row => numbered(row, repeat, number)));
    next = Math.max(next, stop);
  };
  rows.forEach((row, index) => {
    const number = numbers[index];
    const at = number === undefined ? 0 : order.get(number);
    addUpTo(at ?? 0);
    if (at !== undefined) result.push(row);
    if (index === end - 1) addUpTo(wanted.length);
  });
  return result;
}

function mapTables<Node extends RichNode>(
  node: Node,
  rowsOf: (table: RichNode) => RichNode[],
): Node {
  const { content: before } = node;
  if (!before || node.type === 'paragraph') return node;
  const content = (node.type === 'table' ? rowsOf(node) : before).map(child =>
    mapTables(child, rowsOf),
  );
  const same =
    content.length === before.length && content.every((child, at) => child === before[at]);
  return same ? node : { ...node, content };
}

/**
 * A body with a table row for each item and each tax rate. Rows that it has already stay as they
 * are; new ones follow the same table of `template`. Gives the same object when nothing changes.
 */
export function withRows<Node extends RichNode>(
  body: Node,
  rows: Rows,
  template: RichNode = body,
): Node {
  const models = nodesOfType(template, 'table');
  const modelOf = new Map(nodesOfType(body, 'table').map((table, at) => [table, models[at]]));
  return mapTables(body, table =>
    REPEATS.reduce(
      (content, repeat) =>
        repeated(content, repeat, rows[repeat], () =>
          patternOf(modelOf.get(table) ?? table, repeat),
        ),
      table.content ?? [],
    ),
  );
}

/** The reverse of `withRows`. */
export function withOneRowEach<Node extends RichNode>(body: Node): Node {
  return mapTables(body, table =>
    REPEATS.reduce((content, repeat) => {
      const pattern = patternOf(table, repeat);
      const first = content.findIndex(row => numberOf(row, repeat) !== undefined);
      if (!content.some(row => numberOf(row, repeat))) return content;
      return content.flatMap((row, at) => {
        if (at === first) return pattern.map(model => numbered(model, repeat, 0));
        return numberOf(row, repeat) === undefined ? row : [];
      });
    }, table.content ?? []),
  );
}
