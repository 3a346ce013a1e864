import { useLinkingURL } from 'expo-linking';
import { type ReactNode, useEffect } from 'react';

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
  const linkedCode = useLinkingURL()?.match(INVITE_URL_PATTERN)?.[1];
  const hasInviteCode = useAppSelector((state) => state.setup.inviteCode !== null);
  const hasProfile = Boolean(useMe()?.profile);

  useEffect(() => {
    if (linkedCode) dispatch(setInviteCode(linkedCode.toUpperCase()));
  }, [dispatch, linkedCode]);

  useEffect(() => {
    if (!hasInviteCode || !hasProfile) return;
    showToast({ icon: 'ticket', text: SETUP_ONLY_TEXT });
    dispatch(setInviteCode(null));
  }, [dispatch, hasInviteCode, hasProfile, showToast]);

  return null;
}
