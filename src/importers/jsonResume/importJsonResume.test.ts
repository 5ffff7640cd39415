import official from '@jsonresume/schema/sample.resume.json';
import fc from 'fast-check';
import { fieldErrors } from '../../domain/records/kinds';
import { plainText } from '../../domain/richText/richText';
import { bullets, doc, marked, p } from '../../testing/richText';
import { records, textOf } from '../../documents/resume/testing/resumes';
import { MAX_ENTRIES } from './checkKind';
import { importJsonResume } from './importJsonResume';

const first = (key, item) => importJsonResume({ [key]: [item] }).entries[0];
const placeOf = ({ part, place }) => [part, ...place].join('.');
const leftOf = file =>
  importJsonResume(file).leftovers.map(left => `${placeOf(left)} ${left.reason}: ${left.text}`);

test('the official sample imports, and the review names what has no place', () => {
  const { resume, entries, leftovers } = importJsonResume(official);
  expect(resume).toMatchObject({
    title: 'Richard Hendriks',
    language: 'en',
    personal: { city: 'San Francisco', region: 'California' },
  });
  expect(entries.map(entry => entry.section).join(' ')).toBe(
    `experience education ${'skill '.repeat(6)}language project volunteering award publication reference interest`,
  );
  expect(entries[2]).toMatchObject({ title: 'HTML', group: 'Web Development', level: 5 });
  expect(entries.slice(-5)).toMatchObject([
    { title: 'Teacher', organisation: 'CoderDojo', startDate: '2012-01-01' },
    {
      title: 'Digital Compression Pioneer Award',
      organisation: 'Techcrunch',
      startDate: '2014-11-01',
    },
    { title: 'Video compression for 3d media', organisation: 'Hooli', startDate: '2014-10-01' },
    { title: 'Erlich Bachman', description: doc(official.references[0].reference) },
    { title: 'Wildlife', keywords: ['Ferrets', 'Unicorns'] },
  ]);
  expect(leftovers.map(placeOf)).toEqual(['personal.profiles.1.username', 'project.type']);
});

test('older keys are read, and nulls count as empty', () => {
  const file = {
    basics: {
      name: 'Jo',
      website: 'http://jo.example',
      label: null,
      location: null,
      profiles: [null],
      picture: null,
    },
    work: [
      null,
      {
        company: 'Acme',
        name: null,
        website: 'acme.example',
        highlights: [null, 'Shipped'],
        endDate: null,
        startDate: 2019,
      },
    ],
    education: [{ institution: 'Uni', gpa: 3.5 }],
    languages: [{ language: 'Dutch', level: 'Native' }],
    awards: null,
  };
  const { resume, entries, leftovers } = importJsonResume(file);
  expect(leftovers).toEqual([]);
  expect(textOf(records(resume, entries))).toBe(
    'Jo\njo.example\n\nExperience\nAcme — 2019 – Present\n• Shipped\n\nEducation\nUni\nGrade: 3.5\n\nLanguages\nDutch (Native)',
  );
});

test('a certificate with only a name is kept', () => {
  expect(first('certificates', { name: 'First aid' })).toMatchObject({
    section: 'certification',
    title: 'First aid',
  });
});

test.each(['Present', 'heute', 'Actualidad', "aujourd'hui", '現在', 'atual', '至今', '', null])(
  'an end of %p means current',
  endDate => {
    const file = { work: [{ name: 'A', startDate: '2020-01', endDate }] };
    expect(importJsonResume(file).entries[0]).toMatchObject({
      current: true,
      startDate: '2020-01',
    });
    expect(leftOf(file)).toEqual([]);
  },
);

test.each([
  ['2020-03-01T00:00:00.000Z', '2020-03-01'],
  ['March 2020', '2020-03'],
  ['2020-3', '2020-03'],
  ['2020年3月', '2020-03'],
  ['01.02.2020', '2020-02-01'],
  ['13/02/2020', '2020-02-13'],
])('the date %s is read', (startDate, date) => {
  expect(first('work', { name: 'A', startDate }).startDate).toBe(date);
});

test.each([
  ['last summer', 'unreadable'],
  ['2021-02-30', 'unreadable'],
  ['2019', 'beforeStart'],
])('the end %s is listed, and does not make the job current', (endDate, reason) => {
  const file = { work: [{ name: 'A', startDate: '2020', endDate }] };
  expect(importJsonResume(file).entries[0]).toMatchObject({ current: false, endDate: undefined });
  expect(leftOf(file)).toEqual([`experience.endDate ${reason}: ${endDate}`]);
});

test.each([
  ['Native speaker', { level: 'native' }],
  ['Full professional proficiency', { level: 'fluent' }],
  ['Verhandlungssicher (C1)', { level: 'fluent', cefr: 'C1' }],
  ['Nivel intermedio', { level: 'intermediate' }],
  ['Langue maternelle', { level: 'native' }],
  ['básico', { level: 'basic' }],
  ['ビジネスレベル（TOEIC 880）', { level: 'fluent', test: 'TOEIC', score: '880' }],
  ['CET-6', { test: 'CET', score: '6' }],
  ['母语', { level: 'native' }],
  ['b2', { cefr: 'B2' }],
])('the fluency %s is understood', (fluency, fields) => {
  expect(first('languages', { language: 'X', fluency })).toMatchObject({
    section: 'language',
    title: 'X',
    current: false,
    ...fields,
  });
});

test.each([
  ['Expert', 5],
  ['Fortgeschritten', 4],
  ['Intermedio', 3],
  ['Débutant', 1],
  ['上級', 4],
  ['Básico', 2],
  ['精通', 5],
  [3, 3],
  ['80%', 4],
  ['6/10', 3],
  ['★★☆☆☆', 2],
])('the skill level %s is understood', (level, value) =>
  expect(first('skills', { name: 'Go', level }).level).toBe(value),
);

test('Markdown, simple HTML and typed bullets become formatting', () => {
  const summary = '**Led** <i>R&amp;D</i> at [Acme](https://acme.example)\n• One\n• Two';
  const link = { type: 'link', attrs: { href: 'https://acme.example' } };
  expect(first('work', { summary }).description).toEqual(
    doc(
      p(marked('Led', 'bold'), ' ', marked('R&D', 'italic'), ' at ', marked('Acme', link)),
      bullets('One', 'Two'),
    ),
  );
  expect(first('work', { summary: '<ul><li>One</li><li>Two</li></ul>' }).description).toEqual(
    doc(bullets('One', 'Two')),
  );
});

test.each([
  '> 50% growth',
  'List<T> in C# & *nix',
  'snake_case_name',
  '1. Platz',
  '#1 seller',
  '[notes](../a.md)',
  '[1]: https://example.com',
  '<script>x</script>',
])('the highlight %p stays as typed', highlight =>
  expect(plainText(first('work', { highlights: [highlight] }).description)).toBe(highlight),
);

test('a photo that is only linked, or is no picture, is listed', () => {
  expect(leftOf({ basics: { name: 'A', image: 'https://example.com/me.jpg' } })).toEqual([
    'personal.image notFetched: https://example.com/me.jpg',
  ]);
  expect(leftOf({ basics: { name: 'A', image: 'data:image/png;base64,AAAA' } })[0]).toMatch(
    /^personal.image unreadable/,
  );
});

test.each([
  ['de', 'Leitung der Entwicklung für Kunden und Partner'],
  ['es', 'Diez años de experiencia con sistemas y datos'],
  ['fr', 'Conception des services et suivi du budget'],
  ['pt', 'Dez anos de experiência em dados e sistemas'],
  ['ja', 'Javaによる決済システムの設計を担当'],
  ['ja', '山田 太郎 東京大学'],
  ['ja', '佐藤 健 日本電気 技術者'],
  ['ja', '株式会社青空 営業部'],
  ['zh', '张伟 京都大学 软件工程'],
  ['zh', '负责 Java 支付系统的设计'],
  ['en', 'Head of research at 清华大学 for ten years'],
  [undefined, 'Java, SQL'],
])('the language %s is told from the text', (language, summary) => {
  expect(importJsonResume({ basics: { summary } }).resume.language).toBe(language);
});

test('a stated language wins over the text', () => {
  expect(
    importJsonResume({ basics: { summary: 'The best of the best' }, meta: { locale: 'pt-BR' } })
      .resume.language,
  ).toBe('pt');
});

test.each([
  [[official], 'error.notJsonResume'],
  [{ name: 'a-package', meta: {} }, 'error.jsonResumeOtherKind'],
  [{ compilerOptions: {}, references: [{ path: './app' }] }, 'error.jsonResumeOtherKind'],
  [{ testEnvironment: 'node', projects: ['app'] }, 'error.jsonResumeOtherKind'],
  [{ files: [], references: [{ path: './app' }] }, 'error.jsonResumeOtherKind'],
  [{ basics: null }, 'error.jsonResumeEmpty'],
  [{ basics: { name: ' ' }, work: [{}], meta: { theme: 'flat' } }, 'error.jsonResumeEmpty'],
  [{ format: 'letter-template', template: {} }, 'error.jsonResumeIsTemplate'],
  [{}, 'error.notJsonResume'],
  [{ format: 'app-backup', resumes: [] }, 'error.jsonResumeIsBackup'],
  [{ skills: [{ keywords: Array(MAX_ENTRIES + 1).fill('x') }] }, 'error.jsonResumeTooLong'],
])('a wrong file says why (%#)', (file, key) => expect(() => importJsonResume(file)).toThrow(key));

test('whatever a file holds, the records are valid and each value is kept or listed', () => {
  const keys = fc.constantFrom(
    ...`name position company summary highlights keywords level fluency language test score startDate endDate url website
    location city profiles username network image roles date reference authors status sectionId current unknown __proto__`.split(
      /\s+/,
    ),
  );
  const { value } = fc.letrec(tie => ({
    value: fc.oneof(
      { maxDepth: 2 },
      fc.constantFrom('word', 'word', 'word', null, '', true, 7, '2020'),
      fc.array(tie('value'), { maxLength: 2 }),
      fc.dictionary(keys, tie('value'), { maxKeys: 2 }),
    ),
  }));
  const item = fc.oneof(fc.dictionary(keys, value, { maxKeys: 5 }), value);
  const list = fc.array(item, { maxLength: 2 });
  const files = fc.record({
    basics: item,
    work: list,
    education: list,
    skills: list,
    languages: list,
    projects: list,
    certificates: list,
    volunteer: list,
    awards: list,
    publications: list,
    references: list,
    interests: list,
    courses: list,
  });
  fc.assert(
    fc.property(files, plan => {
      let count = 0;
      const file = JSON.parse(JSON.stringify(plan).replace(/"word"/g, () => `"w${++count}q"`));
      file.work.push({ name: 'Acme' });
      const imported = importJsonResume(file);
      const [resume, entries] = records({ ...imported.resume, title: 'T' }, imported.entries);
      expect(
        [
          fieldErrors('resumes', resume),
          ...entries.map(entry => fieldErrors('entries', entry)),
        ].flatMap(Object.keys),
      ).toEqual([]);
      expect(textOf([resume, entries])).not.toMatch(/null|undefined|\[object/);

      const shown = JSON.stringify([imported.resume, entries, imported.leftovers]);
      expect(
        JSON.stringify(file)
          .match(/w\d+q/g)
          ?.filter(word => !shown.includes(word)) ?? [],
      ).toEqual([]);
    }),
    { numRuns: 500, seed: 12 },
  );
});

test.each([
  [['Lead', 'Author'], 'Lead, Author'],
  [['负责人', '设计'], '负责人、设计'],
  [['PM', 'デザイナー'], 'PM、デザイナー'],
])('the roles %j are joined with the comma of their script', (roles, role) => {
  expect(first('projects', { name: 'A', roles }).role).toBe(role);
});
