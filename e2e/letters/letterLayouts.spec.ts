import { expect } from '@playwright/test';
import { letterDocument } from '../../src/documents/letters/letterDocument';
import { fillFields } from '../../src/domain/letters/fields';
import { LETTER_LAYOUTS } from '../../src/domain/records/letter';
import { doc, p, withAttrs } from '../../src/testing/richText';
import { test } from '../support/paginator';
import { MM } from '../support/pdf';

const part = (role, ...lines) => lines.map(line => withAttrs(p(line), { role }));
const letter = (more, ...bodies) =>
  letterDocument({ title: 'Test', language: 'de', paper: 'a4', bodies, ...more });
const find = (page, text) => page.items.find(item => item.text.includes(text));

const ADDRESSES = {
  'five lines': [
    'Nordlicht GmbH',
    'Personalabteilung',
    'Frau Petra Klein',
    'Hafenweg 4',
    '20457 Hamburg',
  ],
  'nine lines': [
    'Einschreiben',
    'Persönlich',
    'Nordlicht GmbH',
    'Werk Süd',
    'Personal',
    'Frau Klein',
    'Hafenweg 4',
    '20457 Hamburg',
    'GERMANY',
  ],
  'lines that wrap': [
    'WOHNUNGSBAUGENOSSENSCHAFT MÜMMELMANNSBERG UND UMGEBUNG eG',
    'Abteilung für Mitgliederwesen, Vermietung und Öffentlichkeitsarbeit',
    'Frau Prof. Dr. Marie-Luise von Hohenstein-Wackernagel',
    'Bürgermeister-Weichmann-Straße 144 a, Hinterhaus, drittes Obergeschoss',
    '20457 Hamburg',
  ],
};

for (const [name, lines] of Object.entries(ADDRESSES)) {
  test(`a DIN 5008 B address of ${name} stays in the window`, async ({ pdfOf }) => {
    const sender = Array.from({ length: 12 }, (_, index) => `Absender ${index}`);
    const body = doc('Fließtext', ...part('sender', ...sender), ...part('recipient', ...lines));
    const { pages } = await pdfOf(letter({ layout: 'din5008' }, body));
    const address = pages[0].items.filter(
      ({ text }) => text.trim() && !/Absender|Fließtext/.test(text),
    );
    const letters = texts => texts.join('').replace(/\s/g, '');
    expect(letters(address.map(({ text }) => text))).toBe(letters(lines));
    for (const { x, y, width, size } of address) {
      expect(x / MM).toBeGreaterThanOrEqual(20);
      expect((x + width) / MM).toBeLessThanOrEqual(105);
      expect((y - size) / MM).toBeGreaterThanOrEqual(45);
      expect((y + size / 4) / MM).toBeLessThanOrEqual(90);
    }
    const text = find(pages[0], 'Fließtext');
    expect(text.x / MM).toBeCloseTo(25, 0);
    expect(text.y).toBeGreaterThan(Math.max(98 * MM, find(pages[0], 'Absender 11').y));
  });
}

test('a long return address is whole, legible and inside the window, on A4 whatever the default', async ({
  pdfOf,
}) => {
  const sender = [
    'Dr. Marie-Luise Wackernagel',
    'c/o Familie Schmidt',
    'Lindenallee 5',
    '10115 Berlin',
  ];
  const body = doc(...part('sender', ...sender), ...part('recipient', ...ADDRESSES['nine lines']));
  const [page] = (await pdfOf(letter({ layout: 'din5008', paper: 'letter' }, body))).pages;
  expect(page.width).toBeCloseTo(595, -1);
  const small = page.items.filter(({ size, text }) => size < 7.1 && text.trim());
  expect(small.map(({ text }) => text).join(' ')).toMatch(/Wackernagel.*c\/o.*10115\s+Berlin/);
  for (const { x, width, size } of small) {
    expect(size).toBeGreaterThan(5.95);
    expect((x + width) / MM).toBeLessThanOrEqual(105);
  }
  expect(find(page, 'GERMANY').y / MM).toBeLessThan(90);
});

for (const paper of ['a4', 'letter']) {
  test(`three one-page letters are three pages on ${paper}, in every layout`, async ({ pdfOf }) => {
    const template = doc(
      ...part('recipient', '{{name}}'),
      'Dear {{name}},',
      '',
      ...part('signature', 'Me'),
      '',
      '',
    );
    const names = ['Ada', 'Grace', 'Edsger'];
    const bodies = names.map(name => fillFields(template, new Map([['name', name]])));
    for (const layout of LETTER_LAYOUTS) {
      const { pages } = await pdfOf(letter({ layout, paper }, ...bodies));
      expect(pages.map(({ text }) => /Dear (\w+),/.exec(text)?.[1])).toEqual(names);
    }
  });
}

test('a Japanese letter has its parts in their customary order and places', async ({ pdfOf }) => {
  const body = doc(
    ...part('sender', '山田'),
    ...part('subject', '御礼'),
    ...part('recipient', '高田様'),
    ...part('date', '三月'),
    '本文',
    ...part('closing', '敬具'),
  );
  const [page] = (await pdfOf(letter({ layout: 'japanese', language: 'ja' }, body))).pages;
  const items = ['三月', '高田様', '山田', '御礼', '本文', '敬具'].map(text => find(page, text));
  expect(items.map(({ y }) => y)).toEqual(items.map(({ y }) => y).sort((a, b) => a - b));
  const third = ({ x, width }) => Math.floor((3 * (x + width / 2)) / page.width);
  expect(items.map(third)).toEqual([2, 0, 2, 1, 0, 2]);
});

test('a signer’s name is never left alone on a page', async ({ paginator, page }) => {
  for (let lines = 28; lines <= 38; lines++) {
    const text = Array.from({ length: lines }, (_, index) => `Line ${index}`);
    await paginator.show(
      letter({}, doc(...text, ...part('closing', 'Sincerely'), ...part('signature', 'Ada'))),
    );
    await expect(page.locator('.page').last()).toContainText(/Sincerely\s*Ada/);
  }
});
