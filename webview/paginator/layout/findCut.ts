import { linesOf, positionAfter, positionBefore, type Position } from './lines';

/** Where an element is divided between this page and the next. */
export interface Cut {
  /** The children that are themselves divided: one block, or all that stand side by side. */
  shared: { element: HTMLElement; cut: Cut }[];
  /** Everything from here to the element's end moves whole. */
  start: Position;
  withinText?: boolean;
}

export interface Rules {
  /** The height of an empty page's flow. */
  room: number;
  /** Set when nothing else would get on to the page: any gap between lines will do. */
  forced: boolean;
}

type Verdict = Cut | 'stays' | 'moves';

/** Children that share a stretch of the page's height: a block, a row of cells, or a run of text. */
interface Band {
  nodes: Node[];
  blocks: HTMLElement[];
}

const TOLERANCE = 0.5;
const ROUNDING = 1.5;
const MIN_LINES = 2;
/** A table row up to this share of a page is not divided. */
const WHOLE_ROW = 0.25;

const rectOf = (element: Element) => element.getBoundingClientRect();
const endOf = (element: Element): Position => ({
  node: element,
  offset: element.childNodes.length,
});

function bandsOf(parent: Element): Band[] {
  const sideBySide = /flex|grid|table-row$/.test(getComputedStyle(parent).display);
  const bands: Band[] = [];
  for (let node of [...parent.childNodes]) {
    const last = bands[bands.length - 1];
    const inText = last?.blocks.length === 0;
    if (!(node instanceof Element)) {
      if (!(node instanceof Text) || (!inText && !/[^ \t\n\r]/.test(node.data))) continue;
      if (sideBySide) node = wrapped(node);
    }
    const style = node instanceof Element ? getComputedStyle(node) : undefined;
    if (style && (/^(none|table-column)/.test(style.display) || style.position === 'absolute'))
      continue;
    if (!style || /^(inline|contents|ruby)/.test(style.display)) {
      if (inText) last.nodes.push(node);
      else bands.push({ nodes: [node], blocks: [] });
      continue;
    }
    const block = node as HTMLElement;
    const top = sideBySide ? rectOf(block).top + TOLERANCE : Infinity;
    if (sideBySide && last?.blocks.some(other => rectOf(other).bottom > top)) {
      last.nodes.push(block);
      last.blocks.push(block);
    } else bands.push({ nodes: [block], blocks: [block] });
  }
  return bands;
}

/** Bare text in a flex or grid box is laid out as an item, so it gets an element to be measured by. */
function wrapped(text: Text): HTMLElement {
  const span = document.createElement('span');
  text.replaceWith(span);
  span.append(text);
  return span;
}

/** The cells that span several rows, this one among them. */
function mergedCellsIn(row: HTMLTableRowElement): DOMRect[] {
  const { top } = rectOf(row);
  return [...(row.parentElement?.querySelectorAll(':scope > tr > [rowspan]') ?? [])]
    .map(rectOf)
    .filter(cell => cell.top <= top + TOLERANCE && cell.bottom > top + TOLERANCE);
}

const spansOn = (row: HTMLTableRowElement) =>
  mergedCellsIn(row).some(cell => cell.bottom > rectOf(row).bottom + 1);

const keepsWithNext = ({ blocks }: Band) =>
  blocks.some(
    block =>
      block.hasAttribute('data-keep') || (block instanceof HTMLTableRowElement && spansOn(block)),
  );

function cutText(parent: Element, { nodes }: Band, limit: number, rules: Rules): Verdict {
  const lines = linesOf(nodes);
  const lineHeight = parseFloat(getComputedStyle(parent).lineHeight) || 0;
  const overflowing = lines.findIndex(
    ({ top, bottom }) => Math.max(bottom, (top + bottom + lineHeight) / 2) > limit + TOLERANCE,
  );
  if (overflowing < 0) return 'stays';
  const least = rules.forced ? 1 : MIN_LINES;
  const count = Math.min(overflowing, lines.length - least);
  const lastLine = count >= least ? lines[count - 1] : undefined;
  const start = lastLine && positionAfter(lastLine, nodes);
  return start ? { shared: [], start, withinText: true } : 'moves';
}

function cutBlock(block: HTMLElement, limit: number, rules: Rules): Verdict {
  const { top, bottom, height } = rectOf(block);
  if (bottom <= limit + TOLERANCE) return 'stays';
  if (top >= limit || !(block instanceof HTMLElement) || !block.hasChildNodes()) return 'moves';
  const style = getComputedStyle(block);
  if (!rules.forced) {
    const whole = style.breakInside.startsWith('avoid') || block.hasAttribute('data-keep');
    if (whole && height <= rules.room) return 'moves';
    if (
      block instanceof HTMLTableRowElement &&
      (height <= rules.room * WHOLE_ROW || mergedCellsIn(block).length > 0)
    )
      return 'moves';
  }
  const edge = parseFloat(style.paddingBottom) + parseFloat(style.borderBottomWidth);
  const verdict = findCut(block, limit - edge, rules);
  // A line is measured to the pixel, so the last can seem to fit where its box does not.
  return verdict === 'stays' && !rules.forced
    ? findCut(block, limit - edge - ROUNDING, rules)
    : verdict;
}

function cutBand(parent: Element, band: Band, limit: number, rules: Rules): Verdict {
  const { blocks } = band;
  const last = blocks[blocks.length - 1];
  if (!last) return cutText(parent, band, limit, rules);
  if (blocks.every(block => rectOf(block).bottom <= limit + TOLERANCE)) return 'stays';
  const verdicts = blocks.map(block => cutBlock(block, limit, rules));
  // The content fits, but the box round it does not.
  if (verdicts.every(verdict => verdict === 'stays')) return rules.forced ? 'stays' : 'moves';
  const moving = verdicts.filter(verdict => verdict === 'moves').length;
  if (moving === blocks.length || (moving > 0 && !rules.forced)) return 'moves';
  const shared = blocks.map((element, index) => {
    const verdict = verdicts[index];
    if (typeof verdict === 'object') return { element, cut: verdict };
    const start = verdict === 'stays' ? endOf(element) : { node: element, offset: 0 };
    return { element, cut: { shared: [], start } };
  });
  const { node, offset } = positionBefore(last);
  return { shared, start: { node, offset: offset + 1 } };
}

const has = ({ blocks }: Band, attribute: string) =>
  blocks.some(block => block.hasAttribute(attribute));

const cutBefore = ({ nodes: [node] }: Band): Verdict =>
  node ? { shared: [], start: positionBefore(node) } : 'moves';

/** The last cut that sends `band` to the next page with all that must stay with it. */
function cutAbove(parent: Element, before: Band[], band: Band, rules: Rules): Verdict {
  if (rules.forced) return before.length > 0 ? cutBefore(band) : 'moves';
  let first = band;
  let owedLines = 0;
  for (let previous; (previous = before.pop()); first = previous) {
    if (has(first, 'data-keep-lines')) owedLines = MIN_LINES;
    if (keepsWithNext(previous)) continue;
    if (owedLines <= 0) return cutBefore(first);
    if (!previous.nodes.some(node => node.textContent?.trim())) continue;
    const lines = linesOf(previous.nodes);
    const lastOwed = lines[lines.length - owedLines];
    const verdict = lastOwed && cutBand(parent, previous, lastOwed.bottom - 2 * TOLERANCE, rules);
    if (typeof verdict === 'object') return verdict;
    owedLines -= lines.length;
  }
  return 'moves';
}

/** Decides, by measuring only, how much of an element's content ends above `limit`. */
export function findCut(parent: Element, limit: number, rules: Rules): Verdict {
  const bands = bandsOf(parent);
  for (const [index, band] of bands.entries()) {
    const next = bands[index + 1];
    if (has(band, 'data-page-break')) return next ? cutBefore(next) : 'stays';
    const verdict = cutBand(parent, band, limit, rules);
    if (verdict === 'stays') continue;
    if (next && !rules.forced && has(next, 'data-keep-lines')) {
      const overflowing = linesOf(band.nodes).filter(({ bottom }) => bottom > limit);
      if (overflowing.length < MIN_LINES)
        return cutAbove(parent, bands.slice(0, index + 1), next, rules);
    }
    return verdict === 'moves' ? cutAbove(parent, bands.slice(0, index), band, rules) : verdict;
  }
  return 'stays';
}
