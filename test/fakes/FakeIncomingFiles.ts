import type { IncomingFile, IncomingFileService, PickerService } from '../../src/services/types';

export class FakeIncomingFiles implements IncomingFileService, PickerService {
  copies = new Map<string, Uint8Array>();
  /** What the picker returns next. Null means that the reader cancels. */
  pickedFile: IncomingFile | null = null;

  addCopy(content: string | Uint8Array, name = 'My Clippings.txt'): IncomingFile {
    const bytes = Buffer.from(content);
    const uri = `cache/${name}`;
    this.copies.set(uri, bytes);
    return { uri, name, byteCount: bytes.length };
  }

  async pickFile() {
    return this.pickedFile;
  }

  async readBytes({ uri }: IncomingFile, maxByteCount: number) {
    const bytes = this.copies.get(uri);
    if (!bytes) throw new Error(`The file at uri ${uri} is unreadable`);
    return bytes.subarray(0, maxByteCount);
  }

  async deleteCopy({ uri }: IncomingFile) {
    this.copies.delete(uri);
  }

  async deleteAllCopies() {
    this.copies.clear();
  }
}
