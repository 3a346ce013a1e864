import { type ReactNode, useEffect } from 'react';
import { Keyboard, Modal, Platform, StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { FullWindowOverlay } from 'react-native-screens';

import { DURATION_MS } from '@/theme';

interface DialogLayerProps {
  isOpen: boolean;
  label: string;
  /** Called by Android's back button. */
  onRequestClose: () => void;
  children: ReactNode;
}

/** Renders `children` above the whole window, including sheets and earlier dialogs. */
export function DialogLayer({
  isOpen,
  label,
  onRequestClose,
  children,
}: DialogLayerProps): ReactNode {
  useEffect(() => {
    if (isOpen) Keyboard.dismiss();
  }, [isOpen]);

  // On iOS a `Modal` is a view controller, which UIKit does not present while another is showing.
  if (Platform.OS === 'ios') {
    return isOpen ? (
      <FullWindowOverlay>
        <Animated.View entering={FadeIn.duration(DURATION_MS.fast)} style={StyleSheet.absoluteFill}>
          {children}
        </Animated.View>
      </FullWindowOverlay>
    ) : null;
  }
  return (
    <Modal
      visible={isOpen}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={label}
      onRequestClose={onRequestClose}
    >
      {children}
    </Modal>
  );
}
