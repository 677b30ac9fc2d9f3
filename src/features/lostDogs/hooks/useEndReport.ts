import { useTranslation } from 'react-i18next';

import { showErrorToast, useConfirmDialog } from '@/components/modal';
import { api } from '@/services/api/client';

import { cacheReport, createReportParams, type LostReport } from '../queries';

type ReportEnding = { confirmFound: () => void; confirmClose: () => void; isPending: boolean };

/** Both actions ask first, since an ended report cannot be reopened. */
export function useEndReport(report: LostReport): ReportEnding {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmDialog();
  const { mutate, isPending } = api.useMutation('patch', '/lost-reports/{report_id}', {
    onSuccess: cacheReport,
    onError: showErrorToast,
  });

  async function confirmStatus(
    status: 'found' | 'closed',
    title: string,
    confirmLabel: string,
  ): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title,
      message: t('lostDogs.detail.endMessage'),
      confirmLabel,
      isDestructive: status === 'closed',
    });
    if (isConfirmed) mutate({ ...createReportParams(report.id), body: { status } });
  }

  const foundTitle = t('lostDogs.detail.markFoundTitle', { name: report.dog.name });
  return {
    confirmFound: () => void confirmStatus('found', foundTitle, t('lostDogs.detail.markFound')),
    confirmClose: () =>
      void confirmStatus('closed', t('lostDogs.detail.closeTitle'), t('lostDogs.detail.close')),
    isPending,
  };
}
