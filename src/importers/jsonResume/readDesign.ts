import { pageStartOf } from '../../documents/jsonResume/formats';
import {
  DATE_STYLES,
  MARGIN_WIDTHS,
  PHOTO_SHAPES,
  SIZES,
  TYPEFACES,
} from '../../domain/records/design';
import { isSectionId } from '../../domain/records/entry';
import type { Resume } from '../../domain/records/resume';
import { isFilled, type NewEntry } from '../../domain/resume/content';
import { hexColor } from '../../domain/richText/richTable';
import { groupBy } from '../../utils/collections';
import type { Source } from './source';

/** The design and the new pages that our export notes. Marks the entries that start one. */
export function readDesign(
  settings: Source,
  entries: NewEntry[],
): Pick<Resume, 'design' | 'newPageSections'> {
  const design = settings.object('design', source => ({
    accent: source.parsed(['accent'], hexColor),
    typeface: source.oneOf('typeface', TYPEFACES),
    textSize: source.oneOf('textSize', SIZES),
    margins: source.oneOf('margins', MARGIN_WIDTHS),
    dateStyle: source.oneOf('dateStyle', DATE_STYLES),
    photoShape: source.oneOf('photoShape', PHOTO_SHAPES),
    photoSize: source.oneOf('photoSize', SIZES),
  }));
  const starts = new Set(settings.texts('newPages'));
  for (const [id, list] of groupBy(entries, ({ section }) => section))
    for (const [index, entry] of list.entries())
      if (starts.has(pageStartOf(id, index))) entry.newPage = true;
  const sections = [...starts].filter(isSectionId);
  return {
    ...(isFilled(design) && { design }),
    ...(sections.length > 0 && { newPageSections: sections }),
  };
}
