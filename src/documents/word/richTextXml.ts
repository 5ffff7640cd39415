import { fieldOf, labelOf } from '../../domain/letters/fields';
import { directionOf } from '../../domain/richText/direction';
import { columnShares } from '../../domain/richText/richTable';
import { isEmptyLine, plainText, type RichNode } from '../../domain/richText/richText';
import {
  isTextBlock,
  type List,
  type Table,
  type TextBlock,
  type TidyBlock,
  type TidyInline,
} from '../../domain/richText/tidyNodes';
import { tidyRichText } from '../../domain/richText/tidyRichText';
import type { HtmlPart } from '../html';
import { textWidthOf } from './styles';
import { LIST_INDENT, LIST_LEVELS, type WordPackage } from './WordPackage';
import { paragraph, run, value, xml } from './xml';

const SIDES = ['top', 'left', 'bottom', 'right', 'insideH', 'insideV'];

function inline(file: WordPackage, node: TidyInline): HtmlPart {
  if (node.type === 'hardBreak') return run('\n');
  const { marks = [] } = node;
  const has = (type: string) => marks.some(mark => mark.type === type);
  const href = marks.find(mark => mark.type === 'link')?.attrs.href;
  const text = node.type === 'field' ? `{{${labelOf(fieldOf(node))}}}` : node.text;
  return file.link(
    href,
    run(text, {
      style: href ? 'Hyperlink' : undefined,
      bold: has('bold') || undefined,
      italic: has('italic'),
      underline: has('underline') || !!href,
    }),
  );
}

/** `depth` counts the lists around it, and `marker` is given to the first paragraph of an item. */
function textBlock(file: WordPackage, node: TextBlock, depth: number, marker?: [List, number]) {
  const align = node.attrs?.textAlign;
  const level = Math.min(depth, LIST_LEVELS);
  const listStyle = marker && (marker[0].type === 'bulletList' ? 'ListBullet' : 'ListNumber');
  const isHeading = node.type === 'heading';
  return paragraph(
    node.content?.map(child => inline(file, child)),
    {
      style: isHeading ? 'Heading4' : listStyle,
      keep: isHeading,
      more: [
        marker && xml`<w:numPr>${value('ilvl', level - 1)}${value('numId', marker[1])}</w:numPr>`,
        directionOf(plainText(node)) === 'rtl' && xml`<w:bidi/>`,
        !marker && level > 0 && xml`<w:ind w:left="${LIST_INDENT * level}"/>`,
        align && value('jc', align === 'justify' ? 'both' : align),
      ],
    },
  );
}

function list(file: WordPackage, node: List, depth: number): HtmlPart {
  const id = file.list(node);
  return node.content.map(({ content }) =>
    content.map((child, index) =>
      index === 0 && isTextBlock(child)
        ? textBlock(file, child, depth + 1, [node, id])
        : block(file, child, depth + 1),
    ),
  );
}

/** A cell that spans rows is repeated, empty, in each of the later ones. */
function rowsOf(file: WordPackage, { content: rows }: Table): HtmlPart {
  const above: ({ colspan: number; until: number } | undefined)[] = [];
  return rows.map((row, index) => {
    const own = [...row.content];
    const cells: HtmlPart[] = [];
    for (let column = 0; own.length > 0 || (above[column]?.until ?? 0) > index;) {
      const spanning = (above[column]?.until ?? 0) > index ? above[column] : undefined;
      const cell = spanning ? undefined : own.shift();
      const { colspan = 1, rowspan = 1 } = { ...spanning, ...cell?.attrs };
      if (cell) above[column] = { colspan, until: index + rowspan };
      const merge = spanning ? xml`<w:vMerge/>` : rowspan > 1 && value('vMerge', 'restart');
      const content = cell?.content.map(child => block(file, child, 0)) ?? [];
      cells.push(
        xml`<w:tc><w:tcPr>${value('gridSpan', colspan)}${merge}</w:tcPr>${xml`${content}`.markup ? content : paragraph('')}</w:tc>`,
      );
      column += colspan;
    }
    return xml`<w:tr>${cells}</w:tr>`;
  });
}

function table(file: WordPackage, node: Table): HtmlPart {
  const { borderWidth, borderStyle, borderColor } = node.attrs;
  const kind = borderWidth === 0 ? 'nil' : borderStyle === 'dashed' ? 'dashed' : 'single';
  const borders = SIDES.map(
    side =>
      xml`<w:${side} w:val="${kind}" w:sz="${borderWidth * 8}" w:color="${borderColor.slice(1)}"/>`,
  );
  const columns = columnShares(node.content).map(
    share => xml`<w:gridCol w:w="${Math.round((textWidthOf(file.look) * share) / 100)}"/>`,
  );
  // A cell must end with a paragraph, and two tables without one between them become one.
  return xml`<w:tbl><w:tblPr><w:tblW w:w="5000" w:type="pct"/><w:tblBorders>${borders}</w:tblBorders></w:tblPr><w:tblGrid>${columns}</w:tblGrid>${rowsOf(file, node)}</w:tbl>${paragraph('')}`;
}

function block(file: WordPackage, node: TidyBlock, depth: number): HtmlPart {
  switch (node.type) {
    case 'notice':
      return undefined;
    case 'pageBreak':
      return paragraph(xml`<w:r><w:br w:type="page"/></w:r>`);
    case 'horizontalRule':
      return paragraph('', {
        more: xml`<w:pBdr><w:bottom w:val="single" w:sz="4" w:space="1" w:color="auto"/></w:pBdr>`,
      });
    case 'table':
      return table(file, node);
    case 'bulletList':
    case 'orderedList':
      return list(file, node, depth);
    case 'paragraph':
    case 'heading':
      return textBlock(file, node, depth);
  }
}

/** Rich text as paragraphs, lists and tables, without the empty lines at its end. */
export function richTextXml(file: WordPackage, doc: RichNode | undefined): HtmlPart[] {
  const nodes = doc ? [...tidyRichText(doc).content] : [];
  while (isEmptyLine(nodes[nodes.length - 1])) nodes.pop();
  return nodes.map(node => block(file, node, 0));
}
