import { parseXml } from '@rgrove/parse-xml';
import { difference } from 'es-toolkit/array';
import fc from 'fast-check';
import { strFromU8, unzipSync } from 'fflate';
import { greyPixel } from '../../testing/backupFiles';
import { anyStoredTree, bullets, doc, marked, p, wordsIn } from '../../testing/richText';
import { tidyRichText } from '../../domain/richText/tidyRichText';
import { japaneseApplicant } from '../resume/testing/applicants';
import { arbitraryResume, WORD } from '../resume/testing/arbitraryResume';
import { countedWords, formattedResume } from '../resume/testing/formattedResume';
import { english, german, records } from '../resume/testing/resumes';
import { resumeDocx } from './resumeDocx';

const all = (node, name) =>
  (node.children ?? []).flatMap(child => (child.name === name ? [child] : all(child, name)));
const valueOf = (node, name) => all(node, name)[0]?.attributes['w:val'];

/** Throws if any part is not well-formed. */
function opened([resume, entries]) {
  const files = unzipSync(resumeDocx(resume, entries, 'en'));
  const names = Object.keys(files).filter(name => /\.(xml|rels)$/.test(name));
  const sources = Object.fromEntries(names.map(name => [name, strFromU8(files[name])]));
  const trees = Object.fromEntries(names.map(name => [name, parseXml(sources[name])]));
  const paragraphs = all(trees['word/document.xml'], 'w:p').map(node => ({
    node,
    style: valueOf(node, 'w:pStyle'),
    text: all(node, 'w:r')
      .flatMap(run => run.children)
      .map(child => (child.name === 'w:tab' ? '\t' : child.text))
      .join(''),
  }));
  return { files, sources, trees, paragraphs, text: paragraphs.map(({ text }) => text).join('\n') };
}

test('each visible word is in the text once, and no hidden word is anywhere in the file', () => {
  fc.assert(
    fc.property(arbitraryResume, ({ resume, entries, visible }) => {
      const { text, sources } = opened([resume, entries]);
      expect((text.match(WORD) ?? []).sort()).toEqual([...visible].sort());
      const anywhere = Object.values(sources).join().match(WORD) ?? [];
      expect(difference(anywhere, visible)).toEqual([]);
    }),
    { seed: 1, numRuns: 60 },
  );
});

test('any stored description keeps its words', () => {
  fc.assert(
    fc.property(anyStoredTree, description => {
      const { text } = opened(records({}, [{ title: 'A', description }]));
      expect(wordsIn(text)).toEqual(wordsIn(tidyRichText(description)));
    }),
    { seed: 1 },
  );
});

test('headings, lists and dates use defined styles, a tab stop, the accent and the language', () => {
  const { paragraphs, trees, sources } = opened(english({ design: { accent: '#0f766e' } }));
  const styleOf = start => paragraphs.find(({ text }) => text.startsWith(start)).style;
  expect(['Amara', 'Experience', 'Northwind', 'Staff Engineer', 'Led the'].map(styleOf)).toEqual([
    'Title',
    'Heading1',
    'Heading2',
    'Heading3',
    'ListBullet',
  ]);
  expect(paragraphs.map(({ text }) => text)).toContain(
    'Staff Engineer · Chicago, IL\tApr 2023 – Present',
  );
  const styles = new Map(
    all(trees['word/styles.xml'], 'w:style').map(style => [style.attributes['w:styleId'], style]),
  );
  for (const [, used] of sources['word/document.xml'].matchAll(/Style w:val="(\w+)"/g))
    expect(styles.has(used)).toBe(true);
  expect(valueOf(styles.get('Heading1'), 'w:color')).toBe('0F766E');
  expect(valueOf(styles.get('Heading3'), 'w:tab')).toBe('right');
  expect(valueOf(opened(german()).trees['word/styles.xml'], 'w:lang')).toBe('de-DE');
});

test('numbered lists count from their own start, and nested ones are indented', () => {
  const numbered = (attrs, text) => ({ ...bullets(text), type: 'orderedList', attrs });
  const nested = {
    type: 'listItem',
    content: [p('outer'), numbered({ start: 3, type: 'a' }, 'inner')],
  };
  const description = doc(
    { type: 'bulletList', content: [nested] },
    numbered({ start: 1 }, 'next'),
  );
  const { paragraphs, trees } = opened(records({}, [{ title: 'A', description }]));
  const lists = all(trees['word/numbering.xml'], 'w:abstractNum');
  const markers = paragraphs.slice(2).map(({ node }) => {
    const list = lists[valueOf(node, 'w:numId') - 1];
    return [valueOf(node, 'w:ilvl'), valueOf(list, 'w:numFmt'), valueOf(list, 'w:start')].join();
  });
  expect(markers).toEqual(['0,bullet,1', '1,lowerLetter,3', '0,decimal,1']);
});

test('markup and control characters in a text do not break the file', () => {
  const link = { type: 'link', attrs: { href: 'https://example.org/?a=1&b={2}' } };
  const summary = doc(p({ ...marked('site'), marks: [link] }));
  const personal = { fullName: '</w:t> R&D "Al"\u0000\u000b 𠮷', summary };
  const { paragraphs, trees } = opened(records({ personal }));
  expect(paragraphs[0].text).toMatch(/^<\/w:t> R&D "Al" +𠮷$/);
  expect(
    all(trees['word/_rels/document.xml.rels'], 'Relationship').at(-1).attributes,
  ).toMatchObject({
    Target: 'https://example.org/?a=1&b=%7B2%7D',
    TargetMode: 'External',
  });
});

test('a Lebenslauf has its title, its personal data and the signature under its closing', () => {
  const { paragraphs, text } = opened(
    german({
      format: 'lebenslauf',
      withClosing: true,
      closingPlace: 'Kiel',
      signatureUri: greyPixel(2),
    }),
  );
  expect(text).toMatch(
    /^Lebenslauf\nJördis[^]*Persönliche Daten\n[^]*Lübeck[^]*\nKiel, .*\n\nJördis Weißmüller$/,
  );
  expect(all(paragraphs.at(-2).node, 'wp:inline')).toHaveLength(1);
  expect(text).toMatch(/\nGeburtsort: \tLübeck\n/);
});

test('a photo is cropped or rounded but never both, which LibreOffice cannot show', () => {
  const drawing = photoShape =>
    opened(english({ photoUri: greyPixel(1), design: { photoShape } })).sources[
      'word/document.xml'
    ];
  expect(drawing('circle')).toMatch(/<a:srcRect l="0" t="0" r="0" b="0"\/>.*prst="roundRect"/);
  expect(drawing('rounded')).toMatch(/<a:srcRect l="12500" t="0" r="12500" b="0"\/>.*prst="rect"/);
});

test('a hidden photo is left out, and an empty résumé is refused', () => {
  const media = more =>
    Object.keys(opened(english({ photoUri: greyPixel(1), ...more })).files).filter(name =>
      name.includes('media'),
    );
  expect(media({})).toEqual(['word/media/image1.png']);
  expect(media({ photoHidden: true })).toEqual([]);
  expect(() => opened(records())).toThrow('error.wordEmpty');
});

test('in every format each word is in the file once, or is reported in the preview', () => {
  fc.assert(
    fc.property(formattedResume, ({ resume, entries, once, twice }) => {
      expect(countedWords(opened([resume, entries]).text, twice)).toEqual(once);
    }),
    { seed: 1, numRuns: 40 },
  );
});

test('a 履歴書 is tables whose rows fill their grid, with a photo of 30 by 40 mm and a second sheet', () => {
  const body = opened(japaneseApplicant({ photoUri: greyPixel(1) })).trees['word/document.xml'];
  const tables = all(body, 'w:tbl');
  expect(tables).toHaveLength(6);
  for (const table of tables) {
    const spans = all(table, 'w:tr').map(row =>
      all(row, 'w:tc').reduce((sum, cell) => sum + Number(valueOf(cell, 'w:gridSpan')), 0),
    );
    expect(new Set(spans)).toEqual(new Set([all(table, 'w:gridCol').length]));
  }
  const { cx, cy } = all(body, 'wp:extent')[0].attributes;
  expect([cx, cy].map(emu => Math.round(emu / 36_000))).toEqual([30, 40]);
  expect(all(body, 'w:pageBreakBefore')).toHaveLength(1);
});
