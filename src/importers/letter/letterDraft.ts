import { detectLanguage } from '../../domain/detectLanguage';
import type { Language } from '../../domain/language';
import { withFieldNodes } from '../../domain/letters/fields/placeholders';
import type { FoundFooter, ImportReview, LeftOut } from '../../domain/letters/importReview';
import { plainText, type RichText } from '../../domain/richText/richText';
import type { Aside, Position, SourceDocument } from '../source';
import { brokenWordsIn } from './brokenWords';
import { footerColumns, footInBody } from './letterhead';
import { namesIn } from './suggestions';
import { blockNodes, inOneColumn } from './tree';

export interface ImportedDraft {
  body: RichText;
  language?: Language;
  typeface: 'sans' | 'serif';
  importReview: ImportReview;
}

/** The pages whose scanned-page notice is still in the draft. */
export const pagesWithoutText = (body: RichText) =>
  (body.content ?? []).flatMap(node => (node.type === 'notice' ? [Number(node.attrs?.page)] : []));

/** Negative where `a` is on an earlier page than `b`, or above it. */
const compare = (a?: Position, b?: Position) => (a && b ? a.page - b.page || a.top - b.top : 0);

const runningFoot = ({ asides }: SourceDocument) =>
  asides
    .filter(({ reason, position }) => reason === 'foot' && position?.page === 1)
    .flatMap(aside => aside.blocks);

/** A document as a template, with a list of what the template leaves out or spells by a guess. */
export function letterDraft(source: SourceDocument, footer = runningFoot(source)): ImportedDraft {
  const { blocks, asides, bodySize, serif } = source;
  const placed = inOneColumn(blocks).flatMap(block =>
    blockNodes([block], bodySize).map(node => ({ node, position: block.position })),
  );
  const body = withFieldNodes<RichText>({ type: 'doc', content: placed.map(({ node }) => node) });
  const leftOut = (aside: Aside): LeftOut => ({
    reason: aside.reason,
    page: aside.position?.page ?? 1,
    text: withFieldNodes<RichText>({ type: 'doc', content: blockNodes(aside.blocks, bodySize) }),
    at:
      aside.reason === 'head' && !aside.position
        ? 0
        : placed.map(({ position }) => compare(position, aside.position) <= 0).lastIndexOf(true) +
          1,
  });
  function foundFooter(): FoundFooter | undefined {
    const running = footerColumns(footer);
    if (running) return { columns: running };
    const foot = footInBody(blocks, source);
    const columns = footerColumns(foot);
    const inBody = leftOut({ reason: 'foot', position: foot[0]?.position, blocks: foot });
    return columns && { columns, inBody: { ...inBody, restored: true } };
  }
  return {
    body,
    language: detectLanguage(plainText(body)),
    typeface: serif ? 'serif' : 'sans',
    importReview: {
      leftOut: [...asides].sort((a, b) => compare(a.position, b.position)).map(leftOut),
      brokenWords: brokenWordsIn(blocks),
      names: namesIn(body),
      footer: foundFooter(),
    },
  };
}
