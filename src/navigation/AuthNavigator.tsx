import type { StaticParamList } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { AccountRecoveryScreen } from '@/features/auth/screens/AccountRecoveryScreen';
import { SignInScreen } from '@/features/auth/screens/SignInScreen';

import { NavigationRoot } from './NavigationRoot';
import { legalRoutes } from './routes/legalRoutes';

const authStack = createNativeStackNavigator({
  screenOptions: { headerShown: false },
  screens: { SignIn: SignInScreen, AccountRecovery: AccountRecoveryScreen, ...legalRoutes },
});

export type AuthParamList = StaticParamList<typeof authStack>;

const AuthStack = authStack.getComponent();

export function AuthNavigator(): ReactElement {
  return (
    <NavigationRoot>
      <AuthStack />
    </NavigationRoot>
  );
}
