import { button, download, expect, test } from '../support/app';
import { paragraphs } from '../support/backup';
import { words } from '../support/pageChecks';
import { readPdf } from '../support/pdf';
import { openResume } from '../support/resumes';

const FRAME = 'iframe[title="Document pages"]';
const position = (page, text) => page.getByText(text, { exact: true }).filter({ visible: true });

async function openPreview(page, fullName = 'Zoë Müller') {
  await openResume(page, { personal: { fullName } }, [{ description: paragraphs(...words(100)) }]);
  await button(page, 'Preview').click();
  await expect(position(page, 'Page 1 of 3')).toBeVisible();
  return page.locator(FRAME).last().contentFrame();
}

test('the buttons zoom, and the page number follows scrolling', async ({ page }) => {
  const pages = await openPreview(page);
  const width = async () => Math.round((await pages.locator('.page').first().boundingBox()).width);
  const fitted = await width();
  await button(page, 'Zoom in').click();
  await expect.poll(width).toBeGreaterThan(fitted * 1.4);
  await button(page, 'Zoom out').click();
  await expect.poll(width).toBe(fitted);
  await pages.locator('#scroller').press('End');
  await expect(position(page, 'Page 3 of 3')).toBeVisible();
});

test('a preview whose page starts anew shows the document again and saves it', async ({ page }) => {
  const pages = await openPreview(page);
  await page
    .locator(FRAME)
    .last()
    .evaluate(
      frame =>
        new Promise(loaded => {
          frame.onload = loaded;
          frame.contentWindow.location.reload();
        }),
    );
  await expect(pages.locator('.page')).toHaveCount(3);
  const { bytes } = await download(page, button(page, 'Save PDF'));
  expect((await readPdf(bytes)).pages).toHaveLength(3);
});

test('with no browser to convert, Save PDF opens the print dialog on the same pages', async ({
  page,
}) => {
  await page.route('/pdf/start', route => route.fulfill({ json: { available: false } }));
  await openPreview(page);
  const printed = page.evaluate(
    () =>
      new Promise(resolve => {
        const watch = ({ target }) => {
          target.contentWindow.print = () =>
            resolve([document.title, target.contentDocument.querySelectorAll('.page').length]);
        };
        document.addEventListener('load', event => event.target.srcdoc && watch(event), true);
      }),
  );
  await button(page, 'Save PDF').click();
  expect(await printed).toEqual([expect.stringContaining('Zoë Müller'), 3]);
});

test('characters outside the bundled fonts are pointed out', async ({ page }) => {
  await openPreview(page, '김민준');
  await expect(
    page.getByText('Some characters (김 민 준)').filter({ visible: true }),
  ).toBeVisible();
});

test('a converter that fails says so plainly, and one that hangs can be cancelled', async ({
  page,
}) => {
  await openPreview(page);
  await page.route('/pdf?*', route => route.abort());
  await button(page, 'Save PDF').click();
  await expect(page.getByText('The PDF could not be made.')).toBeVisible();

  await page.route('/pdf?*', () => {});
  await button(page, 'Save PDF').click();
  await button(page, 'Cancel').click();
  await page.unroute('/pdf?*');
  const { bytes } = await download(page, button(page, 'Save PDF'));
  expect((await readPdf(bytes)).pages).toHaveLength(3);
});
