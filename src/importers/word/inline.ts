import { safeHref } from '../../domain/links';
import { sameStyle, type SourceRun } from '../source';
import type { Story } from './story';
import type { RunStyle } from './styles';
import { child, descendants, type Element } from './xml';

/** The part of a paragraph between two page breaks. */
export type Lines = SourceRun[][];

const CHARACTERS: Record<string, string> = { tab: '\t', ptab: '\t', noBreakHyphen: '-' };
/** Settings, tracked deletions, and the older version of a drawing. */
const UNREAD = new Set(['pPr', 'rPr', 'sdtPr', 'sdtEndPr', 'del', 'moveFrom', 'Fallback']);
/** The round and the square bullet of the symbol fonts. Their other signs are icons. */
const SYMBOL_BULLET = /^(F0)?(B7|A7)$/i;

const textIn = (element: Element | undefined) =>
  descendants(element, 't')
    .map(({ text }) => text)
    .join('');

function append(runs: SourceRun[], run: SourceRun): void {
  const last = runs[runs.length - 1];
  if (last && sameStyle(last, run) && last.size === run.size) last.text += run.text;
  else runs.push(run);
}

/** A paragraph's text, and the drawings that are anchored in it. */
export function readInline(paragraph: Element, { part, styles, fields, found }: Story) {
  let line: SourceRun[] = [];
  let lines: Lines = [line];
  const pages = [lines];
  const drawings: Element[] = [];
  const unseen: SourceRun[] = [];

  function write(text: string | undefined, { hidden, font, ...look }: RunStyle, link?: string) {
    if (!text) return;
    const href = safeHref(link ?? fields.href);
    append(hidden ? unseen : line, { text: text.replace(/[\r\n]/g, ' '), ...look, href });
    found.fonts.push({ font, text });
  }

  function breakLine(type?: string) {
    line = [];
    if (type === 'page') pages.push((lines = []));
    lines.push(line);
  }

  function visit(element: Element, style: RunStyle, link?: string): void {
    const { name, attrs, children } = element;
    const show = (text?: string) => fields.showsText && write(text, style, link);
    const visitChildren = (inner = style, href = link) =>
      children.forEach(next => UNREAD.has(next.name) || visit(next, inner, href));
    switch (name) {
      case 'r':
        return visitChildren(styles.ofRun(element, paragraph));
      case 't':
        return void show(element.text);
      case 'br':
      case 'cr':
        return breakLine(attrs.type);
      case 'sym':
        return void show(SYMBOL_BULLET.test(attrs.char ?? '') ? '•' : ' ');
      case 'ruby':
        return void show(
          `${textIn(child(element, 'rubyBase'))}（${textIn(child(element, 'rt'))}）`,
        );
      case 'hyperlink':
        return visitChildren(style, part.relations.get(attrs.id)?.target);
      case 'instrText':
        return fields.instruct(element.text);
      case 'fldChar':
        if (attrs.fldCharType === 'begin') return fields.begin();
        return write(attrs.fldCharType === 'end' ? fields.end() : fields.separate(), style, link);
      case 'fldSimple':
        fields.begin(attrs.instr);
        write(fields.separate(), styles.ofRun(child(element, 'r'), paragraph), link);
        visitChildren();
        return void fields.end();
      case 'drawing':
      case 'pict':
        return void drawings.push(element);
      default:
        return name in CHARACTERS ? void show(CHARACTERS[name]) : visitChildren();
    }
  }

  visit(paragraph, styles.ofRun(undefined, paragraph));
  if (unseen.some(({ text }) => text.trim())) found.hidden.push(unseen);
  return { pages, drawings };
}
