import fc from 'fast-check';
import { importReviewSchema } from '../../domain/letters/importReview';
import { plainText } from '../../domain/richText/richText';
import { outline } from '../pdf/testing/outline';
import { draftOf, fill, lines, PROSE, text, wrap } from '../pdf/testing/pages';
import { findCut, toggleHyphen } from './brokenWords';
import { groupLeftOut, setRestored } from './leftOut';

const prose = lines(60, 200, wrap(PROSE, 96));

/** The draft's outline, and what it leaves out. */
function reviewOf(...pages) {
  const { body, importReview } = draftOf(...pages);
  const leftOut = importReview.leftOut.map(item => `${item.reason}: ${plainText(item.text)}`);
  return [outline(body), leftOut];
}

describe('pages', () => {
  it.each(['Page # of 2', 'Seite # von 2', '- # -', '第#页 共2页', 'Acme Ltd, offer 77, sheet #'])(
    'stay apart, and leave out the foot "%s"',
    foot => {
      const feet = ['1', '2'].map(number => foot.replace('#', number));
      expect(reviewOf(...feet.map(line => [prose, text(60, 770, line)]))).toEqual([
        [PROSE, '(pageBreak)', PROSE],
        feet.map(line => `foot: ${line}`),
      ]);
    },
  );

  it('get no break where the text has filled the page', () => {
    const [body] = reviewOf([prose, text(60, 730, 'That is all.')], [prose]);
    expect(body).toEqual([PROSE, 'That is all.', PROSE]);
  });

  it('keep a line in the margin that only looks like a page number or a repeat', () => {
    const heads = ['May 2026', 'Invoice 1001', 'Invoice 1002', 'Room 4'];
    const [body, leftOut] = reviewOf(...heads.map(head => [text(60, 40, head), prose]));
    expect(body).toEqual(expect.arrayContaining(heads));
    expect(leftOut).toEqual([]);
  });

  it('get their running heads back in one go, each at its place, and lose them again', () => {
    const page = number => [text(60, 40, 'Acme'), prose, text(60, 770, `Page ${number}`)];
    const {
      body,
      importReview: { leftOut },
    } = draftOf(page(1), page(2));
    const feet = setRestored(body, leftOut, groupLeftOut(leftOut)[1], true);
    const both = setRestored(feet.body, feet.leftOut, groupLeftOut(feet.leftOut)[0], true);
    expect(outline(both.body)).toEqual([
      'Acme',
      PROSE,
      'Page 1',
      '(pageBreak)',
      'Acme',
      PROSE,
      'Page 2',
    ]);
    expect(setRestored(both.body, both.leftOut, both.leftOut, false).body).toEqual(body);
  });
});

describe('what the page does not show as text', () => {
  const old = text(60, 150, 'Dear Jane Smithson, hello');

  it('is a name that was covered and retyped', () => {
    expect(reviewOf([old, fill(85, 140, 150, 153), text(85, 150, 'Bo')])).toEqual([
      ['Dear Bo, hello'],
      ['hidden: Jane Smithson'],
    ]);
  });

  it('is white on white, but not white on colour, highlighted or on a background', () => {
    const white = (y, words) => text(60, y, words, { ink: 'white' });
    expect(
      reviewOf([
        fill(0, 0, 600, 800),
        old,
        fill(85, 140, 150, 153, { white: false, covers: false }),
        fill(50, 190, 300, 205, { white: false }),
        white(200, 'Banner'),
        white(250, 'keywords'),
      ]),
    ).toEqual([['Dear Jane Smithson, hello', 'Banner'], ['hidden: keywords']]);
  });

  it.each([{ angle: 315 }, { ink: 'faint' }])('is a watermark drawn with %j', look => {
    expect(reviewOf([prose, text(150, 450, 'DRAFT', { size: 70, ...look })])).toEqual([
      [PROSE],
      ['watermark: DRAFT'],
    ]);
  });

  it('is the stamp on a scan, but not the title on a cover picture', () => {
    const picture = fill(0, 0, 600, 800, { white: false, covers: false, picture: true });
    expect(
      reviewOf(
        [text(60, 780, 'Scanned with CamScanner')],
        [picture, text(60, 20, 'FAX 0113 496 P.02')],
        [picture, text(60, 400, 'Annual report')],
      ),
    ).toEqual([
      ['(notice1)', '(notice2)', 'Annual report'],
      ['stamp: Scanned with CamScanner', 'stamp: FAX 0113 496 P.02'],
    ]);
  });
});

it('gives every word as printed once all that the review lists is put back', () => {
  const word = fc.constantFrom('work', 'shop', 'workshop', 'part', 'time', 'tion', 'Ulm', 'of-the');
  const line = fc.record({ first: word, last: word, cut: fc.boolean() });
  const page = fc.record({
    rows: fc.array(line, { minLength: 1, maxLength: 6 }),
    extras: fc.subarray(['head', 'number', 'watermark', 'covered']),
  });
  const wordsIn = (all: string) => all.split(/\s+/).filter(Boolean).sort();
  fc.assert(
    fc.property(fc.array(page, { minLength: 1, maxLength: 3 }), pages => {
      const printed = [];
      const write = (x, y, words, look?) => printed.push(words) && text(x, y, words, look);
      const drawn = pages.map(({ rows, extras }, index) => [
        ...rows.map(({ first, last, cut }, row) =>
          write(60, 200 + row * 12, `${first} ${'so on '.repeat(14)}${last}${cut ? '-' : ''}`),
        ),
        write(60, 200 + rows.length * 12, 'end.'),
        ...extras.map(extra =>
          ({
            head: () => write(60, 40, 'Acme Ltd'),
            number: () => write(60, 770, `Page ${index + 1}`),
            watermark: () => write(150, 600, 'COPY', { size: 60, angle: 315 }),
            covered: () => [write(60, 150, 'Old name'), fill(55, 140, 200, 155)],
          })[extra](),
        ),
      ]);
      const { body: imported, importReview } = draftOf(...drawn);
      const { leftOut, brokenWords } = importReviewSchema.parse(importReview);
      let { body } = setRestored(imported, leftOut, leftOut, true);
      for (const broken of brokenWords)
        if (!findCut(body, broken).hyphenated) body = toggleHyphen(body, broken);
      expect(wordsIn(plainText(body).replace(/-\s+/g, '-'))).toEqual(
        wordsIn(printed.join('\n').replace(/-\n/g, '-')),
      );
    }),
    { seed: 1207, numRuns: 200 },
  );
});
