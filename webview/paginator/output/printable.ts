import type { PageBatch, PageLink, Typesetting } from '../../../src/bridge/paginatorContract';
import { html } from '../../../src/documents/html';
import { PAGE_BOXES } from '../../../src/documents/paperSize';
import { CJK } from '../fonts/catalog';
import { inlinedFace } from '../fonts/files';
import { isCjk } from '../fonts/stacks';
import type { Images } from '../images';
import { Stage, type Typeset } from '../Stage';

const IDEOGRAPHIC_SPACE = '\u3000';

function linksOn(page: Element): PageLink[] {
  const { x, y } = page.getBoundingClientRect();
  return [...page.querySelectorAll<HTMLAnchorElement>('a[href]')].flatMap(link =>
    [...link.getClientRects()]
      .filter(rect => rect.width > 0)
      .map(rect => ({
        href: link.href,
        left: rect.left - x,
        top: rect.top - y,
        right: rect.right - x,
        bottom: rect.bottom - y,
      })),
  );
}

/** Converters embed only the fonts that are drawn with, so a text without CJK characters gets one CJK space. */
function includeCjkFont({ pages, fonts, cjk }: Typeset) {
  const { sans, serif } = CJK[cjk];
  if ([...sans.faces, ...serif.faces].some(face => fonts.faces.has(face))) return;
  const space = Object.assign(document.createElement('div'), { textContent: IDEOGRAPHIC_SPACE });
  space.style.cssText = `position:absolute;left:8px;bottom:8px;white-space:pre;font:400 8px "${sans.name}"`;
  pages[0]?.append(space);
  fonts.faces.set(sans.regular, new Set(IDEOGRAPHIC_SPACE));
}

/** Leaves an image's data in its first element only; its repeats, such as a logo on every letter, get one rule. */
function shareImages(pages: Element[]): string {
  const sources = new Map<string, string>();
  const rules = new Map<string, string>();
  for (const image of pages.flatMap(page => [
    ...page.querySelectorAll<HTMLImageElement>('img[data-image]'),
  ])) {
    const name = image.dataset.image ?? '';
    const source = sources.get(name);
    if (source === undefined) sources.set(name, image.src);
    else {
      image.removeAttribute('src');
      if (!rules.has(name))
        rules.set(name, `img[data-image="${CSS.escape(name)}"]:not([src]){content:url(${source})}`);
    }
  }
  return [...rules.values()].join('');
}

async function batchesOf(
  { document: source, interfaceLanguage }: Typesetting,
  typeset: Typeset,
  pagesPerBatch: number,
) {
  if (isCjk(source.language) || isCjk(interfaceLanguage)) includeCjkFont(typeset);
  const links = typeset.pages.map(page => ({ links: linksOn(page) }));
  const faces = await Promise.all(
    [...typeset.fonts.faces].map(([face, used]) => inlinedFace(face, used)),
  );
  // prettier-ignore
  const head = html`<!doctype html><html lang="${source.language}"><meta charset="utf-8"><title>${source.title}</title>`;
  // Without a fixed width WebKit prints at another scale.
  const sheet = `@page{margin:0}html,body{margin:0;width:${PAGE_BOXES[source.paper].width}px}.page+.page{break-before:page;page-break-before:always}`;
  const batches: PageBatch[] = [];
  for (let start = 0; start < typeset.pages.length; start += pagesPerBatch) {
    const pages = typeset.pages.slice(start, start + pagesPerBatch);
    const css = faces.join('') + sheet + typeset.css + shareImages(pages);
    batches.push({
      html: `${head.markup}<style>${css}</style><body>${pages.map(page => page.outerHTML).join('')}</body></html>`,
      pages: links.slice(start, start + pagesPerBatch),
    });
  }
  return batches;
}

/** Lays a document out unseen, in a shadow tree that keeps its styles apart from those on show. */
export async function printable(
  request: Typesetting & { pagesPerBatch: number },
  images: Images,
): Promise<PageBatch[]> {
  const host = document.body.appendChild(document.createElement('div'));
  host.style.cssText =
    'position:fixed;top:0;left:0;width:0;height:0;overflow:hidden;visibility:hidden';
  try {
    const typeset = await new Stage(host.attachShadow({ mode: 'closed' }), images).typeset(request);
    return await batchesOf(request, typeset, request.pagesPerBatch);
  } finally {
    host.remove();
  }
}
