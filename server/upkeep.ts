import { setTimeout } from 'node:timers/promises';
import { logFailure } from './log';
import { purge } from './purge';
import { scrub } from './scrub';
import type { Db } from './tables';

const HOUR_MS = 60 * 60_000;
const DAY_MS = 24 * HOUR_MS;

/**
 * Adds the time since the last count to the server's age, but at most `surelyPassed`, so that a clock
 * that jumps ages nothing. Processes that share a database do not count the same time twice.
 */
async function countAge(db: Db, now: number, surelyPassed: number) {
  return db.transaction().execute(async tx => {
    const before = await tx
      .updateTable('upkeep')
      .set(eb => ({ age: eb.ref('age') }))
      .returning(['age', 'counted_at', 'scrubbed_at'])
      .executeTakeFirstOrThrow();
    const age = before.age + Math.max(0, Math.min(now - before.counted_at, surelyPassed));
    await tx.updateTable('upkeep').set({ age, counted_at: now }).execute();
    return { age, scrubbedAt: before.scrubbed_at };
  });
}

/** One round. Requests wait while the files are rewritten, so that happens once a day at most. */
export async function upkeep(
  db: Db,
  now: number,
  surelyPassed: number,
  signal?: AbortSignal,
): Promise<void> {
  const { age, scrubbedAt } = await countAge(db, now, surelyPassed);
  await purge(db, age, signal);
  if (signal?.aborted || (scrubbedAt !== null && age - scrubbedAt < DAY_MS)) return;
  if (await scrub(db)) await db.updateTable('upkeep').set({ scrubbed_at: age }).execute();
}

/** Runs a round now and every hour. Gives the way to stop. */
export function startUpkeep(db: Db): () => Promise<void> {
  const stopper = new AbortController();
  const { signal } = stopper;
  async function run() {
    // How long the server was stopped cannot be told from a wrong clock. A day is believed, for one that rests at night.
    let surelyPassed = DAY_MS;
    while (!signal.aborted) {
      const start = performance.now();
      await upkeep(db, Date.now(), surelyPassed, signal).catch((error: unknown) =>
        logFailure('Upkeep', error),
      );
      await setTimeout(HOUR_MS, undefined, { signal }).catch(() => undefined);
      surelyPassed = performance.now() - start;
    }
  }
  const running = run();
  return () => {
    stopper.abort();
    return running;
  };
}
