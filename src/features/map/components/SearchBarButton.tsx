import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Icon, Text, Touchable } from '@/components/common';
import { colors, radii, shadows, spacing } from '@/constants';
import { DogSwitcherButton } from '@/features/dogs/components/DogSwitcherButton';

type SearchBarButtonProps = { isLoading: boolean; onPress: () => void };

export function SearchBarButton({ isLoading, onPress }: SearchBarButtonProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.bar}>
      <Touchable
        aria-label={t('search.label')}
        aria-busy={isLoading}
        onPress={() => onPress()}
        style={styles.searchButton}
      >
        {isLoading ? (
          <ActivityIndicator color={colors.primary} />
        ) : (
          <Icon name="search" color="primary" />
        )}
        <Text color="placeholder" numberOfLines={1} style={styles.placeholder}>
          {t('search.placeholder')}
        </Text>
      </Touchable>
      <DogSwitcherButton size={34} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: spacing.gutter,
    marginBottom: spacing.xs,
    paddingRight: spacing.sm,
    borderRadius: radii.button,
    backgroundColor: colors.page,
    ...shadows.floating,
  },
  searchButton: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 52,
    paddingLeft: spacing.lg,
  },
  placeholder: { flex: 1 },
});
