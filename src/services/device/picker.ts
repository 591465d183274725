import { getDocumentAsync } from 'expo-document-picker';
import { Platform } from 'react-native';
import type { PickerService } from '../types';
import { describeIncomingFile, receiveSharedFile } from './incomingFiles';

/** The iOS picker always makes a temporary copy, which a second copy in the cache would leave behind. */
const IS_COPIED_BY_SYSTEM = Platform.OS === 'ios';

let isPickerOpen = false;

export const pickerService: PickerService = {
  async pickFile() {
    if (isPickerOpen) return null;
    isPickerOpen = true;
    try {
      // Kobo's `.annot` has no MIME type, so any narrower filter would hide it.
      const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: !IS_COPIED_BY_SYSTEM });
      const asset = assets?.[0];
      if (!asset) return null;
      const { uri, name } = asset;
      return IS_COPIED_BY_SYSTEM
        ? receiveSharedFile({ name, uri, isCopy: true })
        : describeIncomingFile(uri, name);
    } finally {
      isPickerOpen = false;
    }
  },
};
