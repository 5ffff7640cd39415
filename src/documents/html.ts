/** Markup that is safe to print as it is. Only `html` makes it from users' text. */
export class Html {
  constructor(readonly markup: string) {}
}

export type HtmlPart = Html | string | number | false | null | undefined | readonly HtmlPart[];

const ESCAPES: Record<string, string> = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '"': '&quot;',
  "'": '&#39;',
};

function markupOf(part: HtmlPart): string {
  if (part instanceof Html) return part.markup;
  if (part === false || part === null || part === undefined) return '';
  if (typeof part === 'object') return part.map(markupOf).join('');
  return String(part).replace(/[&<>"']/g, character => ESCAPES[character] ?? character);
}

/** A template tag that escapes every value unless it is already Html. */
export function html(strings: TemplateStringsArray, ...parts: HtmlPart[]): Html {
  return new Html(
    strings.reduce((markup, text, index) => markup + markupOf(parts[index - 1]) + text),
  );
}
