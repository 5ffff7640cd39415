import { median, shareOf, splitWhere } from '../../../utils/collections';
import { safeHref } from '../../../domain/links';
import type { Run } from '../blocks';
import { endsCjk, startsCjk } from './characters';
import { holds, near, turnPoint } from '../geometry';
import { cleanGlyphs } from './glyphs';
import type { Glyph, Link, PageContent } from '../page';

/** A glyph as seen in its direction of writing. */
interface Letter extends Glyph {
  afterSpace: boolean;
  href: string | undefined;
}

function linkOver({ x, y, width, size, angle }: Glyph, links: Link[]): string | undefined {
  const [right, down] = turnPoint(width / 2, -size * 0.3, -angle);
  return links.find(link => holds(link, x + right, y + down))?.href;
}

function lettersOf({ glyphs, links }: PageContent): Letter[] {
  const safeLinks = links.filter(link => safeHref(link.href) === link.href);
  const letters: Letter[] = [];
  let afterSpace = false;
  for (const glyph of cleanGlyphs(glyphs)) {
    const { text, x, y, width, size, angle, face } = glyph;
    if (text.trim() === '') {
      afterSpace = true;
      continue;
    }
    const href = safeLinks.length > 0 ? linkOver(glyph, safeLinks) : undefined;
    const letter = { text, x, y, width, size, angle, face, afterSpace, href };
    if (angle !== 0) [letter.x, letter.y] = turnPoint(x, y, angle);
    letters.push(letter);
    afterSpace = false;
  }
  return letters;
}

/** In ems. */
const gapBetween = (before: Letter, after: Letter) =>
  (after.x - before.x - before.width) / Math.max(before.size, after.size);

/** The even spacing of a letter-spaced phrase, which parts no words. */
function trackingOf(phrase: Letter[]): number {
  const gaps: number[] = [];
  phrase.forEach((letter, index) => {
    const before = phrase[index - 1];
    if (before && !letter.afterSpace) gaps.push(gapBetween(before, letter));
  });
  if (gaps.length < 3 || shareOf(gaps, gap => gap > 0.04) < 0.7) return 0;
  return shareOf(phrase, letter => /\p{L}/u.test(letter.text)) > 0.6 ? median(gaps) : 0;
}

/** Whether a gap, in ems, is a space between two texts where the file draws no space character. */
export const isWordGap = (gap: number, before: string, after: string) =>
  gap < -0.6 || (gap > 0.13 && (gap > 0.55 || !(endsCjk(before) || startsCjk(after))));

/** The page's words in the order of drawing. */
export function runsOf(page: PageContent): Run[] {
  const phrases = splitWhere(
    lettersOf(page),
    (letter, before) =>
      letter.angle !== before.angle ||
      !near(letter.y, before.y, Math.max(letter.size, before.size) * 0.6) ||
      !near(gapBetween(before, letter), 0.2, 0.8),
  );
  const runs: Run[] = [];
  for (const phrase of phrases) {
    const tracking = trackingOf(phrase);
    phrase.forEach((letter, index) => {
      const { text, x, y, width, size, angle, face, href } = letter;
      const before = phrase[index - 1];
      const gap = before ? gapBetween(before, letter) : 0;
      const spaced =
        !before ||
        (letter.afterSpace && gap > 0.03) ||
        isWordGap(gap - tracking, before.text, text);
      const run = runs[runs.length - 1];
      if (
        run &&
        !spaced &&
        run.bold === face.bold &&
        run.italic === face.italic &&
        run.href === href &&
        near(run.size, size, 0.5)
      ) {
        run.text += text;
        run.right = Math.max(run.right, x + width);
        return;
      }
      runs.push({
        text,
        left: x,
        right: x + width,
        top: y - size * 0.8,
        bottom: y + size * 0.2,
        baseline: y,
        size,
        angle,
        order: runs.length,
        spaced,
        href,
        bold: face.bold,
        italic: face.italic,
        serif: face.serif,
      });
    });
  }
  return runs;
}
