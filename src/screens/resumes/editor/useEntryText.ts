import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useDates } from '../../../hooks/useDates';
import { kindOf } from '../../../domain/records/entry';
import type { Content } from '../../../domain/records/kinds';
import { isOpenEnded } from '../../../domain/resume/period';
import { hasField, isDated } from '../../../domain/resume/sectionTable';
import { plainText } from '../../../domain/richText/richText';
import { clean, truncate } from '../../../domain/text';
import { ENTRY_FORMS } from '../form/entryFields';

type Entry = Content<'entries'>;

/** An entry that is only text is named by this many of its first characters. */
const OPENING_LENGTH = 60;

/** How the editor names an entry and sums it up, in the interface's language. */
export function useEntryText() {
  const { t } = useTranslation();
  const dates = useDates();
  return useMemo(() => {
    function name({ title, organisation, description, conflictOf }: Entry) {
      const own =
        title.trim() ||
        organisation?.trim() ||
        truncate(clean(plainText(description)), OPENING_LENGTH) ||
        t('common.untitled');
      return conflictOf ? t('common.conflictCopy', { name: own }) : own;
    }

    /** The listed fields, then a line for the dates in a section that has them. */
    function details(entry: Entry): string[] {
      const listed = ENTRY_FORMS[kindOf(entry.section)].fields.map(field => {
        const value = entry[field.name];
        if (field.listed && Array.isArray(value))
          return value.filter(item => typeof item === 'string').join(', ');
        if (!field.listed || typeof value === 'object' || !value) return '';
        if (typeof value === 'number') return t('entry.levelOutOf', { level: value });
        const label = field.kind === 'choice' && field.choices.find(c => c.value === value)?.label;
        return label ? t(label) : String(value).trim();
      });
      const end =
        isOpenEnded(entry) && hasField(entry.section, 'current')
          ? t('entry.present')
          : hasField(entry.section, 'endDate') && dates.calendar(entry.endDate ?? '');
      const period = [dates.calendar(entry.startDate ?? ''), end].filter(Boolean).join(' – ');
      const facts = [entry.hidden && t('resume.hidden'), ...listed]
        .filter(text => text && text !== name(entry))
        .join(' · ');
      const count = entry.hiddenBullets?.length;
      const last = [
        isDated(entry.section) ? period : facts,
        count && t('bullets.hidden', { count }),
      ];
      return [...(isDated(entry.section) ? [facts] : []), last.filter(Boolean).join(' · ')];
    }

    return { name, details };
  }, [dates, t]);
}
