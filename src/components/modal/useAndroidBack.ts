import { useEffect, useEffectEvent } from 'react';
import { BackHandler } from 'react-native';

/** While `isEnabled`, Android's back button calls `onBack` instead of leaving the screen. */
export function useAndroidBack(isEnabled: boolean, onBack: () => void): void {
  const notifyBack = useEffectEvent(onBack);
  useEffect(() => {
    if (!isEnabled) return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      notifyBack();
      return true;
    });
    return () => subscription.remove();
  }, [isEnabled]);
}
