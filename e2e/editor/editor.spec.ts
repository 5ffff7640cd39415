import AxeBuilder from '@axe-core/playwright';
import { doc, outline, p } from '../../src/testing/richText';
import { button, download, expect, field, test } from '../support/app';
import { exportedBackup } from '../support/backup';
import { editorText, openLetter, paste } from '../support/editor';
import { readPdf } from '../support/pdf';
import { openResume } from '../support/resumes';
import { strokesOf } from '../support/strokes';

const inSheet = (page, name) => button(page.getByRole('dialog'), name);

async function pick(page, tool, choice) {
  await button(page, tool).click();
  await inSheet(page, choice).click();
  await expect(editorText(page)).toBeFocused();
}

async function toggle(page, name) {
  await button(page, name).click();
  await expect(button(page, name)).toHaveAttribute('aria-pressed', 'true');
}

async function storedLetter(page) {
  await button(page, 'Back').click();
  return (await exportedBackup(page)).letters[0];
}

test('a 2×2 table exports with its dashed 2 pt border and the list inside its cell', async ({
  page,
}) => {
  const text = await openLetter(page, doc(''));
  await text.click();
  await button(page, 'Insert table').click();
  await toggle(page, 'Bulleted list');
  await page.keyboard.type('Apples\nPears');
  await text.locator('td').last().click();
  await page.keyboard.type('Total');
  await button(page, 'Table options').click();
  for (const name of ['2 pt', 'Dashed', 'Blue']) await toggle(page, name);
  await inSheet(page, 'Close').click();
  await button(page, 'Export PDF').click();
  await expect(page.getByText('Page 1 of 1')).toBeVisible();
  const pdf = await readPdf((await download(page, button(page, 'Save PDF'))).bytes);

  const strokes = strokesOf(pdf.pages[0], pdf.OPS);
  expect(strokes).toHaveLength(10);
  for (const stroke of strokes) {
    expect(stroke).toMatchObject({ dashed: true, color: '#1d4ed8' });
    expect(Math.abs(stroke.width - 2)).toBeLessThan(0.25);
  }
  const places = (across, axis) =>
    [
      ...new Set(
        strokes.filter(line => line.across === across).map(line => Math.round(line[axis])),
      ),
    ].sort((a, b) => a - b);
  const [[left, middle], [top, divider]] = [places(false, 'x'), places(true, 'y')];
  const at = word => pdf.pages[0].items.find(item => item.text.includes(word));
  const indent = at('Total').x - middle;
  for (const { x, y } of [at('Apples'), at('Pears')]) {
    expect([x > left + indent + 5, x < middle, y > top, y < divider]).toEqual([
      true,
      true,
      true,
      true,
    ]);
  }
});

test('the toolbar formats, links and inserts fields, and leaving keeps the last key', async ({
  page,
}) => {
  const text = await openLetter(page, doc(''));
  await text.click();
  await pick(page, 'Text style', 'Heading 2');
  await pick(page, 'Alignment', 'Centred');
  await pick(page, 'Part of the letter', 'Subject');
  await page.keyboard.type('Offer\n');
  await pick(page, 'Alignment', 'Left');
  await toggle(page, 'Italic');
  await page.keyboard.type('Dear Ann');
  for (let step = 0; step < 3; step++) await page.keyboard.press('Shift+ArrowLeft');
  await button(page, 'Insert field').click();
  await expect(field(page, 'Field name')).toHaveValue('Ann');
  await field(page, 'Field name').fill('!!');
  await inSheet(page, 'Add field').click();
  await expect(page.getByRole('dialog').getByRole('alert')).toContainText('with a letter or digit');
  await field(page, 'Field name').fill('Pet Name');
  await page.keyboard.press('Enter');
  await expect(text.locator('.rt-field')).toHaveText('Pet Name');
  await pick(page, 'Insert field', 'Pet Name');
  await button(page, 'Insert link').click();
  await field(page, 'Web or email address').fill('not an address');
  await inSheet(page, 'Set link').click();
  await expect(page.getByRole('dialog').getByRole('alert')).toContainText('example.com');
  await field(page, 'Web or email address').fill('example.com');
  await page.keyboard.press('Enter');
  await expect(text.locator('a')).toBeVisible();
  await page.keyboard.type('!');
  expect(outline((await storedLetter(page)).body)).toBe(
    'h2.subject.center(Offer) p.left(italic[Dear ]italic[<pet_name:Pet Name>]italic[<pet_name:Pet Name>]https://example.com[example.com]!)',
  );
});

test('merely opening a letter leaves its record as it was', async ({ page }) => {
  const body = doc({ type: 'callout', content: [p('Dear {{name}}')] });
  const text = await openLetter(page, body);
  await text.getByText('Dear').click();
  expect(await storedLetter(page)).toMatchObject({ body, updatedAt: '2024-03-18T09:00:00.000Z' });
});

test('going to the background saves the last key, even if no timer runs again', async ({
  page,
}) => {
  const text = await openLetter(page, doc(''));
  await text.click();
  await page.evaluate(() => {
    window.setTimeout = () => 0;
    addEventListener('message', ({ data }) => {
      if (!data.includes('last key')) return;
      Object.defineProperty(document, 'visibilityState', { value: 'hidden' });
      document.dispatchEvent(new Event('visibilitychange'));
    });
  });
  await page.keyboard.insertText('last key');
  await page.waitForTimeout(3000);
  await page.reload();
  expect(outline((await exportedBackup(page)).letters[0].body)).toBe('p(last key)');
});

test('leaving the page asks first while a key is unsaved, and only then', async ({ page }) => {
  const text = await openLetter(page, doc(''));
  const asked = [];
  page.on('dialog', dialog => {
    asked.push(dialog.type());
    void dialog.dismiss();
  });
  await text.click();
  await page.evaluate(() =>
    addEventListener('message', ({ data }) => data.includes('last key') && location.reload()),
  );
  await page.keyboard.insertText('last key');
  await expect.poll(() => asked).toEqual(['beforeunload']);
  await page.waitForTimeout(1500);
  await page.reload();
  expect(asked).toEqual(['beforeunload']);
  expect(outline((await exportedBackup(page)).letters[0].body)).toBe('p(last key)');
});

test('a reloaded editor page comes back with what was typed', async ({ page }) => {
  const text = await openLetter(page, doc(''));
  await text.click();
  await page.keyboard.type('kept');
  const frame = page.frames().find(each => each.url().endsWith('editor.html'));
  await frame.goto(frame.url());
  await expect(text).toHaveText('kept');
});

test('every tool is in reach at 320 wide, and the editor has no access faults', async ({
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 640 });
  await openLetter(page, doc('Dear {{name}}'));
  const tools = await page.getByRole('toolbar').getByRole('button').all();
  expect(tools).toHaveLength(14);
  for (const tool of tools) {
    await expect(tool).toBeInViewport({ ratio: 1 });
    const { width, height } = await tool.boundingBox();
    expect(Math.min(width, height)).toBeGreaterThanOrEqual(44);
  }
  const { violations } = await new AxeBuilder({ page }).withTags(['wcag2a', 'wcag2aa']).analyze();
  expect(violations.map(({ id }) => id)).toEqual([]);
});

test('a description takes pasted bullets, grows, and keeps its caret in sight', async ({
  page,
}) => {
  await page.setViewportSize({ width: 390, height: 560 });
  await openResume(page);
  await button(page, 'Add experience').click();
  const text = editorText(page, 'Description');
  await text.click();
  await paste(text, { text: '• Led a team\n• Cut costs' });
  await page.keyboard.type('\nMore'.repeat(20));
  await expect(text.getByRole('listitem')).toHaveCount(22);
  await expect(text.getByRole('listitem').last()).toBeInViewport();
  await expect(button(page, 'Bold')).toBeInViewport();
  await expect
    .poll(() => text.evaluate(box => window.innerHeight - box.offsetHeight))
    .toBeGreaterThanOrEqual(0);
  expect(await text.evaluate(() => window.scrollY)).toBe(0);
});
