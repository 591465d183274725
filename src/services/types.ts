import type { Appearance } from '../domain/types';

/** The part of AsyncStorage that the app uses. */
export interface KeyValueStore {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  multiGet: (keys: string[]) => Promise<readonly (readonly [string, string | null])[]>;
  /** Not atomic on iOS: after a rejection, any of `entries` may be stored. */
  multiSet: (entries: [string, string][]) => Promise<void>;
  multiRemove: (keys: string[]) => Promise<void>;
  getAllKeys: () => Promise<readonly string[]>;
}

/** `exports` and `snapshots` are permanent and excluded from OS backups. The OS may purge `temporary`. */
export type AppDirectory = 'exports' | 'snapshots' | 'temporary';

/** Files in the app's sandbox. Every `path` is `<AppDirectory>/<file name>`. */
export interface FileService {
  /** Creates the file and its directory if they are missing. Not atomic. */
  appendText: (path: string, text: string) => Promise<void>;
  readBytes: (path: string) => Promise<Uint8Array>;
  /** Atomic. Rejects if `destinationPath` exists. */
  moveFile: (sourcePath: string, destinationPath: string) => Promise<void>;
  /** Does nothing if the file is missing. */
  deleteFile: (path: string) => Promise<void>;
  /** Resolves to the paths of the files in `directory`. */
  listFiles: (directory: AppDirectory) => Promise<string[]>;
}

/** The sandbox copy of a file that the reader picked, or shared from another app. */
export interface IncomingFile {
  uri: string;
  name: string;
  byteCount: number;
}

export interface IncomingFileService {
  /** Reads at most `maxByteCount` bytes from the start of `file`. */
  readBytes: (file: IncomingFile, maxByteCount: number) => Promise<Uint8Array>;
  deleteCopy: (file: IncomingFile) => Promise<void>;
  deleteAllCopies: () => Promise<void>;
}

export interface PickerService {
  /** Resolves to null if the reader cancels, or if the picker is already open. */
  pickFile: () => Promise<IncomingFile | null>;
}

/** The platforms do not report whether the reader sent or cancelled. */
export interface ShareService {
  shareFile: (path: string, mimeType: string) => Promise<void>;
  shareText: (text: string) => Promise<void>;
}

interface ClipboardService {
  copyText: (text: string) => Promise<void>;
}

export interface HapticsService {
  playSelection: () => void;
  playSuccess: () => void;
}

export type IncomingShare =
  { type: 'file'; file: IncomingFile } | { type: 'text'; text: string } | { type: 'unreadable' };

export interface IncomingShareService {
  /** Also delivers the share that launched the app, once. Returns the unsubscribe function. */
  subscribe: (listener: (share: IncomingShare) => void) => () => void;
}

export const QUICK_ACTION_IDS = ['randomRecall', 'newCard', 'search'] as const;
export type QuickActionId = (typeof QUICK_ACTION_IDS)[number];

export interface QuickActionService {
  setActions: (actions: { id: QuickActionId; title: string }[]) => void;
  /** Also delivers the action that launched the app, once. Returns the unsubscribe function. */
  subscribe: (listener: (id: QuickActionId) => void) => () => void;
}

export interface SystemUiService {
  hideSplashScreen: () => void;
  /** Applies `appearance` to native UI, such as the keyboard and the share sheet. */
  setAppearance: (appearance: Appearance) => void;
  setBackgroundColor: (color: string) => void;
}

/** Everything that the app needs from the device. An entry point creates it and passes it to `App`. */
export interface Services {
  keyValueStore: KeyValueStore;
  files: FileService;
  incomingFiles: IncomingFileService;
  picker: PickerService;
  share: ShareService;
  clipboard: ClipboardService;
  haptics: HapticsService;
  incomingShares: IncomingShareService;
  quickActions: QuickActionService;
  systemUi: SystemUiService;
  appVersion: string;
  createId: () => string;
  getCurrentTime: () => Date;
}
