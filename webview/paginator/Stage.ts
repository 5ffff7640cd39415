import type { Typesetting } from '../../src/bridge/paginatorContract';
import type { PrintDocument } from '../../src/documents/printDocument';
import { isLoaded, loadFace } from './fonts/files';
import { chooseFonts, type CjkLanguage } from './fonts/stacks';
import { FontUsage, type FontNeeds } from './fonts/usage';
import type { Images } from './images';
import { pageCss } from './layout/pageCss';
import { paginate } from './layout/paginate';

export interface Typeset {
  pages: HTMLElement[];
  css: string;
  fonts: FontNeeds;
  cjk: CjkLanguage;
  images: Map<string, HTMLImageElement>;
}

/** A frame that is not displayed has no layout, and every measure in it is zero. */
function whenDisplayed(): Promise<void> {
  return new Promise(resolve => {
    const check = () =>
      document.documentElement.getClientRects().length > 0 ? resolve() : setTimeout(check, 50);
    check();
  });
}

/** A place in the page where one document at a time is laid out. */
export class Stage {
  readonly sheets = document.createElement('div');
  private readonly style = document.createElement('style');

  constructor(
    parent: ParentNode,
    private readonly images: Images,
    /** Runs the measuring with the sheets at their true size. */
    private readonly atFullSize: (measure: () => void) => void = measure => measure(),
  ) {
    parent.append(this.style, this.sheets);
  }

  async typeset(request: Typesetting): Promise<Typeset> {
    const { document: source } = request;
    const [{ variables, cjk }, images] = await Promise.all([
      chooseFonts(request),
      this.images.load(source.images),
    ]);
    // Only the pages show which faces their text needs, so they are laid out again if one was missing.
    for (let settled = false; ; settled = true) {
      await whenDisplayed();
      let pages: HTMLElement[] = [];
      this.atFullSize(() => (pages = this.layOut(source, variables, images)));
      const usage = new FontUsage(this.style.sheet);
      pages.forEach(page => usage.add(page));
      const loading = settled
        ? []
        : [...this.sheets.querySelectorAll('img')].filter(image => !image.complete);
      const fonts = await usage.needs();
      const missing = [...fonts.faces.keys()].filter(face => !isLoaded(face));
      if (missing.length + loading.length === 0)
        return { pages, css: this.style.textContent, fonts, cjk, images };
      await Promise.all([
        ...missing.map(loadFace),
        Promise.allSettled(loading.map(image => image.decode())),
      ]);
    }
  }

  private layOut(
    source: PrintDocument,
    variables: string,
    images: Typeset['images'],
  ): HTMLElement[] {
    const parse = (markup: string) => {
      const template = Object.assign(document.createElement('template'), { innerHTML: markup });
      const content = document.adoptNode(template.content);
      for (const slot of content.querySelectorAll<HTMLImageElement>('img[data-image]')) {
        const image = images.get(slot.dataset.image ?? '');
        if (image) slot.src = image.src;
        else slot.remove();
      }
      return content;
    };
    const attempt = (step: string, maxPages?: number) => {
      const css = pageCss(source, variables, step);
      this.sheets.replaceChildren();
      if (this.style.textContent !== css) this.style.textContent = css;
      const parts = source.parts.map(part => paginate(part, this.sheets, parse, maxPages));
      return parts.every(part => part !== undefined) ? parts.flat() : undefined;
    };
    this.sheets.lang = source.language;
    for (const step of source.onePageSteps?.length ? ['', ...source.onePageSteps] : []) {
      const pages = attempt(step, 1);
      if (pages) return pages;
    }
    return attempt('') ?? [];
  }
}
