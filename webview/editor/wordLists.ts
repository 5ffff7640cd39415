import { pointsOf } from './cssLength';

/** In points: what Word indents each level by, unless the paragraph says otherwise. */
const LEVEL_INDENT = 36;
const SAME_INDENT = 6;

interface Depth {
  level: number;
  indent: number;
}

const styleOf = (element: Element) => element.getAttribute('style') ?? '';

/** Word's level decides; within one level, the margin does. */
const isDeeper = (a: Depth, b: Depth) =>
  a.level === b.level ? a.indent > b.indent + SAME_INDENT : a.level > b.level;

function listFor(page: Document, counter: string | undefined): HTMLElement {
  if (!counter) return page.createElement('ul');
  const list = page.createElement('ol');
  if (/^\d+$/.test(counter)) list.start = Number(counter);
  else if (/^i$/i.test(counter)) list.type = counter;
  else {
    list.type = counter === counter.toLowerCase() ? 'a' : 'A';
    list.start = parseInt(counter, 36) - 9;
  }
  return list;
}

/** Word writes a list as paragraphs that name their level and start with their own marker. */
export function rebuildWordLists(page: Document): void {
  let open: (Depth & { list: HTMLElement })[] = [];
  const top = () => open[open.length - 1];
  for (const paragraph of page.querySelectorAll<HTMLElement>('p[style*="mso-list"]')) {
    const level = Number(/mso-list:\s*l\d+\s+level(\d)/.exec(styleOf(paragraph))?.[1]);
    if (!level) continue;
    const depth = { level, indent: pointsOf(paragraph.style.marginLeft) || level * LEVEL_INDENT };
    const marker = [...paragraph.querySelectorAll('span')].find(span =>
      /mso-list:\s*ignore/i.test(styleOf(span)),
    );
    const sign = marker?.textContent?.trim() ?? '';
    const counter = /^\(?(\d+|[a-z]|[ivx]+)[.)]$/i.exec(sign)?.[1];
    const tag = counter ? 'OL' : 'UL';
    if (open[0]?.list !== paragraph.previousElementSibling) open = [];
    open = open.filter(outer => !isDeeper(outer, depth));
    let last = top();
    if (last && !isDeeper(depth, last) && last.list.tagName !== tag) {
      open.pop();
      last = undefined;
    }
    const continues = !!last && !isDeeper(depth, last);
    // No list of ours can print "2.1" or "Article 3", or start at "iv", so such a marker stays as text.
    const printable = counter ? continues || /^(\d+|.)$/.test(counter) : /^\D?$/u.test(sign);
    if (!printable) {
      marker?.replaceWith(`${sign} `);
      continue;
    }
    marker?.remove();
    if (!continues) {
      const list = listFor(page, counter);
      const parent = top()?.list.lastElementChild;
      if (parent) parent.append(list);
      else paragraph.before(list);
      open.push({ ...depth, list });
    }
    top()?.list.appendChild(page.createElement('li')).append(paragraph);
  }
}
