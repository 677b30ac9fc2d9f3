import { act } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

type BackListener = Parameters<typeof BackHandler.addEventListener>[1];

/** Call before rendering. The returned function presses Android's back button. */
export function installBackButton(): () => void {
  let listeners: BackListener[] = [];
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_eventName, listener) => {
    listeners.unshift(listener);
    return { remove: () => void (listeners = listeners.filter((other) => other !== listener)) };
  });
  return () => act(() => void listeners.some((listener) => (listener as () => unknown)()));
}
