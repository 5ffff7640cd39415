import { simulate } from './testing/simulation';

const FIRST = Number(process.env.SEED ?? 1);
const SEEDS = Number(process.env.SYNC_SEEDS ?? 200);

test(
  `three devices end equal and lose no prose, for ${SEEDS} seeds`,
  async () => {
    const failures = [];
    let copies = 0;
    for (let seed = FIRST; seed < FIRST + SEEDS; seed++)
      copies += await simulate(seed).catch(error =>
        failures.push(`Seed ${seed}: ${error.message}`),
      );
    expect(failures).toEqual([]);
    // Runs without conflicts would prove little.
    expect(copies).toBeGreaterThanOrEqual(Math.floor(SEEDS / 10) * 10);
  },
  60_000 + SEEDS * 3000,
);
