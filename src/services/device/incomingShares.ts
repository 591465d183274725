import { addEventListener, clearInitialURL, getLinkingURL } from 'expo-linking';
import { getShareExtensionKey, ShareIntentModule } from 'expo-share-intent';
import { Platform } from 'react-native';
import * as v from 'valibot';
import { logError } from '../logError';
import type { IncomingShare, IncomingShareService } from '../types';
import { findCachedUri, receiveSharedFile, type SharedFile } from './incomingFiles';

// The native payload is read directly, because `parseShareIntent` drops Android's content URI in favour of
// a storage path that the app has no permission to read.
const IosFileSchema = v.object({ fileName: v.string(), path: v.string() });
const AndroidFileSchema = v.object({
  fileName: v.string(),
  contentUri: v.string(),
  filePath: v.nullish(v.string(), ''),
});
const FileSchema = v.union([AndroidFileSchema, IosFileSchema]);
const PayloadSchema = v.union([v.object({ files: v.tuple([FileSchema]) }), v.object({ text: v.string() })]);

function describeSharedFile(file: v.InferOutput<typeof FileSchema>): SharedFile {
  // The iOS share extension always copies the file into the app group's container.
  if ('path' in file) return { name: file.fileName, uri: file.path, isCopy: true };
  const cachedUri = findCachedUri(file.fileName, file.filePath);
  return { name: file.fileName, uri: cachedUri ?? file.contentUri, isCopy: cachedUri !== undefined };
}

/** iOS sends `nativeValue` as JSON text, and Android as an object. */
async function readShare(nativeValue: unknown): Promise<IncomingShare> {
  try {
    const payload = v.parse(
      PayloadSchema,
      typeof nativeValue === 'string' ? JSON.parse(nativeValue) : nativeValue,
    );
    if ('text' in payload) return { type: 'text', text: payload.text };
    return { type: 'file', file: await receiveSharedFile(describeSharedFile(payload.files[0])) };
  } catch (error) {
    logError('readShare', error);
    return { type: 'unreadable' };
  }
}

export const incomingShareService: IncomingShareService = {
  subscribe(listener) {
    const reportFailure = (): void => listener({ type: 'unreadable' });

    /** The native module, which is null in Expo Go, answers with an event. */
    function requestShare(url: string): void {
      Promise.resolve(ShareIntentModule?.getShareIntent(url)).catch(reportFailure);
    }

    /** The iOS share extension opens the app with a URL that names the shared item. */
    function requestIosShare(url: string | null): void {
      if (!url?.includes('://dataUrl=')) return;
      clearInitialURL();
      requestShare(url);
    }

    const subscriptions = [
      ShareIntentModule?.addListener('onChange', ({ value }) => {
        void ShareIntentModule?.clearShareIntent(getShareExtensionKey());
        void readShare(value).then(listener);
      }),
      ShareIntentModule?.addListener('onError', reportFailure),
      addEventListener('url', ({ url }) => requestIosShare(url)),
    ];
    if (Platform.OS === 'android') requestShare('');
    else requestIosShare(getLinkingURL());

    return () => subscriptions.forEach((subscription) => subscription?.remove());
  },
};
