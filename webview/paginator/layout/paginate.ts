import type { PrintPart } from '../../../src/documents/printDocument';
import { Feeder, type Parse } from './Feeder';
import { recipes, reuse, type Opening } from './reuse';
import { trim } from './trim';

/** How far past the page's end blocks are laid out, to see whether a paragraph would leave a lone line. */
const LOOKAHEAD = 70;
/** In characters of markup. */
const SHORT_PART = 12_000;

const layerMarkup = {
  art: new WeakMap<Element, string | undefined>(),
  foot: new WeakMap<Element, string | undefined>(),
};

const box = (className: string) => Object.assign(document.createElement('div'), { className });

const limitOf = (page: Element) =>
  page.getBoundingClientRect().bottom - parseFloat(getComputedStyle(page).paddingBottom);

/** Gives each short part a page and measures them all at once, which for a mail merge is most of the work. */
function tryOnePageEach(parts: PrintPart[], sheets: Element, parse: Parse) {
  const trials = parts.map(({ blocks }) => {
    const page = sheets.appendChild(box('page'));
    page.toggleAttribute('data-first', true);
    const markup = blocks.join('');
    if (markup.length <= SHORT_PART) page.appendChild(box('flow')).append(parse(markup));
    return { page, blocks };
  });
  for (const { page, blocks } of trials) {
    const flow = page.firstElementChild;
    if (!flow || flow.getBoundingClientRect().bottom > limitOf(page)) continue;
    recipes.set(page, {
      first: true,
      lead: '',
      seen: blocks,
      taken: blocks.length,
      nodes: [],
      sawEnd: true,
      tail: '',
    });
  }
}

function markupOf(nodes: DocumentFragment): string {
  const holder = box('');
  holder.append(nodes.cloneNode(true));
  return holder.innerHTML.trim() && holder.innerHTML;
}

/** Fills an empty page box, and gives the next page's opening. */
function fillPage(page: Element, opening: Opening, feeder: Feeder): Opening {
  const { first, start, lead } = opening;
  const { blocks, holding } = feeder;
  page.toggleAttribute('data-first', first);
  const flow = page.appendChild(box('flow'));
  flow.append(opening.carried ?? feeder.parse(lead));
  const limit = limitOf(page);
  feeder.fill(flow, limit + LOOKAHEAD);
  const seen = blocks.slice(start, feeder.next);
  const sawEnd = feeder.next === blocks.length;
  const sawAll = !holding && !feeder.holding;

  const carried = trim(flow, limit);
  feeder.takeBack(carried);
  const tail = markupOf(carried);
  const nodes = feeder.given.slice(0, feeder.next - start);
  if (sawAll)
    recipes.set(page, { first, lead, seen, taken: feeder.next - start, nodes, sawEnd, tail });
  return { first: false, start: feeder.next, lead: tail, carried };
}

/** Art lies under the flow. The foot comes after it, which is also the order in which a PDF is read. */
function setLayer(
  page: Element,
  layer: keyof typeof layerMarkup,
  markup: string | undefined,
  parse: Parse,
) {
  if (layerMarkup[layer].get(page) === markup) return;
  layerMarkup[layer].set(page, markup);
  page.querySelector(`:scope > .${layer}`)?.remove();
  if (markup)
    page.insertBefore(box(layer), layer === 'art' ? page.firstChild : null).append(parse(markup));
}

function fillSlots(page: Element, selector: string, value: number) {
  for (const slot of page.querySelectorAll(`:scope > :not(.flow) ${selector}`)) {
    if (slot.textContent !== String(value)) slot.textContent = String(value);
  }
}

/**
 * Lays parts into page boxes, which replace the children of `sheets` one by one; a box that
 * would break in the same place stays. Pauses between pages with the number done.
 */
export function* paginate(
  parts: PrintPart[],
  sheets: Element,
  parse: Parse,
): Generator<number, void> {
  if (parts.length > 1 && !sheets.firstChild) tryOnePageEach(parts, sheets, parse);
  let count = 0;
  let old = sheets.firstElementChild;
  for (const { blocks, firstPageArt, laterPageArt, footer, standingFooter } of parts) {
    const feeder = new Feeder(blocks, parse);
    const pages: Element[] = [];
    let opening: Opening = { first: true, start: 0, lead: '' };
    do {
      if (count > 0) yield count;
      const recipe = old && !feeder.holding ? reuse(old, opening, blocks, parse) : undefined;
      let page = old;
      if (page && recipe) {
        feeder.next += recipe.taken;
        opening = { first: false, start: feeder.next, lead: recipe.tail };
      } else {
        page = sheets.insertBefore(box('page'), old);
        // The next part's page is left for it.
        if (opening.first || !old?.hasAttribute('data-first')) old?.remove();
        opening = fillPage(page, opening, feeder);
      }
      const isOnly = pages.length === 0 && !opening.lead && feeder.done;
      setLayer(page, 'art', pages.length === 0 ? firstPageArt : laterPageArt, parse);
      setLayer(page, 'foot', standingFooter ?? (isOnly ? undefined : footer), parse);
      fillSlots(page, '[data-page-number]', pages.push(page));
      old = page.nextElementSibling;
      count += 1;
    } while (opening.lead || !feeder.done);
    for (const page of pages) fillSlots(page, '[data-page-count]', pages.length);
  }
  while (sheets.children.length > count) sheets.lastElementChild?.remove();
}
