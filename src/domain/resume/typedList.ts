import { bulletPattern } from '../richText/bullets';

export const comparable = (item: string) => item.normalize('NFKC').toLowerCase();

const SEPARATORS = /[,;、，；､\t]/;
const OPENING = /[([（【]/;
const CLOSING = /[)\]）】]/;
const BULLET = new RegExp(`^(?:${bulletPattern('·')}\\s*|[-–*]\\s+)`);

function splitLine(line: string): string[] {
  const items: string[] = [];
  let start = 0;
  let depth = 0;
  for (let at = 0; at < line.length; at++) {
    const character = line.charAt(at);
    if (OPENING.test(character)) depth++;
    else if (CLOSING.test(character)) depth = Math.max(0, depth - 1);
    else if (depth === 0 && SEPARATORS.test(character)) {
      items.push(line.slice(start, at));
      start = at + 1;
    }
  }
  const rest = line.slice(start);
  return [...items, ...(depth > 0 ? rest.split(SEPARATORS) : [rest])];
}

/** The items of a typed or pasted list. Commas inside brackets, as in "AWS (EC2, S3)", do not split. */
export function splitList(text: string): string[] {
  return text
    .split(/[\r\n\u2028\u2029]/)
    .flatMap(splitLine)
    .map(item => item.trim().replace(BULLET, ''))
    .filter(Boolean);
}

/** The items that are not among `known`, each once, whatever its case or width. */
export function newItems(items: readonly string[], known: readonly string[]): string[] {
  const seen = new Set(known.map(comparable));
  return items.filter(item => !seen.has(comparable(item)) && seen.add(comparable(item)));
}
