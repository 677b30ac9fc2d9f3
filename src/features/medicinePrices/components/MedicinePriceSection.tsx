import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Button,
  Card,
  Icon,
  SectionHeading,
  StateMessage,
  Text,
  Touchable,
} from '@/components/common';
import { colors, spacing } from '@/constants';
import { isListedPlace, type PlaceDetail } from '@/features/places/types';
import { joinMetadata } from '@/utils/joinMetadata';
import { formatKrw } from '@/utils/money';

import { formatWeightBand } from '../priceFormat';
import type { PriceGroup } from '../queries';

const PREVIEW_GROUP_COUNT = 5;

type GroupRowProps = { group: PriceGroup; hasDivider: boolean; onPress: () => void };

function GroupRow({ group, hasDivider, onPress }: GroupRowProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Touchable onPress={onPress} style={[styles.row, hasDivider && styles.divided]}>
      <View style={styles.texts}>
        <View style={styles.titleRow}>
          <Text variant="button" style={styles.medicine}>
            {group.medicine}
          </Text>
          <Text variant="button" color="primary">
            {t('medicinePrices.perUnit', { price: formatKrw(group.medianUnitPrice) })}
          </Text>
        </View>
        <Text variant="caption" color="textSecondary">
          {joinMetadata(
            formatWeightBand(group.weightBand),
            t('medicinePrices.priceCount', { count: group.n }),
            t('medicinePrices.median', { price: formatKrw(group.median) }),
          )}
        </Text>
      </View>
      <Icon name="chevron-forward" size={18} color="textSecondary" />
    </Touchable>
  );
}

/** The medians on a pharmacy's detail. Other categories have no prices. */
export function MedicinePriceSection({ place }: { place: PlaceDetail }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isExpanded, setIsExpanded] = useState(false);
  if (place.category !== 'pharmacy') return null;

  const { id: placeId, medicinePrices: groups } = place;
  const visibleGroups = isExpanded ? groups : groups.slice(0, PREVIEW_GROUP_COUNT);
  const addAction = {
    label: t('medicinePrices.add'),
    onPress: () => navigation.navigate('MedicinePriceEditor', { placeId }),
  };
  return (
    <View style={styles.section}>
      <SectionHeading
        title={t('medicinePrices.title')}
        action={isListedPlace(place) ? addAction : undefined}
      />
      <Card style={styles.card}>
        {groups.length === 0 && (
          <StateMessage
            isCompact
            title={t('medicinePrices.empty')}
            description={t('medicinePrices.emptyDescription')}
          />
        )}
        {visibleGroups.map((group, index) => {
          const { medicine, weightBand } = group;
          return (
            <GroupRow
              key={`${medicine} ${weightBand}`}
              group={group}
              hasDivider={index > 0}
              onPress={() =>
                navigation.navigate('MedicinePrices', { placeId, medicine, weightBand })
              }
            />
          );
        })}
      </Card>
      {visibleGroups.length < groups.length && (
        <Button
          label={t('medicinePrices.showAll', { total: groups.length })}
          variant="text"
          size="small"
          onPress={() => setIsExpanded(true)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  card: { gap: 0, paddingVertical: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.md },
  divided: { borderTopWidth: 1, borderTopColor: colors.controlBorder },
  texts: { flex: 1, gap: 2 },
  titleRow: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  medicine: { flexGrow: 1, flexShrink: 1 },
});
