import { useNavigation } from '@react-navigation/native';
import { keepPreviousData } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, ListRow, Text } from '@/components/common';
import { spacing } from '@/constants';
import { placeFormSchema, type PlaceFormValues } from '@/features/placeForm/placeFormValues';
import { CategoryDisc } from '@/features/places/components/CategoryDisc';
import { formatProximity } from '@/features/places/placeFormat';
import { useDebouncedValue } from '@/features/search/hooks/useDebouncedValue';
import { api } from '@/services/api/client';
import { joinMetadata } from '@/utils/joinMetadata';

const TYPING_DELAY_MS = 400;

/** Warns of nearby places with a similar name. It never blocks the registration. */
export function SimilarPlacesNotice(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [typedName, lat, lon] = useWatch<PlaceFormValues, ['name', 'lat', 'lon']>({
    name: ['name', 'lat', 'lon'],
  });
  const name = useDebouncedValue(typedName, TYPING_DELAY_MS);
  const isValidName = placeFormSchema.shape.name.safeParse(name).success;
  const { data } = api.useQuery(
    'get',
    '/similar-places',
    { params: { query: { name, lat, lon } } },
    {
      enabled: isValidName,
      // The form below the notice would otherwise jump at each pause in typing.
      placeholderData: keepPreviousData,
      gcTime: 0,
      meta: { persistLimit: 0 },
    },
  );
  if (!isValidName || !data?.items.length) return null;
  return (
    <Card tone="cream" style={styles.card}>
      <Text role="alert" variant="label" color="onCream">
        {t('placeReports.register.similarTitle')}
      </Text>
      <Text variant="caption" color="onCream">
        {t('placeReports.register.similarDescription')}
      </Text>
      {data.items.map((place) => (
        <ListRow
          key={place.id}
          leading={<CategoryDisc category={place.category} size={40} />}
          title={place.name}
          description={joinMetadata(
            t(`places.categories.${place.category}`),
            formatProximity(place, { lat, lon }),
          )}
          onPress={() => navigation.navigate('PlaceDetail', { placeId: place.id })}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingBottom: spacing.xs },
});
