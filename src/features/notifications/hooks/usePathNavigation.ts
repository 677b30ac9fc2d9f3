import { useLinkBuilder, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import { resolveLinkAction } from '@/utils/linkAction';

/** Returns the function that opens a notification's `path`. */
export function usePathNavigation(): (path: string) => void {
  const { buildAction } = useLinkBuilder();
  const navigation = useNavigation();
  return useCallback(
    (path) => {
      let action;
      try {
        action = buildAction(`/${path}`);
      } catch {
        // A newer server can link to a screen that this release lacks.
        return navigation.navigate('Inbox');
      }
      navigation.dispatch(resolveLinkAction(action, navigation.getState()?.routes.at(-1)));
    },
    [buildAction, navigation],
  );
}
