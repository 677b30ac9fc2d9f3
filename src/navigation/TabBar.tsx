import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, Text, Touchable } from '@/components/common';
import { colors, radii, spacing } from '@/constants';

const TAB_APPEARANCES = {
  Map: { icon: 'map', labelKey: 'common.tabs.map' },
  Feed: { icon: 'chatbubbles', labelKey: 'common.tabs.feed' },
  Log: { icon: 'paw', labelKey: 'common.tabs.log' },
  Ranking: { icon: 'trophy', labelKey: 'common.tabs.ranking' },
  My: { icon: 'person', labelKey: 'common.tabs.my' },
} as const;

const TAB_SIZE = 58;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();

  function selectTab(route: (typeof state.routes)[number]): void {
    const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (!event.defaultPrevented) navigation.navigate(route.name);
  }

  return (
    <View
      role="tablist"
      style={[styles.bar, { paddingBottom: Math.max(insets.bottom, spacing.sm) }]}
    >
      {state.routes.map((route, index) => {
        const { icon, labelKey } = TAB_APPEARANCES[route.name as keyof typeof TAB_APPEARANCES];
        const isSelected = index === state.index;
        const color = isSelected ? 'primary' : 'textSecondary';
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-label={t(labelKey)}
            aria-selected={isSelected}
            onPress={() => selectTab(route)}
            style={styles.tab}
          >
            <View style={[styles.tabContent, isSelected && styles.selected]}>
              <Icon name={isSelected ? icon : `${icon}-outline`} size={24} color={color} />
              <Text
                variant="caption"
                weight={isSelected ? 'bold' : 'medium'}
                color={color}
                numberOfLines={1}
                maxFontSizeMultiplier={1.2}
              >
                {t(labelKey)}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.sm,
    backgroundColor: colors.page,
  },
  tab: { flex: 1, alignItems: 'center' },
  tabContent: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    minWidth: TAB_SIZE,
    height: TAB_SIZE,
    borderRadius: radii.card,
    backgroundColor: colors.page,
  },
  selected: { backgroundColor: colors.cream },
});
