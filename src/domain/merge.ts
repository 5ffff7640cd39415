import { dequal } from 'dequal';
import { v5 } from 'uuid';
import type { Conflict, Stamp } from './records/common';
import type { Kind, Records, Tagged } from './records/kinds';
import { isBlank, richTextOf, type RichText } from './richText';
import { hasSeen } from './stamp';

const COPY_NAMESPACE = '7c0f6f0e-3d55-4b0a-9d0b-6a1f1f3c52e4';

export interface Merged<K extends Kind> {
  winner: Records[K];
  /** The loser's prose as records of their own. Merge each like any other incoming record. */
  copies: Tagged[];
}

function copyStamp(loser: Stamp, field: Conflict['field']) {
  const { id, updatedAt, writer } = loser;
  const copyId = v5([id, field, updatedAt, writer].join('|'), COPY_NAMESPACE);
  return { id: copyId, updatedAt, writer, deleted: false, seen: {}, conflictOf: { id, field } };
}

function isLost(
  text: RichText | undefined,
  kept: RichText | undefined,
  winner: Stamp,
): text is RichText {
  return !isBlank(text) && (winner.deleted || !dequal(text, kept));
}

function asLetter(loser: Stamp, field: Conflict['field'], title: string, body: RichText): Tagged {
  return { kind: 'letters', record: { ...copyStamp(loser, field), title, body, language: 'en' } };
}

const COPIES: { [K in Kind]: (loser: Records[K], winner: Records[K]) => Tagged[] } = {
  resumes: (loser, winner) =>
    isLost(loser.personal.summary, winner.personal.summary, winner)
      ? [asLetter(loser, 'summary', loser.title, loser.personal.summary)]
      : [],
  entries: (loser, winner) =>
    isLost(loser.description, winner.description, winner)
      ? [
          {
            kind: 'entries',
            record: { ...loser, ...copyStamp(loser, 'description'), hidden: true },
          },
        ]
      : [],
  applications: (loser, winner) =>
    (['jobDescription', 'notes'] as const)
      .filter(field => isLost(richTextOf(loser[field]), richTextOf(winner[field]), winner))
      .map(field =>
        asLetter(loser, field, `${loser.company} – ${loser.role}`, richTextOf(loser[field])),
      ),
  statusEvents: () => [],
  letters: (loser, winner) =>
    isLost(loser.body, winner.body, winner)
      ? [{ kind: 'letters', record: { ...loser, ...copyStamp(loser, 'body') } }]
      : [],
  templates: (loser, winner) => {
    const { defaultSince: _defaultSince, ...rest } = loser;
    return isLost(loser.body, winner.body, winner)
      ? [{ kind: 'templates', record: { ...rest, ...copyStamp(loser, 'body') } }]
      : [];
  },
};

/** Decides between two versions of one record, for the server, the client, an open editor and backup Merge. */
export function merge<K extends Kind>(
  kind: K,
  stored: Records[K] | undefined,
  incoming: Records[K],
): Merged<K> {
  if (!stored) return { winner: incoming, copies: [] };
  const incomingWins =
    incoming.updatedAt === stored.updatedAt
      ? incoming.writer > stored.writer
      : incoming.updatedAt > stored.updatedAt;
  const winner: Records[K] = incomingWins ? incoming : stored;
  const loser: Records[K] = incomingWins ? stored : incoming;
  const sameVersion = winner.updatedAt === loser.updatedAt && winner.writer === loser.writer;
  const settled = sameVersion || loser.deleted || hasSeen(winner, loser);
  return { winner, copies: settled ? [] : COPIES[kind](loser, winner) };
}
