import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

export function announceMessage(message: string): void {
  // Without the queue, VoiceOver drops a message that coincides with a change of focus.
  if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
  else AccessibilityInfo.announceForAccessibility(message);
}

/** Has a screen reader speak `message` when it appears or changes. */
export function useAnnouncement(message: string): void {
  useEffect(() => announceMessage(message), [message]);
}
