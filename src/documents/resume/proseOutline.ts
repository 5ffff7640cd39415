import type { Language } from '../../domain/language';
import { safeHref } from '../../domain/links';
import type { Content } from '../../domain/records/kinds';
import { isBlank, type RichNode, type RichText } from '../../domain/richText/richText';
import { clean, joined } from '../../domain/text';
import { memoized } from '../../utils/memoized';
import { piecesAt, REMARKS } from './fieldPieces';
import { linkPiece, pieceText } from './pieces';
import { WORDING } from './wording';

type Entry = Content<'entries'>;

/** An entry as running text: "Title: remark", then its description. A title is bold when more follows. */
export const paragraphsOf = memoized((entry: Entry, language: Language): RichText => {
  const { colon, comma } = WORDING[language];
  const href = safeHref(entry.url);
  const title = clean(entry.title) || (href ? (linkPiece(entry.url)[0]?.text ?? '') : '');
  const remarks = piecesAt(REMARKS, entry, language, true).map(pieceText);
  const remark = joined([...remarks, href ? '' : entry.url], comma);
  const description = isBlank(entry.description) ? [] : (entry.description?.content ?? []);
  const marks = [
    ...(href ? [{ type: 'link', attrs: { href } }] : []),
    ...(remark || description.length > 0 ? [{ type: 'bold' }] : []),
  ];
  const line: RichNode[] = [
    { type: 'text', text: title, marks },
    { type: 'text', text: title && remark ? colon + remark : remark },
  ].filter(({ text }) => text);
  return {
    type: 'doc',
    content: [...(line.length > 0 ? [{ type: 'paragraph', content: line }] : []), ...description],
  };
});

export function bulletsOf(entries: readonly Entry[], language: Language): RichText {
  const items = entries.map(entry => ({ ...paragraphsOf(entry, language), type: 'listItem' }));
  return { type: 'doc', content: [{ type: 'bulletList', content: items }] };
}
