import type { ReactNode } from 'react';

import { EmptyState, ListSkeleton, SpilledTeaIllustration, TunnelIllustration } from '@/components';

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

  if (!isOnline) {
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
