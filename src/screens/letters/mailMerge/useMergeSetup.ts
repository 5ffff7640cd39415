import { useMemo, useState } from 'react';
import { showError } from '../../../components/feedback/notices';
import { keepMergeSetup } from '../../../db/mergeSetups';
import type { Language } from '../../../domain/language';
import type { TemplateField } from '../../../domain/letters/fields';
import { meaningOf } from '../../../domain/letters/fields/knownFields';
import type { Source } from '../../../domain/letters/mailMerge';
import { sourceKey, withSource, type MergeSetup } from '../../../domain/letters/mergeChoices';
import { useDatabase } from '../../../hooks/useDatabase';
import { useKeptMergeSetup } from '../../../redux/queries/templates';
import type { MergeChoices } from './useMergeChoices';

type Subject = { id: string; fields: TemplateField[]; language: Language };

/** A template's mapping and options: as it remembers them, else as they were just chosen for another. */
export function useMergeSetup({ id, fields, language }: Subject, choices: MergeChoices) {
  const database = useDatabase();
  const kept = useKeptMergeSetup(id);
  const [carried] = useState(choices.setup);
  const [edited, setEdited] = useState<MergeSetup>();
  const setup = useMemo<MergeSetup>(
    () =>
      edited ?? {
        ...carried,
        ...kept.data,
        // Rows that were just filtered out must not come back with another template.
        filterBy: carried.filterBy ?? kept.data?.filterBy,
        sources: [...carried.sources, ...(kept.data?.sources ?? [])],
      },
    [edited, carried, kept.data],
  );
  const sources = useMemo(() => new Map(setup.sources), [setup.sources]);

  function remember(next = setup) {
    const chosen = new Map(next.sources);
    const own = fields.flatMap((field): MergeSetup['sources'] => {
      const source = chosen.get(sourceKey(field));
      // The next letters are of another day.
      const isDate = source && 'text' in source && meaningOf(field, language) === 'date';
      return source === undefined || isDate ? [] : [[sourceKey(field), source]];
    });
    database
      .write(transaction => keepMergeSetup(transaction, id, { ...next, sources: own }))
      .catch((error: unknown) => showError(error));
  }

  function change(patch: Partial<MergeSetup>) {
    const next = { ...setup, ...patch };
    setEdited(next);
    choices.change({ setup: next });
    remember(next);
  }

  return {
    ...setup,
    sources,
    ready: !!(kept.data || kept.error),
    remember,
    change,
    setSource: (field: TemplateField, source: Source | null, headers: string[]) =>
      change({ sources: [...withSource(sources, field, source, headers)] }),
  };
}
