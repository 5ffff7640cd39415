import { expect, test } from '@playwright/test';
import fc from 'fast-check';
import { bullets, doc, p, withAttrs, wordsIn } from '../../src/testing/richText';
import { openEditor, paste } from '../support/editor';

const wordItem = (marker, text, level = 1, style = '') =>
  `<p class=MsoListParagraphCxSpMiddle style='${style}text-indent:-18.0pt;mso-list:l0 level${level} lfo1'><![if !supportLists]><span\nstyle='font-family:Symbol'><span style='mso-list:\nIgnore'>${marker}<span style='font:7.0pt "Times New Roman"'>&nbsp;&nbsp;&nbsp; </span></span></span><![endif]>${text}<o:p></o:p></p>\n`;
const word = body =>
  `<html xmlns:o="urn:schemas-microsoft-com:office:office"><head><title>Doc</title><style><!-- p.MsoNormal {margin:0} --></style></head><body><!--StartFragment-->${body}<!--EndFragment--></body></html>`;
const docsText = (text, style = 'font-weight:400') =>
  `<p dir="ltr" role="presentation"><span style="font-size:11pt;${style};white-space:pre-wrap">${text}</span></p>`;

const CASES = [
  ...['• ', '•', '- ', '・', '·\t', '* ', '\uf0b7 '].map(bullet => [
    `lines that start with ${JSON.stringify(bullet)}`,
    { text: `Did:\r\n${bullet}one\r\n${bullet}two` },
    'p(Did:) ul(li(p(one)) li(p(two)))',
  ]),
  ['a plain-text letter', { text: 'Ann\nBonn\n\nDear Bo,\n\nHi' }, 'p(Ann↵Bonn) p(Dear Bo,) p(Hi)'],
  [
    "Word's items of one level at two margins",
    {
      html: word(
        ['.5in', '1.0in', '72pt', '.5in']
          .map((margin, index) => wordItem('·', index, 1, `margin-left:${margin};`))
          .join(''),
      ),
    },
    'ul(li(p(0) ul(li(p(1)) li(p(2)))) li(p(3)))',
  ],
  [
    "Word's clause numbers",
    { html: word(wordItem('2.1', 'Rent') + wordItem('Article 3', 'Term')) },
    'p(2.1 Rent) p(Article 3 Term)',
  ],
  ['one bullet', { text: '• one' }, 'ul(li(p(one)))'],
  ['indented bullets', { text: '- a\n  - b\n- c' }, 'ul(li(p(a) ul(li(p(b)))) li(p(c)))'],
  ['numbered lines', { text: '1. a\n2. b' }, 'ol(li(p(a)) li(p(b)))'],
  ['a date and a negative number', { text: '1. März 2027\n-5 °C' }, 'p(1. März 2027) p(-5 °C)'],
  ['markup as plain text', { text: '<b>a</b> **b**' }, 'p(<b>a</b> **b**)'],
  [
    'bullets between line breaks',
    { html: '<div>• <b>a</b><br>• b</div>' },
    'ul(li(p(bold[a])) li(p(b)))',
  ],
  [
    'placeholders',
    { html: '<p>Dear {{First <b>Name</b>}},</p><p>{{city}}</p>' },
    'p(Dear <first_name:First Name>,) p(<city>)',
  ],
  [
    "Word's lists",
    {
      html: word(
        wordItem('·', '<b>one</b>') +
          wordItem('o', 'inner', 2) +
          wordItem('·', 'two') +
          wordItem('1.', 'first'),
      ),
    },
    'ul(li(p(bold[one]) ul(li(p(inner)))) li(p(two))) ol(li(p(first)))',
  ],
  [
    "Word's paragraphs",
    {
      html: word(
        "<p class=MsoNormal align=right>Berlin<o:p></o:p></p>\n<h1>Title</h1><p class=MsoNormal>two\nwords <i>here</i><span style='display:none'>hidden</span></p>",
      ),
    },
    'p.right(Berlin) h1(Title) p(two words italic[here])',
  ],
  [
    'Google Docs',
    {
      html: `<meta charset="utf-8"><b style="font-weight:normal" id="docs-internal-guid-1">${docsText('plain')}<ul><li>${docsText('strong', 'font-weight:700')}</li><ul><li>${docsText('inner', 'font-style:italic')}</li></ul></ul></b><br class="Apple-interchange-newline">`,
    },
    'p(plain) ul(li(p(bold[strong]) ul(li(p(italic[inner])))))',
  ],
  [
    'a web page',
    {
      html: '<h5>Small</h5><blockquote>quote</blockquote><pre>a\nb</pre><p><a href="https://example.com/x">link</a> <a href="/local">here</a></p>',
    },
    'h3(Small) p(quote) p(a↵b) p(https://example.com/x[link] here)',
  ],
];

for (const [name, clipboard, expected] of CASES) {
  test(`pasting ${name}`, async ({ page }) => {
    const editor = await openEditor(page);
    await editor.run('focus');
    await paste(editor.box, clipboard);
    await editor.expectText(expected);
  });
}

for (const [name, before, text, expected] of [
  ['a dash inside a sentence', doc('From'), ' - to', 'p(From - to)'],
  ['bullets after a sentence', doc('Did:'), '• a\n• b', 'p(Did:) ul(li(p(a)) li(p(b)))'],
  ['bullets in an empty item', doc(bullets('a', '')), '• b\n• c', 'ul(li(p(a)) li(p(b)) li(p(c)))'],
  [
    'an address',
    doc(withAttrs(p(), { role: 'recipient' })),
    'Ann\nBonn',
    'p.recipient(Ann) p.recipient(Bonn)',
  ],
]) {
  test(`pasting ${name}`, async ({ page }) => {
    const editor = await openEditor(page, before);
    await editor.box.locator('p').last().click();
    await expect.poll(() => editor.app.status?.focused).toBe(true);
    await page.evaluate(() => new Promise(requestAnimationFrame));
    await paste(editor.box, { text });
    await editor.expectText(expected);
  });
}

test("a keyboard's clipboard makes a list too", async ({ page }) => {
  const editor = await openEditor(page, undefined, { kind: 'description' });
  await editor.run('focus');
  await page.keyboard.insertText('・設計\n・実装');
  await editor.expectText('ul(li(p(設計)) li(p(実装)))');
});

const line = 'border:dashed #C00000 1.5pt';
const WORD_TABLE = word(
  `<table class=MsoTableGrid border=1 style='border-collapse:collapse;border:none'><tr><td colspan=2 width=600 style='width:450pt;${line}'><p>Top</p></td></tr>` +
    `<tr><td rowspan=2 style='width:300pt;${line}'>${wordItem('·', 'in')}</td><td style='width:150pt;${line}' align=right>1</td></tr><tr><td style='width:150pt;${line}'></td></tr></table>`,
);

test('a table keeps its border, merged cells and proportions', async ({ page }) => {
  const editor = await openEditor(page);
  await editor.run('focus');
  await paste(editor.box, { html: WORD_TABLE });
  await editor.expectText(
    'table(tr(td(p(Top))) tr(td(ul(li(p(in)))) td(p.right(1))) tr(td(p()))) p()',
  );
  const [{ attrs, content }] = editor.app.value.content;
  expect(attrs).toEqual({ borderWidth: 1.5, borderStyle: 'dashed', borderColor: '#c00000' });
  expect(content[0].content[0].attrs.colspan).toBe(2);
  const [left, right] = content[1].content.map(cell => cell.attrs);
  expect(left.rowspan).toBe(2);
  expect(left.colwidth[0] / right.colwidth[0]).toBe(2);
});

test('a description takes the text of headings and tables', async ({ page }) => {
  const editor = await openEditor(page, undefined, { kind: 'description' });
  await editor.run('focus');
  await paste(editor.box, { html: `<h1 style="text-align:center">Title</h1>${WORD_TABLE}` });
  await editor.expectText('p(Title) p(Top) ul(li(p(in))) p(1)');
});

test('nothing pasted runs or loads', async ({ page }) => {
  const editor = await openEditor(page);
  const requests = [];
  page.on('request', request => request.url().includes('missing') && requests.push(request.url()));
  await editor.run('focus');
  await paste(editor.box, {
    html: '<p onclick="window.ran=1" style="background:url(missing.png)">a<img src="missing.png" onerror="window.ran=1"><script>window.ran=1</script><iframe src="missing.html"></iframe><a href="javascript:window.ran=1">b</a></p>',
  });
  await editor.expectText('p(ab)');
  await editor.box.getByText('ab').click();
  expect(await page.evaluate('window.ran')).toBeUndefined();
  expect(requests).toEqual([]);
});

test('a picture alone leaves the selection as it is, and is reported', async ({ page }) => {
  let told = false;
  const handlers = { picturesLeftOut: () => void (told = true) };
  const editor = await openEditor(page, doc('kept'), { handlers });
  await editor.run('focus');
  await page.keyboard.press('Control+a');
  await paste(editor.box, { html: '<p><img src="missing.png"></p>' });
  await expect(editor.box).toHaveText('kept');
  await expect.poll(() => told).toBe(true);
});

test('a field copied from another letter does not take over a name', async ({ page }) => {
  const editor = await openEditor(page, doc('{{住所}}'));
  await editor.run('focus');
  await paste(editor.box, {
    html: '<p data-pm-slice="1 1 []"><span class="rt-field" data-name="field" data-label="氏名">氏名</span></p>',
  });
  await editor.expectText('p(<field_2:氏名><field:住所>)');
});

test('cut and paste keep a letter as it was', async ({ page }) => {
  const editor = await openEditor(page);
  await editor.run('focus');
  await paste(editor.box, {
    html: `<p data-role="subject">- {{Name}}  x</p>${WORD_TABLE}<p>end</p>`,
  });
  await expect.poll(() => editor.app.value?.content.length).toBe(3);
  const before = editor.app.value;
  await page.keyboard.press('Control+a');
  await page.keyboard.press('Control+x');
  await editor.expectText('p()');
  await page.keyboard.press('Control+v');
  await expect.poll(() => editor.app.value).toEqual(before);
});

test('every word of pasted markup arrives, however deeply it is nested', async ({ page }) => {
  const WRAPS = [
    inner => `<ul><li>@${inner}</li></ul>`,
    inner => `<ol><li><p>@</p></li>${inner}<li>@</li></ol>`,
    inner => `<table><tr><td>@${inner}</td><td>@</td></tr></table>`,
    inner => `<blockquote>@<br>- @<br>- @</blockquote>${inner}`,
    inner => `<div><h4>@</h4><b>${inner}</b>@</div>`,
    inner => wordItem('·', '@', 2) + inner,
  ];
  const nests = fc.sample(fc.array(fc.constantFrom(...WRAPS), { maxLength: 16, size: 'max' }), {
    seed: 12,
    numRuns: 25,
  });
  const editor = await openEditor(page);
  await editor.run('focus');
  let count = 0;
  for (const nest of [Array(12).fill(WRAPS[0]), Array(10).fill(WRAPS[2]), ...nests]) {
    const html = nest
      .reduce((inner, wrap) => wrap(inner), '<p>@</p>')
      .replace(/@/g, () => `w${count++} x`);
    await page.keyboard.press('Control+a');
    await paste(editor.box, { html });
    await expect.poll(() => wordsIn(editor.app.value ?? '')).toEqual(wordsIn(html));
  }
});
