import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/modal';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useDeviceServices } from '@/providers/DeviceServicesProvider';

import { getFlyerUri, type LostReport } from '../queries';

type ReportSharing = { shareFlyer: () => void; shareLink: () => void; isSharingFlyer: boolean };

/** Opens the share sheet with the flyer's image or the public page's address. */
export function useReportSharing(report: LostReport): ReportSharing {
  const { t } = useTranslation();
  const { sharing } = useDeviceServices();
  const isOnline = useIsOnline();
  const title = t('lostDogs.headings.open', { name: report.dog.name });

  function showShareError(): void {
    showToast(t(isOnline ? 'lostDogs.flyer.shareFailed' : 'common.offline'), { isError: true });
  }

  const { mutate, isPending } = useMutation({
    mutationFn: () =>
      sharing.shareFile({ uri: getFlyerUri(report), mimeType: 'image/jpeg', title }),
    onError: showShareError,
  });
  return {
    shareFlyer: mutate,
    shareLink: () => void sharing.shareText(`${title}\n${report.pageUrl}`).catch(showShareError),
    isSharingFlyer: isPending,
  };
}
