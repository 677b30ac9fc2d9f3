import { useLinkTo, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

/** Returns the function that opens a notification's deep link. */
export function useOpenNotification(): (path: string) => void {
  const linkTo = useLinkTo();
  const navigation = useNavigation();
  return useCallback(
    (path) => {
      try {
        linkTo(`/${path}`);
      } catch {
        // A newer server can link to a screen that this release lacks.
        navigation.navigate('Inbox');
      }
    },
    [linkTo, navigation],
  );
}
