/** About a page of text. More than a page needs is laid out for nothing. */
const PORTION = 3000;
const NODE_COST = 60;
const LONG_CONTAINERS = 'ul, ol, tbody, p';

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

/** The innermost list, table body or paragraph that is several pages long. Cells stand side by side, so are fed whole. */
function longContainerIn(block: Node): Element | undefined {
  if (!(block instanceof Element) || block instanceof HTMLTableRowElement) return undefined;
  if (sizeOf(block) < PORTION * 3 && block.getElementsByTagName('*').length < 300) return undefined;
  for (const child of block.children) {
    const inner = longContainerIn(child);
    if (inner) return inner;
  }
  return block.matches(LONG_CONTAINERS) ? block : undefined;
}

/** Hands a part's blocks to its pages a portion at a time, so that the work for a page does not grow with what follows it. */
export class Feeder {
  /** The end of a long container, held back; the marker travels from page to page in its place. */
  private held?: { marker: Comment; nodes: DocumentFragment };

  constructor(private readonly blocks: DocumentFragment) {}

  get done(): boolean {
    return !this.held && !this.blocks.firstChild;
  }

  /** Adds to a flow until it reaches below `depth` or nothing is left. */
  fill(flow: Element, depth: number): void {
    while (!this.done) {
      const growing = this.held?.marker.parentElement ?? flow;
      if (flow.firstChild && growing.getBoundingClientRect().bottom > depth) return;
      if (this.held) this.release(this.held);
      else this.addBlocks(flow);
    }
  }

  private release({ marker, nodes }: NonNullable<Feeder['held']>) {
    marker.before(...takePortion(nodes));
    if (nodes.firstChild) return;
    marker.remove();
    this.held = undefined;
  }

  private addBlocks(flow: Element) {
    for (let size = 0, block; size < PORTION && !this.held && (block = this.blocks.firstChild);) {
      const long = longContainerIn(block);
      if (long) {
        this.held = {
          marker: document.createComment(''),
          nodes: document.createDocumentFragment(),
        };
        while (long.firstChild) this.held.nodes.append(long.firstChild);
        long.append(this.held.marker);
      }
      size += sizeOf(block);
      flow.append(block);
    }
  }
}
