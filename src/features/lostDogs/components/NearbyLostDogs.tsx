import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar, Button, Card, Icon, Text, Touchable } from '@/components/common';
import { spacing } from '@/constants';
import { usePhotoSource } from '@/features/media/hooks/usePhotoSource';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useProfile } from '@/providers/ProfileProvider';
import { formatDistance, getDistanceMeters } from '@/utils/distance';
import { joinMetadata } from '@/utils/joinMetadata';
import { formatRelativeTime } from '@/utils/seoulTime';

import { formatRegion } from '../formatting';
import { useOpenReports, type LostReport } from '../queries';

const COLLAPSED_REPORT_COUNT = 2;

function LostDogCard({ report }: { report: LostReport }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { homeArea } = useProfile();
  const currentTime = useCurrentTime();
  const { name, photoUrl } = report.dog;
  return (
    <Card tone="danger" style={styles.card}>
      <Touchable
        onPress={() => navigation.navigate('LostReport', { reportId: report.id })}
        style={styles.summary}
      >
        <Avatar source={usePhotoSource(photoUrl)} size={52} coat="gray" />
        <View style={styles.texts}>
          <Text variant="button" color="danger" numberOfLines={2}>
            {t('lostDogs.headings.open', { name })}
          </Text>
          <Text variant="caption" color="textSecondary" numberOfLines={3}>
            {joinMetadata(
              homeArea && formatDistance(getDistanceMeters(homeArea, report.lastSeen)),
              formatRelativeTime(report.lastSeenAt, currentTime),
              report.landmark || formatRegion(report),
            )}
          </Text>
        </View>
        {report.isCareTeam && <Icon name="chevron-forward" size={18} color="danger" />}
      </Touchable>
      {!report.isCareTeam && (
        <Button
          label={t('lostDogs.card.sighting')}
          accessibilityLabel={t('lostDogs.card.sightingLabel', { name })}
          variant="danger"
          size="small"
          onPress={() => navigation.navigate('ReportSighting', { reportId: report.id })}
        />
      )}
    </Card>
  );
}

/** The cards that lead the feed. Renders nothing without an open report. */
export function NearbyLostDogs(): ReactElement | null {
  const { t } = useTranslation();
  const reports = useOpenReports();
  const [isExpanded, setIsExpanded] = useState(false);
  if (reports.length === 0) return null;

  const visibleReports = isExpanded ? reports : reports.slice(0, COLLAPSED_REPORT_COUNT);
  const hiddenCount = reports.length - visibleReports.length;
  return (
    <View style={styles.list}>
      {visibleReports.map((report) => (
        <LostDogCard key={report.id} report={report} />
      ))}
      {hiddenCount > 0 && (
        <Button
          label={t('lostDogs.card.showMore', { count: hiddenCount })}
          variant="text"
          size="small"
          onPress={() => setIsExpanded(true)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
  card: { flexDirection: 'row', alignItems: 'center', padding: spacing.md },
  summary: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1, gap: 2 },
});
