import type { Services } from '../../src/services/types';

function openFileInput(): Promise<File | undefined> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.hidden = true;
    input.onchange = input.oncancel = () => {
      resolve(input.files?.[0]);
      input.remove();
    };
    document.body.append(input);
    input.click();
  });
}

export function createBrowserPicker(): Pick<Services, 'picker' | 'incomingFiles'> {
  const filesByUri = new Map<string, File>();
  return {
    picker: {
      async pickFile() {
        const file = await openFileInput();
        if (!file) return null;
        const uri = crypto.randomUUID();
        filesByUri.set(uri, file);
        return { uri, name: file.name, byteCount: file.size };
      },
    },
    incomingFiles: {
      async readBytes({ uri }, maxByteCount) {
        const file = filesByUri.get(uri);
        if (!file) throw new Error(`No picked file has uri ${uri}`);
        return new Uint8Array(await file.slice(0, maxByteCount).arrayBuffer());
      },
      deleteCopy: async ({ uri }) => void filesByUri.delete(uri),
      deleteAllCopies: async () => filesByUri.clear(),
    },
  };
}
