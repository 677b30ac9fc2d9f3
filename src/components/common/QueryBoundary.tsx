import type { FetchStatus } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ApiError, getErrorMessage } from '@/services/api/errors';

import { SkeletonList } from './Skeleton';
import { StateMessage } from './StateMessage';

/** The part of a `useQuery` or `useInfiniteQuery` result that selects the state to render. */
export type QueryState<Data> = {
  data: Data | undefined;
  error: unknown;
  fetchStatus: FetchStatus;
  refetch: () => Promise<unknown>;
};

type QueryBoundaryProps<Data> = {
  query: QueryState<Data>;
  children: (data: Data) => ReactNode;
  skeleton?: ReactNode;
  errorTitle?: string;
  isCompact?: boolean;
};

/** Renders cached data whenever it exists; otherwise the offline, error or loading state. */
export function QueryBoundary<Data>({
  query,
  children,
  skeleton,
  errorTitle,
  isCompact,
}: QueryBoundaryProps<Data>): ReactElement {
  const { t } = useTranslation();

  if (query.data !== undefined) return <>{children(query.data)}</>;
  if (query.fetchStatus === 'paused') {
    return (
      <StateMessage
        kind="offline"
        title={t('components.offlineTitle')}
        description={t('components.offlineDescription')}
        isCompact={isCompact}
      />
    );
  }
  if (!query.error || query.fetchStatus === 'fetching') {
    return <>{skeleton ?? <SkeletonList count={isCompact ? 2 : 5} />}</>;
  }
  if (
    query.error instanceof ApiError &&
    (query.error.status === 403 || query.error.status === 404)
  ) {
    return <StateMessage kind="error" title={getErrorMessage(query.error)} isCompact={isCompact} />;
  }
  return (
    <StateMessage
      kind="error"
      title={errorTitle ?? t('components.errorTitle')}
      description={t('components.errorDescription')}
      action={{ label: t('common.retry'), onPress: () => void query.refetch() }}
      isCompact={isCompact}
    />
  );
}
