import { directionOf, hasRightToLeft } from '../domain/richText/direction';
import { html, type Html, type HtmlPart } from './html';

/** Among right-to-left words, the groups of such a number would print in reverse order. */
const GROUPED_NUMBER = /((?:\+\d|\(\d+\)|\b0\d)[\d ().-]{5,}\d|\d{2,}(?:[ -]\d{2,}){2,})/;
const KOREAN_PHRASE = /([\uac00-\ud7a3](?:[^\u3040-\u30ff\u4e00-\u9fff]*[\uac00-\ud7a3])?)/;
/** Marks that Latin typefaces have too, in a narrow shape. An apostrophe inside a word is not one. */
const SHARED_PUNCTUATION = /((?:[…—“”‘]|’(?![a-z]))+)/i;
const IDEOGRAPHS_AND_KANA = /[\u3040-\u30ff\u3400-\u9fff]/g;
const NEEDS_CARE = /[\u0590-\uffff]/;

type Printer = (text: string) => HtmlPart;

const bare: Printer = text => text;

/** Prints what the pattern's one group matches in one way, and the text between in another. */
const splitting =
  (pattern: RegExp, inside: Printer, outside: Printer): Printer =>
  text =>
    text.split(pattern).map((part, index) => (index % 2 ? inside : outside)(part));

const isEastAsian = (line: string) =>
  (line.match(IDEOGRAPHS_AND_KANA)?.length ?? 0) > (line.match(/[a-z]+/gi)?.length ?? 0);

/** A part of a line, set by the conventions of the line's scripts. */
export function printerFor(line: string): Printer {
  if (!NEEDS_CARE.test(line)) return bare;
  const marks = isEastAsian(line)
    ? splitting(SHARED_PUNCTUATION, text => html`<span class="wide">${text}</span>`, bare)
    : bare;
  const words = splitting(KOREAN_PHRASE, text => html`<span lang="ko">${text}</span>`, marks);
  return hasRightToLeft(line)
    ? splitting(GROUPED_NUMBER, text => html`<bdi dir="ltr">${text}</bdi>`, words)
    : words;
}

/** Keeps a text's own direction, and keeps it from affecting the order of what surrounds it. */
export const isolated = (text: string, content: HtmlPart) =>
  html`<bdi dir="${directionOf(text) ?? 'ltr'}">${content}</bdi>`;

/** A value that shares its line with others, such as a name or a place. */
export function textHtml(text: string): Html {
  const content = printerFor(text)(text);
  return hasRightToLeft(text) ? isolated(text, content) : html`${content}`;
}

/** `--wide` is the document's font stack with its Chinese or Japanese face first. */
export const TEXT_CSS = `
.page [lang='ko'] { word-break: keep-all; }
.wide { font-family: var(--wide, var(--sans-wide)); line-height: 0; }
.whole { display: inline-block; max-width: 100%; vertical-align: top; }`;
