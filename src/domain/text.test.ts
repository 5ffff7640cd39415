import fc from 'fast-check';
import { fileName } from './fileName';
import { characterCount, fold, truncate } from './text';

test('search ignores case, accents and width, but not the marks of kana', () => {
  expect(fold('Müller STRAẞE Łódź Ｃａｆé')).toBe('muller strasse lodz cafe');
  expect(fold('ガ')).not.toBe(fold('カ'));
});

test('cutting never splits what a reader sees as one character', () => {
  const unit = fc.constantFrom('a', '髙', '𠮷', 'e\u0301', '👨‍👩‍👧', '🇩🇪', '👍🏽');
  fc.assert(
    fc.property(fc.array(unit), fc.nat(20), (characters, limit) => {
      const fitting = characters.filter(
        (_, index) => characterCount(characters.slice(0, index + 1).join('')) <= limit,
      );
      expect(truncate(characters.join(''), limit)).toBe(fitting.join(''));
    }),
  );
});

test('any title makes a safe file name', () => {
  expect(fileName('Jürgen Groß – C#/C++ ', 'pdf')).toBe('Jürgen Groß – C C++.pdf');
  expect([fileName('../..', 'pdf'), fileName('CON', 'pdf')]).toEqual(['document.pdf', '_CON.pdf']);
  fc.assert(
    fc.property(fc.string({ unit: 'binary', size: 'large' }), title => {
      const name = fileName(title, 'pdf');
      expect(name).toMatch(/^[^./\\#?%][^/\\#?%]*\.pdf$/);
      expect(Buffer.byteLength(name)).toBeLessThan(256);
      expect(decodeURIComponent(encodeURI(name))).toBe(name);
    }),
  );
});

test.each([
  ['McDonald’s', "McDonald's"],
  ['L´Oréal', "L'Oreal"],
  ['„Zum Löwen“', '"Zum Lowen"'],
  ['Rolls‑Royce – UK…', 'Rolls-Royce - UK...'],
  ['Ver\u00adsicherung', 'Versicherung'],
])('%s is found as %s', (typographic, plain) => {
  expect(fold(typographic)).toBe(fold(plain));
});
