import type { RichMark, RichNode } from '../../domain/richText/richText';
import { splitWhere } from '../../utils/collections';
import {
  sameStyle,
  textOfRuns,
  type SourceBlock,
  type SourceColumns,
  type SourceList,
  type SourceParagraph,
  type SourceRun,
  type SourceTable,
} from '../source';
import { columnsOfCells, columnWidths } from './columnWidths';

/** So many ems of white space, as for a signature, are kept as an empty line. */
const EMPTY_LINE = 3;
/** The borders that the editor offers, in points. */
const [THINNEST_BORDER, THICKEST_BORDER] = [0.5, 3];

type Single = Exclude<SourceBlock, SourceColumns>;

export const inOneColumn = (blocks: readonly SourceBlock[]): Single[] =>
  blocks.flatMap(block => (block.kind === 'columns' ? inOneColumn(block.columns.flat()) : block));

function marksOf({ bold, italic, underline, href }: SourceRun): RichMark[] {
  const marks: RichMark[] = [];
  if (href) marks.push({ type: 'link', attrs: { href } });
  if (bold) marks.push({ type: 'bold' });
  if (italic) marks.push({ type: 'italic' });
  if (underline && !href) marks.push({ type: 'underline' });
  return marks;
}

const textNodes = (runs: SourceRun[]) =>
  splitWhere(runs, (a, b) => !sameStyle(a, b)).map((group): RichNode => {
    const marks = marksOf(group[0]);
    return { type: 'text', text: textOfRuns(group), ...(marks.length > 0 && { marks }) };
  });

function paragraphNode({ lines, align, headingLevel: level }: SourceParagraph): RichNode {
  const attrs = { ...(level && { level }), ...(align !== 'left' && { textAlign: align }) };
  return {
    type: level ? 'heading' : 'paragraph',
    ...(Object.keys(attrs).length > 0 && { attrs }),
    content: lines.flatMap((runs, index) => [
      ...(index > 0 ? [{ type: 'hardBreak' }] : []),
      // A heading is bold by itself.
      ...textNodes(level ? runs.map(run => ({ ...run, bold: false })) : runs),
    ]),
  };
}

function tableNode(table: SourceTable, bodySize: number): RichNode {
  const { rows, border } = table;
  const pixels = columnWidths(table, bodySize);
  const columns = columnsOfCells(table);
  const content = rows.map((cells, row) => ({
    type: 'tableRow',
    content: cells.map(({ blocks, colspan, rowspan }, index) => {
      const column = columns[row]?.[index] ?? 0;
      return {
        type: 'tableCell',
        attrs: { colspan, rowspan, colwidth: pixels.slice(column, column + colspan) },
        content: blocks.length > 0 ? blockNodes(blocks, bodySize) : [{ type: 'paragraph' }],
      };
    }),
  }));
  const steps = Math.max(1, Math.round((border?.thickness ?? 0) / THINNEST_BORDER));
  const attrs = {
    borderWidth: border ? Math.min(THICKEST_BORDER, steps * THINNEST_BORDER) : 0,
    borderStyle: border?.dashed ? 'dashed' : 'solid',
    borderColor: border?.color ?? '#000000',
  };
  return { type: 'table', attrs, content };
}

function listNode({ numbering, start, items }: SourceList, bodySize: number): RichNode {
  const content = items.map(item => ({ type: 'listItem', content: blockNodes(item, bodySize) }));
  if (!numbering) return { type: 'bulletList', content };
  const attrs = { start, ...(numbering !== '1' && { type: numbering }) };
  return { type: 'orderedList', attrs, content };
}

function nodesOf(block: Single, bodySize: number): RichNode[] {
  switch (block.kind) {
    case 'paragraph':
      return [paragraphNode(block)];
    case 'list':
      return [listNode(block, bodySize)];
    case 'table':
      return [tableNode(block, bodySize)];
    case 'divider':
      return [{ type: 'horizontalRule' }];
    case 'pageBreak':
      return [{ type: 'pageBreak' }];
    case 'emptyPage':
      return [{ type: 'notice', attrs: { page: block.position?.page } }, { type: 'paragraph' }];
  }
}

/** Blocks as the editor's nodes. */
export const blockNodes = (blocks: readonly SourceBlock[], bodySize: number): RichNode[] =>
  inOneColumn(blocks).flatMap(block => {
    const isHeading = block.kind === 'paragraph' && !!block.headingLevel;
    const spaced = (block.spaceAbove ?? 0) > bodySize * EMPTY_LINE && !isHeading;
    return [...(spaced ? [{ type: 'paragraph' }] : []), ...nodesOf(block, bodySize)];
  });
