import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { Avatar, Icon, Text, Touchable } from '@/components/common';
import { colors, radii, shadows, spacing } from '@/constants';

type SearchBarButtonProps = { isLoading: boolean; onPress: () => void };

export function SearchBarButton({ isLoading, onPress }: SearchBarButtonProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Touchable
      aria-label={t('search.label')}
      aria-busy={isLoading}
      onPress={() => onPress()}
      style={styles.bar}
    >
      {isLoading ? (
        <ActivityIndicator color={colors.primary} />
      ) : (
        <Icon name="search" color="primary" />
      )}
      <Text color="placeholder" numberOfLines={1} style={styles.placeholder}>
        {t('search.placeholder')}
      </Text>
      <Avatar size={34} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 52,
    marginHorizontal: spacing.gutter,
    marginBottom: spacing.xs,
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
    borderRadius: radii.button,
    backgroundColor: colors.page,
    ...shadows.floating,
  },
  placeholder: { flex: 1 },
});
