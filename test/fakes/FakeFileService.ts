import type { AppDirectory, FileService } from '../../src/services/types';
import type { FakeDisk } from './FakeDisk';

export class FakeFileService implements FileService {
  texts = new Map<string, string>();

  constructor(private readonly disk: FakeDisk) {}

  appendText(path: string, text: string) {
    const append = (part: string) => () => this.texts.set(path, (this.texts.get(path) ?? '') + part);
    return this.disk.write(append(text.slice(0, text.length / 2)), append(text.slice(text.length / 2)));
  }

  async readBytes(path: string) {
    return Buffer.from(this.getText(path));
  }

  async moveFile(sourcePath: string, destinationPath: string) {
    if (this.texts.has(destinationPath)) throw new Error(`destinationPath ${destinationPath} exists`);
    await this.disk.mutate(() => {
      this.texts.set(destinationPath, this.getText(sourcePath));
      this.texts.delete(sourcePath);
    });
  }

  deleteFile(path: string) {
    return this.disk.mutate(() => this.texts.delete(path));
  }

  async listFiles(directory: AppDirectory) {
    return this.getPaths().filter((path) => path.startsWith(`${directory}/`));
  }

  getPaths() {
    return [...this.texts.keys()];
  }

  getText(path: string) {
    const text = this.texts.get(path);
    if (text === undefined) throw new Error(`No file has path ${path}`);
    return text;
  }
}
