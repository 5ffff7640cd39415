import type { Viewpoint } from '../../src/bridge/contracts/paginatorContract';
import { PAGE_BOXES, type Size } from '../../src/documents/paperSize';
import { onPinch, type Point } from './pinch';
import type { Audience } from './Stage';
import css from './viewer.css';

// As in viewer.css.
const GUTTER = 12;
const GAP = 20;

/** On a wide screen a page starts no larger than this. */
const LARGEST_FIT = 1.1;
const ZOOM = { least: 0.5, most: 5 };

const element = (id: string) => Object.assign(document.createElement('div'), { id });

/** Scrolls and zooms the pages, and says which one is in view. */
export class Viewer implements Audience {
  readonly frame = element('frame');
  private readonly scroller = element('scroller');
  private box = PAGE_BOXES.a4;
  private pageCount = 0;
  /** 1 fits a page's width into the view. */
  private zoom = 1;
  private scale = 1;
  private reported = '';

  constructor(private readonly report: (viewpoint: Viewpoint) => void) {
    document.head.append(Object.assign(document.createElement('style'), { textContent: css }));
    this.scroller.tabIndex = 0;
    this.scroller.append(this.frame);
    document.body.append(this.scroller);
    this.scroller.addEventListener('scroll', () => this.tell(), { passive: true });
    for (const type of ['click', 'auxclick', 'dragstart'])
      this.frame.addEventListener(type, event => event.preventDefault());
    window.addEventListener('resize', () => this.rescale());
    onPinch(this.scroller, (factor, centre) => this.zoomBy(factor, centre));
  }

  private get sheets() {
    return this.frame.lastElementChild as HTMLElement;
  }

  /** From the top of one page to the next, on screen. */
  private get pitch() {
    return (this.box.height + GAP) * this.scale;
  }

  /** The frame keeps its size meanwhile, and so the scroll position holds. */
  atFullSize<T>(measure: () => T): T {
    this.sheets.style.transform = 'scale(1)';
    try {
      return measure();
    } finally {
      this.sheets.style.transform = `scale(${this.scale})`;
    }
  }

  pagesInView(): number {
    const { scrollTop, clientHeight } = this.scroller;
    return Math.max(1, Math.ceil((scrollTop + clientHeight - GUTTER) / this.pitch));
  }

  setBox(box: Size): void {
    if (box === this.box) return;
    this.box = box;
    this.rescale();
  }

  setPageCount(pageCount: number): void {
    if (pageCount === this.pageCount) return;
    this.pageCount = pageCount;
    this.rescale();
  }

  zoomBy(factor: number, centre?: Point): void {
    const zoom = Math.min(ZOOM.most, Math.max(ZOOM.least, this.zoom * factor));
    // The buttons stop at the fitted size on their way past it.
    const passesFit = !centre && (this.zoom - 1) * (zoom - 1) < -0.001;
    this.zoom = passesFit ? 1 : zoom;
    const { clientWidth, clientHeight, scrollTop } = this.scroller;
    this.rescale(centre ?? { x: clientWidth / 2, y: scrollTop > 0 ? clientHeight / 2 : 0 });
  }

  /** Sizes the pages, keeping the spot under `anchor` where it is. */
  private rescale(anchor: Point = { x: 0, y: 0 }) {
    const { box, scroller, frame } = this;
    if (scroller.clientWidth <= 2 * GUTTER) return;
    const scale =
      this.zoom * Math.min(LARGEST_FIT, (scroller.clientWidth - 2 * GUTTER) / box.width);
    const before = frame.getBoundingClientRect();
    const growth = scale / this.scale;
    this.scale = scale;
    this.sheets.style.transform = `scale(${scale})`;
    frame.style.width = `${Math.floor(box.width * scale)}px`;
    frame.style.height = `${this.pageCount * this.pitch}px`;
    if (growth !== 1 && before.width > 2 * GUTTER) {
      const after = frame.getBoundingClientRect();
      const shift = (from: number, to: number, at: number) => to + (at - from) * growth - at;
      scroller.scrollBy(
        shift(before.left, after.left, anchor.x),
        shift(before.top, after.top, anchor.y),
      );
    }
    this.tell();
  }

  private tell() {
    const { scrollTop, scrollHeight, clientHeight } = this.scroller;
    // The point that counts slides down the view, so that the first and the last page both get their turn.
    const progress = scrollTop / Math.max(1, scrollHeight - clientHeight);
    const index = Math.floor((scrollTop + clientHeight * progress) / this.pitch);
    const viewpoint = {
      page: Math.max(1, Math.min(this.pageCount, index + 1)),
      canZoomIn: this.zoom < ZOOM.most,
      canZoomOut: this.zoom > ZOOM.least,
    };
    if (JSON.stringify(viewpoint) === this.reported) return;
    this.reported = JSON.stringify(viewpoint);
    this.report(viewpoint);
  }
}
