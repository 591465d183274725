import { randomUUID } from 'expo-crypto';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import type { IncomingFile, IncomingFileService } from '../types';

/** Where expo-document-picker puts its copies. Shared files are moved here too. */
function getCopyDirectory(): Directory {
  return new Directory(Paths.cache, 'DocumentPicker');
}

export function describeIncomingFile(uri: string, name: string): IncomingFile {
  return { uri, name, byteCount: new File(uri).size };
}

export interface SharedFile {
  name: string;
  uri: string;
  /** Whether `uri` is a copy that the app owns, as opposed to the reader's original. */
  isCopy: boolean;
}

export async function receiveSharedFile({ name, uri, isCopy }: SharedFile): Promise<IncomingFile> {
  const directory = getCopyDirectory();
  directory.create({ idempotent: true });
  const destination = new File(directory, randomUUID());
  if (isCopy) await new File(uri).move(destination);
  else await new File(uri).copy(destination);
  return describeIncomingFile(destination.uri, name);
}

/** Returns the URI of the file named `name` in the root of the cache directory, if `path` is that file. */
export function findCachedUri(name: string, path: string): string | undefined {
  const file = new File(Paths.cache, name);
  return decodeURIComponent(file.uri) === `file://${path}` ? file.uri : undefined;
}

export const incomingFileService: IncomingFileService = {
  async readBytes({ uri, byteCount }, maxByteCount) {
    const file = new File(uri);
    if (maxByteCount >= byteCount) return file.bytes();
    const handle = file.open(FileMode.ReadOnly);
    try {
      return handle.readBytes(maxByteCount);
    } finally {
      handle.close();
    }
  },

  async deleteCopy({ uri }) {
    const file = new File(uri);
    if (file.exists) file.delete();
  },

  async deleteAllCopies() {
    const directory = getCopyDirectory();
    if (directory.exists) directory.delete();
  },
};
