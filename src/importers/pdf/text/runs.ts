import { median, shareOf, splitWhere } from '../../../utils/collections';
import { safeHref } from '../../../domain/links';
import type { Run } from '../blocks';
import { endsCjk, startsCjk } from './characters';
import { holds, near, turnPoint, within } from '../geometry';
import { cleanGlyphs } from './glyphs';
import { centreOfGlyph } from '../hiddenText';
import type { Glyph, Link } from '../page';

// Gaps between letters, in ems.
/** A gap of this much is a space; Japanese and Chinese are often spread wider without one. */
const [WORD_GAP, CJK_WORD_GAP] = [0.13, 0.55];
/** A space character that leaves less room than this parts nothing. */
const DRAWN_SPACE = 0.03;
/** A letter that goes back further, or on further, or off the baseline, starts a new phrase. */
const PHRASE = { overlap: 0.6, gap: 1, shift: 0.6 };
/** Letter-spacing shows as at least so many gaps, this share of them so wide, in text with this share of letters. */
const TRACKING = { gaps: 3, share: 0.7, gap: 0.04, letters: 0.6 };
/** How far a word reaches above and below its baseline, in ems. */
const [ASCENT, DESCENT] = [0.8, 0.2];
/** Sizes that differ by less than this many points are one. */
export const SAME_SIZE = 0.5;

/** A glyph as seen in its direction of writing. */
interface Letter extends Glyph {
  afterSpace: boolean;
  href: string | undefined;
}

function linkOver(glyph: Glyph, links: Link[]): string | undefined {
  const centre = centreOfGlyph(glyph);
  return links.find(link => holds(link, ...centre))?.href;
}

function lettersOf(glyphs: Glyph[], links: Link[]): Letter[] {
  const safeLinks = links.filter(link => safeHref(link.href) === link.href);
  const letters: Letter[] = [];
  let afterSpace = false;
  for (const glyph of cleanGlyphs(glyphs)) {
    const { text, x, y, width, size, angle, face, ink } = glyph;
    if (text.trim() === '') {
      afterSpace = true;
      continue;
    }
    const href = safeLinks.length > 0 ? linkOver(glyph, safeLinks) : undefined;
    const letter = { text, x, y, width, size, angle, face, ink, afterSpace, href };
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
  if (gaps.length < TRACKING.gaps || shareOf(gaps, gap => gap > TRACKING.gap) < TRACKING.share)
    return 0;
  return shareOf(phrase, letter => /\p{L}/u.test(letter.text)) > TRACKING.letters
    ? median(gaps)
    : 0;
}

/** Whether a gap, in ems, is a space between two texts where the file draws no space character. */
export const isWordGap = (gap: number, before: string, after: string) =>
  gap < -PHRASE.overlap ||
  (gap > WORD_GAP && (gap > CJK_WORD_GAP || !(endsCjk(before) || startsCjk(after))));

/** The page's words in the order of drawing. */
export function runsOf(glyphs: Glyph[], links: Link[]): Run[] {
  const phrases = splitWhere(
    lettersOf(glyphs, links),
    (letter, before) =>
      letter.angle !== before.angle ||
      !near(letter.y, before.y, Math.max(letter.size, before.size) * PHRASE.shift) ||
      !within(gapBetween(before, letter), -PHRASE.overlap, PHRASE.gap),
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
        (letter.afterSpace && gap > DRAWN_SPACE) ||
        isWordGap(gap - tracking, before.text, text);
      const run = runs[runs.length - 1];
      if (
        run &&
        !spaced &&
        run.bold === face.bold &&
        run.italic === face.italic &&
        run.href === href &&
        near(run.size, size, SAME_SIZE)
      ) {
        run.text += text;
        run.right = Math.max(run.right, x + width);
        return;
      }
      runs.push({
        text,
        left: x,
        right: x + width,
        top: y - size * ASCENT,
        bottom: y + size * DESCENT,
        baseline: y,
        size,
        angle,
        order: runs.length,
        spaced,
        href,
        bold: face.bold,
        italic: face.italic,
        serif: face.serif,
        font: face.font,
        color: face.color,
        faint: letter.ink === 'faint',
      });
    });
  }
  return runs;
}
