import type { PrintPart } from '../../../src/documents/printDocument';
import { divide } from './divide';
import { Feeder } from './Feeder';
import { findCut } from './findCut';

/** How far past the page's end blocks are laid out, to see whether a paragraph would leave a lone line. */
const LOOKAHEAD = 80;

export type Parse = (markup: string) => DocumentFragment;

function box(parent: Element, className: string): HTMLElement {
  return parent.appendChild(Object.assign(document.createElement('div'), { className }));
}

/** Removes from a filled flow whatever belongs on the next page. */
function trim(flow: HTMLElement, limit: number): DocumentFragment {
  const room = limit - flow.getBoundingClientRect().top;
  const rest = document.createDocumentFragment();
  // Dividing can change a height, as when a merged cell loses rows, so the page is measured until it fits.
  for (;;) {
    let cut = findCut(flow, limit, { room, forced: false });
    if (cut === 'moves') cut = findCut(flow, limit, { room, forced: true });
    if (cut === 'stays') return rest;
    if (cut === 'moves') {
      // Taller than a page and not divisible: it gets the page to itself.
      rest.prepend(...[...flow.children].slice(1));
      return rest;
    }
    const size = flow.getElementsByTagName('*').length + flow.textContent.length;
    rest.prepend(divide(flow, cut));
    if (
      cut.shared.length === 0 ||
      size === flow.getElementsByTagName('*').length + flow.textContent.length
    )
      return rest;
  }
}

/** Lays a part into page boxes at the end of `sheets`. Gives nothing if it takes more than `maxPages`. */
export function paginate(
  part: PrintPart,
  sheets: Element,
  parse: Parse,
  maxPages = Infinity,
): HTMLElement[] | undefined {
  const feeder = new Feeder(parse(part.blocks.join('')));
  const pages: HTMLElement[] = [];
  let carried = document.createDocumentFragment();
  do {
    if (pages.length === maxPages) return undefined;
    const first = pages.length === 0;
    const page = box(sheets, 'page');
    page.toggleAttribute('data-first', first);
    const art = first ? part.firstPageArt : part.laterPageArt;
    if (art) box(page, 'art').append(parse(art));
    const flow = box(page, 'flow');
    flow.append(carried);
    const limit =
      page.getBoundingClientRect().bottom - parseFloat(getComputedStyle(page).paddingBottom);
    feeder.fill(flow, limit + LOOKAHEAD);
    carried = trim(flow, limit);
    pages.push(page);
  } while (carried.firstElementChild || !feeder.done);

  pages.forEach((page, index) => {
    page
      .querySelectorAll('[data-page-number]')
      .forEach(slot => (slot.textContent = String(index + 1)));
    page
      .querySelectorAll('[data-page-count]')
      .forEach(slot => (slot.textContent = String(pages.length)));
  });
  return pages;
}
