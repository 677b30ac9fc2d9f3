import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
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
import { OpenReportBoundary } from '../components/OpenReportBoundary';
import { CareTeamActions, NeighborActions } from '../components/ReportActions';
import { ReportFacts } from '../components/ReportFacts';
import { ReportMap } from '../components/ReportMap';
import { ReportMenu } from '../components/ReportMenu';
import { SightingSection } from '../components/SightingSection';
import { formatRegion } from '../formatting';
import type { LostReport } from '../queries';

function refreshReport(): Promise<void> {
  return invalidateRoutes('/lost-reports/{report_id}', '/lost-reports/{report_id}/sightings');
}

function OpenReport({ report }: { report: LostReport }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { dog, isCareTeam } = report;
  return (
    <ScrollScreen
      title={t('lostDogs.detail.title')}
      headerRight={<ReportMenu report={report} />}
      footer={
        isCareTeam ? <CareTeamActions report={report} /> : <NeighborActions report={report} />
      }
      onRefresh={refreshReport}
    >
      <LostDogHeading dog={dog} />
      {report.isHidden && <Banner tone="danger" message={t('lostDogs.detail.hidden')} />}
      {isCareTeam && <NotificationPermissionBanner topic="sightings" />}
      {isCareTeam && <SightingSection report={report} />}
      {isCareTeam && !dog.photoUrl && (
        <Banner
          icon="camera"
          message={t('lostDogs.flyer.noPhoto')}
          action={{
            label: t('lostDogs.flyer.addPhoto'),
            onPress: () => navigation.navigate('DogEditor', { dogId: dog.id }),
          }}
        />
      )}
      <FlyerSection report={report} />
      <ReportFacts {...report} area={joinMetadata(formatRegion(report), report.landmark)} />
      {!isCareTeam && <ReportMap report={report} />}
      <Text variant="caption" color="textSecondary" align="center">
        {joinMetadata(
          report.authorNickname &&
            t('lostDogs.detail.reportedBy', { nickname: report.authorNickname }),
          t('lostDogs.detail.closesOn', { date: formatMonthDay(report.expiresAt) }),
        )}
      </Text>
    </ScrollScreen>
  );
}

export function LostReportScreen({ route }: StaticScreenProps<{ reportId: string }>): ReactElement {
  return (
    <OpenReportBoundary reportId={route.params.reportId}>
      {(report) => <OpenReport report={report} />}
    </OpenReportBoundary>
  );
}
