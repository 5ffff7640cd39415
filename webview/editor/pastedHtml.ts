import { borderOf, type TableBorder } from '../../src/domain/richText/richTable';
import { pointsOf } from './cssLength';
import { BORDER_ATTRIBUTES } from './tables';
import { rebuildWordLists } from './wordLists';

const NOT_TEXT =
  'script, style, template, iframe, object, embed, svg, math, canvas, audio, video, img, select, [hidden]';

function hexOf(color: string): string {
  const pen = document.createElement('canvas').getContext('2d');
  if (!pen) return '';
  pen.fillStyle = color;
  return pen.fillStyle;
}

/** The first line that the table or its first cell draws. Without a word on borders it gets the default. */
function drawnBorder(table: HTMLTableElement): Partial<TableBorder> {
  const cell = table.rows[0]?.cells[0];
  const lines = [cell ?? table, table].flatMap(({ style }) =>
    ['bottom', 'right', 'top', 'left'].map(side => {
      const [width, line, color] = ['width', 'style', 'color'].map(part =>
        style.getPropertyValue(`border-${side}-${part}`),
      );
      return { width, line, color };
    }),
  );
  const drawn = lines.find(({ line }) => line && !/^(none|hidden|initial)$/.test(line));
  if (drawn)
    return borderOf({
      borderWidth: /^[\d.]/.test(drawn.width ?? '') ? pointsOf(drawn.width) : undefined,
      borderStyle: /dashed|dotted/.test(drawn.line ?? '') ? 'dashed' : 'solid',
      borderColor: hexOf(drawn.color ?? ''),
    });
  const none = table.getAttribute('border') === '0' || lines.some(({ line }) => line);
  return none ? { borderWidth: 0 } : {};
}

const widthOf = (element: HTMLElement) =>
  pointsOf(element.style.width) || pointsOf(element.getAttribute('width'));

function describeTable(table: HTMLTableElement) {
  for (const [key, value] of Object.entries(drawnBorder(table)))
    table.setAttribute(BORDER_ATTRIBUTES[key as keyof TableBorder], String(value));
  if (table.caption) table.before(table.ownerDocument.createElement('div'));
  if (table.caption) table.previousElementSibling?.append(...table.caption.childNodes);
  table.deleteCaption();
  const columns = [
    ...table.querySelectorAll<HTMLTableColElement>(':scope > colgroup > col'),
  ].flatMap(column => Array<number>(column.span).fill(widthOf(column)));
  const measured = columns.some(Boolean);
  [...table.rows].forEach((row, index) => {
    for (const cell of row.cells) {
      // A merged cell's own width says nothing about how its columns share it.
      const own = Array<number>(cell.colSpan).fill(cell.colSpan > 1 ? 0 : widthOf(cell));
      const widths =
        measured && index === 0
          ? columns.splice(0, cell.colSpan)
          : own.map(width => (measured ? 0 : width));
      cell.setAttribute('colwidth', widths.map(width => Math.round(width * 10)).join());
      if (cell.childElementCount === 0 && (cell.align || cell.style.textAlign)) {
        const line = cell.ownerDocument.createElement('p');
        line.style.textAlign = cell.style.textAlign || cell.align;
        line.append(...cell.childNodes);
        cell.append(line);
      }
    }
  });
}

/** Pasted markup in the terms that the editor's schema reads. The parsed page is inert: it runs and loads nothing. */
export function prepareHtml(markup: string): string {
  const page = new DOMParser().parseFromString(markup, 'text/html');
  page.querySelectorAll(NOT_TEXT).forEach(element => element.remove());
  for (const element of page.body.querySelectorAll<HTMLElement>('[style], [align]')) {
    if (element.style.display === 'none') element.remove();
    if (element.matches('p, h1, h2, h3'))
      element.style.textAlign ||= element.getAttribute('align') ?? '';
  }
  for (const minor of page.querySelectorAll('h4, h5, h6')) {
    const heading = page.createElement('h3');
    heading.append(...minor.childNodes);
    minor.replaceWith(heading);
  }
  for (const code of page.querySelectorAll('pre'))
    code.innerHTML = code.innerHTML.replace(/\n/g, '<br>');
  page.querySelectorAll('br.Apple-interchange-newline').forEach(end => end.remove());
  rebuildWordLists(page);
  page.querySelectorAll('table').forEach(describeTable);
  return page.body.innerHTML;
}
