import { validate } from '@jsonresume/schema';
import fc from 'fast-check';
import { tidyRichText } from '../../domain/richText/tidyRichText';
import { bullets, doc, marked, p } from '../../testing/richText';
import { resumeDocument } from '../resume/resumeDocument';
import { arbitraryResume, WORD } from '../resume/testing/arbitraryResume';
import { chinese, english, german, japanese, records } from '../resume/testing/resumes';
import { exportJsonResume } from './exportJsonResume';
import { importJsonResume } from '../../importers/jsonResume/importJsonResume';
import { reviewed, startReview } from '../../importers/resume/review/review';
import { mergedRuns } from './readMarkdown';

const exported = ([resume, entries]) => JSON.parse(exportJsonResume(resume, entries, 'en'));

function backAgain(original) {
  const file = exported(original);
  expect(validate(file, errors => errors?.map(String))).toBeUndefined();
  const imported = importJsonResume(file);
  expect([imported.leftovers, imported.remarks]).toEqual([[], []]);
  const { language } = imported.resume;
  const { resume, entries } = reviewed(startReview(imported, language));
  return records(resume, entries);
}

function expectSameAgain(original) {
  const again = backAgain(original);
  expect(resumeDocument(...again, 'fr')).toEqual(resumeDocument(original[0], original[1], 'en'));
  expect(exported(again)).toEqual(exported(original));
}

test.each([english, german, japanese, chinese])(
  'a full résumé is valid and prints the same again (%#)',
  sample => {
    expectSameAgain(
      sample({
        theme: 'pink',
        paperSize: 'letter',
        headings: { skill: 'Tools' },
        sectionOrder: ['skill'],
      }),
    );
  },
);

test('other programs find everything under the format’s own keys', () => {
  const file = exported(english());
  expect(file.basics).toMatchObject({
    name: 'Amara Whitfield',
    location: { city: 'Chicago', region: 'IL' },
    profiles: [{ network: 'GitHub' }],
  });
  expect(file.basics.summary).toContain('make **slow, fragile systems** fast');
  expect(file.work[2]).toEqual({
    name: 'Lakeshore Pay',
    position: 'Software Engineer',
    location: 'Remote',
    employmentType: 'Full-time',
    startDate: '2017-06',
    endDate: '2020-08',
    summary: 'Third engineer at a card processor for small shops.',
    highlights: ['Built the ledger that reconciles $2 billion a year'],
  });
  expect(file.skills[0]).toEqual({
    name: 'Programming',
    keywords: ['Go', 'TypeScript', 'Python', 'SQL'],
  });
  expect(file.languages[1]).toEqual({ language: 'Spanish', fluency: 'Fluent, C1' });
});

test.each([
  'example.com',
  'https://例え.jp/履歴書#a#b',
  'https://example.com/100%|[x]',
  'ask me',
  'jörg@müller.de',
])('the address %p does not break the schema, and comes back as typed', typed => {
  const [resume, [entry]] = backAgain(
    records({ personal: { website: typed, email: typed } }, [{ title: 'A', url: typed }]),
  );
  expect([resume.personal.website, resume.personal.email, entry.url]).toEqual([
    typed,
    typed,
    typed,
  ]);
});

test('generated résumés export what is visible, and nothing hidden', () => {
  fc.assert(
    fc.property(arbitraryResume, ({ resume, entries, visible }) => {
      expect(new Set(exportJsonResume(resume, entries, 'en').match(WORD))).toEqual(
        new Set(visible),
      );
      expectSameAgain([resume, entries]);
    }),
    { numRuns: 50 },
  );
});

test('any formatted text comes back the same', () => {
  const tricky = fc.constantFrom(
    ...'a|設計|「|」|*|**|_|`|[|](|)|<b>|<li>|&amp;|\\|#|- |1. |• |・|> |!|https://example.com|+ |a b'.split(
      '|',
    ),
  );
  const link = { type: 'link', attrs: { href: 'https://example.com/a_(b)?c=1&d=*' } };
  const run = fc
    .tuple(
      fc.array(tricky, { minLength: 1, maxLength: 3 }),
      fc.subarray([link, 'bold', 'italic', 'underline']),
    )
    .map(([parts, marks]) => marked(`${parts.join('')}x`, ...marks));
  const line = fc
    .array(
      fc.oneof(
        run.map(node => [node]),
        fc.tuple(run, fc.constant({ type: 'hardBreak' }), run),
      ),
      { minLength: 1, maxLength: 3 },
    )
    .map(runs => p(...runs.flat()));
  const item = (...content) => ({ type: 'listItem', content });
  fc.assert(
    fc.property(line, line, line, line, (a, b, c, d) => {
      const numbered = { type: 'orderedList', attrs: { start: 9 }, content: [item(b), item(c)] };
      const description = doc(a, numbered, {
        type: 'bulletList',
        content: [item(c), item(d, bullets('Nested'))],
      });
      const [, [entry]] = backAgain(records({}, [{ title: 'A', description }]));
      expect(entry.description.content).toEqual(mergedRuns(tidyRichText(description).content));
    }),
    { numRuns: 150 },
  );
});
