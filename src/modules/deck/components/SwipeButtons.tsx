import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, SkeletonBlock, TeaBowl } from '@/components';
import type { SwipeKind } from '@/store/api/generatedApi';
import { FIXED_COLORS, RADIUS, SPACING, useColors } from '@/theme';

import { SWIPE_KINDS, SWIPE_LABELS } from '../swipeKinds';
import { DeckButton, useDeckButtonSize } from './DeckButton';

interface SwipeButtonsProps {
  isDisabled: boolean;
  onSwipe: (kind: SwipeKind) => void;
}

export function SwipeButtons({ isDisabled, onSwipe }: SwipeButtonsProps): ReactNode {
  const colors = useColors();
  const size = useDeckButtonSize();
  const backgroundColors = {
    pass: colors.surface,
    treat: FIXED_COLORS.gold,
    matcha: colors.matcha,
  };
  const icons = {
    pass: <Icon name="close" size={size * 0.52} />,
    treat: <Icon name="gift" size={size * 0.45} fixedColor={FIXED_COLORS.ink} />,
    matcha: <TeaBowl size={size * 0.66} bowlColor={colors.surface} />,
  };

  return (
    <View style={styles.row}>
      {SWIPE_KINDS.map((kind) => (
        <DeckButton
          key={kind}
          caption={SWIPE_LABELS[kind]}
          backgroundColor={backgroundColors[kind]}
          isDisabled={isDisabled}
          onPress={() => onSwipe(kind)}
        >
          {icons[kind]}
        </DeckButton>
      ))}
    </View>
  );
}

export function SwipeButtonsSkeleton(): ReactNode {
  const size = useDeckButtonSize();
  return (
    <View style={styles.row}>
      {SWIPE_KINDS.map((kind) => (
        <SkeletonBlock key={kind} width={size} height={size} radius={RADIUS.full} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'center', gap: SPACING.lg },
});
