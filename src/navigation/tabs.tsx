import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { MyScreen } from '@/features/account/screens/MyScreen';

import { TabBar } from './TabBar';

export const tabs = createBottomTabNavigator({
  screenOptions: { headerShown: false },
  tabBar: (props) => <TabBar {...props} />,
  screens: {
    My: { screen: MyScreen, linking: 'my' },
  },
});
