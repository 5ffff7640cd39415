import { uniqBy } from 'es-toolkit/array';
import { kindOf, type SectionId, type SectionKind } from '../../records/entry';
import type { ResumeFormat } from '../../records/resume';
import { isFilled, type NewEntry } from '../content';
import { isJapaneseForm } from '../format';
import { ADDED } from './addedSections';
import type { EntryField, SectionSpec } from './spec';
import { STANDARD } from './standardSections';

export type { EntryField, Place, SectionSpec } from './spec';

/** The table with its exact types, by which the screens check each label against the strings. */
export const SECTION_ROWS = { ...STANDARD, ...ADDED };

/** Drives each section's form, its rows in the editor, what it prints, and JSON Resume in both directions. */
export const SECTION_TABLE: Record<SectionKind, SectionSpec> = SECTION_ROWS;

export const specOf = (section: SectionId) => SECTION_TABLE[kindOf(section)];

export const hasField = (section: SectionId, name: EntryField['name']) =>
  specOf(section).fields.some(field => field.name === name);

/** False for a field that belongs to another format's form. */
export const isInFormat = ({ print }: Pick<EntryField, 'print'>, format?: ResumeFormat) =>
  !isJapaneseForm(print) || print === format;

/** Whether a section is told by its dates. A skill's or a language's are only a remark. */
export const isDated = (section: SectionId) =>
  !['groups', 'names'].includes(specOf(section).layout) && hasField(section, 'startDate');

export const valueIn = (entry: NewEntry, { name }: Pick<EntryField, 'name'>): unknown =>
  (entry as Record<string, unknown>)[name];

const EVERY_FIELD = uniqBy(
  Object.values(SECTION_TABLE).flatMap(({ fields }) => fields),
  ({ name }) => name,
);

/** The filled fields that have no place in the entry's section, as after a move. They are kept, and not printed. */
export const strayFields = (entry: NewEntry): EntryField[] =>
  EVERY_FIELD.filter(
    field => isFilled(valueIn(entry, field)) && !hasField(entry.section, field.name),
  );

/** A level, a group, a tick or a form's own wording means nothing by itself. */
export const saysSomething = (entry: NewEntry) =>
  specOf(entry.section).fields.some(
    field =>
      field.kind !== 'toggle' &&
      field.print !== 'level' &&
      field.print !== 'group' &&
      isInFormat(field) &&
      isFilled(valueIn(entry, field)),
  );

/** Skills and the like share their lines, so only their section can start a new page. */
export const canStartPage = ({ section }: NewEntry) =>
  ['employers', 'schools', 'posts'].includes(specOf(section).layout);
