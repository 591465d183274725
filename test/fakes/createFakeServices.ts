import type { IncomingShare, QuickActionId, Services } from '../../src/services/types';
import { FakeDisk } from './FakeDisk';
import { FakeEventSource } from './FakeEventSource';
import { FakeFileService } from './FakeFileService';
import { FakeIncomingFiles } from './FakeIncomingFiles';
import { FakeKeyValueStore } from './FakeKeyValueStore';

export function createFakeServices() {
  const disk = new FakeDisk();
  const incomingFiles = new FakeIncomingFiles();
  let idCount = 0;
  const services = {
    keyValueStore: new FakeKeyValueStore(disk),
    files: new FakeFileService(disk),
    incomingFiles,
    picker: incomingFiles,
    share: {
      shareFile: jest.fn().mockResolvedValue(undefined),
      shareText: jest.fn().mockResolvedValue(undefined),
    },
    clipboard: { copyText: jest.fn().mockResolvedValue(undefined) },
    haptics: { playSelection: jest.fn(), playSuccess: jest.fn() },
    incomingShares: new FakeEventSource<IncomingShare>(),
    quickActions: Object.assign(new FakeEventSource<QuickActionId>(), { setActions: jest.fn() }),
    systemUi: { hideSplashScreen: jest.fn(), setAppearance: jest.fn(), setBackgroundColor: jest.fn() },
    appVersion: '1.2.3',
    createId: () => `fake-id-${++idCount}`,
    getCurrentTime: () => new Date(),
  } satisfies Services;
  return { ...services, disk };
}

export type FakeServices = ReturnType<typeof createFakeServices>;
