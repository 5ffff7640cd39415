import { divide } from './divide';
import { findCut } from './findCut';
import { unmergeRows } from './unmerge';

/** Removes from a filled flow whatever belongs on the next page. */
export function trim(flow: HTMLElement, limit: number): DocumentFragment {
  const room = limit - flow.getBoundingClientRect().top;
  const rest = document.createDocumentFragment();
  // Dividing can change a height, so the page is measured until it fits.
  for (;;) {
    let cut = findCut(flow, limit, { room, forced: false });
    if (cut === 'moves' && unmergeRows(flow, limit)) continue;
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
