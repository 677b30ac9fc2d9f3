import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, Card, Text, type IconName } from '@/components/common';
import { ActionSheet } from '@/components/modal';
import { spacing } from '@/constants';
import type { PlaceDetail } from '@/features/places/types';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { formatDate, getSeoulDay } from '@/utils/seoulTime';

import type { ReportedField } from '../proposals';
import { useConfirmPlaceMutation } from '../queries';

const REPORT_OPTIONS: readonly [ReportedField, IconName][] = [
  ['closed', 'lock-closed-outline'],
  ['no_dogs', 'ban-outline'],
  ['pet_policy', 'paw-outline'],
  ['hours', 'time-outline'],
  ['location', 'location-outline'],
  ['address', 'map-outline'],
  ['name', 'text-outline'],
  ['category', 'grid-outline'],
  ['phone', 'call-outline'],
  ['parking', 'car-outline'],
];

/** The last confirmation, "still correct", and the menu of error reports. */
export function PlaceAccuracyCard({ place }: { place: PlaceDetail }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const currentTime = useCurrentTime();
  const confirmation = useConfirmPlaceMutation(place.id);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const { lastConfirmedAt, ownConfirmedAt } = place;
  const isConfirmedToday =
    ownConfirmedAt !== null && getSeoulDay(ownConfirmedAt) === getSeoulDay(currentTime);

  return (
    <Card style={styles.card}>
      <View>
        <Text role="heading" variant="cardTitle">
          {t('placeReports.confirmation.title')}
        </Text>
        <Text variant="bodySmall" color="textSecondary">
          {lastConfirmedAt
            ? t('placeReports.confirmation.lastConfirmed', { date: formatDate(lastConfirmedAt) })
            : t('placeReports.confirmation.neverConfirmed')}
        </Text>
      </View>
      <View style={styles.buttons}>
        <Button
          label={t('placeReports.errorReport.title')}
          variant="secondary"
          size="medium"
          onPress={() => setIsMenuOpen(true)}
          style={styles.button}
        />
        {place.status === 'active' && !place.isCreator && (
          <Button
            label={t(`placeReports.confirmation.${isConfirmedToday ? 'done' : 'stillCorrect'}`)}
            size="medium"
            isDisabled={isConfirmedToday}
            isBusy={confirmation.isPending}
            onPress={confirmation.mutate}
            style={styles.button}
          />
        )}
      </View>
      <ActionSheet
        isVisible={isMenuOpen}
        title={t('placeReports.errorReport.menuTitle')}
        actions={REPORT_OPTIONS.map(([field, icon]) => ({
          icon,
          label: t(`placeReports.fields.${field}`),
          onPress: () => navigation.navigate('ErrorReport', { placeId: place.id, field }),
        }))}
        onClose={() => setIsMenuOpen(false)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, flexBasis: 150 },
});
