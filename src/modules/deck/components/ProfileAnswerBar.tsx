import { type ReactNode, useRef } from 'react';

import { useIsOnline } from '@/modules/shared/hooks/useIsOnline';
import type { Profile, SwipeKind } from '@/store/api/generatedApi';

import { SwipeButtons } from './SwipeButtons';
import { useSwipe } from '../hooks/useSwipe';

interface ProfileAnswerBarProps {
  profile: Profile;
  /** Called at once, without waiting for the server. */
  onAnswered: () => void;
}

/** The deck's three buttons, for the footer of a profile. */
export function ProfileAnswerBar({ profile, onAnswered }: ProfileAnswerBarProps): ReactNode {
  const swipeProfile = useSwipe();
  const isOnline = useIsOnline();
  // The buttons can still be pressed while the screen slides away.
  const isAnsweredRef = useRef(false);

  function handleSwipe(kind: SwipeKind): void {
    if (isAnsweredRef.current) return;
    isAnsweredRef.current = true;
    onAnswered();
    void swipeProfile(profile, kind);
  }

  return <SwipeButtons isDisabled={!isOnline} onSwipe={handleSwipe} />;
}
