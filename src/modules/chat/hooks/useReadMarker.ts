import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useIsOnline } from '@/modules/shared/hooks/useIsOnline';
import type { MatchDetails } from '@/store/api/generatedApi';
import { chatApi } from '@/store/chat/api';
import { getContiguousMessages, type Thread } from '@/store/chat/threads';
import { useAppDispatch } from '@/store/hooks';

/** Marks the other member's messages as read while the chat is on screen. */
export function useReadMarker({ id: matchId, otherUserId }: MatchDetails, messages: Thread): void {
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  const isInForeground = useIsInForeground();
  const isOnline = useIsOnline();
  const canMark = isFocused && isInForeground && isOnline;
  const sequence = getContiguousMessages(messages)
    .filter(({ senderId }) => senderId === otherUserId)
    .at(-1)?.sequence;

  useEffect(() => {
    if (!canMark || sequence === undefined) return;
    const request = { matchId, readMarker: { sequence } };
    void dispatch(chatApi.endpoints.updateReadMarker.initiate(request, { track: false }));
  }, [canMark, dispatch, matchId, sequence]);
}

function useIsInForeground(): boolean {
  const [isInForeground, setIsInForeground] = useState(true);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (status) =>
      setIsInForeground(status === 'active'),
    );
    return () => subscription.remove();
  }, []);
  return isInForeground;
}
