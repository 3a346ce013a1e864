import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Icon, SkeletonBlock, TeaBowl, Text, Touchable } from '@/components';
import type { SwipeKind } from '@/store/api/generatedApi';
import { CARD_SHADOW, createThemedStyles, FIXED_COLORS, RADIUS, SPACING, useColors } from '@/theme';

import { MAX_CARD_FONT_SCALE } from '../cardText';
import { SWIPE_KINDS, SWIPE_LABELS } from '../swipeKinds';

const SHORT_WINDOW_HEIGHT = 700;

interface SwipeButtonsProps {
  isDisabled: boolean;
  onSwipe: (kind: SwipeKind) => void;
}

export function SwipeButtons({ isDisabled, onSwipe }: SwipeButtonsProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const size = useSwipeButtonSize();
  const icons: Record<SwipeKind, ReactNode> = {
    pass: <Icon name="close" size={size * 0.52} />,
    treat: <Icon name="gift" size={size * 0.45} fixedColor={FIXED_COLORS.ink} />,
    matcha: <TeaBowl size={size * 0.66} bowlColor={colors.surface} />,
  };

  return (
    <View style={styles.row}>
      {SWIPE_KINDS.map((kind) => (
        <Touchable
          key={kind}
          aria-label={SWIPE_LABELS[kind]}
          disabled={isDisabled}
          onPress={() => onSwipe(kind)}
          style={styles.button}
        >
          <View style={[styles.circle, styles[kind], { width: size, height: size }]}>
            {icons[kind]}
          </View>
          <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={MAX_CARD_FONT_SCALE}>
            {SWIPE_LABELS[kind]}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

export function SwipeButtonsSkeleton(): ReactNode {
  const styles = useStyles();
  const size = useSwipeButtonSize();
  return (
    <View style={styles.row}>
      {SWIPE_KINDS.map((kind) => (
        <SkeletonBlock key={kind} width={size} height={size} radius={RADIUS.full} />
      ))}
    </View>
  );
}

function useSwipeButtonSize(): number {
  return useWindowDimensions().height < SHORT_WINDOW_HEIGHT ? 48 : 60;
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', justifyContent: 'center', gap: SPACING.lg },
  button: { alignItems: 'center', gap: SPACING.xs },
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
    ...CARD_SHADOW,
  },
  pass: { backgroundColor: colors.surface },
  treat: { backgroundColor: FIXED_COLORS.gold },
  matcha: { backgroundColor: colors.matcha },
}));
