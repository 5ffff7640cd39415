/// <reference lib="es2023.array" />
import { prevailing } from '../../utils/collections';
import { detectLanguage } from '../../domain/detectLanguage';
import { hasBrace } from '../../domain/letters/fields/placeholders';
import type { RichNode, RichText } from '../../domain/richText/richText';
import type { Block } from './blocks';
import { carryOver } from './continuation';
import type { ImportedDraft } from './draft';
import { findHeadings } from './headings';
import { vocabularyOf } from './text/hyphens';
import { blocksOf, type Sheet } from './pageLayout';
import { withBracesAsText } from './fields/suggestions';
import { blockNodes } from './tree';

const SMALLEST_BODY = 9;

/** The document that the pages show, as the editor's tree. */
export function rebuild(sheets: readonly Sheet[]): ImportedDraft {
  // Stretches of pages with text; a number is a page without.
  const parts: (Block[] | number)[] = [];
  let bodyBefore: Block[] = [];
  sheets.forEach((sheet, index) => {
    if (sheet.runs.length === 0) {
      bodyBefore = [];
      parts.push(index + 1);
      return;
    }
    const { head, body, foot } = blocksOf(sheet, sheets);
    carryOver(bodyBefore, body);
    if (body.length > 0) bodyBefore = body;
    const last = parts.at(-1);
    if (Array.isArray(last)) last.push(...head, ...body, ...foot);
    else parts.push([...head, ...body, ...foot]);
  });

  const runs = sheets.flatMap(sheet => sheet.runs);
  // Small print can outweigh the body, and would turn all the rest into headings.
  const bodySize = Math.max(
    SMALLEST_BODY,
    prevailing(runs, run => Math.round(run.size * 2) / 2) ?? 0,
  );
  const text = runs.map(run => run.text).join(' ');
  const style = {
    bodySize,
    vocabulary: vocabularyOf(text),
    headings: findHeadings(parts.filter(part => Array.isArray(part)).flat(), bodySize),
  };
  const content = parts.flatMap((part): RichNode[] =>
    Array.isArray(part)
      ? blockNodes(part, style)
      : [{ type: 'notice', attrs: { page: part } }, { type: 'paragraph' }],
  );
  const body: RichText = { type: 'doc', content };
  return {
    body: hasBrace(text) ? withBracesAsText(body) : body,
    language: detectLanguage(text),
    typeface: prevailing(runs, run => run.serif) ? 'serif' : 'sans',
  };
}
