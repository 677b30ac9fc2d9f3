import { StackActions, useLinkBuilder, useNavigation } from '@react-navigation/native';
import isEqual from 'lodash/isEqual';
import { useCallback } from 'react';

/** Returns the function that opens a notification's deep link. */
export function useOpenNotification(): (path: string) => void {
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
      if (action.type === 'NAVIGATE' && action.payload.name !== 'Tabs') {
        const { name, params } = action.payload;
        const focusedRoute = navigation.getState()?.routes.at(-1);
        // NAVIGATE would reuse the focused screen, and move its draft to another post or shop.
        if (focusedRoute?.name === name && !isEqual(focusedRoute.params, params)) {
          return navigation.dispatch(StackActions.push(name, params));
        }
      }
      navigation.dispatch(action);
    },
    [buildAction, navigation],
  );
}
