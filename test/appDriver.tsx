// Drives the whole app, with its real store and navigator, as a reader would.
import { act, fireEvent, render, screen, userEvent } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { App } from '../src/App';
import { EMPTY_LIBRARY } from '../src/domain/library/emptyLibrary';
import { createFakeServices, type FakeServices } from './fakes/createFakeServices';
import { launchStoreWith } from './launchStore';
import { allowConsoleOutput } from './setup/guards';

/** Longer than the search debounce and the double-tap interval. */
const SETTLE_TIME_MS = 400;

type Name = string | RegExp;

export function advanceTime(durationMs = SETTLE_TIME_MS) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function renderApp(services: FakeServices) {
  await render(<App services={services} />);
  await advanceTime();
  return services;
}

export async function launchApp(library = EMPTY_LIBRARY, services = createFakeServices()) {
  await launchStoreWith(library, services);
  return renderApp(services);
}

export function getControl(name: Name, role = 'button') {
  return screen.getByRole(role, { name });
}

export async function pressControl(name: Name, role: string) {
  await userEvent.press(getControl(name, role));
  await advanceTime();
}

/** Presses each of the buttons in turn. */
export async function pressButtons(...names: Name[]) {
  for (const name of names) await pressControl(name, 'button');
}

/** The second press arrives before the app has handled the first. */
export async function pressTwice(name: Name) {
  const button = getControl(name);
  await act(async () => {
    button.props.onClick({ nativeEvent: {} });
    button.props.onClick({ nativeEvent: {} });
  });
  await advanceTime();
}

export async function longPressButton(name: Name) {
  await userEvent.longPress(getControl(name));
}

export function openTab(title: string) {
  // React Navigation gives a tab the button role on iOS.
  return Platform.OS === 'ios' ? pressButtons(new RegExp(`^${title}, tab`)) : pressControl(title, 'tab');
}

export async function fillField(label: string, text: string) {
  await fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime();
}

export async function swipeView(testId: string, translationX: number) {
  const events = [
    { state: State.BEGAN },
    { state: State.ACTIVE, translationX },
    { state: State.END, translationX },
  ];
  await act(async () => fireGestureHandler(getByGestureTestId(testId), events));
  await advanceTime();
}

export async function pickFile(
  { incomingFiles }: FakeServices,
  content: string | Uint8Array,
  buttonName = 'Choose a file',
) {
  incomingFiles.pickedFile = incomingFiles.addCopy(content);
  await pressButtons(buttonName);
}

export async function previewFile(services: FakeServices, content: string | Uint8Array) {
  await pressButtons('Import');
  await pickFile(services, content);
}

export async function importFile(services: FakeServices, content: string) {
  await previewFile(services, content);
  await pressButtons(/^Confirm/);
}

export function expectText(text: Name) {
  expect(screen.getByText(text)).toBeOnTheScreen();
}

export function expectNoText(text: Name) {
  expect(screen.queryByText(text)).not.toBeOnTheScreen();
}

export function expectLabel(label: Name) {
  expect(screen.getByLabelText(label)).toBeOnTheScreen();
}

/** Makes every later save fail. */
export function fillDisk({ disk }: FakeServices) {
  allowConsoleOutput(/^save failed/);
  disk.isFull = true;
}

export function getLastAnnouncement() {
  const { announceForAccessibility, announceForAccessibilityWithOptions } = jest.mocked(AccessibilityInfo);
  return (Platform.OS === 'ios' ? announceForAccessibilityWithOptions : announceForAccessibility).mock
    .lastCall?.[0];
}
