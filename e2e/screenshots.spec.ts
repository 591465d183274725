// Writes screenshots/<variant>/<name>.png for every scene. This is a tool, not a test: it compares nothing.
import { test, type Page } from '@playwright/test';
import { AppPage } from './AppPage';
import { SCENES } from './scenes/scenes';

const REGULAR_PHONE = { width: 390, height: 844 };
const SMALL_PHONE = { width: 320, height: 568 };

const VARIANTS = {
  light: { colorScheme: 'light', viewport: REGULAR_PHONE },
  dark: { colorScheme: 'dark', viewport: REGULAR_PHONE },
  'small-light': { colorScheme: 'light', viewport: SMALL_PHONE },
  'small-dark': { colorScheme: 'dark', viewport: SMALL_PHONE },
  'large-text': { colorScheme: 'light', viewport: REGULAR_PHONE },
  tablet: { colorScheme: 'light', viewport: { width: 820, height: 1180 } },
} as const;

/** Imitates 200% text size, which a browser lacks. Unlike a phone, it also doubles text that the app caps. */
function doubleTextSize(page: Page) {
  return page.evaluate(() => {
    for (const element of document.querySelectorAll<HTMLElement>('[dir=auto]:not([data-scaled])')) {
      const isCoverLetter = /^\p{L}$/u.test(element.textContent ?? '');
      if (isCoverLetter || element.closest('[role=tablist]')) continue;
      const { fontSize, lineHeight } = getComputedStyle(element);
      element.dataset.scaled = 'true';
      element.style.fontSize = `calc(2 * ${fontSize})`;
      element.style.lineHeight = `calc(2 * ${lineHeight})`;
    }
  });
}

for (const [variant, options] of Object.entries(VARIANTS)) {
  test.describe(variant, () => {
    test.use(options);

    for (const [sceneName, playScene] of Object.entries(SCENES)) {
      test(sceneName, async ({ page }) => {
        let captureCount = 0;
        await playScene(new AppPage(page), async (name, delayMs = 450) => {
          if (variant === 'large-text') await doubleTextSize(page);
          await page.waitForTimeout(delayMs);
          const number = String(++captureCount).padStart(2, '0');
          await page.screenshot({ path: `screenshots/${variant}/${sceneName}-${number}-${name}.png` });
        });
      });
    }
  });
}
