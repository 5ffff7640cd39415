import type { Parse } from './Feeder';

/** Where a page starts. */
export interface Opening {
  first: boolean;
  /** The first block that starts on the page. */
  start: number;
  /** The markup that continues from the page before. */
  lead: string;
  /** The same as nodes, where the page before was just laid out. */
  carried?: DocumentFragment;
}

/** Everything that decided a page's flow, under the same styles and fonts, and what followed from it. */
interface Recipe {
  first: boolean;
  lead: string;
  /** The blocks that were measured, of which the first `taken` start on the page. */
  seen: string[];
  taken: number;
  /** The first node of each block that starts on the page, where they are known. */
  nodes: (ChildNode | null)[];
  sawEnd: boolean;
  /** The next page's `lead`. */
  tail: string;
}

export const recipes = new WeakMap<Element, Recipe>();

/** Where a block, the one after it and the whole flow stand. */
const placeOf = (block: Element) =>
  [block, block.nextElementSibling, block.parentElement]
    .map(element => element?.getBoundingClientRect())
    .flatMap(rect => [rect?.top, rect?.bottom])
    .join();

/**
 * Puts new markup in the place of a block that is whole on its page. True means that nothing moved,
 * so the page still breaks where it did; otherwise the page must be filled anew.
 */
function exchange(recipe: Recipe, index: number, markup: string, parse: Parse): boolean {
  const { nodes, seen, sawEnd, tail } = recipe;
  const old = nodes[index];
  const endsPart = sawEnd && !tail && index === seen.length - 1;
  if (!(old instanceof Element) || old.nextSibling !== (endsPart ? null : nodes[index + 1]))
    return false;
  // A break may have undone a table's merged cells.
  if (markup.includes('rowspan')) return false;
  const { firstChild: fresh, lastChild } = parse(markup);
  if (!(fresh instanceof Element) || fresh !== lastChild) return false;
  if (!fresh.cloneNode().isEqualNode(old.cloneNode())) return false;
  const place = placeOf(old);
  old.replaceWith(fresh);
  nodes[index] = fresh;
  seen[index] = markup;
  return placeOf(fresh) === place;
}

/** The recipe of a page that can stay for these blocks: as it is, or with the one block that a key changed. */
export function reuse(page: Element, opening: Opening, blocks: string[], parse: Parse) {
  const recipe = recipes.get(page);
  if (recipe?.first !== opening.first || recipe.lead !== opening.lead) return undefined;
  const end = opening.start + recipe.seen.length;
  if (end > blocks.length || recipe.sawEnd !== (end === blocks.length)) return undefined;
  const now = blocks.slice(opening.start, end);
  const changed = now.flatMap((markup, index) =>
    markup === recipe.seen[index] ? [] : { markup, index },
  );
  if (changed.length > 1) return undefined;
  if (changed.every(({ markup, index }) => exchange(recipe, index, markup, parse))) return recipe;
  recipes.delete(page);
  return undefined;
}
