import type { StaticParamList } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import type { AuthParamList } from './AuthNavigator';
import { accountRoutes } from './routes/accountRoutes';
import { careRoutes } from './routes/careRoutes';
import { contributionRoutes } from './routes/contributionRoutes';
import { dogRoutes } from './routes/dogRoutes';
import { feedRoutes } from './routes/feedRoutes';
import { legalRoutes } from './routes/legalRoutes';
import { lostDogRoutes } from './routes/lostDogRoutes';
import { moderationRoutes } from './routes/moderationRoutes';
import { notificationRoutes } from './routes/notificationRoutes';
import { photoCardRoutes } from './routes/photoCardRoutes';
import { ownerRoutes } from './routes/ownerRoutes';
import { placeRoutes } from './routes/placeRoutes';
import { weatherRoutes } from './routes/weatherRoutes';
import { tabs } from './tabs';

export const rootStack = createNativeStackNavigator({
  screenOptions: { headerShown: false },
  screens: {
    Tabs: tabs,
    ...accountRoutes,
    ...careRoutes,
    ...contributionRoutes,
    ...dogRoutes,
    ...feedRoutes,
    ...legalRoutes,
    ...lostDogRoutes,
    ...moderationRoutes,
    ...notificationRoutes,
    ...photoCardRoutes,
    ...ownerRoutes,
    ...placeRoutes,
    ...weatherRoutes,
  },
});

type RootStackParamList = StaticParamList<typeof rootStack>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList, AuthParamList {}
  }
}
