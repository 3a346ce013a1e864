import { createContext, type ReactNode, type RefObject, use, useEffect, useRef } from 'react';
import { type ScrollView, View } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';

import { SPACING } from '@/theme';

interface ScrollViewport {
  scrollRef: RefObject<Pick<ScrollView, 'scrollTo'> | null>;
  contentRef: RefObject<View | null>;
  height: number;
}

export const ScrollViewportContext = createContext<ScrollViewport | null>(null);

interface ScrollAnchorProps {
  /** Each new object scrolls again. */
  request: object | null;
  children: ReactNode;
}

/** Centres `children` in the enclosing `ScrollScreen`, or shows their end if they do not fit. */
export function ScrollAnchor({ request, children }: ScrollAnchorProps): ReactNode {
  const viewport = use(ScrollViewportContext);
  const anchorRef = useRef<View>(null);
  const isMotionReduced = useReducedMotion();

  useEffect(() => {
    if (!request || !viewport?.height) return;
    // A closing keyboard restores the earlier scroll offset, so scrolling waits for it.
    void KeyboardController.dismiss().then(() => {
      const content = viewport.contentRef.current;
      if (!content) return;
      anchorRef.current?.measureLayout(content, (_left, top, _width, height) => {
        const spaceBelow = Math.max((viewport.height - height) / 2, SPACING.sm);
        const y = Math.max(top + height + spaceBelow - viewport.height, 0);
        viewport.scrollRef.current?.scrollTo({ y, animated: !isMotionReduced });
      });
    });
  }, [isMotionReduced, request, viewport]);

  return <View ref={anchorRef}>{children}</View>;
}
