import { LANGUAGES } from '../../domain/language';
import { plainText } from '../../domain/richText/richText';
import { doc, p, withAttrs } from '../../testing/richText';
import { letterDate, withDateLineIn } from './letterDate';

test('a date is spelled out in the letter’s language', () => {
  expect(LANGUAGES.map(language => letterDate('2027-03-01', language, 'a4'))).toEqual([
    '1 March 2027',
    '1. März 2027',
    '1 de marzo de 2027',
    '1er mars 2027',
    '2027年3月1日',
    '1º de março de 2027',
    '2027年3月1日',
  ]);
  expect(letterDate('2027-03-01', 'en', 'letter')).toBe('March 1, 2027');
  expect(letterDate('next Monday', 'de', 'a4')).toBe('next Monday');
});

test('a month is spelled out too, and words for a date stay as typed', () => {
  expect(LANGUAGES.map(language => letterDate('2027-03', language, 'letter'))).toEqual([
    'March 2027',
    'März 2027',
    'marzo de 2027',
    'mars 2027',
    '2027年3月',
    'março de 2027',
    '2027年3月',
  ]);
  for (const language of LANGUAGES)
    for (const words of ['as soon as possible', 'zum nächstmöglichen Termin', '吉日', 'May'])
      expect(letterDate(words, language, 'a4')).toBe(words);
});

test('the date line follows a change of language; sentences stay', () => {
  for (const from of LANGUAGES) {
    for (const date of ['2027-01-11', '2027-11-01', '2027-12-21', '2027-02-12']) {
      const written = letterDate(date, from, 'letter');
      const body = doc(withAttrs(p(`Paris 1, ${written}`), { role: 'date' }), written);
      expect(plainText(withDateLineIn(body, from, 'de', 'a4'))).toBe(
        `Paris 1, ${letterDate(date, 'de', 'a4')}\n${written}`,
      );
    }
  }
});
