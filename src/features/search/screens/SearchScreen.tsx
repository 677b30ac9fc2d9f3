import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Banner, SkeletonList } from '@/components/common';
import { ScrollScreen } from '@/components/layout';
import { countGraphemes } from '@/utils/graphemes';
import type { Coordinate } from '@/utils/mercator';

import { CategoryShortcuts } from '../components/CategoryShortcuts';
import { RecentSearches } from '../components/RecentSearches';
import { SearchHeader } from '../components/SearchHeader';
import { SearchResults } from '../components/SearchResults';
import { useDebouncedValue } from '../hooks/useDebouncedValue';
import { useRecentSearches } from '../hooks/useRecentSearches';

const TYPING_DELAY_MS = 200;
const MAXIMUM_CHARACTER_COUNT = 60;

export function SearchScreen({
  route,
}: StaticScreenProps<{ mapCenter: Coordinate } | undefined>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { addSearch } = useRecentSearches();
  const [inputText, setInputText] = useState('');
  const searchText = inputText.trim();
  const debouncedText = useDebouncedValue(searchText, TYPING_DELAY_MS);

  function recordSearch(): void {
    if (searchText) addSearch(searchText);
  }

  function openPlace(placeId: string): void {
    Keyboard.dismiss();
    recordSearch();
    navigation.navigate('PlaceDetail', { placeId });
  }

  function renderContent(): ReactElement {
    if (!searchText) {
      return (
        <>
          <CategoryShortcuts onSelect={setInputText} />
          <RecentSearches onSelect={setInputText} />
        </>
      );
    }
    if (!debouncedText) return <SkeletonList />;
    if (countGraphemes(debouncedText) > MAXIMUM_CHARACTER_COUNT) {
      return <Banner message={t('search.tooLong', { count: MAXIMUM_CHARACTER_COUNT })} />;
    }
    return (
      <SearchResults
        text={debouncedText}
        mapCenter={route.params?.mapCenter}
        onSelect={openPlace}
      />
    );
  }

  return (
    <ScrollScreen
      header={<SearchHeader text={inputText} onChangeText={setInputText} onSubmit={recordSearch} />}
    >
      {renderContent()}
    </ScrollScreen>
  );
}
