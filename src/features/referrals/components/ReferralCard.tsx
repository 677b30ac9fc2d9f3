import { setStringAsync } from 'expo-clipboard';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, IconButton, Text } from '@/components/common';
import { showErrorToast, showToast } from '@/components/modal';
import { spacing } from '@/constants';
import { useDeviceServices } from '@/providers/DeviceServicesProvider';
import { useProfile } from '@/providers/ProfileProvider';

import { createReferralLink } from '../referralCodes';

export function ReferralCard(): ReactElement {
  const { t } = useTranslation();
  const { sharing } = useDeviceServices();
  const { referralCode: code } = useProfile();

  async function copyCode(): Promise<void> {
    await setStringAsync(code);
    showToast(t('common.copied'));
  }

  function shareCode(): void {
    const message = t('referrals.message', { code, link: createReferralLink(code) });
    sharing.shareText(message).catch(showErrorToast);
  }

  return (
    <Card tone="cream" style={styles.card}>
      <View style={styles.row}>
        <View style={styles.texts}>
          <Text variant="label" color="onCream">
            {t('referrals.ownCode')}
          </Text>
          <Text testID="referral-code" variant="header" selectable style={styles.code}>
            {code}
          </Text>
        </View>
        <View style={styles.row}>
          <IconButton
            icon="copy-outline"
            label={t('referrals.copy')}
            onPress={copyCode}
            isFloating
          />
          <IconButton
            icon="share-outline"
            label={t('referrals.share')}
            onPress={shareCode}
            isFloating
          />
        </View>
      </View>
      <Text variant="caption" color="onCream">
        {t('referrals.description')}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  texts: { flexGrow: 1 },
  code: { letterSpacing: 1 },
});
