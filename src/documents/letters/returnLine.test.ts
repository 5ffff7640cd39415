import { returnLine } from './returnLine';

const LONG = 'Wohnungsbaugenossenschaft Mümmelmannsberg und Umgebung eG';

test.each([
  [
    'Anna Weber|c/o Familie Schmidt|Lindenallee 5|10115 Berlin|030 5550123|a@example.com',
    'Anna Weber · c/o Familie Schmidt · Lindenallee 5 · 10115 Berlin',
  ],
  [
    `Anna Weber|${LONG}|Abteilung Mitgliederwesen|Lindenallee 5|10115 Berlin|Vorstand Ute Lang`,
    'Anna Weber · Abteilung Mitgliederwesen · Lindenallee 5 · 10115 Berlin',
  ],
  ['Anna Weber|Am Markt 1|Bern|Tel. 031 555 01 23', 'Anna Weber · Am Markt 1 · Bern'],
])('the return line of %s ends with the town, in legible type', (sender, text) => {
  const line = returnLine(sender.split('|'), 227);
  expect(line.text).toBe(text);
  expect(line.size).toBeGreaterThanOrEqual(6);
});

test('a name alone makes no return line', () => {
  expect(returnLine(['Anna Weber', 'a@example.com'], 227)).toBeUndefined();
});
