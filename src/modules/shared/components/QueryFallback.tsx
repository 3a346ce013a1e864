import type { ReactNode } from 'react';

import { EmptyState, ListSkeleton, SpilledTeaIllustration, TunnelIllustration } from '@/components';
import { hasErrorCode, UNREACHABLE_CODE } from '@/store/api/errors';

import { getErrorText } from '../errorText';
import { useIsOnline } from '../hooks/useIsOnline';

interface QueryFallbackProps {
  query: { error?: unknown; isFetching: boolean; refetch: () => unknown };
  skeleton?: ReactNode;
}

/** Stands in for a query that has no data: a skeleton, or the offline or error state. */
export function QueryFallback({
  query,
  skeleton = <ListSkeleton />,
}: QueryFallbackProps): ReactNode {
  const isOnline = useIsOnline();
  const action = { label: 'Try again', onPress: async () => query.refetch() };
  // The connection returns a moment before the query refetches.
  const isAwaitingRefetch = !query.isFetching && hasErrorCode(query.error, UNREACHABLE_CODE);

  if (!isOnline || isAwaitingRefetch) {
    return (
      <EmptyState
        illustration={<TunnelIllustration />}
        title="No connection"
        message="This will load as soon as you’re back online."
        action={action}
      />
    );
  }
  if (query.isFetching || !query.error) return skeleton;
  return (
    <EmptyState
      illustration={<SpilledTeaIllustration />}
      title="That didn’t load"
      message={getErrorText(query.error)}
      action={action}
    />
  );
}
