import fc from 'fast-check';
import { doc } from '../../../testing/richText';
import { documentTitle, resumeDocument } from '../resumeDocument';
import { japaneseApplicant, manyJobs } from '../testing/applicants';
import { records, textOf } from '../testing/resumes';
import { visibleResume } from '../visible';
import { japaneseForm } from './form';
import { lackingDates, omissionsOf } from './omissions';
import { ageOn, spelledDate, yearOf } from './years';

const linesOf = resume =>
  textOf(resume)
    .replace(/\u3000/g, '_')
    .split('\n')
    .filter(Boolean);
const form = (entries, more = {}) =>
  records({ format: 'rirekisho', statedDate: '2026-04-10', ...more }, entries);
const between = (lines, from, to) => lines.slice(lines.indexOf(from) + 1, lines.indexOf(to));
const schooling = entry =>
  between(
    linesOf(form([{ section: 'education', organisation: 'A大学', ...entry }])),
    '学歴',
    '職歴',
  );
const work = (...entries) => between(linesOf(form(entries)), '職歴', '以上');

test('a 履歴書 tells schools, jobs and licences oldest first, in the customary words', () => {
  const lines = linesOf(japaneseApplicant({ eraYears: true }));
  expect(lines.slice(0, 6)).toEqual([
    '履歴書 令和8年4月10日現在',
    'ふりがな もりかわ あやの',
    '氏名 森川 彩乃',
    '生年月日 平成6年4月11日生（満31歳） ※性別 女',
    'ふりがな とうきょうと せたがやく さんげんぢゃや 電話 090-1234-5678',
    '現住所 〒154-0024 東京都世田谷区三軒茶屋1丁目2-3 さくらハイツ201',
  ]);
  expect(between(lines, '学歴', '以上')).toEqual([
    '平成22 4 東京都立若葉高等学校 普通科_入学',
    '平成25 3 東京都立若葉高等学校 普通科_卒業',
    '平成25 4 青葉学院大学 経済学部 経営学科_入学',
    '平成29 3 青葉学院大学 経済学部 経営学科_卒業（学士）',
    '職歴',
    '平成29 4 みなと物産株式会社_入社（契約社員）',
    '法人営業部',
    '平成31 4 みなと物産株式会社_契約期間満了により退社',
    '令和元 5 株式会社あおば食品_入社',
    '営業一課',
    '令和5 4 営業一課 主任',
    '現在に至る',
  ]);
  expect(lines.slice(lines.indexOf('免許・資格') + 1).slice(0, 3)).toEqual([
    '平成25 8 普通自動車第一種運転免許_取得',
    '平成28 11 日商簿記検定2級_合格',
    '令和3 6 TOEIC 780点（英語）',
  ]);
});

test.each([
  [{ title: '修士', endDate: '2022-03' }, '2022 3 A大学_修了（修士）'],
  [
    { title: '法学部', fieldOfStudy: '政治学科', endDate: '2022-03' },
    '2022 3 A大学 法学部 政治学科_卒業',
  ],
  [{ endDate: '2027-03' }, '2027 3 A大学_卒業見込み'],
  [{ current: true }, 'A大学_在学中'],
  [{ endDate: '2021-09', leftAs: '中途退学' }, '2021 9 A大学_中途退学'],
  [{ endDate: '2021-09', title: '中退' }, '2021 9 A大学_中退'],
  [{}, '2020 4 A大学_入学'],
])('studies with %j end in the row %s', (entry, row) => {
  expect(schooling({ startDate: '2020-04', ...entry }).pop()).toBe(row);
});

test('someone who came back to an employer enters twice, and a hospital is not a company', () => {
  expect(
    work(
      { organisation: 'A病院', startDate: '2020-04', endDate: '2026-06' },
      { organisation: 'A病院', startDate: '2010-04', endDate: '2015-03' },
    ),
  ).toEqual([
    '2010 4 A病院_入職',
    '2015 3 A病院_退職',
    '2020 4 A病院_入職',
    '2026 6 A病院_退職予定',
    '現在に至る',
  ]);
});

test('なし is said of no jobs, and not of hidden ones', () => {
  const school = { section: 'education', organisation: 'A大学', endDate: '2026-03' };
  expect(work(school)).toEqual(['なし']);
  expect(work(school, { organisation: 'B社', hidden: true })).toEqual([]);
});

test('a hidden name or street does not come back as its reading', () => {
  const text = textOf(japaneseApplicant({ hiddenFields: ['street', 'fullName'] }));
  expect(text).not.toMatch(/さんげんぢゃや|もりかわ/);
});

test('era years agree with the Japanese calendar of Intl', () => {
  const intl = new Intl.DateTimeFormat('ja-JP-u-ca-japanese', {
    dateStyle: 'long',
    timeZone: 'UTC',
  });
  const changes = [
    '1926-12-24',
    '1926-12-25',
    '1989-01-07',
    '1989-01-08',
    '2019-04-30',
    '2019-05-01',
  ];
  fc.assert(
    fc.property(
      fc.date({ min: new Date('1913'), max: new Date('2060'), noInvalidDate: true }),
      date => {
        expect(spelledDate(date.toISOString().slice(0, 10), true)).toBe(intl.format(date));
      },
    ),
    { seed: 1, examples: changes.map(day => [new Date(day)]) },
  );
  expect(['2019', '2019-04', '1989-01'].map(date => yearOf(date, true))).toEqual([
    '令和元',
    '平成31',
    '平成元',
  ]);
});

test.each([
  ['2026-04-10', '1994-04-10', 32],
  ['2026-04-09', '1994-04-10', 31],
  ['2026-02-28', '2000-02-29', 25],
  ['2026-04-10', '1994', undefined],
])('on %s someone born %s is %s', (day, born, age) => expect(ageOn(day, born)).toBe(age));

test('a short history has the model’s rows, and a long one further sheets with their own heads', () => {
  const shape = jobs =>
    japaneseForm(visibleResume(...form(manyJobs(jobs)), 'ja'))
      .blocks.slice(1)
      .flatMap(block =>
        block.kind === 'table' ? [block.rows.length - 1] : block.kind === 'sheetEnd' ? ['|'] : [],
      )
      .join(' ');
  expect(shape(2)).toBe('15 | 7 6 1 1');
  expect(shape(12)).toBe('15 | 13 2 1 1');
  expect(shape(20)).toBe('15 | 27 | 7 6 1 1');
});

test('a 職務経歴書 has the descriptions, and one kind of year throughout', () => {
  const licence = {
    section: 'certification',
    title: 'AWS',
    startDate: '2024-01',
    endDate: '2027-01',
  };
  const text = textOf(japaneseApplicant({ format: 'shokumu', eraYears: true }, [licence]));
  expect(text).toContain('令和元年5月〜現在\u3000株式会社あおば食品\n事業内容：冷凍食品');
  expect(text).toContain('• 新規取引先を二十社開拓');
  expect(text).toContain('有効期限：令和9年1月');
  expect(text).not.toMatch(/\d{4}年/);
  expect(text.match(/^■.*|以上$/gm)).toEqual([
    '■職務要約',
    '■職務経歴',
    '■活かせる経験・知識・技術',
    '■語学',
    '■免許・資格',
    '■自己PR',
    '以上',
  ]);
});

test('the preview is told what has no place on the form, and what has no date', () => {
  const entries = [
    { organisation: 'A社', startDate: '2020', current: true, description: doc('営業') },
    { section: 'skill', title: 'Excel' },
    { section: 'skill', title: 'Word', hidden: true },
  ];
  const visible = visibleResume(...form(entries, { personal: { headline: '営業職' } }), 'ja');
  expect(omissionsOf(visible)).toEqual([
    { of: 'field', id: 'experience', field: 'description' },
    { of: 'section', id: 'skill' },
    { of: 'personal', field: 'headline' },
  ]);
  expect(lackingDates(visible).map(entry => entry.organisation)).toEqual(['A社']);
});

test('only the form is called 履歴書, and it is A4 in Japanese whatever the résumé says', () => {
  const title = format => documentTitle(japaneseApplicant({ format })[0], 'en');
  expect(['rirekisho', 'shokumu', 'standard'].map(title)).toEqual([
    '森川 彩乃 - 履歴書',
    '森川 彩乃 - 職務経歴書',
    '森川 彩乃 - レジュメ',
  ]);
  expect(
    resumeDocument(...japaneseApplicant({ language: 'en', paperSize: 'letter' }), 'en'),
  ).toMatchObject({ language: 'ja', paper: 'a4' });
});

test.each([
  ['株式会社クリニックサポート', '入社'],
  ['病院システム（株）', '入社'],
  ['さくらクリニック', '入職'],
])('%s is joined with %s', (organisation, word) => {
  const job = { organisation, startDate: '2010-04', endDate: '2011-03' };
  expect(textOf(japaneseApplicant({}, [job]))).toContain(`${organisation}\u3000${word}`);
});

test('a theme says that it does not print an entry’s wording for the forms', () => {
  const omissions = omissionsOf(visibleResume(...japaneseApplicant({ format: 'standard' }), 'ja'));
  expect(omissions.map(({ field }) => field)).toEqual(
    expect.arrayContaining(['leftAs', 'employerProfile']),
  );
});
