import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirmDialog } from '@/components/modal';
import { useDeviceServices } from '@/providers/DeviceServicesProvider';

import { signOut } from '../authentication';
import { RecoveryCodeForm } from '../components/RecoveryCodeForm';

export function SignOutScreen(): ReactElement {
  const { t } = useTranslation();
  const services = useDeviceServices();
  const requestConfirmation = useConfirmDialog();
  const signOutMutation = useMutation({ mutationFn: () => signOut(services) });

  async function confirmSignOut(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('auth.signOut.confirmTitle'),
      message: t('auth.signOut.confirmMessage'),
      confirmLabel: t('auth.signOut.title'),
      isDestructive: true,
    });
    if (isConfirmed) signOutMutation.mutate();
  }

  return (
    <RecoveryCodeForm
      title={t('auth.signOut.title')}
      heading={t('auth.signOut.heading')}
      confirmLabel={t('auth.signOut.submit')}
      onConfirm={confirmSignOut}
      isConfirming={signOutMutation.isPending}
      confirmError={signOutMutation.error}
    />
  );
}
