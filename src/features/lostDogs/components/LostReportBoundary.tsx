import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryBoundary, Skeleton, SkeletonGroup, StateMessage } from '@/components/common';
import { ScrollScreen } from '@/components/layout';
import { radii } from '@/constants';
import { hasErrorCode } from '@/services/api/errors';

import { useLostReportQuery, type LostReport } from '../queries';

type LostReportBoundaryProps = { reportId: string; children: (report: LostReport) => ReactElement };

/** Renders a whole screen for the loading, error, offline and removed states of a report. */
export function LostReportBoundary({ reportId, children }: LostReportBoundaryProps): ReactElement {
  const { t } = useTranslation();
  const query = useLostReportQuery(reportId);
  const isMissing = hasErrorCode(query.error, 'lost_report_not_found');
  if (query.data && !isMissing) return children(query.data);

  const skeleton = (
    <SkeletonGroup>
      <Skeleton height={56} width="70%" radius={radii.full} />
      <Skeleton height={420} radius={radii.card} />
    </SkeletonGroup>
  );
  return (
    <ScrollScreen title={t('lostDogs.detail.title')}>
      {isMissing ? (
        <StateMessage
          title={t('lostDogs.detail.missingTitle')}
          description={t('lostDogs.detail.missingDescription')}
        />
      ) : (
        <QueryBoundary
          query={query}
          skeleton={skeleton}
          errorTitle={t('lostDogs.detail.errorTitle')}
        >
          {() => null}
        </QueryBoundary>
      )}
    </ScrollScreen>
  );
}
