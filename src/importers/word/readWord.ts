import { uniq, uniqBy } from 'es-toolkit/array';
import { fileKind } from '../../domain/fileKind';
import { UserError } from '../../domain/userError';
import { prevailing } from '../../utils/collections';
import { openArchive, type Archive } from '../archive';
import { refuseForeignArchive, refuseForeignFile } from '../foreignFiles';
import {
  paragraphsIn,
  textOfRuns,
  type Aside,
  type SourceBlock,
  type SourceDocument,
} from '../source';
import { checkLength } from '../text/readText';
import { isSerif } from '../typefaces';
import { readBlocks } from './blocks';
import { Fields } from './fields';
import { readNumbering } from './numbering';
import { readPart, relatedPart, type Part } from './parts';
import type { Story, WordPicture } from './story';
import { readStyles } from './styles';
import { child, descendants, points, type Element } from './xml';

export interface WordFile {
  source: SourceDocument;
  /** `archive.read(path)` unpacks one. */
  pictures: WordPicture[];
  /** Those of the headers and of the first paragraphs. */
  headPictures: WordPicture[];
  /** The first footer that has text; it is among the asides too. */
  footer: SourceBlock[];
  /** Whether mail merge rules chose some of the text. */
  hasRules: boolean;
  archive: Archive;
}

/** In points. */
const USUAL = { size: 11, width: 595, height: 842 };

/** A letterhead in the body is within so many paragraphs or tables. */
const OPENING_BLOCKS = 3;

export const isWordArchive = ({ names }: Archive) =>
  names.some(name => /^word\/document\w*\.xml$/.test(name));

const runsIn = (blocks: SourceBlock[]) => paragraphsIn(blocks).flatMap(({ lines }) => lines.flat());

function openDocument(bytes: Uint8Array) {
  if (bytes.length === 0) throw new UserError('error.fileEmpty');
  refuseForeignFile(bytes);
  if (fileKind(bytes) !== 'zip') throw new UserError('error.notWord');
  const archive = openArchive(bytes);
  refuseForeignArchive(archive);
  if (!isWordArchive(archive)) throw new UserError('error.notWord');
  const main = relatedPart(archive, readPart(archive, ''), 'officeDocument');
  const body = child(main?.root, 'body');
  if (!main || !body) throw new UserError('error.archiveDamaged');
  // Some websites wrap a web page in a Word file, and leave it to Word to convert.
  if (child(body, 'altChunk')) throw new UserError('error.wordWrapsPage');
  return { archive, main, body };
}

/** Word notes where pages ended when it saved the file; other programs leave only the writer's breaks. */
const pageCount = (body: Element) =>
  1 +
  Math.max(
    descendants(body, 'p').filter(p => descendants(p, 'lastRenderedPageBreak').length).length,
    descendants(body, 'br').filter(({ attrs }) => attrs.type === 'page').length,
  );

/** A .docx file as neutral blocks. Merge fields read `{{name}}`, and tracked changes count as accepted. */
export function readWord(bytes: Uint8Array): WordFile {
  const { archive, main, body } = openDocument(bytes);
  const found: Story['found'] = { pictures: [], hidden: [], fonts: [] };
  const styles = readStyles(relatedPart(archive, main, 'styles')?.root);
  const markerOf = readNumbering(relatedPart(archive, main, 'numbering')?.root);
  const read = (part: Part | undefined, root = part?.root) =>
    part ? readBlocks(root, { part, styles, markerOf, found, fields: new Fields() }) : [];
  const margins = (name: string) =>
    uniq(descendants(body, name).flatMap(({ attrs }) => main.relations.get(attrs.id) ?? [])).map(
      ({ target }) => read(readPart(archive, target)),
    );

  const blocks = read(main, body);
  const runs = runsIn(blocks);
  const pages = pageCount(body);
  checkLength(textOfRuns(runs).length, pages);
  const notes = ['footnotes', 'endnotes'].map(type => read(relatedPart(archive, main, type)));
  const opening = descendants(body, 'p', 'tbl')
    .slice(0, OPENING_BLOCKS)
    .flatMap(block => descendants(block, 'blip', 'imagedata'))
    .map(({ attrs }) => main.relations.get(attrs.embed ?? attrs.id)?.target);
  const beforeHeaders = found.pictures.length;
  const headers = margins('headerReference');
  const headPictures = found.pictures.filter(
    ({ path }, at) => at >= beforeHeaders || opening.includes(path),
  );
  const footers = margins('footerReference');
  const asides: Aside[] = [
    ...headers.map(part => ({ reason: 'head' as const, blocks: part })),
    ...[...footers, ...notes].map(part => ({
      reason: 'foot' as const,
      blocks: part,
    })),
    ...found.hidden.map((line): Aside => ({
      reason: 'hidden',
      blocks: [{ kind: 'paragraph', lines: [line], align: 'left' }],
    })),
  ];
  const textOf = (aside: Aside) => textOfRuns(runsIn(aside.blocks));
  const paper = child(body, 'sectPr', 'pgSz')?.attrs;
  const size = { width: points(paper?.w) || USUAL.width, height: points(paper?.h) || USUAL.height };
  const source: SourceDocument = {
    blocks,
    asides: uniqBy(asides.filter(textOf), textOf),
    pages: Array.from({ length: pages }, () => size),
    bodySize: prevailing(runs, run => run.size) ?? USUAL.size,
    serif: isSerif(prevailing(found.fonts, ({ font }) => font) ?? ''),
  };
  if (runs.length === 0 && source.asides.length === 0) throw new UserError('error.wordNoText');
  const footer = footers.find(part => textOfRuns(runsIn(part)).trim()) ?? [];
  const hasRules = descendants(body, 'instrText', 'fldSimple').some(({ text, attrs }) =>
    /^\s*IF\b/.test(attrs.instr ?? text),
  );
  return { source, pictures: found.pictures, headPictures, footer, hasRules, archive };
}
