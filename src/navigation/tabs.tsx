import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { MyScreen } from '@/features/account/screens/MyScreen';
import { LogScreen } from '@/features/careLog/screens/LogScreen';
import { FeedScreen } from '@/features/feed/screens/FeedScreen';
import { MapScreen } from '@/features/map/screens/MapScreen';
import { RankingScreen } from '@/features/ranking/screens/RankingScreen';

import { TabBar } from './TabBar';

export const tabs = createBottomTabNavigator({
  screenOptions: { headerShown: false },
  tabBar: (props) => <TabBar {...props} />,
  screens: {
    Map: { screen: MapScreen, linking: 'map' },
    Feed: { screen: FeedScreen, linking: 'feed' },
    Log: { screen: LogScreen, linking: 'log' },
    Ranking: { screen: RankingScreen, linking: 'ranking' },
    My: { screen: MyScreen, linking: 'my' },
  },
});
