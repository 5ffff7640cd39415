import { format } from 'date-fns/format';
import { de, enUS, es, fr, ja, ptBR, zhCN } from 'date-fns/locale';
import fc from 'fast-check';
import { dateParts, isBefore, localNoon } from './calendarDate';
import { LANGUAGES } from '../language';
import { DATE_FORMATS } from '../settings';
import {
  calendarDateOf,
  meansPresent,
  parseRecentDay,
  parseTypedDate,
  regionPattern,
} from './typedDate';

const LOCALES = { en: enUS, de, es, fr, ja, pt: ptBR, zh: zhCN };
const read = (text, pattern = 'dd.MM.yyyy', options = {}) =>
  parseTypedDate(text, pattern, { thisYear: 2027, ...options });

const days = fc
  .record({
    year: fc.integer({ min: 1900, max: 2199 }),
    month: fc.integer({ min: 1, max: 12 }),
    day: fc.integer({ min: 1, max: 31 }),
  })
  .filter(parts => dateParts(calendarDateOf(parts)) !== undefined);

test.each([
  ['2021', ['2021', ' 2021 ', '２０２１', '2021年', '令和3年', '二〇二一年']],
  [
    '2021-03',
    [
      '3/2021',
      '03.2021',
      '03-2021',
      '2021-3',
      '2021/03',
      '3/21',
      '032021',
      '202103',
      'Mar 2021',
      "Mar '21",
      'März 2021',
      'Mrz. 2021',
      'marzo de 2021',
      'mars 2021',
      'MARÇO/2021',
      '2021 March',
      '2021年3月',
      '２０２１年３月',
      '2021．3',
      '2021ー3',
      '令和3年3月',
      'R3.3',
      '二〇二一年三月',
    ],
  ],
  [
    '2021-03-18',
    [
      '18.03.2021',
      '18. 3. 21',
      '3/18/2021',
      '2021-03-18',
      '20210318',
      '18032021',
      'March 18th, 2021',
      '18th of March 2021',
      '18. März 2021',
      '18 de marzo del 2021',
      '2021年3月18日',
      '2021年三月十八号',
    ],
  ],
  ['2021-08-01', ['1er août 2021', '1º de agosto de 2021']],
  ['2019-05', ['令和元年5月']],
  ['1990-11-03', ['03.11.90', '平成2年11月3日']],
  ['1985-12', ['昭和60年12月', '1985年十二月']],
])('%s is read however it is typed', (date, spellings) => {
  expect(spellings.filter(text => read(text) !== date)).toEqual([]);
});

test.each([
  '',
  '21',
  '202',
  '20211',
  '0000',
  '13/2021',
  '2021-00',
  '31.04.2021',
  '29.02.2023',
  '1/2/3/2021',
  'March',
  '18 March',
  'jui 2021',
  'Mar Apr 2021',
  'summer 2021',
  '3月18日',
  '2019-2021',
  '2021?',
  '2021 год',
])('%j is not a date', text => {
  expect(read(text)).toBeUndefined();
});

test('day and month that could swap follow the date format', () => {
  expect(read('03/04/2021', 'dd/MM/yyyy')).toBe('2021-04-03');
  expect(read('03/04/2021', 'MM/dd/yyyy')).toBe('2021-03-04');
  expect(read('21/03/04', 'yyyy/MM/dd')).toBe('2021-03-04');
  expect(read('2021/03/04', 'dd/MM/yyyy')).toBe('2021-03-04');
});

test('where a day is expected, a day without its year is not taken for a month', () => {
  expect(read('3/18', 'MM/dd/yyyy', { expectDay: true })).toBeUndefined();
  expect(read('Mar 18', 'MM/dd/yyyy', { expectDay: true })).toBeUndefined();
  expect(read('3/2018', 'MM/dd/yyyy', { expectDay: true })).toBe('2018-03');
});

test('whatever a date field shows reads back as the same date', () => {
  const settings = fc.tuple(fc.constantFrom(...LANGUAGES), fc.constantFrom(...DATE_FORMATS));
  fc.assert(
    fc.property(days, settings, (parts, [language, setting]) => {
      const strings = require(`../../i18n/locales/${language}.json`);
      const pattern = setting === 'auto' ? strings['date.dayPattern'] : setting;
      const shown = as =>
        read(format(localNoon(parts), as, { locale: LOCALES[language] }), pattern);
      const day = calendarDateOf(parts);
      for (const as of [pattern, 'PP', 'PPP']) expect(shown(as)).toBe(day);
      for (const key of ['date.monthPattern', 'date.longMonthPattern'])
        expect(shown(strings[key])).toBe(day.slice(0, 7));
    }),
    { numRuns: 1000 },
  );
});

test('any text gives a real date or nothing', () => {
  const pieces = fc.constantFrom(...'0123456789./- 年月十', 'mar', '2021', 'r', 'de');
  fc.assert(
    fc.property(fc.oneof(fc.string({ unit: pieces }), fc.string({ unit: 'binary' })), text => {
      const date = read(text);
      expect(date === undefined || dateParts(date) !== undefined).toBe(true);
    }),
    { numRuns: 1000 },
  );
});

test('a range is backwards only if every day of its end is before every day of its start', () => {
  const date = fc
    .tuple(days, fc.constantFrom(4, 7, 10))
    .map(([parts, length]) =>
      calendarDateOf({ ...parts, year: 2020 + (parts.year % 2) * 4 }).slice(0, length),
    );
  fc.assert(
    fc.property(date, date, (start, end) => {
      const lastDay = end + '-12-31'.slice(end.length - 4);
      const firstDay = start + '-01-01'.slice(start.length - 4);
      expect(isBefore(end, start)).toBe(lastDay < firstDay);
    }),
  );
});

test.each([
  ['en-US', '03/04/2021', '2021-03-04'],
  ['es-US', '1/5/2027', '2027-01-05'],
  ['en-GB', '03/04/2021', '2021-04-03'],
  ['es-MX', '1/5/2027', '2027-05-01'],
  ['ja-JP', '21/03/04', '2021-03-04'],
])('on a device set to %s, %s is %s', (locale, text, date) => {
  expect(read(text, regionPattern(locale))).toBe(date);
});

test('a date of birth with a short year lies in the past', () => {
  const options = { thisYear: 2027, yearsAhead: 0 };
  expect(read('18.03.40', 'dd.MM.yyyy', options)).toBe('1940-03-18');
  expect(read('18.03.05', 'dd.MM.yyyy', options)).toBe('2005-03-18');
});

test.each([
  ['Jan 5', '2027-01-05'],
  ['Jan 7', '2026-01-07'],
  ['18. März', '2026-03-18'],
  ['12/24', '2026-12-24'],
  ['1月5日', '2027-01-05'],
  ['Feb 29', '2024-02-29'],
  ['Feb 30', undefined],
  ['Jan', undefined],
  ['105', undefined],
])('on 6 January 2027, the latest %s is %s', (text, date) => {
  expect(parseRecentDay(text, 'MM/dd/yyyy', '2027-01-06')).toBe(date);
});

test('an end can be called the present in each language', () => {
  const words = [
    'Present',
    'to date',
    'bis heute',
    'Actualidad',
    'aujourd’hui',
    '現在',
    'Atual',
    '至今',
  ];
  expect(words.filter(meansPresent)).toEqual(words);
  expect(['', 'soon', 'Pres', '2021'].filter(meansPresent)).toEqual([]);
});
