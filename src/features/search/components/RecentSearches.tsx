import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Icon,
  IconButton,
  SectionHeading,
  StateMessage,
  Text,
  Touchable,
} from '@/components/common';
import { spacing } from '@/constants';

import { useRecentSearches } from '../hooks/useRecentSearches';

export function RecentSearches({ onSelect }: { onSelect: (text: string) => void }): ReactElement {
  const { t } = useTranslation();
  const { searches, removeSearch, clearSearches } = useRecentSearches();
  if (searches.length === 0) {
    return (
      <StateMessage
        isCompact
        title={t('search.introTitle')}
        description={t('search.introDescription')}
      />
    );
  }
  return (
    <View>
      <SectionHeading
        title={t('search.recent')}
        action={{ label: t('search.clearRecent'), onPress: clearSearches }}
      />
      {searches.map((text) => (
        <View key={text} style={styles.row}>
          <Touchable aria-label={text} onPress={() => onSelect(text)} style={styles.search}>
            <Icon name="time-outline" size={18} color="textSecondary" />
            <Text numberOfLines={1} style={styles.text}>
              {text}
            </Text>
          </Touchable>
          <IconButton
            icon="close"
            size={18}
            color="textSecondary"
            label={t('search.removeRecent', { text })}
            onPress={() => removeSearch(text)}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  search: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
