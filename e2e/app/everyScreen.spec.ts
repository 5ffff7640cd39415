import AxeBuilder from '@axe-core/playwright';
import { expect, test } from '../support/app';
import { tour } from '../support/tour';

/** Text and controls that stick out of the window, other than in a row that scrolls sideways. */
function overflowing() {
  const scrolls = element =>
    element &&
    (/auto|scroll/.test(getComputedStyle(element).overflowX) || scrolls(element.parentElement));
  return [...document.querySelectorAll('[role=button], [role=tab], input, [dir=auto]')]
    .filter(
      element =>
        element.checkVisibility() &&
        element.getBoundingClientRect().right > innerWidth + 1 &&
        !scrolls(element),
    )
    .map(element => element.ariaLabel ?? element.textContent);
}

for (const [width, colorScheme, language] of [
  [320, 'light', 'de'],
  [320, 'dark', 'ja'],
  [390, 'light', 'en'],
  [390, 'dark', 'en'],
  [1280, 'light', 'en'],
  [1280, 'dark', 'fr'],
]) {
  test(`every screen fits and has no serious axe finding: ${width} ${colorScheme} ${language}`, async ({
    page,
  }, info) => {
    test.slow();
    await page.setViewportSize({ width, height: width === 320 ? 640 : 844 });
    await page.emulateMedia({ colorScheme });
    await tour(page, language, async name => {
      const { violations } = await new AxeBuilder({ page })
        .setLegacyMode()
        .options({ resultTypes: ['violations'] })
        .analyze();
      const serious = violations
        .filter(({ impact }) => impact === 'serious' || impact === 'critical')
        .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)}`);
      await page.screenshot({ path: info.outputPath(`${name}.png`) });
      expect.soft(serious, name).toEqual([]);
      expect.soft(await page.evaluate(overflowing), name).toEqual([]);
    });
  });
}
