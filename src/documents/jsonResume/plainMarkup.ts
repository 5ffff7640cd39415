import type { Token } from 'markdown-it';

/** A sign that the Markdown parser gives back as text. */
const asEntity = (sign: string) => `&#${sign.charCodeAt(0)};`;

const MARKED_LINE = /^([ \t]*)([-+*]|#{1,6}|\d{1,9}[.)])(?:[ \t]+(.*))?$/;
const LEADING_MARKER = /^([ \t]*(?:\d{1,9}(?=[.)]))?)([-+*.)]|#(?=#{0,5}(?:\s|$)))(?=#|\s|$)/;

/** "- 20 %" is a minus and "+ 3 k€" a plus. */
export const startsWithAmount = (text: string) => /^[\p{Sc}~]?\s?\d/u.test(text);

/** The text with the list or heading marker at its start taken as text. */
export const withoutLeadingMarker = (text: string) =>
  text.replace(LEADING_MARKER, (_, before: string, sign: string) => before + asEntity(sign));

/** Keeps the markers that plainly start a list item or a heading, and makes text of the others. */
export function withPlainMarkers(text: string): string {
  const lines = text.split('\n');
  const marked = lines.flatMap((line, index) => {
    const [, indent = '', marker, rest = ''] = MARKED_LINE.exec(line) ?? [];
    return marker ? [{ index, indent, marker, rest }] : [];
  });
  const beforeWords = marked.filter(({ rest }) => rest && !startsWithAmount(rest));
  const bullets = new Set(beforeWords.map(({ marker }) => marker));
  if (beforeWords.filter(({ marker }) => marker === '+').length < 2) bullets.delete('+');

  // "1. Platz" is no list, and a list would print "1." and "3." as 1 and 2.
  const counting = new Set<number>();
  const lastNumbered = new Map<string, { index: number; number: number }>();
  for (const { index, indent, marker } of marked.filter(line => /^\d/.test(line.marker))) {
    const [before, number] = [lastNumbered.get(indent), parseInt(marker, 10)];
    if (before?.number === number - 1) counting.add(before.index).add(index);
    lastNumbered.set(indent, { index, number });
  }

  for (const { index, indent, marker, rest } of marked) {
    const isHeading = index < lines.length - 1 && /^[\p{Lu}\p{Lo}]/u.test(rest);
    const isMarkup = marker.startsWith('#')
      ? isHeading
      : counting.has(index) || (/^\D/.test(marker) && bullets.has(marker));
    lines[index] =
      isMarkup && rest
        ? `${indent}${marker} ${withoutLeadingMarker(rest)}`
        : withoutLeadingMarker(lines[index] ?? '');
  }
  return lines.join('\n');
}

/** Whether the text opens and closes this tag equally often, and around something. */
export function usesTag(text: string, name: string): boolean {
  const count = (pattern: string) => text.match(new RegExp(pattern, 'gi'))?.length ?? 0;
  const closed = count(`</${name}>`);
  return closed > count(`<${name}></${name}>`) && closed === count(`<${name}[\\s>]`);
}

const WORD = /[\p{L}\p{N}]/u;
/** Chinese, Japanese and Korean set bold words without spaces around them. */
const SPACED_WORD = /[\p{Lu}\p{Ll}\p{N}]/u;

/** Stars and underscores mark text only around whole words: not in `Kund*innen`, `2**8` or `__init__`. */
function isEmphasis(markup: string, before: string, inner: string, after: string): boolean {
  const word = markup === '**' ? SPACED_WORD : WORD;
  if (word.test(before.slice(-1)) || word.test(after.charAt(0))) return false;
  if (/^[.,/\\]/.test(inner) || /[/\\]$/.test(before) || /^\.\w/.test(after)) return false;
  return markup !== '__' || /\s/.test(inner);
}

export const tagName = ({ type, content }: Token) =>
  type === 'html_inline' ? /^<\/?(\w+)/.exec(content)?.[1]?.toLowerCase() : undefined;

/** The tags, stars and underscores among a paragraph's tokens that are plainly markup. */
export function markupAmong(tokens: readonly Token[]): Set<Token> {
  const texts = tokens.map(({ type, content }) =>
    type === 'text' ? content : type.endsWith('break') || /^<br\b/i.test(content) ? '\n' : '',
  );
  const text = texts.join('');
  const markup = new Set<Token>();
  const opened = new Map<string, { token: Token; at: number }[]>();
  let at = 0;
  tokens.forEach((token, index) => {
    const tag = tagName(token);
    const around = (start: number) => text.slice(Math.max(0, start - 1), start);
    if (tag === 'br') {
      // "Replaced <br> with CSS" speaks of the tag.
      if (!/^ \n \p{Ll}/u.test(around(at) + text.slice(at, at + 3))) markup.add(token);
    } else if (tag || token.nesting !== 0) {
      const key = tag ? `<${tag}` : token.tag;
      const waiting = opened.get(key) ?? [];
      opened.set(key, waiting);
      const opens = tag ? !token.content.startsWith('</') : token.nesting > 0;
      const start = opens ? void waiting.push({ token, at }) : waiting.pop();
      if (start && at > start.at) {
        const [inner, after] = [text.slice(start.at, at), text.slice(at, at + 2)];
        if (tag || token.tag === 'a' || isEmphasis(token.markup, around(start.at), inner, after))
          markup.add(start.token).add(token);
      } else if (start && !tag && token.tag === 'a') markup.add(start.token).add(token);
    }
    at += texts[index]?.length ?? 0;
  });
  return markup;
}
