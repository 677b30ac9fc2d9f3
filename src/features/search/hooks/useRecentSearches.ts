import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import uniq from 'lodash/uniq';

const queryKey = ['device', 'recentSearches'];
const MAXIMUM_SEARCH_COUNT = 10;

type RecentSearches = {
  searches: string[];
  addSearch: (text: string) => void;
  removeSearch: (text: string) => void;
  clearSearches: () => void;
};

/** Newest first. They live in the persisted query cache, so signing out removes them. */
export function useRecentSearches(): RecentSearches {
  const queryClient = useQueryClient();
  const { data: searches = [] } = useQuery<string[]>({ queryKey, queryFn: skipToken });
  const saveSearches = (nextSearches: string[]): void =>
    void queryClient.setQueryData(queryKey, nextSearches);
  return {
    searches,
    addSearch: (text) => saveSearches(uniq([text, ...searches]).slice(0, MAXIMUM_SEARCH_COUNT)),
    removeSearch: (text) => saveSearches(searches.filter((search) => search !== text)),
    clearSearches: () => saveSearches([]),
  };
}
