import type { Stamp } from '../records/common';

export interface Author {
  writer: string;
  now: () => number;
}

export type Version = Pick<Stamp, 'updatedAt' | 'writer' | 'seen'>;

/** The stamp of a version that follows `previous`, even on a clock that runs behind. */
export function nextVersion(previous: Version | undefined, { writer, now }: Author): Version {
  const earliest = previous ? Date.parse(previous.updatedAt) + 1 : 0;
  return {
    updatedAt: new Date(Math.max(now(), earliest)).toISOString(),
    writer,
    seen: previous ? { ...previous.seen, [previous.writer]: previous.updatedAt } : {},
  };
}

/** Text that sorts as versions do: by `updatedAt`, then by writer. */
export function rankOf({ updatedAt, writer }: Pick<Version, 'updatedAt' | 'writer'>): string {
  return `${updatedAt} ${writer}`;
}

export function isSameVersion(one: Version, other: Version): boolean {
  return one.updatedAt === other.updatedAt && one.writer === other.writer;
}

export function hasSeen(version: Version, other: Version): boolean {
  const latest = version.seen[other.writer];
  // Versions from files without a writer form no line, so only the very same one counts as seen.
  return other.writer
    ? latest !== undefined && latest >= other.updatedAt
    : latest === other.updatedAt;
}
