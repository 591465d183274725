import { createStore, del, get, keys, set, update } from 'idb-keyval';
import type { FileService } from '../../src/services/types';

export function createBrowserFileService(): FileService {
  const store = createStore('quotefold-files', 'files');

  async function getBlob(path: string): Promise<Blob> {
    const blob = await get<Blob>(path, store);
    if (!blob) throw new Error(`No file has path ${path}`);
    return blob;
  }

  return {
    appendText: (path, text) => update<Blob>(path, (blob) => new Blob([blob ?? '', text]), store),
    readBytes: async (path) => new Uint8Array(await (await getBlob(path)).arrayBuffer()),
    async moveFile(sourcePath, destinationPath) {
      await set(destinationPath, await getBlob(sourcePath), store);
      await del(sourcePath, store);
    },
    deleteFile: (path) => del(path, store),
    listFiles: async (directory) =>
      (await keys<string>(store)).filter((path) => path.startsWith(`${directory}/`)),
  };
}
