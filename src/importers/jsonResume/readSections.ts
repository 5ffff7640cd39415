import { omit } from 'es-toolkit/object';
import { SETTINGS_KEY } from '../../documents/jsonResume/formats';
import { isObject, type Json } from '../../documents/jsonResume/parts';
import { WORDING } from '../../documents/resume/wording';
import { isSectionId, kindOf, type SectionId } from '../../domain/records/entry';
import type { NewEntry } from '../../domain/resume/content';
import {
  sectionsOf,
  withHeading,
  withOrder,
  type SectionFields,
} from '../../domain/resume/sections';
import { saysSomething } from '../../domain/resume/sectionTable';
import { plainText } from '../../domain/richText/richText';
import { groupBy } from '../../utils/collections';
import type { Source } from './source';

/** Our export keeps the lists that the format lacks among its settings. This puts them beside the others. */
export function withOwnListsLifted(file: Json): Json {
  const { meta } = file;
  const settings = isObject(meta) && meta[SETTINGS_KEY];
  if (!isObject(meta) || !isObject(settings) || !isObject(settings.lists)) return file;
  const lifted = { ...file };
  for (const [key, list] of Object.entries(settings.lists))
    lifted[key] = [file[key] ?? [], list].flat();
  return { ...lifted, meta: { ...meta, [SETTINGS_KEY]: omit(settings, ['lists']) } };
}

/** The order and the headings that our export notes, for the sections that these entries are in. */
export function readSections(settings: Source, entries: readonly NewEntry[]): SectionFields {
  const present = new Set(sectionsOf({}, entries).map(({ id }) => id));
  const order = settings
    .texts('sectionOrder')
    .filter(isSectionId)
    .filter(id => present.has(id));
  const fields = order.length > 0 ? withOrder({}, [...new Set(order)]) : {};
  settings.object('headings', headings => {
    for (const id of [...present, 'summary' as const]) {
      const heading = headings.text(id);
      if (heading) Object.assign(fields, withHeading(fields, id, heading));
    }
  });
  return fields;
}

const SENTENCES = Object.values(WORDING).map(({ onRequest }) => onRequest);

/** The sections of references that hold nothing but the sentence which our export writes for "on request". */
export function sectionsOnRequest(entries: readonly NewEntry[]): SectionId[] {
  const isSentence = (entry: NewEntry) =>
    SENTENCES.includes(plainText(entry.description)) &&
    !saysSomething({ ...entry, description: undefined });
  const references = entries.filter(({ section }) => kindOf(section) === 'reference');
  return [...groupBy(references, ({ section }) => section)]
    .filter(([, items]) => items.every(isSentence))
    .map(([id]) => id);
}
