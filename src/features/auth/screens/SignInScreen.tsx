import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Banner, Button, Text, Touchable } from '@/components/common';
import { colors, radii, shadows, spacing } from '@/constants';
import { useDeviceServices } from '@/providers/DeviceServicesProvider';
import { getErrorMessage } from '@/services/api/errors';

import { signIn } from '../authentication';
import { SignInHero } from '../components/SignInHero';

export function SignInScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const { secureStorage } = useDeviceServices();
  const signInMutation = useMutation({ mutationFn: () => signIn(secureStorage) });

  return (
    <ScrollView bounces={false} style={styles.screen} contentContainerStyle={styles.content}>
      <SignInHero />
      <View style={[styles.panel, { paddingBottom: insets.bottom + spacing.sm }]}>
        {signInMutation.error && (
          <Banner
            tone="danger"
            message={getErrorMessage(signInMutation.error)}
            action={{ label: t('common.retry'), onPress: signInMutation.mutate }}
            style={styles.banner}
          />
        )}
        <Button
          label={t('auth.signIn.start')}
          onPress={signInMutation.mutate}
          isBusy={signInMutation.isPending}
        />
        <Button
          label={t('auth.signIn.recover')}
          variant="text"
          size="medium"
          onPress={() => navigation.navigate('AccountRecovery')}
        />
        <Text variant="caption" color="textSecondary" align="center">
          {t('auth.signIn.consent')}
        </Text>
        <View style={styles.links}>
          {(['Terms', 'Privacy'] as const).map((routeName) => (
            <Touchable
              key={routeName}
              role="link"
              onPress={() => navigation.navigate(routeName)}
              style={styles.link}
            >
              <Text variant="caption" color="textSecondary" style={styles.linkText}>
                {t(routeName === 'Terms' ? 'legal.terms.title' : 'legal.privacy.title')}
              </Text>
            </Touchable>
          ))}
        </View>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  screen: { backgroundColor: `${colors.primaryTint}66` },
  content: { flexGrow: 1, overflow: 'hidden' },
  panel: {
    paddingTop: spacing.xl,
    paddingHorizontal: spacing.xl,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.page,
    ...shadows.sheet,
  },
  banner: { marginBottom: spacing.md },
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.lg,
  },
  link: { paddingTop: spacing.xs },
  linkText: { textDecorationLine: 'underline' },
});
