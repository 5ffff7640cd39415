import topLevelDomains from 'tlds';

const BARE_ADDRESS = /^(?:[^\s@:/.?#]+\.)+([^\s@:/.?#]+)(:\d+)?([/?#]\S*)?$/;
/** The reserved ones are in no registry's list. */
const ENDINGS = new Set([...topLevelDomains, 'example', 'test', 'local']);
const IP_ADDRESS = /^\d+(\.\d+){3}\b/;

/** The address that typed text may link to: http, https, mailto or tel. A bare host or e-mail address gets its scheme. */
export function safeHref(typed: string | undefined): string | undefined {
  const text = typed?.trim() ?? '';
  if (/^(https?:\/\/|mailto:|tel:)\S+$/i.test(text)) return text;
  if (/^[^\s@:/]+@[^\s@:/]+\.[^\s@:/]+$/.test(text)) return `mailto:${text}`;
  // "john.doe" and "Node.js" have the shape of a host, but end in no domain.
  const ending = BARE_ADDRESS.exec(text)?.[1]?.toLowerCase();
  const isHost = ending && (ENDINGS.has(ending) || IP_ADDRESS.test(text));
  return isHost ? `https://${text}` : undefined;
}

/** A stretch of typed text, and where it leads. */
export interface LinkedText {
  text: string;
  href?: string;
}

const DIGITS = /([+＋(（]*[\d０-９](?:[\d０-９\s().（）‐–－-]*[\d０-９])?)/;
/** Fewer digits before a slash are an area code, as in "030 / 5550123". */
const SHORTEST_NUMBER = 7;
const DIALLED = /^\+?\d{3,15}$/;

/** The "(0)" in "+49 (0)30" is not dialled from abroad. */
const dialled = (number: string) =>
  number
    .normalize('NFKC')
    .replace(/^(\(?\+\d+\)?\s*)\(0\)/, '$1')
    .replace(/[^+\d]/g, '');

const isComplete = (number: string) =>
  dialled(number).replace(/^\+\d{1,2}/, '').length >= SHORTEST_NUMBER;

/** A phone field as typed, cut so that each number in it is one stretch with its own link. */
export function phoneLinks(typed: string): LinkedText[] {
  // Numbers are at the odd places.
  const parts: string[] = [];
  typed.split(DIGITS).forEach((part, index) => {
    const [before = '', between = ''] = parts.slice(-2);
    const continues = index % 2 === 1 && index > 1 && /^\s*[/／]\s*$/.test(between);
    parts.push(continues && !isComplete(before) ? parts.splice(-2).join('') + part : part);
  });
  return parts
    .map((text, index) => {
      const isNumber = index % 2 === 1 && (text === typed || isComplete(text));
      return isNumber && DIALLED.test(dialled(text))
        ? { text, href: `tel:${dialled(text)}` }
        : { text };
    })
    .filter(({ text }) => text);
}
