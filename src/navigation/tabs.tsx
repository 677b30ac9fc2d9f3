import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { MyScreen } from '@/features/account/screens/MyScreen';
import { MapScreen } from '@/features/map/screens/MapScreen';

import { TabBar } from './TabBar';

export const tabs = createBottomTabNavigator({
  screenOptions: { headerShown: false },
  tabBar: (props) => <TabBar {...props} />,
  screens: {
    Map: { screen: MapScreen, linking: 'map' },
    My: { screen: MyScreen, linking: 'my' },
  },
});
