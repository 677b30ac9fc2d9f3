import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import type { ComponentProps, ReactElement } from 'react';

import { ModalProvider } from '@/components/modal';
import { colors } from '@/constants';

const theme: Theme = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, primary: colors.primary, background: colors.page },
};

type NavigationRootProps = ComponentProps<
  typeof NavigationContainer<ReactNavigation.RootParamList>
>;

export function NavigationRoot({ children, ...containerProps }: NavigationRootProps): ReactElement {
  return (
    <NavigationContainer theme={theme} {...containerProps}>
      <ModalProvider>{children}</ModalProvider>
    </NavigationContainer>
  );
}
