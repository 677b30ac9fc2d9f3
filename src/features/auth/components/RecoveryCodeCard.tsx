import { setStringAsync } from 'expo-clipboard';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner, Button, Card, Text } from '@/components/common';
import { showToast } from '@/components/modal';
import { spacing } from '@/constants';
import { useDeviceServices } from '@/providers/DeviceServicesProvider';

const GROUPS_PER_LINE = 4;

export function RecoveryCodeCard({ recoveryCode }: { recoveryCode: string }): ReactElement {
  const { t } = useTranslation();
  const { sharing } = useDeviceServices();
  const groups = recoveryCode.split('-');
  const lines = [groups.slice(0, GROUPS_PER_LINE), groups.slice(GROUPS_PER_LINE)];

  async function copyCode(): Promise<void> {
    await setStringAsync(recoveryCode);
    showToast(t('common.copied'));
  }

  return (
    <>
      <Card tone="primary" style={styles.card}>
        <Text
          testID="recovery-code"
          selectable
          variant="cardTitle"
          align="center"
          // Four groups fill the line of a 320 pt screen.
          maxFontSizeMultiplier={1.1}
          style={styles.code}
        >
          {lines.map((line) => line.join('-')).join('\n')}
        </Text>
        <View style={styles.actions}>
          <Button
            label={t('common.copy')}
            icon="copy-outline"
            variant="text"
            size="medium"
            onPress={copyCode}
          />
          <Button
            label={t('common.share')}
            icon="share-outline"
            variant="text"
            size="medium"
            onPress={() => sharing.shareText(recoveryCode)}
          />
        </View>
      </Card>
      <Banner icon="lock-closed" message={t('auth.recoveryCode.warning')} />
    </>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.xl, paddingBottom: spacing.sm, paddingHorizontal: spacing.xs },
  code: { letterSpacing: 0.5, lineHeight: 30 },
  actions: { flexDirection: 'row', justifyContent: 'center', gap: spacing.xl },
});
