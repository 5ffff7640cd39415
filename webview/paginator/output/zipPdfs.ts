import { PDFDocument } from '@cantoo/pdf-lib';
import { toBase64 } from '@exodus/bytes/base64.js';
import { Zip, ZipPassThrough } from 'fflate';
import type { ZipPiece } from '../../../src/bridge/contracts/paginatorContract';
import { addPages, loadPiece, savedPdf } from './joinPdf';

function newArchive(job: number) {
  const chunks: Uint8Array[] = [];
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    chunks.push(chunk);
  });
  /** `open` is a letter whose last page is still to come. */
  return { job, zip, chunks, done: 0, open: undefined as PDFDocument | undefined };
}

let current: ReturnType<typeof newArchive> | undefined;

function drained(chunks: Uint8Array[]): Uint8Array {
  const bytes = new Uint8Array(chunks.reduce((sum, { length }) => sum + length, 0));
  let at = 0;
  for (const chunk of chunks.splice(0)) {
    bytes.set(chunk, at);
    at += chunk.length;
  }
  return bytes;
}

/** Cuts a converter's file into its parts, which is much quicker than converting each. */
export async function zipPdfs({ job, base64, pages, names, language }: ZipPiece): Promise<string> {
  if (current && job < current.job) throw new Error('A newer export has started');
  if (current?.job !== job) current = newArchive(job);
  const archive = current;
  const source = await loadPiece(base64);
  let indices: number[] = [];
  for (const [index, { endsPart }] of pages.entries()) {
    indices.push(index);
    if (!endsPart && index < pages.length - 1) continue;
    const pdf = (archive.open ??= await PDFDocument.create({ updateMetadata: false }));
    await addPages(pdf, source, indices, pages);
    indices = [];
    if (!endsPart) continue;
    archive.open = undefined;
    const name = names[archive.done++] ?? '';
    // A PDF's content is packed already.
    const file = new ZipPassThrough(name);
    archive.zip.add(file);
    file.push(await savedPdf(pdf, name.replace(/\.pdf$/, ''), language), true);
  }
  if (archive.done === names.length) archive.zip.end();
  return toBase64(drained(archive.chunks));
}
