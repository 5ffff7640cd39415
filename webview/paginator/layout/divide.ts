import type { Cut } from './findCut';

const range = document.createRange();
const widthOf = (element: Element) => `${element.getBoundingClientRect().width}px`;

/** Boxes side by side would otherwise resize to what is left in them. A table's column group does this for its cells. */
function holdWidths({ shared }: Cut) {
  const widths = shared.map(({ element }) => widthOf(element));
  shared.forEach(({ element, cut }, index) => {
    holdWidths(cut);
    if (shared.length > 1 && !(element instanceof HTMLTableCellElement)) {
      Object.assign(element.style, { width: widths[index], flex: 'none' });
    }
  });
}

/** Gives the rows that move on an empty cell for each cell that reaches down into them from this page. */
function carrySpans(
  head: HTMLTableSectionElement,
  rest: HTMLTableSectionElement,
  rowDivided: boolean,
) {
  const whole = [...head.rows].slice(0, rowDivided ? -1 : undefined);
  const reach: number[] = [];
  const carried = new Map<number, HTMLTableCellElement>();
  whole.forEach((row, top) => {
    let column = 0;
    for (const cell of row.cells) {
      while ((reach[column] ?? 0) > top) column += 1;
      const left = top + cell.rowSpan - whole.length;
      if (left > 0) {
        const filler = cell.cloneNode() as HTMLTableCellElement;
        filler.rowSpan = left;
        carried.set(column, filler);
      }
      for (let span = 0; span < cell.colSpan; span++) reach[column++] = top + cell.rowSpan;
    }
  });
  const row = rest.rows[0];
  let next = row?.cells[0] ?? null;
  for (let column = 0; row && column < reach.length;) {
    const filler = carried.get(column);
    column += (filler ?? next)?.colSpan ?? 1;
    if (filler) row.insertBefore(filler, next);
    else next = (next?.nextElementSibling ?? null) as HTMLTableCellElement | null;
  }
}

function moveRest(element: Element, { shared, start, withinText }: Cut): DocumentFragment {
  range.setStart(start.node, start.offset);
  range.setEnd(element, element.childNodes.length);
  const rest = range.extractContents();
  rest.prepend(...shared.map(child => continuation(child.element, child.cut)));
  if (
    withinText &&
    element instanceof HTMLElement &&
    getComputedStyle(element).textAlign === 'justify'
  ) {
    const endsLine = element.innerHTML.replace(/<(?!br)[^>]*>/g, '').endsWith('<br>');
    if (!endsLine) element.style.textAlignLast = 'justify';
  }
  return rest;
}

function continuation(element: HTMLElement, cut: Cut): HTMLElement {
  const rest = element.cloneNode() as HTMLElement;
  if (!element.hasChildNodes()) {
    // An image or a rule beside divided text: its copy only holds the column open.
    rest.style.visibility = 'hidden';
    rest.style.height = '0';
  }
  rest.append(moveRest(element, cut));
  rest.setAttribute('data-continued', '');
  element.setAttribute('data-continues', '');
  if (element instanceof HTMLTableElement) {
    rest.prepend(
      ...[...element.querySelectorAll(':scope > colgroup')].map(group => group.cloneNode(true)),
    );
  } else if (element instanceof HTMLOListElement && rest instanceof HTMLOListElement) {
    rest.start = element.start + element.children.length - cut.shared.length;
  } else if (
    element instanceof HTMLTableSectionElement &&
    rest instanceof HTMLTableSectionElement
  ) {
    carrySpans(element, rest, cut.shared.length > 0);
  }
  return rest;
}

/** Takes out of a flow what a cut sends to the next page, inside copies of the elements that it divides. */
export function divide(flow: Element, cut: Cut): DocumentFragment {
  holdWidths(cut);
  return moveRest(flow, cut);
}
