import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, Card, Text } from '@/components/common';
import { colors, radii, spacing } from '@/constants';
import type { PlaceDetail } from '@/features/places/types';

import { useConfirmPlaceMutation } from '../queries';

const REQUIRED_CONFIRMATION_COUNT = 3;

/** The progress of a pending report, and the button that confirms it. */
export function PendingPlaceCard({ place }: { place: PlaceDetail }): ReactElement | null {
  const { t } = useTranslation();
  const confirmation = useConfirmPlaceMutation(place.id);
  if (place.status !== 'pending') return null;

  const otherUserState = place.ownConfirmedAt ? 'confirmed' : 'unconfirmed';
  const viewerState = place.isCreator ? 'creator' : otherUserState;
  return (
    <Card tone="primary" style={styles.card}>
      <View style={styles.header}>
        <Text role="heading" variant="button" style={styles.title}>
          {t('placeReports.pending.title')}
        </Text>
        <Text variant="button" color="primary">
          {`${place.confirmationCount}/${REQUIRED_CONFIRMATION_COUNT}`}
        </Text>
      </View>
      <View aria-hidden style={styles.segments}>
        {Array.from({ length: REQUIRED_CONFIRMATION_COUNT }, (_segment, index) => (
          <View
            key={index}
            style={[styles.segment, index < place.confirmationCount && styles.filled]}
          />
        ))}
      </View>
      <Text variant="bodySmall" color="textSecondary">
        {t(`placeReports.pending.descriptions.${viewerState}`, {
          total: REQUIRED_CONFIRMATION_COUNT,
        })}
      </Text>
      {viewerState === 'unconfirmed' && (
        <Button
          label={t('placeReports.pending.confirm')}
          icon="checkmark"
          size="medium"
          isBusy={confirmation.isPending}
          onPress={confirmation.mutate}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  header: { flexDirection: 'row', gap: spacing.sm },
  title: { flex: 1 },
  segments: { flexDirection: 'row', gap: spacing.xs },
  segment: { flex: 1, height: 8, borderRadius: radii.full, backgroundColor: colors.page },
  filled: { backgroundColor: colors.primary },
});
