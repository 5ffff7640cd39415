const DAY = 24 * 60 * 60_000;

/** A longer gap between two looks at the clock may be a jump. */
const USUAL_GAP = 2 * DAY;
const IMPLAUSIBLE_GAP = 366 * DAY;

/** What the app has seen of the device's clock, for rules that must not act early. */
export interface ClockLog {
  /** The clock's last reading. */
  seen: number;
  /** A time that has surely come. */
  believed: number;
  /** Times from before this cannot be compared with the clock's, so a waiting period starts here at the earliest. */
  steadySince: number;
  /** Where a jump ended that the clock has not run on from for a day yet. */
  doubted?: number;
}

export function withReading(log: ClockLog | undefined, now: number): ClockLog {
  if (!log || Math.abs(now - log.seen) > IMPLAUSIBLE_GAP)
    return { seen: now, believed: now, steadySince: now };
  const { seen, believed, steadySince, doubted } = log;
  // Either reading may be the wrong one. The later counts, so that setting the clock right again gains nothing.
  if (now < seen - DAY)
    return { seen: now, believed: now, steadySince: Math.max(steadySince, seen) };
  if (now - seen > USUAL_GAP) return { seen: now, believed: seen, steadySince, doubted: now };
  if (doubted !== undefined && now - doubted < DAY)
    return { seen: now, believed, steadySince, doubted };
  return { seen: now, believed: now, steadySince };
}

/** The two clocks at the last sync. */
export interface ServerTime {
  server: number;
  device: number;
}

/** After a recent sync, a time has come exactly when the server's clock has reached it too. */
export function witnessed(log: ClockLog, sync: ServerTime | undefined): ClockLog {
  if (!sync || Math.abs(log.seen - sync.device) > DAY) return log;
  // One of the clocks is plainly wrong, and waiting for it could take years.
  if (Math.abs(sync.server - sync.device) > IMPLAUSIBLE_GAP) return log;
  return { ...log, believed: Math.min(log.seen, sync.server) };
}

/** The latest time that surely lies `duration` back; long ago while that cannot be known. */
export function surelyBefore({ believed, steadySince }: ClockLog, duration: number): number {
  return believed - duration >= steadySince ? believed - duration : 0;
}
