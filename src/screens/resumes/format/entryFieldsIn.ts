import { kindOf, type SectionId, type SectionKind } from '../../../domain/records/entry';
import type { ResumeFormat } from '../../../domain/records/resume';
import { isInFormat } from '../../../domain/resume/sectionTable';
import { ENTRY_FORMS, type EntryFieldSpec } from '../form/entryFields';

type Changes = Partial<Record<string, Pick<EntryFieldSpec, 'label' | 'more' | 'half'>>>;

/** The fields that a format's readers know by another name. A 履歴書 dates each test. */
const RENAMED: Partial<Record<ResumeFormat, Partial<Record<SectionKind, Changes>>>> = {
  us: { education: { grade: { label: 'format.gpa' } } },
  rirekisho: { language: { startDate: { label: 'entry.issued', more: false, half: false } } },
};

/** The fields of a section that this format can print, under the names that its readers use. */
export function entryFieldsIn(format: ResumeFormat, section: SectionId): EntryFieldSpec[] {
  const kind = kindOf(section);
  return ENTRY_FORMS[kind].fields
    .filter(field => isInFormat(field, format))
    .map(field => ({ ...field, ...RENAMED[format]?.[kind]?.[field.name] }));
}
