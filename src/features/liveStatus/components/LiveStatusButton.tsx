import { useMutation, useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { Button } from '@/components/common';
import { showToast } from '@/components/modal';
import { useNotificationPermission } from '@/features/notifications/hooks/useNotificationPermission';
import { useDeviceServices } from '@/providers/DeviceServicesProvider';

import { loadState } from '../storedState';
import { startLiveStatus, stopLiveStatus } from '../rendering';

export function LiveStatusButton(): ReactElement {
  const { t } = useTranslation();
  const services = useDeviceServices();
  const { isNotification } = services.liveStatus;
  const { requestPermission } = useNotificationPermission();
  const { data: isOn = false, refetch } = useQuery({
    queryKey: ['device', 'isLiveStatusOn'],
    queryFn: async () => (await loadState()).isLiveStatusOn,
    networkMode: 'always',
    meta: { persistLimit: 0 },
  });

  function showRefusal(): void {
    showToast(t(isNotification ? 'liveStatus.notificationDenied' : 'liveStatus.activityDenied'), {
      isError: true,
      action: { label: t('common.openSettings'), onPress: () => void Linking.openSettings() },
    });
  }

  async function startStatus(): Promise<void> {
    if (isNotification) {
      await requestPermission();
      if ((await services.notifications.getPermission()) !== 'granted') return showRefusal();
    }
    await startLiveStatus(services).then(() => showToast(t('liveStatus.started')), showRefusal);
  }

  const toggleMutation = useMutation({
    mutationFn: () => (isOn ? stopLiveStatus(services) : startStatus()),
    onError: () => showToast(t('common.apiErrors.unknown'), { isError: true }),
    onSettled: () => refetch(),
  });

  return (
    <Button
      label={t(isOn ? 'liveStatus.stop' : 'liveStatus.start')}
      icon={isOn ? 'stop-circle-outline' : 'phone-portrait-outline'}
      variant="secondary"
      size="small"
      isBusy={toggleMutation.isPending}
      onPress={toggleMutation.mutate}
    />
  );
}
