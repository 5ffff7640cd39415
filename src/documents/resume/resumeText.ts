import { LISTS, plainText, type RichNode } from '../../domain/richText/richText';
import { tidyRichText } from '../../domain/richText/tidyRichText';
import { numeral } from '../listNumerals';
import type { Outline } from './outline';
import { pieceText, type Piece } from './pieces';
import type { OutlineItem } from './sectionOutline';
import { bracketed, WORDING, type Wording } from './wording';

const line = (pieces: Piece[]) => pieces.map(pieceText).join(' · ');
const lines = (texts: string[], separator = '\n') => texts.filter(Boolean).join(separator);

export function proseText(node: RichNode): string {
  const children = node.content ?? [];
  if (node.type === 'doc' || node.type === 'listItem') return lines(children.map(proseText));
  if (!LISTS.has(node.type)) return plainText(node).trim();
  const start = Number(node.attrs?.start ?? 1);
  return lines(
    children.map((item, index) => {
      const text = proseText(item).replace(/\n/g, '\n  ');
      return (
        text &&
        `${node.type === 'bulletList' ? '•' : `${numeral(start + index, node.attrs?.type)}.`} ${text}`
      );
    }),
  );
}

const prose = (doc: RichNode | undefined) => proseText(tidyRichText(doc));

function itemText(item: OutlineItem, words: Wording): string {
  switch (item.shape) {
    case 'text':
      return prose(item.text);
    case 'employer':
      return lines([
        line([item.name, ...item.context]),
        lines(
          item.roles.map(role => itemText(role, words)),
          '\n\n',
        ),
      ]);
    case 'post':
      return lines([
        lines([line(item.title), item.dates + item.datesNote], ' — '),
        line(item.context),
        prose(item.description),
        line(item.closing),
      ]);
    case 'listing': {
      const label = item.label && item.label + bracketed(item.note, words) + words.colon;
      const names = item.items.map(({ name, note }) => name + bracketed(note, words));
      return lines([label + lines(names, words.comma), ...item.descriptions.map(prose)]);
    }
  }
}

/** The words of the pages without their look, as hiring software reads them. */
export function resumeText(outline: Outline): string {
  const { nameReading, name, headline, contacts, facts, sections, language } = outline;
  const header = lines([
    outline.title,
    nameReading,
    name,
    headline,
    ...[...contacts, ...facts].map(pieceText),
  ]);
  const bodies = sections.map(({ heading, items }) => {
    const gap = items[0]?.shape === 'listing' ? '\n' : '\n\n';
    return `${heading}\n${lines(
      items.map(item => itemText(item, WORDING[language])),
      gap,
    )}`;
  });
  const closing = outline.closing ? lines([outline.closing.line, outline.closing.name]) : '';
  return lines([header, ...bodies, closing], '\n\n');
}
