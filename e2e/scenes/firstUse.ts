import { readFileSync } from 'node:fs';
import { generateClippings } from '../../dev/generator/generateClippings';
import type { Scene } from './types';

export const playEmptyScene: Scene = async (app, capture) => {
  await app.open();
  await capture('library');
  await app.choose('Search', 'tab');
  await capture('search');
  await app.press('Book');
  await capture('picker');
  await app.press('Close');
  await app.choose('Review', 'tab');
  await capture('review');
  await app.choose('Tags & Topics', 'tab');
  await capture('tags');
  await app.press('New tag', 'Save');
  await capture('tag-name-error');
  await app.fill('Name', 'ethics');
  await app.press('Save', 'ethics, 0 cards');
  await capture('tag');
  await app.press('Export this tag');
  await capture('export');
  await app.open();
  await app.press('New book');
  await app.fill('Title', 'The Quiet Orchard');
  await capture('new-book');
  await app.press('Save');
  await capture('book');
  await app.press('Add card manually');
  await capture('new-card');
  await app.fill('Page', '0');
  await app.press('Save');
  await capture('card-errors');
  await app.press(/^The Quiet Orchard/);
  await capture('book-picker');
  await app.press('Close', 'Back');
  await capture('discard-dialog');
  await app.open();
  await app.press('Settings', /^Export history/);
  await capture('export-history');
  await app.press('Export');
  await capture('export-without-scope');
};

export const playImportScene: Scene = async (app, capture) => {
  await app.open();
  await app.press('Import');
  await capture('source');
  await app.press('Where is my clippings file?');
  await capture('help');
  await app.press('Back');
  await app.pickFile('Choose a file', 'list.txt', 'apples\nwalnuts');
  await app.fill(
    'Or paste clippings',
    'The Quiet Orchard (Mara Linde)\n- Your Highlight on page 12\n\nTrees remember.',
  );
  await capture('refused');
  await app.pickFile('Choose a file', 'My Clippings.txt', generateClippings({ highlightCount: 45_000 }));
  await app.findText('Reading your clippings').waitFor();
  await capture('progress', 0);
  await app.findText('Import preview').waitFor();
  await capture('large-preview');
  await app.press('Cancel');
  await app.pickFile('Choose a file', 'My Clippings.txt', readFileSync('dev/public/sample-clippings.txt'));
  await app.findText('Import preview').waitFor();
  await capture('preview');
  await app.scrollToButton(/copy limit/);
  await app.press(/copy limit/);
  await app.page.mouse.wheel(0, 2_000);
  await capture('unparsed-blocks');
  await app.press(/^Confirm/);
  await app.findControl('Settings').waitFor();
  await capture('done');
  await app.press('Import');
  await capture('recent');
};
