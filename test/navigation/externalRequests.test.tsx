import { act, screen } from '@testing-library/react-native';
import {
  advanceTime,
  expectLabel,
  expectText,
  fillField,
  launchApp,
  pressButtons,
  pressControl,
  renderApp,
} from '../appDriver';
import { buildCards, buildLibrary } from '../builders';
import { THREE_BLOCKS } from '../clippings';
import { createFakeServices } from '../fakes/createFakeServices';
import type { FakeEventSource } from '../fakes/FakeEventSource';

const LIBRARY = buildLibrary({ cards: buildCards(1) });

async function emitEvent<Event>(source: FakeEventSource<Event>, event: Event) {
  await act(async () => source.emit(event));
  await advanceTime();
}

describe('a share from another app', () => {
  it('opens the import preview for a file that launched the app', async () => {
    const services = createFakeServices();
    services.incomingShares.createLaunchEvent = () => ({
      type: 'file',
      file: services.incomingFiles.addCopy(THREE_BLOCKS),
    });

    await renderApp(services);

    expectLabel('3 parsed');
  });

  it('makes a card from a passage, in the book that the reader picks', async () => {
    const { incomingShares } = await launchApp(LIBRARY);

    await emitEvent(incomingShares, { type: 'text', text: 'A shared passage' });
    await pressButtons('Choose a book');
    await pressControl(/^The Quiet Orchard/, 'radio');
    await pressButtons('Save', /^The Quiet Orchard/);

    expectText('A shared passage');
  });

  it('asks for a book on Save, and can create one', async () => {
    const { incomingShares } = await launchApp();

    await emitEvent(incomingShares, { type: 'text', text: 'A shared passage' });
    await pressButtons('Save', 'New book');
    await fillField('Title', 'Articles');
    await pressButtons('Save');

    expectLabel('Articles, Unknown author, 1 card · 0 mastered');
  });

  it('keeps an open form', async () => {
    const { incomingShares } = await launchApp(LIBRARY);
    await pressButtons(/^The Quiet Orchard/, 'Add card manually');
    await fillField('Excerpt', 'Half typed');

    await emitEvent(incomingShares, { type: 'text', text: 'A shared passage' });
    await pressButtons('Back', 'Discard');

    expect(screen.getByLabelText('Excerpt')).toHaveDisplayValue('Half typed');
  });

  it('waits until an open dialog closes', async () => {
    const { incomingShares } = await launchApp(LIBRARY);
    await pressButtons('New book');
    await fillField('Title', 'Articles');

    await emitEvent(incomingShares, { type: 'text', text: 'A shared passage' });
    await pressButtons('Save');

    expect(screen.getByLabelText('Excerpt')).toHaveDisplayValue('A shared passage');
  });

  it('says when the shared item is unreadable', async () => {
    const { incomingShares } = await launchApp();

    await emitEvent(incomingShares, { type: 'unreadable' });

    expectText(/^Could not read what you shared/);
  });
});

describe('a quick action', () => {
  it('is registered for each of the three shortcuts', async () => {
    const { quickActions } = await launchApp();

    expect(quickActions.setActions).toHaveBeenCalledWith([
      { id: 'randomRecall', title: 'Random recall' },
      { id: 'newCard', title: 'New card' },
      { id: 'search', title: 'Search' },
    ]);
  });

  it.each([
    ['randomRecall', 'Passage 1'],
    ['newCard', 'New card'],
    ['search', 'Find any passage'],
  ] as const)('opens its screen when %s launched the app', async (id, expectedText) => {
    const services = createFakeServices();
    services.quickActions.createLaunchEvent = () => id;

    await launchApp(LIBRARY, services);

    expectText(expectedText);
  });

  it('asks before Search closes an edited form', async () => {
    const { quickActions } = await launchApp(LIBRARY);
    await pressButtons(/^The Quiet Orchard/, /Passage 1/);
    await fillField('Comment', 'Unsaved');

    await emitEvent(quickActions, 'search');

    expectText('Discard your changes?');
  });
});
