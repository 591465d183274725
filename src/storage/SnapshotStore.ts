import maxBy from 'lodash/maxBy';
import { assertConsistentLibrary } from '../domain/backup/consistency';
import type { Backup } from '../domain/backup/format';
import { parseBackup } from '../domain/backup/parseBackup';
import { serializeBackup } from '../domain/backup/serializeBackup';
import { isLibraryEmpty } from '../domain/library/emptyLibrary';
import { runTask } from '../domain/task';
import type { FileService } from '../services/types';
import { clearDirectory, writeFileAtomically } from './files';
import { createSerialQueue } from './serialQueue';

const SNAPSHOT_PATH_PATTERN = /^snapshots\/(\d+)-(.+)\.json$/;

interface SnapshotFile {
  path: string;
  sequenceNumber: number;
  /** The storage revision that the file holds. */
  revision: string;
}

/** Keeps a second copy of the library, in the backup format, outside the key-value store. */
export class SnapshotStore {
  private readonly files: FileService;
  private readonly enqueue = createSerialQueue();

  constructor(files: FileService) {
    this.files = files;
  }

  async findLatestFile(): Promise<SnapshotFile | undefined> {
    const snapshotFiles = (await this.files.listFiles('snapshots')).flatMap((path) => {
      const match = SNAPSHOT_PATH_PATTERN.exec(path);
      return match ? { path, sequenceNumber: Number(match[1]), revision: match[2] ?? '' } : [];
    });
    return maxBy(snapshotFiles, 'sequenceNumber');
  }

  /** Rejects if the snapshot is unreadable. */
  async readSnapshot(): Promise<Backup | null> {
    const file = await this.findLatestFile();
    return file ? runTask(parseBackup(await this.files.readBytes(file.path))) : null;
  }

  /** Deletes the previous snapshot only after the new one is complete. An empty library needs no snapshot. */
  writeSnapshot(backup: Backup, revision: string): Promise<void> {
    if (isLibraryEmpty(backup.library)) return this.deleteSnapshots();
    return this.enqueue(async () => {
      const latestFile = await this.findLatestFile();
      // An interruption can leave the previous file beside a current one.
      if (latestFile?.revision === revision)
        return clearDirectory(this.files, 'snapshots', [latestFile.path]);
      const path = `snapshots/${(latestFile?.sequenceNumber ?? 0) + 1}-${revision}.json`;
      await runTask(assertConsistentLibrary(backup.library));
      await writeFileAtomically(this.files, path, serializeBackup(backup));
      await clearDirectory(this.files, 'snapshots', [path]);
    });
  }

  deleteSnapshots(): Promise<void> {
    return this.enqueue(() => clearDirectory(this.files, 'snapshots'));
  }
}
