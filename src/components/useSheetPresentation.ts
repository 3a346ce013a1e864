import type { BottomSheetModal } from '@gorhom/bottom-sheet';
import { type RefObject, useEffectEvent, useLayoutEffect, useRef, useState } from 'react';
import { Keyboard } from 'react-native';

type Phase = 'closed' | 'mounting' | 'open' | 'closing';

interface PresentationProps {
  ref: RefObject<BottomSheetModal | null>;
  onAnimate: () => void;
  onDismiss: () => void;
}

/**
 * Returns the props that make a `BottomSheetModal` follow `isOpen`.
 *
 * The modal ignores `present` while it is closing, and never presents again after a `dismiss` that
 * precedes its first animation. A change of `isOpen` therefore waits until that phase ends.
 */
export function useSheetPresentation(isOpen: boolean, onClose: () => void): PresentationProps {
  const modalRef = useRef<BottomSheetModal>(null);
  const [phase, setPhase] = useState<Phase>('closed');
  if (isOpen && phase === 'closed') setPhase('mounting');
  if (!isOpen && phase === 'open') setPhase('closing');

  useLayoutEffect(() => {
    if (phase === 'closed' || phase === 'open') return;
    Keyboard.dismiss();
    if (phase === 'mounting') modalRef.current?.present();
    else modalRef.current?.dismiss();
  }, [phase]);

  // A modal that unmounts before its first animation leaves its content in the portal.
  const dismissIfMounting = useEffectEvent(() => {
    if (phase === 'mounting') modalRef.current?.dismiss();
  });
  useLayoutEffect(() => () => dismissIfMounting(), []);

  // The modal calls the `onDismiss` of an earlier render, also after its owner has unmounted.
  const onGestureCloseRef = useRef<(() => void) | null>(null);
  useLayoutEffect(() => {
    onGestureCloseRef.current = isOpen && phase !== 'closing' ? onClose : null;
    return () => {
      onGestureCloseRef.current = null;
    };
  });

  return {
    ref: modalRef,
    onAnimate: () => setPhase((current) => (current === 'mounting' ? 'open' : current)),
    onDismiss: () => {
      onGestureCloseRef.current?.();
      setPhase('closed');
    },
  };
}
