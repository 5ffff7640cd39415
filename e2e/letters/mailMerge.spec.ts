import { button, download, expect, field, test } from '../support/app';
import { paragraphs, seed } from '../support/backup';
import { openManager } from '../support/letters';
import { chooseCsv, openMailMerge } from '../support/mailMerge';
import { readPdf } from '../support/pdf';

async function start(page, ...lines) {
  const body = paragraphs(...(lines.length > 0 ? lines : ['Dear {{name}} of {{company}}.']));
  await seed(page, { templates: [{ name: 'Invitation', body }] });
  await openMailMerge(page, 'Invitation');
}

async function exportedPages(page, control = 'Export PDF') {
  const { pages } = await readPdf((await download(page, button(page, control))).bytes);
  return pages.map(({ text }) => text.trim());
}

test('three rows give one PDF of three filled pages', async ({ page }) => {
  await start(page);
  await chooseCsv(page, 'Name,Company\nAnn,Acme\nBo,Bolt\nCy,Cobalt\n');
  await expect(page.getByText('Page 1 of 3')).toBeVisible();
  expect(await exportedPages(page)).toEqual([
    'Dear Ann of Acme.',
    'Dear Bo of Bolt.',
    'Dear Cy of Cobalt.',
  ]);
});

test('a short row is reported by its line, and the others export', async ({ page }) => {
  await start(page);
  await chooseCsv(page, 'Name;Company\nAnn;Acme\nBo\n;;;\nCy;Cobalt\n');
  await expect(page.getByText('Skipped line 3:')).toBeVisible();
  expect(await exportedPages(page)).toEqual(['Dear Ann of Acme.', 'Dear Cy of Cobalt.']);
});

test('values print as given, and the preview holds only the first three', async ({ page }) => {
  const values = ['$34.30', '01067', '0', '03/04/2027', '$& {{name}} <b>x</b>'];
  await start(page, 'Value {{name}} end');
  await chooseCsv(page, ['name', ...values].join('\r\n'));
  await expect(page.getByText('Page 1 of 3')).toBeVisible();
  expect(await exportedPages(page)).toEqual(values.map(value => `Value ${value} end`));
});

test('unmatched placeholders are flagged, can be mapped, and are empty only once confirmed', async ({
  page,
}) => {
  await start(page, '{{name}}', '{{company}}', '{{city}}', '{{date}}');
  await chooseCsv(page, 'Name,Firm\nAnn,Acme\n');
  await expect(page.getByText('No column matches')).toHaveCount(3);
  await button(page, 'company').click();
  await button(page, 'Firm').click();
  await button(page, 'date').click();
  await button(page, 'The same text in every letter').click();
  await expect(button(page, 'date')).toContainText('No text yet');
  await field(page, 'Text for date').fill('6 January');
  await button(page, 'Export PDF').click();
  await expect(page.getByText('No column fills: city')).toBeVisible();
  expect(await exportedPages(page, 'Leave empty and export')).toEqual(['Ann\nAcme\n6 January']);
});

for (const [encoding, hex, name] of [
  ['Western', '4dfc6c6c6572', 'Müller'],
  ['Central European', 'a3756b61737a', 'Łukasz'],
  ['Japanese', 'fbfc8bb4', '髙橋'],
]) {
  test(`a ${encoding} file prints once its encoding is chosen`, async ({ page }) => {
    await start(page, '{{name}}');
    await chooseCsv(page, Buffer.concat([Buffer.from('name\n'), Buffer.from(hex, 'hex')]));
    await expect(page.getByText('This file is not UTF-8')).toBeVisible();
    await expect(button(page, 'Export PDF')).toHaveCount(0);
    await expect(button(page, encoding)).toContainText(name);
    await button(page, encoding).click();
    expect(await exportedPages(page)).toEqual([name]);
  });
}

test('a list past a limit is refused with its number', async ({ page }) => {
  await start(page);
  await chooseCsv(page, `name\n${'Ann\n'.repeat(501)}`);
  await expect(page.getByText('This file has 501 rows; the limit is 500.')).toBeVisible();
  await chooseCsv(page, 'x'.repeat(3 * 2 ** 20));
  await expect(page.getByText('This file is 3 MB; the limit is 2 MB.')).toBeVisible();
});

test('500 rows can be cancelled, and then export in order', async ({ page }) => {
  const rows = Array.from({ length: 500 }, (_, index) => [`Member${index}`, `Club${index}`]);
  await start(page);
  await chooseCsv(page, ['name,company', ...rows].join('\n'));
  let downloads = 0;
  page.on('download', () => downloads++);
  let release;
  const held = new Promise(resolve => (release = resolve));
  await page.route('**/pdf?*', route => held.then(() => route.continue()).catch(() => {}));
  await button(page, 'Export PDF').click();
  await expect(page.getByRole('progressbar', { name: 'Making the PDF' })).toBeVisible();
  await button(page, 'Cancel').click();
  release();
  expect(await exportedPages(page)).toEqual(
    rows.map(([name, company]) => `Dear ${name} of ${company}.`),
  );
  expect(downloads).toBe(1);
});

test("a starter's date and sender fill themselves, unless a column does", async ({ page }) => {
  await page.clock.setFixedTime('2025-03-18T10:00:00Z');
  await seed(page, { resumes: [{ personal: { fullName: 'Ada Byron', phone: '0123' } }] });
  await openManager(page);
  await button(page, 'New').click();
  await button(page, 'Follow-up').click();
  await field(page, 'Name').fill('Reminder');
  await button(page, 'Back').click();
  await button(page, 'Mail merge').click();
  await button(page, 'Reminder').click();
  await chooseCsv(page, 'Company,Your phone\nAcme,0456\n');
  await expect(field(page, 'Text for Your name')).toHaveValue('Ada Byron');
  await button(page, 'Export PDF').click();
  const [letter] = await exportedPages(page, 'Leave empty and export');
  for (const text of ['Ada Byron', '18 March 2025', '0456']) expect(letter).toContain(text);
  expect(letter).not.toContain('0123');
});

test('doubtful rows come first and ticked, any row can be seen or left out, and the order stays', async ({
  page,
}) => {
  await start(page, 'Dear {{name}}, pay {{fee}} by {{date}}.');
  const rows = ['Ann', 'Bo', 'Cy', '', 'Eve'].map((name, index) => `${name},${index},2026-01-05`);
  await chooseCsv(page, ['name,fee,date', ...rows, 'Total,10,'].join('\n'));
  const ticks = page.getByRole('checkbox', { name: /·/, checked: true });
  await expect(ticks).toHaveText([
    /Line 5 · Empty: name/,
    /Line 7 · Looks like a total/,
    /Ann/,
    /Bo/,
    /Cy/,
    /Eve/,
  ]);
  await button(page, 'Letter for line 6').click();
  const sheet = page.getByRole('dialog');
  await expect(
    sheet.frameLocator('iframe:not([inert])').getByText('Dear Eve').first(),
  ).toBeVisible();
  await button(sheet, 'Close').click();
  for (const name of [/^Total/, /^Bo/]) await page.getByRole('checkbox', { name }).click();
  await expect(page.getByText('4 of 6 ticked · 1 to check')).toBeVisible();
  expect(await exportedPages(page)).toEqual(
    [' Ann, pay 0', ' Cy, pay 2', ', pay 3', ' Eve, pay 4'].map(
      words => `Dear${words} by 5 January 2026.`,
    ),
  );
});

test('the header line, mapping, texts and ticks outlast a corrected file and another template', async ({
  page,
}) => {
  await seed(page, {
    templates: ['Invitation', 'Reminder'].map(name => ({
      name,
      body: paragraphs(`${name} {{name}} {{city}}`),
    })),
  });
  await openMailMerge(page, 'Invitation');
  const file = last => `Exported,today\nWho,Id\nAnn,1\nBo,2\n${last},3`;
  await chooseCsv(page, file('Cyy'));
  for (const name of [
    'Header line',
    'Line 2',
    'name',
    'Who',
    'city',
    'The same text in every letter',
  ])
    await button(page, name).click();
  await field(page, 'Text for city').fill('Bonn');
  await page.getByRole('checkbox', { name: /^Bo/ }).click();
  await chooseCsv(page, file('Cy'));
  await page.getByRole('checkbox', { name: 'Cy · 3' }).waitFor();
  await button(page, 'Invitation').click();
  await button(page, 'Reminder').click();
  expect(await exportedPages(page)).toEqual(['Reminder Ann Bonn', 'Reminder Cy Bonn']);
});
