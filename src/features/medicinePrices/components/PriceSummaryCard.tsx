import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, Text } from '@/components/common';
import { spacing } from '@/constants';
import { joinMetadata } from '@/utils/joinMetadata';
import { formatKrw } from '@/utils/money';

import { formatPrescription, formatWeightBand } from '../priceFormat';
import type { PriceGroup } from '../queries';

export function PriceSummaryCard({ group }: { group: PriceGroup }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card tone="primary" style={styles.card}>
      <Text variant="label" color="textSecondary">
        {joinMetadata(formatWeightBand(group.weightBand), formatPrescription(group))}
      </Text>
      <Text variant="title" color="primary">
        {t('medicinePrices.perUnit', { price: formatKrw(group.medianUnitPrice) })}
      </Text>
      <Text variant="bodySmall" color="textSecondary">
        {t('medicinePrices.summary', { count: group.n, price: formatKrw(group.median) })}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
});
