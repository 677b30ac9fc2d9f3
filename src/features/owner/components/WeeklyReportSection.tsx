import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Card,
  QueryBoundary,
  SectionHeading,
  SegmentedTabs,
  Skeleton,
  SkeletonGroup,
  Text,
} from '@/components/common';
import { radii, spacing } from '@/constants';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { formatInSeoul, formatMonthDay, parseSeoulDay } from '@/utils/seoulTime';

import { useWeeklyReportQuery, type WeeklyReport } from '../queries';
import { getPeriodEndDate, reportPeriods, type ReportPeriod } from '../reportPeriods';
import { BarChart } from './BarChart';
import { MetricTile } from './MetricTile';

const METRICS = ['viewCount', 'visitCount', 'reviewCount'] as const;
const REPORT_CARD_HEIGHT = 350;

type Metric = (typeof METRICS)[number];

type ReportCardProps = {
  report: WeeklyReport;
  metric: Metric;
  onChangeMetric: (metric: Metric) => void;
};

function ReportCard({ report, metric, onChangeMetric }: ReportCardProps): ReactElement {
  const { t } = useTranslation();
  const dates = report.days.map(({ day }) => formatMonthDay(parseSeoulDay(day)));
  const bars = report.days.map((activity, index) => ({
    label: formatInSeoul(parseSeoulDay(activity.day), 'EEE'),
    value: activity[metric],
    accessibilityLabel: `${dates[index]}, ${t(`owner.report.metrics.${metric}`)} ${activity[metric]}`,
  }));
  return (
    <Card style={styles.section}>
      <Text variant="label" color="textSecondary">{`${dates[0]} – ${dates.at(-1)}`}</Text>
      <View role="radiogroup" style={styles.tiles}>
        {METRICS.map((tileMetric) => (
          <MetricTile
            key={tileMetric}
            label={t(`owner.report.metrics.${tileMetric}`)}
            total={report.totals[tileMetric]}
            previousTotal={report.previousTotals[tileMetric]}
            isSelected={tileMetric === metric}
            onPress={() => onChangeMetric(tileMetric)}
          />
        ))}
      </View>
      <BarChart bars={bars} />
      <Text variant="caption" color="textSecondary">
        {t(`owner.report.descriptions.${metric}`)}{' '}
        {t('owner.report.previousTotal', { total: report.previousTotals[metric].toLocaleString() })}
      </Text>
    </Card>
  );
}

type WeeklyReportSectionProps = {
  placeId: string;
  period: ReportPeriod;
  onChangePeriod: (period: ReportPeriod) => void;
};

export function WeeklyReportSection({
  placeId,
  period,
  onChangePeriod,
}: WeeklyReportSectionProps): ReactElement {
  const { t } = useTranslation();
  const [metric, setMetric] = useState<Metric>('viewCount');
  const reportQuery = useWeeklyReportQuery(placeId, getPeriodEndDate(period, useCurrentTime()));
  return (
    <View style={styles.section}>
      <View>
        <SectionHeading title={t('owner.report.title')} />
        <SegmentedTabs
          options={reportPeriods.map((value) => ({
            value,
            label: t(`owner.report.periods.${value}`),
          }))}
          value={period}
          onChange={onChangePeriod}
        />
      </View>
      <QueryBoundary
        query={reportQuery}
        errorTitle={t('owner.report.loadFailed')}
        skeleton={
          <SkeletonGroup>
            <Skeleton height={REPORT_CARD_HEIGHT} radius={radii.card} />
          </SkeletonGroup>
        }
        isCompact
      >
        {(report) => <ReportCard report={report} metric={metric} onChangeMetric={setMetric} />}
      </QueryBoundary>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.md },
  tiles: { flexDirection: 'row', gap: spacing.sm },
});
