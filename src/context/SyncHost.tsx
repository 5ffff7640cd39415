import { useEffect } from 'react';
import { showError } from '../components/feedback/notices';
import { databaseNamed } from '../redux/databases';
import { useSetting } from '../redux/settings';
import { useDatabase } from '../hooks/useDatabase';

const TIDY_AFTER_MS = 10_000;
const TIDY_EVERY_MS = 24 * 60 * 60_000;

/** Runs sync while the user is signed in. Its code is loaded only then, so it costs other users nothing. */
export function SyncHost() {
  const database = useDatabase();
  const name = useSetting('databaseName');
  const userId = useSetting('userId');

  useEffect(() => {
    if (!userId) return;
    const session = import('../account/syncSession');
    session.then(({ syncWith }) => syncWith(database)).catch(showError);
    return () => void session.then(({ syncWith }) => syncWith(undefined)).catch(() => undefined);
  }, [database, userId]);

  useEffect(() => {
    function tidyLater() {
      // What fails now is done next time, and the user could do nothing about it.
      import('../sync/tidy').then(({ tidy }) => tidy(databaseNamed, name)).catch(() => undefined);
      timer = setTimeout(tidyLater, TIDY_EVERY_MS);
    }
    let timer = setTimeout(tidyLater, TIDY_AFTER_MS);
    return () => clearTimeout(timer);
  }, [name]);

  return null;
}
