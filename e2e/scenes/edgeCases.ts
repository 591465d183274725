import { editStoredValues, rejectWrites } from '../storageFaults';
import type { Scene } from './types';

const LONG_TITLE =
  'A Complete and Unabridged Account of the Orchards of the Northern Provinces, with Notes on Their Keepers, Volume the Second';
const LONG_TEXT_BOOKS = [
  ['كتاب الظلال (ليلى حداد)', 'الظل هو الطريقة التي يتذكر بها الضوء الأشياء.'],
  ['Зимняя тетрадь (Вера Соколова)', 'Снег ничего не прячет, он только откладывает разговор.'],
  ['海辺の図書館 (高橋 澪)', '本を閉じても、波の音はページの間に残っていた。'.repeat(4)],
  [
    `${LONG_TITLE} (Maximiliana Featherstonehaugh-Cholmondeley; Bartholomew Vanderbilt)`,
    'The keeper walked every row before she decided anything. '.repeat(350),
  ],
];

export const playLongTextScene: Scene = async (app, capture) => {
  const blocks = LONG_TEXT_BOOKS.map(
    ([titleLine, text]) =>
      `${titleLine}\n- Your Highlight on page 10482 | Location 157230-157390\n\n${text}\n==========\n`,
  );
  await app.open();
  await app.importFile(blocks.join(''));
  await app.open();
  await capture('library');
  await app.press(/^A Complete/, /^The keeper/);
  await capture('card');
  await app.press('Add tag');
  await app.fill('Find or create a tag', 'Donaudampfschifffahrtsgesellschaftskapit');
  await app.press('Done', 'Save');
  await app.findControl('Export this book').waitFor();
  await capture('book');
  await app.press('Random recall');
  await capture('review');
  await app.press('Tap to reveal the source');
  await capture('revealed', 2_000);
  await app.press('Close', 'Export this book');
  await capture('export');
  await app.open();
  await app.choose('Tags & Topics', 'tab');
  await capture('tags');
  await app.choose('Search', 'tab');
  await app.press('Status');
  await app.choose('New');
  await capture('search');
};

export const playFailureScene: Scene = async (app, capture) => {
  const { page } = app;
  const snapshotDelayMs = 12_000;
  await app.open('/?sample');
  await page.waitForTimeout(snapshotDelayMs);
  await rejectWrites(page);
  await app.press(/^The Quiet Orchard/, 'More actions', 'Edit title and author', 'Save');
  await capture('save-in-dialog');
  await app.press('Cancel', /^Trees remember/, 'Save');
  await capture('save-card');

  await editStoredValues(page, '"clippedAt":"', '"clippedAt":"invalid');
  await app.open();
  await app.press(/^The Quiet Orchard/, /^Trees remember/);
  await capture('crash');

  await editStoredValues(page, '"formatVersion":1', '"formatVersion":2');
  await page.reload();
  await app.findControl('Retry').waitFor();
  await capture('newer-version');

  for (const [name, pattern] of [['unreadable', '{'], ['missing']]) {
    await editStoredValues(page, pattern);
    await page.reload();
    await app.findControl('Recover from this copy').waitFor();
    await capture(name);
  }
};
