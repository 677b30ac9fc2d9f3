import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Text } from '@/components/common';
import { ScrollScreen } from '@/components/layout';
import { NotificationPermissionBanner } from '@/features/notifications/components/NotificationPermissionBanner';
import { invalidateRoutes } from '@/services/api/queryClient';
import { joinMetadata } from '@/utils/joinMetadata';
import { formatMonthDay } from '@/utils/seoulTime';

import { FlyerSection } from '../components/FlyerSection';
import { LostDogHeading } from '../components/LostDogHeading';
import { LostReportBoundary } from '../components/LostReportBoundary';
import { ReportActions, ReportMenu } from '../components/ReportActions';
import { ReportFacts } from '../components/ReportFacts';
import { ReportMap } from '../components/ReportMap';
import { ReportOutcome } from '../components/ReportOutcome';
import { SightingSection } from '../components/SightingSection';
import { formatRegion } from '../formatting';
import type { LostReport } from '../queries';

function OpenReport({ report }: { report: LostReport }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <LostDogHeading dog={report.dog} />
      {report.isHidden && <Banner tone="danger" message={t('lostDogs.detail.hidden')} />}
      {report.isCareTeam && <NotificationPermissionBanner />}
      {report.isCareTeam && <SightingSection report={report} />}
      <FlyerSection report={report} />
      <ReportFacts {...report} area={joinMetadata(formatRegion(report), report.landmark)} />
      {!report.isCareTeam && <ReportMap report={report} />}
      <Text variant="caption" color="textSecondary" align="center">
        {joinMetadata(
          report.authorNickname &&
            t('lostDogs.detail.reportedBy', { nickname: report.authorNickname }),
          t('lostDogs.detail.closesOn', { date: formatMonthDay(report.expiresAt) }),
        )}
      </Text>
    </>
  );
}

export function LostReportScreen({ route }: StaticScreenProps<{ reportId: string }>): ReactElement {
  const { t } = useTranslation();
  return (
    <LostReportBoundary reportId={route.params.reportId}>
      {(report) => (
        <ScrollScreen
          title={t('lostDogs.detail.title')}
          headerRight={<ReportMenu report={report} />}
          footer={report.status === 'open' && <ReportActions report={report} />}
          onRefresh={() =>
            invalidateRoutes('/lost-reports/{report_id}', '/lost-reports/{report_id}/sightings')
          }
        >
          {report.status === 'open' ? (
            <OpenReport report={report} />
          ) : (
            <ReportOutcome dog={report.dog} status={report.status} />
          )}
        </ScrollScreen>
      )}
    </LostReportBoundary>
  );
}
