import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon, Text, Touchable } from '@/components/common';
import { ActionSheet, Sheet, type SheetAction } from '@/components/modal';
import { spacing } from '@/constants';
import { RegionSearch } from '@/features/homeArea/components/RegionSearch';
import { formatRegionName, type Region } from '@/features/homeArea/regionNames';
import { useProfile } from '@/providers/ProfileProvider';
import type { Schemas } from '@/services/api/client';

export type FeedArea = {
  /** Null follows the user's home neighbourhood. */
  visitedRegion: Region | null;
  scope: Schemas['FeedScope'];
};

// A romanised name is about three times as long as its Korean form.
const MAX_SHORT_NAME_LENGTH = 10;

type FeedAreaSwitcherProps = { area: FeedArea; onChange: (area: FeedArea) => void };

export function FeedAreaSwitcher({ area, onChange }: FeedAreaSwitcherProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { homeRegion } = useProfile();
  const [openSheet, setOpenSheet] = useState<'menu' | 'search' | null>(null);
  const region = area.visitedRegion ?? homeRegion;
  const name = region ? formatRegionName(region) : t('feed.area.wholeCountry');

  const scopeActions = (['nearby', 'neighborhood'] as const).map((scope): SheetAction => ({
    label: t(`feed.area.scopes.${scope}`, { name }),
    icon: scope === 'nearby' ? 'radio-outline' : 'location-outline',
    isSelected: area.scope === scope,
    onPress: () => onChange({ ...area, scope }),
  }));
  const searchAction: SheetAction = {
    label: t('feed.area.browse'),
    icon: 'search',
    onPress: () => setOpenSheet('search'),
  };
  const homeAction: SheetAction = area.visitedRegion
    ? {
        label: t(homeRegion ? 'feed.area.returnHome' : 'feed.area.wholeCountry'),
        icon: 'home-outline',
        onPress: () => onChange({ ...area, visitedRegion: null }),
      }
    : {
        label: t(homeRegion ? 'feed.area.changeHome' : 'feed.area.setHome'),
        icon: 'home-outline',
        onPress: () => navigation.navigate('HomeArea'),
      };

  function visitRegion(visitedRegion: Region): void {
    setOpenSheet(null);
    onChange({ ...area, visitedRegion });
  }

  return (
    <>
      <Touchable
        aria-label={t('feed.area.switch', { name })}
        onPress={() => setOpenSheet('menu')}
        style={styles.button}
      >
        <Text
          variant={name.length > MAX_SHORT_NAME_LENGTH ? 'cardTitle' : 'header'}
          numberOfLines={2}
          maxFontSizeMultiplier={1.3}
          adjustsFontSizeToFit
          style={styles.name}
        >
          {name}
        </Text>
        <Icon name="chevron-down" size={18} />
      </Touchable>
      <ActionSheet
        isVisible={openSheet === 'menu'}
        title={t('feed.area.title')}
        actions={[...(region ? scopeActions : []), searchAction, homeAction]}
        onClose={() => setOpenSheet(null)}
      />
      <Sheet
        isVisible={openSheet === 'search'}
        title={t('feed.area.browse')}
        onClose={() => setOpenSheet(null)}
      >
        <RegionSearch onSelect={visitRegion} />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: spacing.xs,
    paddingRight: spacing.xs,
  },
  name: { flexShrink: 1 },
});
