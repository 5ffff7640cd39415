import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import { Mutex } from 'es-toolkit/promise';
import { drawThumbnail } from '../../../bridge/thumbnailPage';
import type { Database } from '../../../db/database';
import { keepThumbnail, readThumbnail, type StoredThumbnail } from '../../../db/thumbnails';
import type { PrintDocument } from '../../../documents/printDocument';
import type { Language } from '../../../domain/language';

export interface ThumbnailSource {
  name: string;
  /** Changes whenever the document may have. */
  version: string;
  /** Gives nothing if its record has gone. */
  document: (database: Database) => PrintDocument | undefined | Promise<PrintDocument | undefined>;
}

/** More than a page has lines. */
const BLOCKS_ON_A_PAGE = 100;

const turn = new Mutex();

const openingOf = (document: PrintDocument): PrintDocument => ({
  ...document,
  title: '',
  parts: document.parts.slice(0, 1).map(({ blocks, firstPageArt }) => ({
    blocks: blocks.slice(0, BLOCKS_ON_A_PAGE),
    firstPageArt,
  })),
});

/** Brings a cached thumbnail up to date, after those asked for earlier. Does nothing if `signal` was aborted meanwhile. */
export async function refreshThumbnail(
  database: Database,
  { name, version, document: read }: ThumbnailSource,
  interfaceLanguage: Language,
  signal: AbortSignal,
): Promise<StoredThumbnail | undefined> {
  await turn.acquire();
  try {
    const document = signal.aborted ? undefined : await read(database);
    if (!document) return undefined;
    const request = { document: openingOf(document), interfaceLanguage };
    const digest = bytesToHex(sha256(utf8ToBytes(JSON.stringify(request))));
    const cached = await readThumbnail(database.sql, name);
    const uri = cached?.digest === digest ? cached.uri : await drawThumbnail(request);
    const drawnAt = new Date(database.author.now()).toISOString();
    const thumbnail = { name, version, digest, drawnAt, paper: document.paper, uri };
    if (!database.readOnly) await database.write(change => keepThumbnail(change, thumbnail));
    return thumbnail;
  } finally {
    turn.release();
  }
}
