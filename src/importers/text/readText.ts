import { withoutColourCodes } from '../../domain/text';
import { UserError } from '../../domain/userError';
import { MAX_PAGES } from '../pdf/refusals';
import type { SourceDocument, SourceParagraph, SourceRun } from '../source';

/** In points, as for type of a usual size. */
const [BODY_SIZE, EMPTY_LINE] = [11, 12];
/** A full page of small type. */
const CHARACTERS_A_PAGE = 6000;

// eslint-disable-next-line no-control-regex
const UNPRINTABLE = /[\0-\x08\x0e-\x1f\x7f\u00ad\u200b\ufeff]/g;
const LINE_END = /\r\n|[\n\r\v\f\u2028\u2029]/;
const CODE_FENCE = /^```\w*$/;
const MARKDOWN_HEADING = /^(#{1,4}) +(\S.*)/;
const MARKDOWN_INLINE = /\*\*(\S[^*]*)\*\*|\[([^[\]]+)\]\(((?:https?|mailto):[^\s()]+)\)/g;

/** Refuses text that cannot fit the page limit, for sources that do not know their pages. */
export function checkLength(characters: number, knownPages = 1): void {
  const pages = Math.max(knownPages, Math.ceil(characters / CHARACTERS_A_PAGE));
  if (pages > MAX_PAGES) throw new UserError('error.textTooLong', { pages, limit: MAX_PAGES });
}

/** Text from notes and chat programs has Markdown's bold and links. */
function runsOf(line: string): SourceRun[] {
  const runs: SourceRun[] = [];
  let read = 0;
  for (const match of line.matchAll(MARKDOWN_INLINE)) {
    const [whole, bold, text = '', href] = match;
    runs.push({ text: line.slice(read, match.index) });
    runs.push(bold ? { text: bold, bold: true } : { text, href });
    read = match.index + whole.length;
  }
  return [...runs, { text: line.slice(read) }].filter(run => run.text);
}

function paragraphOf(line: string): SourceParagraph {
  const [, marks, heading] = MARKDOWN_HEADING.exec(line) ?? [];
  return {
    kind: 'paragraph',
    lines: [runsOf(heading ?? line)],
    align: 'left',
    ...(marks && { headingLevel: marks.length }),
  };
}

/** Pasted text, as one paragraph for each line. Typed bullets, tabs and indents stay in the text. */
export function readText(text: string): SourceDocument {
  checkLength(text.length);
  const blocks: SourceParagraph[] = [];
  let spaceAbove = 0;
  const tidy = withoutColourCodes(text)
    .replace(UNPRINTABLE, '')
    .replace(/\u00a0/g, ' ');
  for (const line of tidy.normalize('NFC').split(LINE_END)) {
    if (line.trim() === '' || CODE_FENCE.test(line)) {
      if (blocks.length > 0) spaceAbove += EMPTY_LINE;
      continue;
    }
    blocks.push({ ...paragraphOf(line.trimEnd()), ...(spaceAbove > 0 && { spaceAbove }) });
    spaceAbove = 0;
  }
  return { blocks, asides: [], pages: [], bodySize: BODY_SIZE, serif: false };
}
