import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { SheetAction } from '@/components/modal';
import { ContentMenu } from '@/features/moderation/components/ContentMenu';

import { useEndReport } from '../hooks/useEndReport';
import type { LostReport } from '../queries';

/** The header menu. A reporter who has left the care team can still close the report. */
export function ReportMenu({ report }: { report: LostReport }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { confirmClose } = useEndReport(report);
  const editAction: SheetAction = {
    label: t('common.edit'),
    icon: 'create-outline',
    onPress: () => navigation.navigate('EditLostReport', { reportId: report.id }),
  };
  const closeAction: SheetAction = {
    label: t('lostDogs.detail.close'),
    icon: 'close-circle-outline',
    isDestructive: true,
    onPress: confirmClose,
  };
  const openReportActions = report.isCareTeam ? [editAction, closeAction] : [closeAction];
  return (
    <ContentMenu
      contentType="lost_report"
      content={{ ...report, isAuthor: report.isCareTeam || report.isAuthor }}
      authorActions={report.status === 'open' ? openReportActions : []}
      onBlocked={navigation.goBack}
    />
  );
}
