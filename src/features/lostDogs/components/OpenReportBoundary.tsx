import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryBoundary, Skeleton, SkeletonGroup, StateMessage } from '@/components/common';
import { ScrollScreen } from '@/components/layout';
import { radii } from '@/constants';
import { hasErrorCode } from '@/services/api/errors';

import { useLostReportQuery, type LostReport } from '../queries';
import { ReportMenu } from './ReportMenu';
import { ReportOutcome } from './ReportOutcome';

type OpenReportBoundaryProps = { reportId: string; children: (report: LostReport) => ReactElement };

/** Calls `children` for an open report, and renders a whole screen for every other state. */
export function OpenReportBoundary({ reportId, children }: OpenReportBoundaryProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useLostReportQuery(reportId);
  const report = query.data;
  const title = t('lostDogs.detail.title');

  if (hasErrorCode(query.error, 'lost_report_not_found')) {
    return (
      <ScrollScreen title={title}>
        <StateMessage
          title={t('lostDogs.detail.missingTitle')}
          description={t('lostDogs.detail.missingDescription')}
          action={{ label: t('lostDogs.detail.leave'), onPress: navigation.goBack }}
        />
      </ScrollScreen>
    );
  }
  if (report?.status === 'open') return children(report);
  if (report) {
    return (
      <ScrollScreen title={title} headerRight={<ReportMenu report={report} />}>
        <ReportOutcome dog={report.dog} status={report.status} />
      </ScrollScreen>
    );
  }

  const skeleton = (
    <SkeletonGroup>
      <Skeleton height={56} width="70%" radius={radii.full} />
      <Skeleton height={420} radius={radii.card} />
    </SkeletonGroup>
  );
  return (
    <ScrollScreen title={title}>
      <QueryBoundary query={query} skeleton={skeleton} errorTitle={t('lostDogs.detail.errorTitle')}>
        {() => null}
      </QueryBoundary>
    </ScrollScreen>
  );
}
