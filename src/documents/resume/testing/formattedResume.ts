import fc from 'fast-check';
import { kindOf } from '../../../domain/records/entry';
import { RESUME_FORMATS } from '../../../domain/records/resume';
import { RIREKISHO_ONLY } from '../../../domain/resume/format';
import { isInFormat, specOf } from '../../../domain/resume/sectionTable';
import { omissionsOf } from '../japanese/omissions';
import { visibleResume } from '../visible';
import { arbitraryResume, WORD } from './arbitraryResume';

const wordsIn = (value: unknown): string[] => JSON.stringify(value ?? '').match(WORD) ?? [];

/** The words that the preview says are not printed. */
function reportedWords(resume, entries): Set<string> {
  const visible = visibleResume(resume, entries, 'en');
  const section = id => visible.sections.find(other => other.id === id);
  return new Set(
    omissionsOf(visible).flatMap((omission: any) => {
      if (omission.of === 'personal') return wordsIn(visible.personal[omission.field]);
      if (omission.of === 'field')
        return wordsIn(section(omission.id).entries.map(entry => entry[omission.field]));
      return wordsIn(omission.heading ?? omission.entry ?? section(omission.id));
    }),
  );
}

const OWN_TEXTS = {
  rirekisho: ['motivation', 'requests'],
  shokumu: ['selfPromotion'],
  lebenslauf: ['closingPlace'],
};

/**
 * A generated résumé in any format. `once` are the words that must print exactly once: all that are
 * visible and not reported as left out. A 履歴書 may name each of `twice` again on leaving.
 */
export const formattedResume = fc
  .tuple(
    arbitraryResume,
    fc.constantFrom(...RESUME_FORMATS),
    fc.boolean(),
    fc.constantFrom(3, 40, 700),
    fc.subarray([...RIREKISHO_ONLY]),
  )
  .map(([{ resume: plain, entries: common, visible }, format, eraYears, length, hidden]) => {
    let count = 900_000;
    const words = (size: number) => Array.from({ length: size }, () => `w${++count}q`).join(' ');
    const details = Object.fromEntries(RIREKISHO_ONLY.map(field => [field, words(1)]));
    const texts = {
      motivation: words(length),
      requests: words(3),
      selfPromotion: words(length),
      closingPlace: words(1),
    };
    const resume = {
      ...plain,
      ...texts,
      format,
      eraYears,
      withClosing: true,
      personal: { ...plain.personal, ...details },
      hiddenFields: [...plain.hiddenFields, ...hidden],
    };
    const formWords = (entry): Record<string, string> =>
      Object.fromEntries(
        specOf(entry.section).fields.flatMap(field =>
          isInFormat(field) ? [] : [[field.name, words(1)]],
        ),
      );
    const added = new Map(common.map(entry => [entry.id, formWords(entry)]));
    const entries = common.map(entry => ({ ...entry, ...(added.get(entry.id) as object) }));
    const printed = visibleResume(resume, entries, 'en').sections.flatMap(
      section => section.entries,
    );
    const spellsHiddenPart = ['region', 'city', 'street'].some(part =>
      plain.hiddenFields.includes(part),
    );
    const shown = RIREKISHO_ONLY.filter(
      field =>
        !hidden.includes(field) &&
        !(field === 'addressReading' && spellsHiddenPart) &&
        !(field === 'contactAddressReading' && hidden.includes('contactAddress')),
    );
    const own = wordsIn([
      shown.map(field => details[field]),
      printed.map(({ id }) => added.get(id)),
      OWN_TEXTS[format]?.map(name => texts[name]),
    ]);
    const reported = reportedWords(resume, entries);
    const named = entries.filter(({ section }) =>
      ['experience', 'education'].includes(kindOf(section)),
    );
    const twice =
      format === 'rirekisho'
        ? wordsIn(named.map(entry => [entry.organisation, entry.title, entry.fieldOfStudy]))
        : [];
    return {
      resume,
      entries,
      once: [...visible, ...own].filter(word => !reported.has(word)).sort(),
      twice: new Set(twice),
    };
  });

/** The generated words of a text, sorted, without the repeats of those in `twice`. */
export function countedWords(text: string, twice: Set<string>): string[] {
  return (text.match(WORD) ?? [])
    .sort()
    .filter((word, index, all) => !twice.has(word) || all[index - 1] !== word);
}
