import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text, Touchable } from '@/components';
import { CARD_SHADOW, RADIUS, SPACING } from '@/theme';

import { MAX_CARD_FONT_SCALE } from '../cardText';
import { useIsShortWindow } from '../hooks/useIsShortWindow';

interface DeckButtonProps {
  caption: string;
  /** Replaces `caption` as the accessible name. */
  accessibilityLabel?: string;
  backgroundColor: string;
  /** Defaults to `useDeckButtonSize`. A smaller circle stays aligned with the others. */
  size?: number;
  isDisabled: boolean;
  onPress: () => void;
  children: ReactNode;
}

/** A round button with a caption, below the card. */
export function DeckButton({
  caption,
  accessibilityLabel = caption,
  backgroundColor,
  size,
  isDisabled,
  onPress,
  children,
}: DeckButtonProps): ReactNode {
  const defaultSize = useDeckButtonSize();
  const diameter = size ?? defaultSize;
  const marginVertical = (defaultSize - diameter) / 2;

  return (
    <Touchable
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.button}
    >
      <View
        style={[
          styles.circle,
          { width: diameter, height: diameter, marginVertical, backgroundColor },
        ]}
      >
        {children}
      </View>
      <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={MAX_CARD_FONT_SCALE}>
        {caption}
      </Text>
    </Touchable>
  );
}

export function useDeckButtonSize(): number {
  return useIsShortWindow() ? 48 : 60;
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', gap: SPACING.xs },
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
    ...CARD_SHADOW,
  },
});
