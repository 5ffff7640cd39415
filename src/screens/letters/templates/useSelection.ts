import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { listTemplates, type TemplateFilter } from '../../../db/repositories/templates';
import { useAction } from '../../../hooks/useAction';

/** The templates that are ticked; `selected` is undefined while the manager is not selecting. */
export function useSelection() {
  const run = useAction();
  const [selected, setSelected] = useState<ReadonlySet<string>>();
  const end = () => setSelected(undefined);
  // Back leaves the selection, not the screen.
  usePreventRemove(!!selected, end);
  return {
    selected,
    end,
    begin: () => setSelected(new Set()),
    toggle: (id: string) =>
      setSelected(before => {
        const next = new Set(before);
        if (!next.delete(id)) next.add(id);
        return next;
      }),
    /** Also those that are not scrolled to yet. */
    addAll: (filter: TemplateFilter) =>
      run(async database => {
        const all = await listTemplates(database, { ...filter, limit: undefined });
        setSelected(before => before && new Set([...before, ...all.map(({ id }) => id)]));
      }),
  };
}
