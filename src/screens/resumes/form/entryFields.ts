import { kindOf, type SectionId, type SectionKind } from '../../../domain/records/entry';
import type { Content } from '../../../domain/records/kinds';
import { SECTION_ROWS, strayFields, type Place } from '../../../domain/resume/sectionTable';
import type { FieldSpec } from './fieldSpec';

export type EntryFieldSpec = FieldSpec<Content<'entries'>> & { print: Place };

/** The table of sections as the screens read it. This line has the compiler check its labels against the strings. */
export const ENTRY_FORMS: Record<SectionKind, { fields: readonly EntryFieldSpec[] }> = SECTION_ROWS;

/** The filled fields for which an entry's section has no place, each as the form of another section shows it. */
export const strayFieldSpecs = (entry: Content<'entries'>) =>
  strayFields(entry).map(
    field => ({ ...field, more: false, half: false, unless: undefined }) as EntryFieldSpec,
  );

/** A field's label in this section's form, if it is there. */
export const fieldLabel = (section: SectionId, { name, label }: EntryFieldSpec) =>
  ENTRY_FORMS[kindOf(section)].fields.find(field => field.name === name)?.label ?? label;
