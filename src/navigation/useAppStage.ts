import { useGetMeQuery } from '@/store/account/api';
import { useAppSelector } from '@/store/hooks';

export type AppStage =
  'tutorial' | 'signedOut' | 'restricted' | 'loading' | 'ageGate' | 'setup' | 'member';

/** Selects the group of screens that exists, so that no link or gesture can reach another. */
export function useAppStage(): AppStage {
  const { token, tutorialSeen, rejectionCode } = useAppSelector((state) => state.session);
  const { currentData: me } = useGetMeQuery(undefined, { skip: token === null });

  if (token === null) {
    if (rejectionCode?.startsWith('account_')) return 'restricted';
    return tutorialSeen ? 'signedOut' : 'tutorial';
  }
  if (!me) return 'loading';
  if (!me.birthDate) return 'ageGate';
  return me.profile ? 'member' : 'setup';
}
