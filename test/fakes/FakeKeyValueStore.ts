import sumBy from 'lodash/sumBy';
import type { KeyValueStore } from '../../src/services/types';
import type { FakeDisk } from './FakeDisk';

const ANDROID_MAX_READ_BYTES = 2 * 1024 * 1024;
const IOS_MAX_ATOMIC_LENGTH = 1_024;
export const ANDROID_DEFAULT_DATABASE_BYTES = 6 * 1024 * 1024;

/** AsyncStorage with the limits of both platforms. Values pass through UTF-8, as they do on a phone. */
export class FakeKeyValueStore implements KeyValueStore {
  values = new Map<string, string>();
  maxDatabaseBytes = Infinity;
  isReadable = true;
  writtenLength = 0;

  constructor(private readonly disk: FakeDisk) {}

  async getItem(key: string) {
    const value = this.values.get(key) ?? null;
    if (!this.isReadable) throw new Error('The database cannot be opened');
    if (Buffer.byteLength(value ?? '') > ANDROID_MAX_READ_BYTES)
      throw new Error('Row too big to fit into CursorWindow');
    return value;
  }

  multiGet(keys: string[]) {
    return Promise.all(keys.map(async (key) => [key, await this.getItem(key)] as const));
  }

  async getAllKeys() {
    return [...this.values.keys()];
  }

  async setItem(key: string, value: string) {
    if (value.length > IOS_MAX_ATOMIC_LENGTH) throw new Error('setItem is not atomic on iOS at this length');
    await this.multiSet([[key, value]]);
  }

  async multiSet(entries: [string, string][]) {
    const byteCount = sumBy([...new Map([...this.values, ...entries]).values()], (value) =>
      Buffer.byteLength(value),
    );
    if (byteCount > this.maxDatabaseBytes) throw new Error('The database is full');
    this.writtenLength += sumBy(entries, ([, value]) => value.length);
    await this.disk.write(
      ...entries.map(
        ([key, value]) =>
          () =>
            this.values.set(key, Buffer.from(value).toString()),
      ),
    );
  }

  multiRemove(keys: string[]) {
    return this.disk.mutate(...keys.map((key) => () => this.values.delete(key)));
  }

  getAllText() {
    return [...this.values.values()].join('\n');
  }

  replaceText(pattern: string | RegExp, replacement: string) {
    for (const [key, value] of this.values) this.values.set(key, value.replace(pattern, replacement));
  }
}
