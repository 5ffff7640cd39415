import fc from 'fast-check';
import { exportJsonResume } from '../../documents/jsonResume/exportJsonResume';
import { records, textOf } from '../../documents/resume/testing/resumes';
import { parseJsonFile } from '../../domain/jsonFile';
import { plainText } from '../../domain/richText/richText';
import { doc, outline } from '../../testing/richText';
import { place } from '../resume/review/placing';
import {
  chooseReading,
  endsBeforeStart,
  reviewed,
  startReview,
  withResume,
} from '../resume/review/review';
import { importJsonResume } from './importJsonResume';

/** The result of a review in which the readings at these positions were chosen. */
function decided(imported, { language = 'en', choices = [], kept = [] } = {}) {
  let review = withResume(startReview(imported, language), { language });
  choices.forEach(
    (choice, index) => (review = chooseReading(review, review.doubts[index], choice)),
  );
  for (const text of kept) {
    const target =
      text.entry === undefined
        ? { personal: 'summary' }
        : { key: text.entry, field: 'description' };
    review = place(review, text, target);
  }
  const { resume, entries } = reviewed(review);
  return records({ ...resume, title: 'T' }, entries);
}
const printed = (file, decisions) => textOf(decided(importJsonResume(file), decisions));
const backAgain = ([resume, entries]) =>
  importJsonResume(JSON.parse(exportJsonResume(resume, entries, 'en')));

test.each([
  '12 Mitarbeiter*innen und die Kund*innen',
  '__init__.py',
  '- 20 % Kosten',
  '# 1 seller',
  'Replaced <div> soup',
  '\\\\fileserver',
  'Wrote __enter__ and __exit__ hooks',
  '2**8 to 2**16 and 3*4*5',
  'Cleaned C:\\logs\\*.txt, *.js,*.ts and src/**/*.css',
  '- 20 % Kosten\n+ 15 % Umsatz',
  '1. Platz Jugend forscht\n3. Platz Hackathon',
  '# of users doubled\nin a year',
  'Replaced <b> and <br> with CSS, <li> with <p>',
  'Ran `make` for Jo <jo@example.com>',
  '设计*开发*测试',
])('%p stays as written, needs no remark, and survives an export', text => {
  const imported = importJsonResume({ work: [{ summary: text }, { highlights: [text] }] });
  for (const { entries, remarks } of [imported, backAgain(decided(imported))]) {
    expect(entries.map(entry => plainText(entry.description))).toEqual([text, text]);
    expect(remarks).toEqual([]);
  }
});

test.each([
  ['**Led** 12 Kund*innen und Kolleg*innen', 'Led 12 Kund*innen und Kolleg*innen'],
  ['担当は**設計**です', '担当は設計です'],
  ['- Led a team\n- 20 clients\n- # 1 seller', 'Led a team\n20 clients\n# 1 seller'],
  ['## Results\n1. One\n2. Two', 'Results\nOne\nTwo'],
  ['<p>One<br>two</p><ul><li>20 clients</ul>', 'One\ntwo\n20 clients'],
])('the markup in %p is shown in the review, and can be taken as written', (summary, read) => {
  const imported = importJsonResume({ basics: { summary } });
  expect(imported.remarks).toMatchObject([{ kind: 'formatting', written: summary, entries: [] }]);
  const summaryAfter = choice =>
    plainText(decided(imported, { choices: [choice] })[0].personal.summary);
  expect([summaryAfter(0), summaryAfter(1)]).toEqual([read, summary]);
});

test('an export of version 1.0.0 keeps its escapes and what was ongoing', () => {
  const { entries } = importJsonResume({
    education: [
      {
        institution: 'Uni',
        startDate: '2024',
        summary: 'Kund\\*innen, Kolleg\\*innen\n\n- 20 essays',
      },
    ],
    meta: { resumeJobTracker: { theme: 'classic' } },
  });
  expect(entries[0].current).toBe(true);
  expect(outline(doc(...entries[0].description.content))).toBe(
    'p(Kund*innen, Kolleg*innen) ul(li(p(20 essays)))',
  );
});

test.each([
  ['Verhandlungssicher', 'Verhandlungssicher', 'fluent'],
  ['Bilingual', 'Bilingual', 'native'],
  ['Verhandlungssicher (C1)', 'Verhandlungssicher, C1', 'fluent'],
  ['Fluent (written), basic (spoken)', 'Fluent (written), basic (spoken)', 'fluent'],
  ['B2/C1', 'B2/C1', undefined],
  ['Not fluent', 'Not fluent', undefined],
])(
  'the fluency %p prints in the person’s own words, also after an export',
  (fluency, words, level) => {
    const stored = decided(importJsonResume({ languages: [{ language: 'X', fluency }] }), {
      language: 'de',
    });
    for (const resume of [stored, decided(backAgain(stored), { language: 'de' })]) {
      expect(textOf(resume)).toContain(`X (${words})`);
      expect(resume[1][0].level).toBe(level);
    }
  },
);

test('a skill keeps its own word too, unless the level prints the same', () => {
  const skills = ['Master', 'Ninja', '80%', 'Expert'].map(level => ({ name: 'Go', level }));
  const stored = decided(importJsonResume({ skills }));
  expect(textOf(stored)).toContain('Go (Master), Go (Ninja), Go (80%), Go (Expert)');
  expect(decided(backAgain(stored))[1].map(({ level, levelText }) => [level, levelText])).toEqual([
    [5, 'Master'],
    [undefined, 'Ninja'],
    [4, '80%'],
    [5, undefined],
  ]);
});

test('a word that the app puts in place of the file’s is shown, and can be refused', () => {
  const file = {
    work: [{ position: 'Chef', type: 'CDI' }],
    skills: [{ name: 'Web', level: 3, keywords: ['CSS', 'HTML'] }],
  };
  expect(importJsonResume(file).remarks).toMatchObject([
    { kind: 'word', written: 'CDI', entries: [0] },
    { kind: 'word', written: '3', entries: [1, 2] },
  ]);
  expect(printed(file, { choices: [1, 1] })).toMatch(/Chef \(CDI\)\n\nSkills\nWeb \(3\)/);
});

test('only a job without an end is ongoing, and the review can turn either round', () => {
  const file = {
    work: [{ name: 'Acme', startDate: '2021' }],
    education: [{ institution: 'Uni', startDate: '2015', endDate: '' }],
    projects: [{ name: 'Hackathon', startDate: '2019-05-04' }],
  };
  const imported = importJsonResume(file);
  expect(imported.remarks.map(({ kind, entries }) => `${kind} ${entries}`)).toEqual([
    'ongoing 0',
    'loneDate 1',
    'loneDate 2',
  ]);
  expect(printed(file).match(/\d+ – Present/g)).toEqual(['2021 – Present']);
  const turned = decided(imported, { choices: [1, 1] });
  expect(textOf(turned).match(/\d+ – Present/g)).toEqual(['2015 – Present']);
  expect(backAgain(turned)).toMatchObject({
    remarks: [],
    entries: [{ current: false }, { current: true }, { current: false }],
  });
});

test('of a date with two readings only the year is stored, until one is chosen', () => {
  const imported = importJsonResume({
    work: [{ name: 'A', startDate: '01/06/2021', endDate: '2021-03' }],
  });
  const entries = [0, 1, 2].map(choice => decided(imported, { choices: [choice] })[1][0]);
  expect(entries.map(entry => entry.startDate)).toEqual(['2021', '2021-06-01', '2021-01-06']);
  expect(entries.map(endsBeforeStart)).toEqual([false, true, false]);
});

test('the language chosen in the review is the one that prints', () => {
  const file = { basics: { name: '林 明' }, education: [{ institution: '明治大学' }] };
  expect(printed(file, { language: 'ja' })).toContain('学歴');
});

test('what has no place is listed whole, and can be kept', () => {
  const praise = `${'Very reliable. '.repeat(40)}Hire her.`;
  const imported = importJsonResume({
    work: [{ name: 'Acme', team: 'Payments' }],
    feedback: [{ name: 'Bo', text: praise }],
  });
  const [resume, [job]] = decided(imported, { kept: imported.leftovers });
  expect([resume.personal.summary, job.description].map(plainText)).toEqual([
    `Bo · ${praise}`,
    'Payments',
  ]);
});

test.each([
  ['%PDF-1.7\n%\xe2\xe3', 'pdf'],
  ['PK\x03\x04\xff', 'office'],
  ['\xff\xd8\xff\xe0', 'picture'],
])('a file that starts with %p is named for what it is', (start, kind) =>
  expect(() => parseJsonFile(Buffer.from(start, 'latin1'))).toThrow(`error.jsonIs.${kind}`),
);

test.each([
  '{\n  /* Basic "options */\n  "compilerOptions": {}\n}',
  '{"extends": "../a", // the base\n"files": []}',
  '// Settings\n{"editor.tabSize": 2}',
])('%p is refused for its comments', text =>
  expect(() => parseJsonFile(Buffer.from(text))).toThrow('error.jsonComments'),
);

test('slashes within a text are no comment', () =>
  expect(() => parseJsonFile(Buffer.from('{"a": "b // c", }'))).toThrow('error.jsonDamaged'));

test('the colour codes of a terminal leave no trace', () => {
  const { resume } = importJsonResume({ basics: { name: '\x1b[1;32mAda\x1b[0m Byron [32m' } });
  expect(resume.personal.fullName).toBe('Ada Byron [32m');
});

test('every word and sign of a text reaches the result or the review', () => {
  const piece = fc.constantFrom(
    ...'W|W|W|W| | |\n|\n\n|*|**|_|__|`|\\|# |- |+ |1. |2. |• |<div>|</div>|<b>|</b>|<li>|<br>|<a href="W">|</a>|[|](https://W.example)|&amp;|20 %'.split(
      '|',
    ),
  );
  const text = fc.array(piece, { minLength: 1, maxLength: 12 }).map(pieces => pieces.join(''));
  const signs = value => value.replace(/\s/g, '');
  fc.assert(
    fc.property(fc.array(text, { minLength: 5, maxLength: 5 }), plan => {
      let count = 0;
      const texts = plan.map(value => value.replace(/W/g, () => `w${++count}q`));
      const [summary, highlight, fluency, level, award] = texts;
      const imported = importJsonResume({
        work: [{ name: 'A', summary, highlights: [highlight] }],
        languages: [{ language: 'X', fluency }],
        skills: [{ name: 'Go', level }],
        awards: [{ title: 'B', summary: award }],
      });
      const review = [
        ...imported.remarks.map(({ written }) => written),
        ...imported.leftovers.map(left => left.text),
      ];
      const shown = signs(
        [textOf(decided(imported)), plainText(imported.entries[0].description), ...review].join(''),
      );
      for (const whole of [summary, highlight, level, award]) expect(shown).toContain(signs(whole));
      for (const word of fluency.match(/w\d+q/g) ?? []) expect(shown).toContain(word);
    }),
    { numRuns: 500, seed: 12 },
  );
});
