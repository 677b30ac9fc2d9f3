import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, Card, Icon, Text } from '@/components/common';
import { spacing, tones } from '@/constants';
import { DogSwitcherButton } from '@/features/dogs/components/DogSwitcherButton';
import { useDogSelection } from '@/features/dogs/hooks/useDogSelection';
import { useDogsQuery } from '@/features/dogs/queries';
import { joinMetadata } from '@/utils/joinMetadata';

import { hasSizePolicy } from '../conditions';
import type { PlaceSummary } from '../types';
import { useAdmission } from '../useAdmission';

type PlaceAdmissionCardProps = {
  place: PlaceSummary;
  /** Follows the reason, on the same line, unless the dog is refused. */
  note: string | null;
  policyLineLimit?: number;
  hasDogSwitcher?: boolean;
};

/** Whether the selected dog can go in, with the reason and the free-text restrictions. */
export function PlaceAdmissionCard({
  place,
  note,
  policyLineLimit,
  hasDogSwitcher = true,
}: PlaceAdmissionCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasNoDogs = useDogsQuery().data?.length === 0;
  const { selectedDog } = useDogSelection();
  const { status, tone, icon, title, reason, needsWeight } = useAdmission(place);
  const details = joinMetadata(reason, status !== 'not_allowed' && note);
  const needsDog =
    hasNoDogs && status === 'unknown' && place.status === 'active' && hasSizePolicy(place);
  return (
    <Card tone={tone} style={styles.card}>
      {hasDogSwitcher && <DogSwitcherButton size={40} />}
      <View style={styles.texts}>
        <Text variant="button" color={tones[tone].foreground}>
          {title}
        </Text>
        {details ? (
          <Text variant="caption" color="textSecondary">
            {details}
          </Text>
        ) : null}
        {place.petPolicy ? (
          <Text variant="caption" numberOfLines={policyLineLimit}>
            {place.petPolicy}
          </Text>
        ) : null}
        {(needsWeight || needsDog) && (
          <Button
            label={t(needsWeight ? 'places.admission.addWeight' : 'places.admission.addDog')}
            variant="text"
            size="small"
            onPress={() => navigation.navigate('DogEditor', { dogId: selectedDog?.id })}
            style={styles.action}
          />
        )}
      </View>
      <Icon name={icon} size={24} color={tones[tone].foreground} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, padding: spacing.md },
  texts: { flex: 1, gap: 2 },
  action: { alignSelf: 'flex-start', marginLeft: -spacing.sm, marginVertical: -spacing.sm },
});
