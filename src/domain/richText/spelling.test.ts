import fc from 'fast-check';
import { checkableText, dictionaryLocale } from './spelling';

test.each([
  ["Don't mail ann@exmaple.com or https://exmaple.com today.", 'en', "Don't mail or today."],
  ['Dear {{Frist Name}} of B2B at exmaple.org', 'en', 'Dear of at'],
  ['担当はAPI設計', 'en', 'API'],
  ['詳細はexample.comです', 'ja', '詳細は です'],
])('checks only the words of %j', (text, language, expected) => {
  expect(checkableText(text, language).replace(/ +/g, ' ').trim()).toBe(expected);
});

test('moves no character', () => {
  fc.assert(
    fc.property(fc.string({ unit: fc.constantFrom(...'ab .@{}1語😀') }), text => {
      const units = checkableText(text, 'en').split('');
      expect(units).toHaveLength(text.length);
      expect(units.every((unit, index) => unit === ' ' || unit === text[index])).toBe(true);
    }),
  );
});

test.each([
  ['en', 'en-GB', 'en_GB'],
  ['de', 'en_GB', 'de_DE'],
  ['zh', 'zh-Hans-SG', 'zh_SG'],
  ['pt', 'pt', 'pt_BR'],
])('asks for %s on a %s device as %s', (language, device, expected) => {
  expect(dictionaryLocale(language, device)).toBe(expected);
});
