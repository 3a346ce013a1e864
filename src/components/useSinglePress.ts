import { useRef, useState } from 'react';

/** Wraps `onPress` so that it is not called again while a promise that it returned is pending. */
export function useSinglePress(onPress: () => unknown): {
  isPending: boolean;
  handlePress: () => Promise<void>;
} {
  const [isPending, setIsPending] = useState(false);
  // State alone would let a second press through before the next render.
  const isPendingRef = useRef(false);

  async function handlePress(): Promise<void> {
    if (isPendingRef.current) return;
    const result = onPress();
    if (!(result instanceof Promise)) return;
    isPendingRef.current = true;
    setIsPending(true);
    try {
      await result;
    } finally {
      isPendingRef.current = false;
      setIsPending(false);
    }
  }

  return { isPending, handlePress };
}
