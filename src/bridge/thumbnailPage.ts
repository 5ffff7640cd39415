import { withTimeout } from 'es-toolkit/promise';
import type { Remote } from './contracts/channel';
import type { PaginatorPage, Typesetting } from './contracts/paginatorContract';

type Page = Remote<PaginatorPage>;

/** The page holds fonts in memory, so it ends when nothing was drawn for this long. */
const IDLE_MS = 15_000;
const TIMEOUT_MS = 30_000;
const WIDTH_PIXELS = 320;

let needed = false;
let page: Page | undefined;
let idle: ReturnType<typeof setTimeout> | undefined;
let waiting: ((started: Page) => void) | undefined;
const listeners = new Set<() => void>();

function setNeeded(value: boolean) {
  needed = value;
  if (!value) page = undefined;
  listeners.forEach(listener => listener());
}

/** What the host of the unseen page that draws thumbnails needs to know. */
export const thumbnailPage = {
  isNeeded: () => needed,
  subscribe(listener: () => void) {
    listeners.add(listener);
    return () => {
      listeners.delete(listener);
      clearTimeout(idle);
      [needed, page] = [false, undefined];
    };
  },
  onReady(next: { remote: Page } | undefined) {
    page = next?.remote;
    if (page) waiting?.(page);
  },
};

/** A picture of the first page. Call it again only when it has answered. */
export async function drawThumbnail(request: Typesetting): Promise<string> {
  clearTimeout(idle);
  setNeeded(true);
  const draw = async () => {
    const started = page ?? (await new Promise<Page>(resolve => (waiting = resolve)));
    return started.picture({ ...request, width: WIDTH_PIXELS });
  };
  try {
    return await withTimeout(draw, TIMEOUT_MS);
  } finally {
    if (needed) idle = setTimeout(() => setNeeded(false), IDLE_MS);
  }
}
