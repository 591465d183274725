import AsyncStorage from '@react-native-async-storage/async-storage';
import { setStringAsync } from 'expo-clipboard';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import type { Services } from '../types';
import { fileService } from './files';
import { hapticsService } from './haptics';
import { incomingFileService } from './incomingFiles';
import { incomingShareService } from './incomingShares';
import { pickerService } from './picker';
import { quickActionService } from './quickActions';
import { shareService } from './share';
import { createSystemUiService } from './systemUi';

async function copyText(text: string): Promise<void> {
  await setStringAsync(text);
}

export function createDeviceServices(): Services {
  return {
    keyValueStore: AsyncStorage,
    files: fileService,
    incomingFiles: incomingFileService,
    picker: pickerService,
    share: shareService,
    clipboard: { copyText },
    haptics: hapticsService,
    incomingShares: incomingShareService,
    quickActions: quickActionService,
    systemUi: createSystemUiService(),
    appVersion: Constants.expoConfig?.version ?? '',
    createId: randomUUID,
    getCurrentTime: () => new Date(),
  };
}
