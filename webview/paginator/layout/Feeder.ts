export type Parse = (markup: string) => DocumentFragment;

/** In characters of markup. The first helping shows how much of it a page takes. */
const FIRST_HELPING = 400;
/** About a page of text. */
const PORTION = 3000;
const NODE_COST = 60;
const LONG_CONTAINERS = 'ul, ol, tbody, p';
/** With more children, any box is a long container, such as a group of skills. */
const MANY_CHILDREN = 100;

const sizeOf = (node: Node) => NODE_COST + (node.textContent?.length ?? 0);

/** Removes a portion from the front of a container, dividing a very long text. */
function takePortion(source: Node): Node[] {
  const nodes: Node[] = [];
  for (let size = 0, node; size < PORTION && (node = source.firstChild); size += sizeOf(node)) {
    if (node instanceof Text && node.length > PORTION) {
      node.splitText(/[\udc00-\udfff]/.test(node.data.charAt(PORTION)) ? PORTION + 1 : PORTION);
    }
    nodes.push(source.removeChild(node));
  }
  return nodes;
}

/** The innermost list, table body or paragraph that is several pages long. Cells, and rows that share one, are fed whole. */
function longContainerIn(block: Element): Element | undefined {
  if (block instanceof HTMLTableRowElement) return undefined;
  if (sizeOf(block) < PORTION * 3 && block.getElementsByTagName('*').length < 300) return undefined;
  if (block.querySelector('[rowspan]')) return undefined;
  for (const child of block.children) {
    const inner = longContainerIn(child);
    if (inner) return inner;
  }
  return block.matches(LONG_CONTAINERS) || block.childNodes.length > MANY_CHILDREN
    ? block
    : undefined;
}

/** Hands a part's blocks to its pages a little at a time, so that the work for a page does not grow with what follows it. */
export class Feeder {
  /** The first block that no page has taken. */
  next = 0;
  private markupPerPixel = 0;
  /** The first node of each block that the current page was given. */
  given: (ChildNode | null)[] = [];
  /** The end of a long container, held back; the marker travels from page to page in its place. */
  private held?: { marker: Comment; nodes: DocumentFragment };

  constructor(
    readonly blocks: string[],
    readonly parse: Parse,
  ) {}

  get holding(): boolean {
    return this.held !== undefined;
  }

  get done(): boolean {
    return !this.held && this.next === this.blocks.length;
  }

  /** Adds to a flow until it reaches below `depth` or nothing is left. */
  fill(flow: Element, depth: number): void {
    this.given = [];
    const start = flow.getBoundingClientRect().bottom;
    for (let size = 0; !this.done;) {
      const { bottom } = (this.held?.marker.parentElement ?? flow).getBoundingClientRect();
      if (bottom > depth && flow.firstChild) return;
      if (size > 0 && bottom > start) this.markupPerPixel = size / (bottom - start);
      const estimate = Math.min(0.85 * this.markupPerPixel * (depth - bottom), 4 * PORTION);
      if (this.held) this.release(this.held);
      else size += this.addBlocks(flow, estimate > 0 ? estimate : FIRST_HELPING);
    }
  }

  /** Takes back the blocks that a page passed on whole, leaving in `rest` only what continues from it. */
  takeBack(rest: DocumentFragment): void {
    const index = this.given.findIndex(node => node?.parentNode === rest);
    const first = this.given[index];
    if (!first) return;
    // Everything behind it goes too: a block that was divided and then moved is followed by its own continuation.
    while (first.parentNode) rest.lastChild?.remove();
    this.next -= this.given.length - index;
    this.held = undefined;
  }

  private release({ marker, nodes }: NonNullable<Feeder['held']>) {
    marker.before(...takePortion(nodes));
    if (nodes.firstChild) return;
    marker.remove();
    this.held = undefined;
  }

  private addBlocks(flow: Element, amount: number): number {
    let size = 0;
    while (size < amount && !this.held && this.next < this.blocks.length) {
      const markup = this.blocks[this.next++] ?? '';
      const block = this.parse(markup);
      const last = markup.length > PORTION ? block.lastElementChild : null;
      const long = last && longContainerIn(last);
      if (long) {
        this.held = {
          marker: document.createComment(''),
          nodes: document.createDocumentFragment(),
        };
        while (long.firstChild) this.held.nodes.append(long.firstChild);
        long.append(this.held.marker);
      }
      size += markup.length;
      this.given.push(block.firstChild);
      flow.append(block);
    }
    return size;
  }
}
