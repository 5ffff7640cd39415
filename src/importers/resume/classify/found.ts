import type { NewEntry } from '../../../domain/resume/content';
import type { RichText } from '../../../domain/richText/richText';
import { blockNodes } from '../../letter/tree';
import type { SourceBlock, SourceList } from '../../source';
import type { Leftover, Remark } from '../importedResume';
import type { Line, Phrase } from './lines/phrase';

/** An entry, with what the review says about it. */
export interface Found {
  entry: NewEntry;
  remarks: Omit<Remark, 'entries'>[];
  leftovers: Pick<Leftover, 'reason' | 'text'>[];
}

export const found = (section: NewEntry['section'], values: Partial<NewEntry>): Found => ({
  entry: { section, title: '', current: false, ...values },
  remarks: [],
  leftovers: [],
});

export const textOf = (phrase: Phrase) => phrase.text.replace(/\s+/g, ' ').trim();

export const asLine = (phrase: Phrase): Line => ({ ...phrase, depth: 0, gap: 0 });

/** The lines as paragraphs and lists, with their bold, italics and links. */
export function richTextOfLines(lines: readonly Line[]): RichText | undefined {
  const blocks: SourceBlock[] = [];
  const open: { depth: number; list: SourceList }[] = [];
  for (const { runs, depth, numbered } of lines) {
    const paragraph: SourceBlock = {
      kind: 'paragraph',
      align: 'left',
      lines: [runs.map(run => ({ ...run, text: run.text.replace(/\t/g, ' ') }))],
    };
    while ((open.at(-1)?.depth ?? 0) > depth) open.pop();
    if (depth > (open.at(-1)?.depth ?? 0)) {
      const list: SourceList = {
        kind: 'list',
        numbering: numbered ? '1' : undefined,
        start: 1,
        items: [],
      };
      (open.at(-1)?.list.items.at(-1) ?? blocks).push(list);
      open.push({ depth, list });
    }
    if (depth > 0) open.at(-1)?.list.items.push([paragraph]);
    else blocks.push(paragraph);
  }
  return blocks.length > 0 ? { type: 'doc', content: blockNodes(blocks, 1) } : undefined;
}
