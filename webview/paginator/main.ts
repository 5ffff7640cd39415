import type { Remote } from '../../src/bridge/channel';
import type { PaginatorApp, PaginatorPage } from '../../src/bridge/paginatorContract';
import { PAGE_BOXES } from '../../src/documents/paperSize';
import { connect } from '../shared/connect';
import { Images } from './images';
import { linesOf } from './layout/lines';
import { printable } from './output/printable';
import { Stage } from './Stage';
import { Viewer } from './Viewer';

const images = new Images(name => app.image(name));
const viewer = new Viewer(viewpoint => void app.moved(viewpoint));
const stage = new Stage(viewer.frame, images, measure => viewer.atFullSize(measure));

const app: Remote<PaginatorApp> = connect<PaginatorPage, PaginatorApp>({
  async show(request) {
    const typeset = await stage.typeset(request);
    const { pages } = typeset;
    viewer.present(PAGE_BOXES[request.document.paper], pages.length);
    return {
      pageCount: pages.length,
      lastPageLines: linesOf(pages[pages.length - 1]?.querySelectorAll('.flow') ?? []).length,
      fitsOnePage: pages.length <= request.document.parts.length,
      foreignCharacters: typeset.fonts.foreign,
      missingImages: new Set(request.document.images).size - typeset.images.size,
    };
  },
  zoomBy: factor => viewer.zoomBy(factor),
  printable: request => printable(request, images),
  // The PDF library starts only when it is needed.
  assemble: async request => (await import('./output/assemble')).assemble(request),
});
