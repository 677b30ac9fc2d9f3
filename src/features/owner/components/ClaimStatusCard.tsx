import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, Card, Icon, Text } from '@/components/common';
import { colors, radii, spacing } from '@/constants';
import { isListedPlace } from '@/features/places/types';
import { formatDate } from '@/utils/seoulTime';

import type { Shop } from '../queries';

/** Explains a claim that is pending, rejected or revoked. An approved one renders nothing. */
export function ClaimStatusCard({ shop: { claim, place } }: { shop: Shop }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (claim.status === 'approved') return null;
  const isPending = claim.status === 'pending';
  return (
    <Card tone={isPending ? 'cream' : 'danger'} style={styles.card}>
      <View style={styles.heading}>
        <Icon
          name={isPending ? 'hourglass' : 'alert-circle'}
          size={32}
          color={isPending ? 'onCream' : 'danger'}
        />
        <Text role="heading" variant="cardTitle" align="center">
          {t(`owner.status.${claim.status}`)}
        </Text>
        <Text variant="caption" color="textSecondary">
          {formatDate(claim.decidedAt ?? claim.createdAt)}
        </Text>
      </View>
      {isPending ? (
        <Text variant="bodySmall" align="center">
          {t('owner.status.pendingDescription')}
        </Text>
      ) : (
        <View style={styles.reason}>
          <Text variant="label" color="textSecondary">
            {t('owner.status.reason')}
          </Text>
          <Text>{claim.reason}</Text>
        </View>
      )}
      {!isPending && isListedPlace(place) && (
        <Button
          label={t('owner.status.resubmit')}
          size="medium"
          onPress={() => navigation.navigate('ClaimShop', { placeId: place.id })}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, paddingVertical: spacing.xl },
  heading: { alignItems: 'center', gap: spacing.xs },
  reason: { padding: spacing.md, borderRadius: radii.input, backgroundColor: colors.page },
});
