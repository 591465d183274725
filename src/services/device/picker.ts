import { getDocumentAsync } from 'expo-document-picker';
import type { PickerService } from '../types';
import { describeIncomingFile } from './incomingFiles';

let isPickerOpen = false;

export const pickerService: PickerService = {
  async pickFile() {
    if (isPickerOpen) return null;
    isPickerOpen = true;
    try {
      // Kobo's `.annot` has no MIME type, so any narrower filter would hide it.
      const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
      const asset = assets?.[0];
      return asset ? describeIncomingFile(asset.uri, asset.name) : null;
    } finally {
      isPickerOpen = false;
    }
  },
};
