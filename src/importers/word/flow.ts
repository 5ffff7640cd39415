import type { SourceBlock, SourceList, SourceParagraph } from '../source';
import type { Marker } from './numbering';
import type { ParagraphStyle } from './styles';

/** Gathers the blocks of a body, cell or box. Word has only paragraphs; this makes lists of them. */
export class Flow {
  readonly blocks: SourceBlock[] = [];
  private lists: { level: number; list: SourceList }[] = [];
  private previous?: ParagraphStyle;
  private space = 0;

  /** Counts the space that styles put between this paragraph and the last. */
  startParagraph(style: ParagraphStyle): void {
    const { previous, blocks } = this;
    if (!(style.snug && previous?.id === style.id))
      this.space += Math.max(previous?.after ?? 0, style.before);
    // Paragraphs in a row share one rule, under the last.
    if (style.ruled && previous?.ruled && blocks[blocks.length - 1]?.kind === 'divider')
      blocks.pop();
    this.previous = style;
  }

  skip(height: number): void {
    this.space += height;
  }

  add(block: SourceBlock): void {
    const spaced = this.space > 0 && this.blocks.length > 0;
    this.blocks.push(spaced ? Object.assign(block, { spaceAbove: this.space }) : block);
    this.lists = [];
    this.space = 0;
  }

  addItem(paragraph: SourceParagraph, { level, numbering, number }: Marker): void {
    const goesOn = ({ list }: Flow['lists'][number]) =>
      list.numbering === numbering && (!numbering || list.start + list.items.length === number);
    const lists = this.lists.filter(
      open => open.level < level || (open.level === level && goesOn(open)),
    );
    const deepest = lists[lists.length - 1];
    if (deepest?.level === level) deepest.list.items.push([paragraph]);
    else {
      const start = numbering ? number : 1;
      const list: SourceList = { kind: 'list', numbering, start, items: [[paragraph]] };
      if (deepest) deepest.list.items[deepest.list.items.length - 1]?.push(list);
      else this.add(list);
      lists.push({ level, list });
    }
    this.lists = lists;
    this.space = 0;
  }
}
