import { keepPreviousData } from '@tanstack/react-query';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListRow, QueryBoundary, StateMessage } from '@/components/common';
import { TextField } from '@/components/form';
import { useDebouncedValue } from '@/features/search/hooks/useDebouncedValue';
import { api } from '@/services/api/client';

import { formatRegionName, formatRegionParents, type Region } from '../regionNames';

const DEBOUNCE_MS = 200;
const MAX_QUERY_LENGTH = 50;

type RegionSearchProps = {
  onSelect: (region: Region) => void;
  /** Shown while the field is empty. */
  children?: ReactNode;
};

export function RegionSearch({ onSelect, children }: RegionSearchProps): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const searchText = useDebouncedValue(text.trim(), DEBOUNCE_MS);
  const isTooLong = searchText.length > MAX_QUERY_LENGTH;
  const canSearch = searchText !== '' && !isTooLong;
  const regionsQuery = api.useQuery(
    'get',
    '/regions',
    { params: { query: { q: searchText } } },
    { enabled: canSearch, placeholderData: keepPreviousData, meta: { persistLimit: 0 } },
  );

  function renderRegions(regions: Region[]): ReactElement {
    if (regions.length === 0) {
      return (
        <StateMessage
          title={t('homeArea.noResults')}
          description={t('homeArea.searchTip')}
          isCompact
        />
      );
    }
    return (
      <View>
        {regions.map((region) => (
          <ListRow
            key={region.code}
            icon="location"
            title={formatRegionName(region)}
            description={formatRegionParents(region)}
            onPress={() => onSelect(region)}
          />
        ))}
      </View>
    );
  }

  return (
    <>
      <TextField
        label={t('homeArea.searchLabel')}
        placeholder={t('homeArea.searchPlaceholder')}
        value={text}
        onChangeText={setText}
        error={isTooLong ? t('common.validation.tooLong', { count: MAX_QUERY_LENGTH }) : undefined}
        autoCorrect={false}
        returnKeyType="search"
      />
      {canSearch ? (
        <QueryBoundary query={regionsQuery} isCompact>
          {({ items }) => renderRegions(items)}
        </QueryBoundary>
      ) : (
        children
      )}
    </>
  );
}
