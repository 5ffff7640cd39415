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
  if (!element.hasChildNodes() && !(element instanceof HTMLTableCellElement)) {
    // An image or a rule beside divided text: its copy only holds the column open. A cell still draws its borders.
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
  }
  return rest;
}

/** Takes out of a flow what a cut sends to the next page, inside copies of the elements that it divides. */
export function divide(flow: Element, cut: Cut): DocumentFragment {
  holdWidths(cut);
  return moveRest(flow, cut);
}
