import { StackActions, useNavigation } from '@react-navigation/native';

import { useShowToast } from '@/components';
import { getErrorText } from '@/modules/shared/errorText';
import { hasErrorCode, UNREACHABLE_CODE } from '@/store/api/errors';
import type { Profile, SwipeKind } from '@/store/api/generatedApi';
import { sendSwipe } from '@/store/deck/thunks';
import { useAppDispatch } from '@/store/hooks';

const ERROR_TEXTS = { [UNREACHABLE_CODE]: 'That didn’t send. Try again when you’re back online.' };

/** Returns a function that sends a swipe, then shows the match, the Paywall or the failure. */
export function useSwipe(): (profile: Profile, kind: SwipeKind) => Promise<void> {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const showToast = useShowToast();

  return async (profile, kind) => {
    try {
      const result = await dispatch(sendSwipe({ targetId: profile.id, kind }));
      if (result?.matchId) {
        // Unlike navigating, pushing keeps a match that is already on screen.
        navigation.dispatch(StackActions.push('Match', { matchId: result.matchId, profile }));
      }
    } catch (error) {
      if (hasErrorCode(error, 'allowance_exhausted')) {
        navigation.navigate('Paywall', { trigger: 'daily_limit' });
      } else {
        showToast({ icon: 'alert-circle', text: getErrorText(error, ERROR_TEXTS) });
      }
    }
  };
}
