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
  /** Deletes every copy that the picker or an incoming share left in the sandbox. */
  deleteIncomingCopies: () => Promise<void>;
}

/** A file that the reader picked, or shared from another app. */
export interface IncomingFile {
  name: string;
  byteCount: number;
  readBytes: () => Promise<Uint8Array>;
  /** Deletes the sandbox copy of the file, never the original. Does not reject. */
  deleteCopy: () => Promise<void>;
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

export interface ClipboardService {
  copyText: (text: string) => Promise<void>;
}

export interface HapticsService {
  playSelection: () => void;
  playSuccess: () => void;
}

export type IncomingShare = { type: 'file'; file: IncomingFile } | { type: 'text'; text: string };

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
