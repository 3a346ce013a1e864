import { clearInitialURL, getLinkingURL } from 'expo-linking';
import { type ReactNode, useEffect } from 'react';
import { Linking } from 'react-native';

import { useShowToast } from '@/components';
import { useMe } from '@/modules/shared/hooks/useMe';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { setInviteCode } from '@/store/setup/slice';

import { SETUP_ONLY_TEXT } from '../codeText';

/** Matches ippuku://invite/CODE, and the same path under Expo Go's or a web origin. */
const INVITE_URL_PATTERN = /\/invite\/([a-z0-9]+)\/?(?:[?#]|$)/i;

/** Keeps the code of an invite link for setup, whether the link starts the app or resumes it. */
export function InviteLinkListener(): ReactNode {
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const hasInviteCode = useAppSelector((state) => state.setup.inviteCode !== null);
  const hasProfile = Boolean(useMe()?.profile);

  // `useLinkingURL` keeps the URL in state, so it would miss the same link opened again.
  useEffect(() => {
    function handleUrl(url: string | null): void {
      const code = url?.match(INVITE_URL_PATTERN)?.[1];
      if (!code) return;
      dispatch(setInviteCode(code.toUpperCase()));
      // Otherwise the next mount, after a crash screen, would handle `url` again.
      clearInitialURL();
    }
    handleUrl(getLinkingURL());
    const subscription = Linking.addEventListener('url', ({ url }) => handleUrl(url));
    return () => subscription.remove();
  }, [dispatch]);

  useEffect(() => {
    if (!hasInviteCode || !hasProfile) return;
    showToast({ icon: 'ticket', text: SETUP_ONLY_TEXT });
    dispatch(setInviteCode(null));
  }, [dispatch, hasInviteCode, hasProfile, showToast]);

  return null;
}
