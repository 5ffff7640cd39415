import { button, expect, openTab, test } from '../support/app';
import { startFrom } from '../support/letters';
import { editorText } from '../support/editor';

const EDITORS = /\/webview\/|(Editor|Form|Sections|Preview)(Screen|Stack)-/;
const LANGUAGE = /^\/assets\/(en|de|es|fr|ja|pt|zh)-/;

/** Starts the app again, and gives the paths that it asks for from then on. */
async function restart(page) {
  await expect(page.getByRole('tablist')).toBeVisible();
  const paths = [];
  page.context().on('request', request => paths.push(new URL(request.url()).pathname));
  await page.reload();
  await expect(button(page, 'Import résumé').first()).toBeVisible();
  await page.waitForLoadState('networkidle');
  return paths;
}

test('start-up loads no editor, PDF reader, document font or unused language', async ({ page }) => {
  const paths = await restart(page);
  expect(paths.filter(path => EDITORS.test(path))).toEqual([]);
  expect(new Set(paths.flatMap(path => LANGUAGE.exec(path)?.[1] ?? []))).toEqual(new Set(['en']));
  const fonts = paths.filter(path => /\.(ttf|otf|woff2?)$/.test(path));
  expect(fonts.length).toBeGreaterThan(0);
  expect(fonts.filter(path => !/Poppins|Ionicons/.test(path))).toEqual([]);

  // Nor is their code, or another language's wording, inside the scripts that did load.
  for (const path of paths.filter(each => each.endsWith('.js'))) {
    const code = await (await page.request.get(path)).text();
    expect(/ProseMirror|pdfjs|Einstellungen/.exec(code)?.[0], path).toBeUndefined();
  }

  await openTab(page, 'Letters');
  await startFrom(page, 'Blank');
  await editorText(page).waitFor();
  expect(paths).toContain('/webview/editor.js');
  expect(paths.some(path => path.includes('LetterEditorScreen-'))).toBe(true);
});

test('a screen whose code does not arrive says so, and the other tabs still work', async ({
  page,
}) => {
  await page.route('**/DashboardScreen-*', route => route.abort());
  await openTab(page, 'Dashboard');
  await expect(button(page, 'Try again')).toBeVisible();
  await openTab(page, 'Letters');
  await expect(page.getByRole('heading', { name: 'Letters', exact: true })).toBeVisible();
});
