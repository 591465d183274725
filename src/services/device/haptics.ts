import { impactAsync, ImpactFeedbackStyle, selectionAsync } from 'expo-haptics';
import { logError } from '../logError';
import type { HapticsService } from '../types';

export const hapticsService: HapticsService = {
  playSelection() {
    selectionAsync().catch((error) => logError('playSelection', error));
  },

  playSuccess() {
    impactAsync(ImpactFeedbackStyle.Light).catch((error) => logError('playSuccess', error));
  },
};
