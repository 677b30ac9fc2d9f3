import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton, Text } from '@/components/common';
import { sizes, spacing } from '@/constants';

export type HeaderProps = {
  /** A string, or an element such as a switcher. */
  title?: ReactNode;
  headerRight?: ReactNode;
  /** Aligns the title left and omits the back button. */
  isTabRoot?: boolean;
  hasBackButton?: boolean;
};

export function Header({
  title,
  headerRight,
  isTabRoot = false,
  hasBackButton = true,
}: HeaderProps): ReactElement {
  const titleElement =
    typeof title === 'string' ? (
      <Text
        role="heading"
        variant="header"
        align={isTabRoot ? 'left' : 'center'}
        numberOfLines={2}
        maxFontSizeMultiplier={1.3}
        style={styles.title}
      >
        {title}
      </Text>
    ) : (
      title
    );

  if (isTabRoot) {
    return (
      <View style={[styles.header, styles.tabRootHeader]}>
        <View style={styles.tabRootTitle}>{titleElement}</View>
        {headerRight}
      </View>
    );
  }
  return (
    <View style={styles.header}>
      <View style={styles.side}>{hasBackButton && <BackButton />}</View>
      <View style={styles.title}>{titleElement}</View>
      <View style={[styles.side, styles.right]}>{headerRight}</View>
    </View>
  );
}

export function BackButton(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon="chevron-back"
      label={t('common.back')}
      size={26}
      onPress={navigation.goBack}
    />
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.header,
    paddingHorizontal: spacing.sm,
  },
  tabRootHeader: { paddingLeft: spacing.gutter },
  tabRootTitle: { flex: 1, flexDirection: 'row', alignItems: 'center' },
  side: { flex: 1, flexDirection: 'row', alignItems: 'center', minWidth: sizes.touchTarget },
  right: { justifyContent: 'flex-end' },
  title: { flexShrink: 1 },
});
