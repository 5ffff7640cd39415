import type { Attribute } from '@tiptap/core';
import { Table, TableCell, TableHeader, TableRow } from '@tiptap/extension-table';
import type { Node } from '@tiptap/pm/model';
import type { NodeView } from '@tiptap/pm/view';
import {
  borderOf,
  columnShares,
  DEFAULT_BORDER,
  type TableBorder,
} from '../../src/domain/richText/richTable';

const NARROWEST_COLUMN_EM = 4.5;

/** Shows the cells of a table that prints no borders. */
const GUIDE_LINE = '1px dotted #c4c9d1';

const sharesOf = (table: Node) =>
  columnShares(
    table.children.map(row => ({
      type: 'tableRow',
      content: row.children.map(({ attrs }) => ({ type: 'tableCell', attrs })),
    })),
  );

/** Shows the printed borders and proportions; a table of many columns scrolls sideways. */
function tableView(node: Node): NodeView {
  const dom = document.createElement('div');
  const table = dom.appendChild(document.createElement('table'));
  const columns = table.appendChild(document.createElement('colgroup'));
  const contentDOM = table.appendChild(document.createElement('tbody'));
  dom.className = 'table-frame';
  let drawn = '';
  const update = (next: Node) => {
    if (next.type !== node.type) return false;
    const [border, shares] = [borderOf(next.attrs), sharesOf(next)];
    const shape = JSON.stringify([border, shares]);
    if (shape === drawn) return true;
    drawn = shape;
    const { borderWidth, borderStyle, borderColor } = border;
    const line = borderWidth ? `${borderWidth}pt ${borderStyle} ${borderColor}` : GUIDE_LINE;
    table.style.cssText = `--line:${line};min-width:${shares.length * NARROWEST_COLUMN_EM}em`;
    columns.replaceChildren();
    for (const share of shares)
      columns.appendChild(document.createElement('col')).style.width = `${share}%`;
    return true;
  };
  update(node);
  return {
    dom,
    contentDOM,
    update,
    ignoreMutation: ({ type, target }) => type !== 'selection' && !contentDOM.contains(target),
  };
}

export const BORDER_ATTRIBUTES: Record<keyof TableBorder, string> = {
  borderWidth: 'data-border-width',
  borderStyle: 'data-border-style',
  borderColor: 'data-border-color',
};

const borderAttribute = (key: keyof TableBorder): Attribute => ({
  default: DEFAULT_BORDER[key],
  parseHTML: element => borderOf({ [key]: element.getAttribute(BORDER_ATTRIBUTES[key]) })[key],
  renderHTML: (attrs: Record<string, unknown>) => ({ [BORDER_ATTRIBUTES[key]]: attrs[key] }),
});

const BorderedTable = Table.extend({
  addAttributes: () => ({
    borderWidth: borderAttribute('borderWidth'),
    borderStyle: borderAttribute('borderStyle'),
    borderColor: borderAttribute('borderColor'),
  }),
  addNodeView:
    () =>
    ({ node }) =>
      tableView(node),
  addKeyboardShortcuts() {
    // Tab leaves the last cell. Adding a row there would trap the keyboard.
    return { ...this.parent?.(), Tab: () => this.editor.commands.goToNextCell() };
  },
});

export const tables = [BorderedTable, TableRow, TableCell, TableHeader];
