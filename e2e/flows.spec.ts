import { expect, test } from '@playwright/test';
import { readFileSync } from 'node:fs';
import { generateClippings } from '../dev/generator/generateClippings';
import { AppPage } from './AppPage';

test('imports, edits, reviews and exports with the browser offline', async ({ page, context }) => {
  const app = new AppPage(page);
  await app.open();
  await context.setOffline(true);
  const requestedUrls: string[] = [];
  page.on('request', (request) => requestedUrls.push(request.url()));

  await app.importFile(readFileSync('dev/public/sample-clippings.txt'));
  await app.press(/^The Quiet Orchard/, /Nobody plants a walnut/);
  await app.fill('Comment', 'On legacy');
  await app.choose('In review list', 'switch');
  await app.press('Save');
  await app.findControl('Export this book').waitFor();
  await app.press('Back');

  await app.choose('Review', 'tab');
  await app.press('Review the list', 'Mastered', 'Done');

  await app.choose('Library', 'tab');
  await app.press('The Quiet Orchard, Mara Linde, 6 cards · 1 mastered', 'Export this book');
  const file = await app.download('Export 6 cards');

  expect(file.text).toContain(
    '> Nobody plants a walnut for themselves.\n\nPage 50 · Location 596-597\n\n**Comment:** On legacy',
  );
  expect(requestedUrls).toEqual([]);
});

test('keeps a library of 20,000 cards across a reload', async ({ page }) => {
  const app = new AppPage(page);
  await app.open();
  await app.importFile(generateClippings({ highlightCount: 20_000 }));

  await page.reload();

  await expect(app.findText('· 20,000 cards')).toBeVisible();
});

test('opens with the sample library', async ({ page }) => {
  const app = new AppPage(page);

  await app.open('/?sample');

  await expect(app.findText('12 books · 49 cards')).toBeVisible();
});
