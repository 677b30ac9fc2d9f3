import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Speaks each new `message` through the screen reader. iOS does not support `aria-live`. */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
