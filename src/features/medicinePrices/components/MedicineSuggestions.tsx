import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip, ChipList } from '@/components/common';
import { usePlaceQuery } from '@/features/places/queries';
import { useDebouncedValue } from '@/features/search/hooks/useDebouncedValue';

import { useMedicineSuggestions } from '../queries';

const TYPING_DELAY_MS = 200;
const MAX_SUGGESTION_COUNT = 6;

type MedicineSuggestionsProps = { placeId: string; text: string; onSelect: (name: string) => void };

/** Names that match `text`, or this pharmacy's own medicines while it is empty. */
export function MedicineSuggestions({
  placeId,
  text,
  onSelect,
}: MedicineSuggestionsProps): ReactElement | null {
  const { t } = useTranslation();
  const query = useDebouncedValue(text.trim(), TYPING_DELAY_MS);
  const matchingNames = useMedicineSuggestions(query);
  const groups = usePlaceQuery(placeId).data?.medicinePrices ?? [];
  const names = query ? matchingNames : [...new Set(groups.map((group) => group.medicine))];
  if (names.length === 0 || names.includes(text)) return null;
  return (
    <View role="group" aria-label={t('medicinePrices.form.suggestions')}>
      <ChipList isWrapping>
        {names.slice(0, MAX_SUGGESTION_COUNT).map((name) => (
          <Chip
            key={name}
            label={name}
            icon="pill"
            iconColor="pharmacy"
            onPress={() => onSelect(name)}
          />
        ))}
      </ChipList>
    </View>
  );
}
