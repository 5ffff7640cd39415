export interface Position {
  node: Node;
  offset: number;
}

export interface Line {
  top: number;
  bottom: number;
}

const range = document.createRange();
const middle = ({ top, bottom }: Line) => (top + bottom) / 2;

/** The text nodes, breaks and images among inline nodes, in order. */
function leavesOf(nodes: Iterable<Node>): Node[] {
  return [...nodes].flatMap(node => (node.hasChildNodes() ? leavesOf(node.childNodes) : [node]));
}

function textRects(text: Text, end: number): DOMRect[] {
  range.setStart(text, 0);
  range.setEnd(text, end);
  return [...range.getClientRects()].filter(rect => rect.width > 0 || text.data[end - 1] === '\n');
}

function rectsOf(leaf: Node): DOMRect[] {
  if (leaf instanceof Text) return textRects(leaf, leaf.length);
  return leaf instanceof Element ? [...leaf.getClientRects()].filter(rect => rect.height > 0) : [];
}

/** The lines that these nodes are set in, from the top. */
export function linesOf(nodes: Iterable<Node>): Line[] {
  const rects = leavesOf(nodes).flatMap(rectsOf);
  const lines: Line[] = [];
  for (const { top, bottom } of rects.sort((a, b) => middle(a) - middle(b))) {
    const last = lines[lines.length - 1];
    if (last && (middle({ top, bottom }) < last.bottom || top < middle(last))) {
      last.bottom = Math.max(last.bottom, bottom);
    } else lines.push({ top, bottom });
  }
  return lines;
}

/** Where the first line after `line` starts. */
export function positionAfter(line: Line, nodes: Node[]): Position | undefined {
  const isBelow = (rect: DOMRect) => middle(rect) >= line.bottom;
  const leaf = leavesOf(nodes).find(node => rectsOf(node).some(isBelow));
  if (!(leaf instanceof Text)) return leaf && positionBefore(leaf);
  let [low, high] = [0, leaf.length - 1];
  while (low < high) {
    const offset = (low + high) >> 1;
    if (textRects(leaf, offset + 1).some(rect => rect.width > 0 && isBelow(rect))) high = offset;
    else low = offset + 1;
  }
  while (low > 0 && /^(\p{M}|[\udc00-\udfff])/u.test(leaf.data.charAt(low))) low -= 1;
  return { node: leaf, offset: low };
}

export function positionBefore(node: Node): Position {
  range.setStartBefore(node);
  return { node: range.startContainer, offset: range.startOffset };
}
