import type { PropsWithChildren, ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { SafeAreaInsetsContext, SafeAreaProvider } from 'react-native-safe-area-context';

const NOTCHED_PHONE_INSETS = { top: 47, bottom: 34, left: 0, right: 0 };
const HOME_BUTTON_PHONE_INSETS = { top: 20, bottom: 0, left: 0, right: 0 };

/** Reports the insets of a phone of the window's height, since a browser has none. */
export function BrowserSafeAreaProvider({ children }: PropsWithChildren): ReactElement {
  const { height } = useWindowDimensions();
  return (
    <SafeAreaProvider>
      <SafeAreaInsetsContext value={height > 740 ? NOTCHED_PHONE_INSETS : HOME_BUTTON_PHONE_INSETS}>
        {children}
      </SafeAreaInsetsContext>
    </SafeAreaProvider>
  );
}
