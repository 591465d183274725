// Prints the longest main-thread task of each interaction at 20,000 cards. This is a benchmark: it has no threshold.
import { test, type Page } from '@playwright/test';
import { generateClippings } from '../dev/generator/generateClippings';
import { AppPage } from './AppPage';

const CPU_SLOWDOWN = 4;
/** Long enough for the index and the first snapshot to be written. */
const STARTUP_WORK_MS = 13_000;

/** Chromium reports only tasks of 50 ms or more, so 0 means that there was none. */
async function measureLongestTask(page: Page, interact: () => Promise<void>) {
  const durations = await page.evaluateHandle(() => {
    const taskDurations: number[] = [];
    const observer = new PerformanceObserver((list) =>
      taskDurations.push(...list.getEntries().map((entry) => entry.duration)),
    );
    observer.observe({ type: 'longtask' });
    return taskDurations;
  });
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setCPUThrottlingRate', { rate: CPU_SLOWDOWN });
  await interact();
  await page.waitForTimeout(1_000);
  await session.send('Emulation.setCPUThrottlingRate', { rate: 1 });
  const taskDurations = await durations.jsonValue();
  return {
    longestTaskMs: Math.max(0, ...taskDurations),
    tasksOver100Ms: taskDurations.filter((duration) => duration > 100).length,
  };
}

async function repeatAction(page: Page, count: number, delayMs: number, action: () => Promise<void>) {
  for (let index = 0; index < count; index += 1) {
    await action();
    await page.waitForTimeout(delayMs);
  }
}

test('responsiveness', async ({ page }) => {
  const app = new AppPage(page);
  const results: Record<string, object> = {};
  async function measureScrolling(name: string) {
    await page.mouse.move(200, 400);
    await page.waitForTimeout(1_000);
    results[name] = await measureLongestTask(page, () =>
      repeatAction(page, 40, 80, () => page.mouse.wheel(0, 250)),
    );
  }
  await app.open();
  await app.importFile(generateClippings({ highlightCount: 20_000 }));
  await app.open();
  await page.waitForTimeout(STARTUP_WORK_MS);

  await measureScrolling('scrolling the Library');
  await app.press(/^Sort by/);
  await app.choose('Card count');
  await app.press(/5,000 cards/);
  await measureScrolling('scrolling a book of 5,000 cards');

  await app.press('Back');
  await app.choose('Search', 'tab');
  await app.choose('Search your clippings', 'textbox');
  results['typing a search'] = await measureLongestTask(page, () =>
    page.keyboard.type('memory river', { delay: 250 }),
  );
  await measureScrolling('scrolling search results');

  await app.choose('Review', 'tab');
  await app.press('Draw a card', 'Again');
  await page.waitForTimeout(1_000);
  // The pointer is already on the button, so no locator query runs in the measured time.
  const pressAgain = () => page.mouse.down().then(() => page.mouse.up());
  results['answering, with a snapshot after it'] = await measureLongestTask(page, async () => {
    await repeatAction(page, 10, 700, pressAgain);
    await page.waitForTimeout(STARTUP_WORK_MS);
  });

  console.table(results);
});
