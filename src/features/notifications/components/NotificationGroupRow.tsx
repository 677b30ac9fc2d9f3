import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconDisc, ListRow } from '@/components/common';
import { showErrorToast } from '@/components/modal';
import { api, type Schemas } from '@/services/api/client';
import { invalidateRoutes } from '@/services/api/queryClient';

import { groupStyles } from '../groups';

export function NotificationGroupRow({
  group,
  isEnabled,
}: Schemas['NotificationSetting']): ReactElement {
  const { t } = useTranslation();
  const updateMutation = api.useMutation('put', '/me/notification-settings/{group}', {
    scope: { id: `notification-setting-${group}` },
    onSuccess: () => invalidateRoutes('/me/notification-settings'),
    onError: showErrorToast,
  });
  return (
    <ListRow
      leading={<IconDisc {...groupStyles[group]} />}
      title={t(`notifications.groups.${group}.title`)}
      description={t(`notifications.groups.${group}.description`)}
      toggle={{
        isOn: updateMutation.isPending ? updateMutation.variables.body.isEnabled : isEnabled,
        onChange: (isOn) =>
          updateMutation.mutate({ params: { path: { group } }, body: { isEnabled: isOn } }),
      }}
    />
  );
}
