import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Mascot, Text } from '@/components/common';
import { colors, radii, spacing } from '@/constants';
import { useIsWindowShort } from '@/hooks/useIsWindowShort';

export function SignInHero(): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isWindowShort = useIsWindowShort();
  return (
    <View style={[styles.hero, { paddingTop: insets.top + spacing.sm }]}>
      <View style={[styles.circle, styles.blueCircle]} />
      <View style={[styles.circle, styles.creamCircle]} />
      <View style={styles.mascot}>
        <Mascot size={isWindowShort ? 104 : 148} />
      </View>
      <Text
        role="heading"
        variant="display"
        color="primary"
        maxFontSizeMultiplier={1}
        style={styles.name}
      >
        {t('common.appName')}
      </Text>
      <Text variant="header" align="center" style={styles.tagline}>
        {t('auth.signIn.tagline')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.lg },
  circle: { position: 'absolute', aspectRatio: 1, borderRadius: radii.full },
  blueCircle: {
    top: -40,
    left: -90,
    width: 300,
    backgroundColor: colors.primaryFill,
    opacity: 0.24,
  },
  creamCircle: { top: '28%', right: -74, width: 210, backgroundColor: colors.deepCream },
  mascot: { overflow: 'hidden', borderRadius: radii.full, backgroundColor: colors.page },
  name: { marginTop: spacing.sm, fontSize: 44, lineHeight: 60 },
  tagline: { maxWidth: 280 },
});
