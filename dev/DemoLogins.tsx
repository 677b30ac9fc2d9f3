import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/common';
import { showToast } from '@/components/modal';
import { spacing } from '@/constants';
import { signIn } from '@/features/auth/authentication';
import { DEVICE_SECRET_KEY } from '@/features/auth/deviceSecret';
import { useSession } from '@/hooks/useSession';
import { apiBaseUrl } from '@/services/api/baseUrl';
import type { SecureStorage } from '@/services/device/secureStorage';

type DemoAccount = { role: string; nickname: string; deviceSecret: string };

async function fetchDemoAccounts(): Promise<DemoAccount[]> {
  const response = await fetch(`${apiBaseUrl}/dev/accounts`);
  if (!response.ok) throw new Error(`GET /dev/accounts returned status ${response.status}.`);
  return (await response.json()).items;
}

function showError(error: Error): void {
  showToast(error.message, { isError: true });
}

/** Floats over the signed-out screens and signs in as one of the dev server's seeded users. */
export function DemoLogins({
  secureStorage,
}: {
  secureStorage: SecureStorage;
}): ReactElement | null {
  const session = useSession();
  const [accounts, setAccounts] = useState<DemoAccount[]>([]);

  function toggleAccounts(): void {
    if (accounts.length > 0) setAccounts([]);
    else fetchDemoAccounts().then(setAccounts, showError);
  }

  async function signInAs({ deviceSecret }: DemoAccount): Promise<void> {
    await secureStorage.setItem(DEVICE_SECRET_KEY, deviceSecret);
    await signIn(secureStorage);
    setAccounts([]);
  }

  if (session) return null;
  return (
    <View testID="demo-logins" style={styles.container}>
      <Button label="Demo" variant="secondary" size="small" onPress={toggleAccounts} />
      {accounts.map((account) => (
        <Button
          key={account.nickname}
          label={`${account.nickname} · ${account.role}`}
          variant="secondary"
          size="small"
          onPress={() => signInAs(account).catch(showError)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    top: 56,
    right: spacing.sm,
    alignItems: 'flex-end',
    gap: spacing.xs,
  },
});
