import { levelName } from '../../documents/resume/sectionOutline';
import { WORDING } from '../../documents/resume/wording';
import { isBefore } from '../../domain/dates/calendarDate';
import type { Language } from '../../domain/language';
import type { NewEntry } from '../../domain/resume/content';
import { richTextOf, type RichText } from '../../domain/richText/richText';
import type { ImportedResume, Leftover, Reading, Remark } from './importedResume';

/** What the person chose in the review. */
export interface Decisions {
  language: Language;
  readings: ReadonlyMap<Remark, Reading>;
  /** Each joins the description of its entry, or else the summary. */
  kept: readonly Leftover[];
}

const extended = (doc: RichText | undefined, text: string): RichText => ({
  type: 'doc',
  content: [...(doc?.content ?? []), ...(richTextOf(text).content ?? [])],
});

/** A word that the level prints anyway is not kept twice, so that it follows later edits of the level. */
function withoutSameWord(entry: NewEntry, language: Language): NewEntry {
  const { levelText, ...rest } = entry;
  return levelText === levelName(rest, WORDING[language]) ? rest : entry;
}

export const endsBeforeStart = ({ startDate, endDate, current }: NewEntry) =>
  !current && !!startDate && !!endDate && isBefore(endDate, startDate);

/** The résumé and entries to store. */
export function reviewed(
  imported: ImportedResume,
  { language, readings, kept }: Decisions,
): Pick<ImportedResume, 'resume' | 'entries'> {
  const personal = { ...imported.resume.personal };
  const entries = imported.entries.map(entry => ({ ...entry }));
  for (const [remark, { values }] of readings) {
    if (remark.entries.length === 0) Object.assign(personal, values);
    for (const index of remark.entries) Object.assign(entries[index] ?? {}, values);
  }
  for (const leftover of imported.leftovers.filter(item => kept.includes(item))) {
    const entry = entries[leftover.entry ?? -1];
    if (entry) entry.description = extended(entry.description, leftover.text);
    else personal.summary = extended(personal.summary, leftover.text);
  }
  return {
    resume: { ...imported.resume, language, personal },
    entries: entries.map(entry => withoutSameWord(entry, language)),
  };
}
