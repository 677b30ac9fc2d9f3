import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Button,
  IconButton,
  IconDisc,
  QueryBoundary,
  SectionHeading,
  Text,
} from '@/components/common';
import { spacing } from '@/constants';
import { ContentMenu } from '@/features/moderation/components/ContentMenu';
import { openDirections } from '@/features/places/externalLinks';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { api, cursorPagination } from '@/services/api/client';
import { joinMetadata } from '@/utils/joinMetadata';
import { formatRelativeTime, formatTime } from '@/utils/seoulTime';

import { formatRegion } from '../formatting';
import {
  createReportParams,
  REFRESH_INTERVAL_MS,
  type LostReport,
  type Sighting,
} from '../queries';
import { ReportMap } from './ReportMap';

function SightingRow({ sighting }: { sighting: Sighting }): ReactElement {
  const { t } = useTranslation();
  const currentTime = useCurrentTime();
  const region = formatRegion(sighting);
  return (
    <View style={styles.row}>
      <IconDisc icon="eye" />
      <View style={styles.texts}>
        <Text variant="button">{formatRelativeTime(sighting.seenAt, currentTime)}</Text>
        <Text variant="caption" color="textSecondary">
          {joinMetadata(formatTime(sighting.seenAt), region, sighting.authorNickname)}
        </Text>
        {sighting.note ? (
          <Text variant="bodySmall" selectable>
            {sighting.note}
          </Text>
        ) : null}
      </View>
      <View style={styles.actions}>
        <IconButton
          icon="navigate"
          color="primary"
          size={20}
          label={t('lostDogs.sightings.directions')}
          onPress={() =>
            openDirections({
              ...sighting,
              name: region,
              address: region,
              locationPrecision: 'exact',
            })
          }
        />
        <ContentMenu contentType="sighting" content={sighting} />
      </View>
    </View>
  );
}

/** The map and the list of sightings, which only the care team can load. */
export function SightingSection({ report }: { report: LostReport }): ReactElement {
  const { t } = useTranslation();
  const query = api.useInfiniteQuery(
    'get',
    '/lost-reports/{report_id}/sightings',
    createReportParams(report.id),
    { ...cursorPagination, refetchInterval: REFRESH_INTERVAL_MS },
  );
  const sightings = query.data?.pages.flatMap((page) => page.items) ?? [];
  return (
    <View style={styles.section}>
      <SectionHeading title={t('lostDogs.sightings.title')} />
      {query.data && sightings.length === 0 && (
        <Text variant="bodySmall" color="textSecondary">
          {t('lostDogs.sightings.empty')}
        </Text>
      )}
      <ReportMap report={report} sightings={sightings} />
      <QueryBoundary isCompact query={query} errorTitle={t('lostDogs.sightings.errorTitle')}>
        {() => sightings.map((sighting) => <SightingRow key={sighting.id} sighting={sighting} />)}
      </QueryBoundary>
      {query.hasNextPage && (
        <Button
          label={t('lostDogs.sightings.showMore')}
          variant="text"
          size="medium"
          isBusy={query.isFetchingNextPage}
          onPress={() => void query.fetchNextPage()}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md, paddingTop: spacing.sm },
  texts: { flex: 1, gap: 2 },
  actions: { flexDirection: 'row', marginHorizontal: -spacing.sm },
});
