import { testDatabase } from '../../testing/testDatabase';
import { authorized } from '../authorized';
import { emptyReport, syncPass } from '../syncPass';
import { CONTENT, visibleRecords } from './contents';

/** A device that is signed in to the stand-in as ada. */
export async function signedInDevice(server, options = {}) {
  const database = await testDatabase(options);
  const tokens = await server.signIn({ email: 'ada', password: 'password' });
  const send = authorized(server, tokens, async () => {});
  return {
    database,
    send,
    save: (kind, ...args) => database.write(change => change.save(kind, CONTENT[kind](...args))),
    remove: (kind, id) => database.write(change => change.remove(kind, id)),
    visible: () => visibleRecords(database),
    async sync(through = send, memory?) {
      const report = emptyReport();
      await syncPass(database, through, memory, report);
      return report;
    },
  };
}
