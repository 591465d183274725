import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';
import type { ShareService } from '../types';
import { getFile } from './files';

export const shareService: ShareService = {
  // iOS takes the type from the extension, and appends another extension if `mimeType` disagrees.
  shareFile: (path, mimeType) => shareAsync(getFile(path).uri, Platform.OS === 'android' ? { mimeType } : {}),

  async shareText(text) {
    await Share.share({ message: text });
  },
};
