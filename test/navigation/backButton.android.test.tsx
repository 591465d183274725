import { act } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import {
  advanceTime,
  expectLabel,
  expectText,
  fillField,
  launchApp,
  longPressButton,
  pressButtons,
} from '../appDriver';
import { buildCards, buildLibrary } from '../builders';

async function pressAndroidBack() {
  await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
  await advanceTime();
}

beforeEach(async () => {
  await launchApp(buildLibrary({ cards: buildCards(2) }));
  await pressButtons(/^The Quiet Orchard/);
});

it('closes a sheet and stays on the screen', async () => {
  await pressButtons('More actions');

  await pressAndroidBack();

  expectLabel('Add card manually');
});

it('ends a selection and stays on the screen', async () => {
  await longPressButton(/Passage 1/);

  await pressAndroidBack();

  expectLabel('Add card manually');
});

it('asks before it closes an edited card', async () => {
  await pressButtons(/Passage 1/);
  await fillField('Comment', 'Unsaved');

  await pressAndroidBack();

  expectText('Discard your changes?');
});
