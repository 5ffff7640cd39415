import { kindOf, type SectionId, type SectionKind } from '../../../domain/records/entry';
import type { ResumeFormat } from '../../../domain/records/resume';
import { ENTRY_FORMS, type EntryFieldSpec } from '../form/entryFields';

// prettier-ignore
const FORM_ONLY: Partial<Record<ResumeFormat, Partial<Record<SectionKind, EntryFieldSpec[]>>>> = {
  rirekisho: {
    education: [
      { name: 'joinedAs', kind: 'text', label: 'format.joinedAs', hint: 'format.joinedSchoolHint', more: true },
      { name: 'leftAs', kind: 'text', label: 'format.leftAs', hint: 'format.leftSchoolHint' },
    ],
    experience: [
      { name: 'joinedAs', kind: 'text', label: 'format.joinedAs', hint: 'format.joinedJobHint', more: true },
      { name: 'leftAs', kind: 'text', label: 'format.leftAs', hint: 'format.leftJobHint' },
    ],
  },
  shokumu: {
    experience: [{ name: 'employerProfile', kind: 'text', label: 'format.employerProfile', hint: 'format.employerProfileHint' }],
  },
};

/** A section's fields, with those that only this format prints, under the names that its readers use. */
export function entryFieldsIn(format: ResumeFormat, section: SectionId): EntryFieldSpec[] {
  const kind = kindOf(section);
  const fields = ENTRY_FORMS[kind].fields.map((field): EntryFieldSpec =>
    format === 'us' && kind === 'education' && field.name === 'grade'
      ? { ...field, label: 'format.gpa' }
      : field,
  );
  return [...fields, ...(FORM_ONLY[format]?.[kind] ?? [])];
}
