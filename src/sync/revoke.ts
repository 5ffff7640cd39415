import type { Backend } from '../api/backend';
import { clearSecret, readSecret, writeSecret } from '../services/storage/keystore';
import { mayPass } from './failures';
import type { Credentials } from './tokenStore';

type Session = Pick<Credentials, 'serverUrl' | 'refreshToken'>;
/** `until` is when its token runs out by itself. */
type Ended = Session & { until: number };
type Connect = (serverUrl: string) => Backend;

const TOKEN_MS = 90 * 24 * 60 * 60_000;
const RETRY_MS = [5000, 30_000, 2 * 60_000, 10 * 60_000, 60 * 60_000];

let turn: Promise<unknown> = Promise.resolve();

/** Changes the list of the sessions that wait to be revoked, and gives it. Changes take turns. */
function updateWaiting(update: (list: Ended[]) => Ended[]): Promise<Ended[]> {
  const updated = turn.then(async () => {
    const stored = await readSecret('endedSessions');
    const list = update(JSON.parse(stored ?? '[]') as Ended[]);
    if (list.length > 0) await writeSecret('endedSessions', JSON.stringify(list));
    else if (stored) await clearSecret('endedSessions');
    return list;
  });
  // A keystore that fails must not keep the server from being told.
  return (turn = updated.catch(() => []));
}

async function tell(connect: Connect, session: Session, attempt = 0): Promise<void> {
  const { serverUrl, refreshToken } = session;
  try {
    await connect(serverUrl).signOut({ refreshToken });
  } catch (error) {
    if (mayPass(error)) {
      const wait = RETRY_MS[attempt];
      if (wait !== undefined) setTimeout(() => void tell(connect, session, attempt + 1), wait);
      return;
    }
  }
  await updateWaiting(list => list.filter(each => each.refreshToken !== refreshToken));
}

/** Ends a session on the server, and tries again for about an hour while it cannot be reached. Never rejects. */
export async function revoke(connect: Connect, session: Session): Promise<void> {
  const { serverUrl, refreshToken } = session;
  await updateWaiting(list => [...list, { serverUrl, refreshToken, until: Date.now() + TOKEN_MS }]);
  await tell(connect, session);
}

/** The same for the sessions that an earlier `revoke` could not end. */
export async function revokeWaiting(connect: Connect): Promise<void> {
  const waiting = await updateWaiting(list => list.filter(({ until }) => until > Date.now()));
  await Promise.all(waiting.map(session => tell(connect, session)));
}
