import { useMemo, useRef, useSyncExternalStore } from 'react';
import { showError } from '../components/feedback/notices';
import type { Database } from '../db/database';
import { OpenDraft, type DraftState, type Patch } from '../db/openDraft';
import { fieldErrors, type Content, type FieldErrors, type Kind } from '../domain/records/kinds';
import { useDatabase } from './useDatabase';

type AnyDraft = Pick<OpenDraft<Kind>, 'flush' | 'unsaved'>;

const open = new Set<{ database: Database; key: string; draft: AnyDraft }>();

export const hasUnsavedDrafts = () => [...open].some(({ draft }) => draft.unsaved);

/** Saves every open editor now. */
export async function flushDrafts(): Promise<void> {
  await Promise.all([...open].map(({ draft }) => draft.flush()));
}

function draftOf<K extends Kind>(
  database: Database,
  kind: K,
  id: string,
  create?: () => Content<K>,
): OpenDraft<K> {
  const key = `${kind}/${id}`;
  const shared = [...open].find(item => item.database === database && item.key === key);
  if (shared) return shared.draft as OpenDraft<K>;
  const draft = new OpenDraft(database, kind, id, {
    create,
    onError: error => showError(error, 'error.saveFailed'),
    onOpen: () => open.add(item),
    onClose: () => open.delete(item),
  });
  const item = { database, key, draft };
  open.add(item);
  return draft;
}

export type Draft<K extends Kind> = DraftState<K> & {
  errors: FieldErrors;
  update: (patch: Patch<K>) => void;
  updateQuietly: (patch: Patch<K>) => void;
  flush: () => Promise<void>;
  reload: () => Promise<void>;
};

/**
 * A record under edit, saved shortly after each change and on leaving. When it does not exist yet,
 * `create` gives its first value, and nothing is stored until the first change.
 */
export function useDraft<K extends Kind>(kind: K, id: string, create?: () => Content<K>): Draft<K> {
  const database = useDatabase();
  const first = useRef(create);
  first.current = create;
  const draft = useMemo(() => draftOf(database, kind, id, first.current), [database, kind, id]);
  const state = useSyncExternalStore(draft.subscribe, () => draft.state);
  return useMemo(() => {
    let errors: FieldErrors | undefined;
    return {
      ...state,
      // Most readers of a draft show no errors, and need not validate it on each key.
      get errors() {
        return (errors ??= state.value ? fieldErrors(kind, state.value) : {});
      },
      update: draft.update,
      updateQuietly: draft.updateQuietly,
      flush: draft.flush,
      reload: draft.reload,
    };
  }, [draft, kind, state]);
}
