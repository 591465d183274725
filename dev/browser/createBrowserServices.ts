import noop from 'lodash/noop';
import appConfig from '../../app.json';
import { getFileName } from '../../src/domain/export/exportPath';
import type { Services } from '../../src/services/types';
import { createBrowserFileService } from './files';
import { createBrowserKeyValueStore } from './keyValueStore';
import { createBrowserPicker } from './picker';

function downloadBlob(fileName: string, blob: Blob): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(blob);
  link.download = fileName;
  link.click();
}

/** Stand-ins for a phone: IndexedDB for storage, a file input for the picker, downloads for the share sheet. */
export function createBrowserServices(): Services {
  const files = createBrowserFileService();
  return {
    ...createBrowserPicker(),
    keyValueStore: createBrowserKeyValueStore(),
    files,
    share: {
      async shareFile(path, mimeType) {
        const bytes = new Uint8Array(await files.readBytes(path));
        downloadBlob(getFileName(path), new Blob([bytes], { type: mimeType }));
      },
      shareText: async (text) => downloadBlob('shared-text.txt', new Blob([text])),
    },
    clipboard: { copyText: (text) => navigator.clipboard.writeText(text) },
    haptics: { playSelection: noop, playSuccess: noop },
    incomingShares: { subscribe: () => noop },
    quickActions: { setActions: noop, subscribe: () => noop },
    systemUi: { hideSplashScreen: noop, setAppearance: noop, setBackgroundColor: noop },
    appVersion: appConfig.expo.version,
    createId: () => crypto.randomUUID(),
    getCurrentTime: () => new Date(),
  };
}
