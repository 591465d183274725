import { serializeBackup } from '../src/domain/backup/serializeBackup';
import { getAllCards } from '../src/domain/library/queries';
import type { Library } from '../src/domain/types';
import type { Services } from '../src/services/types';
import { createAppStore } from '../src/store/createAppStore';
import { loadLibrary } from '../src/store/launch';
import { writeLibrary } from '../src/store/write';
import { createFakeServices, type FakeServices } from './fakes/createFakeServices';

/** Creates the real store on `services` and loads what they hold, as a launch of the app does. */
export async function launchStore(services: Services) {
  const store = createAppStore(services);
  await store.dispatch(loadLibrary());
  return store;
}

export async function launchStoreWith(library: Library, services = createFakeServices()) {
  const store = await launchStore(services);
  await store.dispatch(writeLibrary(() => library));
  return { store, services };
}

/** Reads the library from a copy of the stored values, so that the running app is not disturbed. */
export async function readStoredLibrary({ keyValueStore }: FakeServices) {
  const services = createFakeServices();
  services.keyValueStore.values = new Map(keyValueStore.values);
  const { loadStatus, library } = (await launchStore(services)).getState();
  if (loadStatus !== 'ready') throw new Error(`The stored library has loadStatus ${loadStatus}`);
  return library;
}

export async function readStoredCards(services: FakeServices) {
  return getAllCards(await readStoredLibrary(services));
}

export function buildBackupText(library: Library) {
  return [...serializeBackup({ createdAt: '2026-12-28T09:00:00.000Z', library })].join('');
}
