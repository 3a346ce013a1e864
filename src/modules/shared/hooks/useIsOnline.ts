import { selectIsOnline } from '@/store/connection/slice';
import { useAppSelector } from '@/store/hooks';

/** False without a network, and on a network from which the server is unreachable. */
export function useIsOnline(): boolean {
  return useAppSelector(selectIsOnline);
}
