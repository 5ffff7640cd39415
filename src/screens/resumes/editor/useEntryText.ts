import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useDates } from '../../../hooks/useDates';
import { isOpenEnded } from '../../../documents/resume/dates';
import type { Content } from '../../../domain/records/kinds';
import { ENTRY_FIELDS, isDated } from '../form/entryFields';

type Entry = Content<'entries'>;

/** How the editor names an entry and sums it up, in the interface's language. */
export function useEntryText() {
  const { t } = useTranslation();
  const dates = useDates();
  return useMemo(() => {
    function name({ title, organisation, conflictOf }: Entry) {
      const own = title.trim() || organisation?.trim() || t('common.untitled');
      return conflictOf ? t('common.conflictCopy', { name: own }) : own;
    }

    /** The listed fields, then a line for the dates in a section that has them. */
    function details(entry: Entry): string[] {
      const listed = ENTRY_FIELDS[entry.section].map(field => {
        const value = entry[field.name];
        if (!field.listed || typeof value === 'object' || !value) return '';
        if (typeof value === 'number') return t('entry.levelOutOf', { level: value });
        const label = field.kind === 'choice' && field.choices.find(c => c.value === value)?.label;
        return label ? t(label) : String(value).trim();
      });
      const end = isOpenEnded(entry) ? t('entry.present') : dates.calendar(entry.endDate ?? '');
      const period = [dates.calendar(entry.startDate ?? ''), end].filter(Boolean).join(' – ');
      const facts = [entry.hidden && t('resume.hidden'), ...listed]
        .filter(text => text && text !== name(entry))
        .join(' · ');
      return isDated(entry.section) ? [facts, period] : [facts];
    }

    return { name, details };
  }, [dates, t]);
}
