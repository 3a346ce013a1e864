import { accountApi } from '@/store/account/api';
import type { Me } from '@/store/api/generatedApi';
import { useAppSelector } from '@/store/hooks';

const selectMeQuery = accountApi.endpoints.getMe.select();

/** The signed-in member, whom the navigator has loaded. Undefined only while signing out. */
export function useMe(): Me | undefined {
  return useAppSelector((state) => selectMeQuery(state).data);
}
