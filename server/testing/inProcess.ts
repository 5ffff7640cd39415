import { httpBackend } from '../../src/api/httpBackend';
import { createApp } from '../app';
import { readConfig } from '../config';
import { openDatabase } from '../database';

/** A server in this process, with a clock that tests can move. */
export async function serveHere(settings) {
  const config = readConfig(settings);
  const db = await openDatabase(config);
  const clock = { ahead: 0 };
  const app = await createApp(db, config, () => Date.now() + clock.ahead);
  const url = await app.listen({ host: '127.0.0.1', port: 0 });
  return {
    db,
    app,
    url,
    clock,
    backend: httpBackend(url),
    stop: () => app.close().then(() => db.destroy()),
  };
}
