import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { excludeFromBackup } from '../../../modules/backup-exclusion';
import type { FileService } from '../types';

function getDirectory(name: string): Directory {
  return new Directory(name === 'temporary' ? Paths.cache : Paths.document, name);
}

export function getFile(path: string): File {
  const [directoryName = '', fileName = ''] = path.split('/');
  return new File(getDirectory(directoryName), fileName);
}

function prepareDirectory({ parentDirectory }: File): void {
  parentDirectory.create({ intermediates: true, idempotent: true });
  excludeFromBackup(parentDirectory.uri);
}

export const fileService: FileService = {
  async appendText(path, text) {
    const file = getFile(path);
    if (!file.exists) {
      prepareDirectory(file);
      file.create();
    }
    // On a full iOS disk a handle throws, whereas `write` with `append` raises a native exception.
    const handle = file.open(FileMode.Append);
    try {
      handle.writeBytes(new TextEncoder().encode(text));
    } finally {
      handle.close();
    }
  },

  readBytes: async (path) => getFile(path).bytes(),

  async moveFile(sourcePath, destinationPath) {
    const destination = getFile(destinationPath);
    prepareDirectory(destination);
    await getFile(sourcePath).move(destination);
  },

  async deleteFile(path) {
    const file = getFile(path);
    if (file.exists) file.delete();
  },

  async listFiles(directoryName) {
    const directory = getDirectory(directoryName);
    if (!directory.exists) return [];
    // iOS returns decomposed names, and stored paths are composed.
    return directory.list().map((entry) => `${directoryName}/${entry.name.normalize('NFC')}`);
  },
};
