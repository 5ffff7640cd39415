import { uniqBy } from 'es-toolkit/array';
import { joined } from '../../domain/text';
import type { Leftover } from './importedResume';

const bareAddress = (href: string) =>
  href.toLowerCase().replace(/^(https?:\/\/(www\.|doi\.org\/)?|mailto:)|\/$/g, '');

/** The addresses behind words that became plain text, such as the second linked name of an entry. */
export function lostLinks(
  runs: readonly { text: string; href?: string }[],
  kept: object,
): Leftover[] {
  const linked = runs.flatMap(({ text, href }) =>
    href && !href.startsWith('tel:') ? { text, href } : [],
  );
  const held = linked.length > 0 ? JSON.stringify(kept).toLowerCase() : '';
  return uniqBy(linked, ({ href }) => bareAddress(href))
    .filter(({ href }) => !held.includes(bareAddress(href)))
    .map(({ text, href }) => ({
      reason: 'noPlace',
      text: joined([text.trim(), href], ' '),
      place: [],
    }));
}
