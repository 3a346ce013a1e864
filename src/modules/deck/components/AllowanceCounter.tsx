import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { TeaBowl, Text, Touchable } from '@/components';
import type { AllowanceStatus } from '@/store/api/generatedApi';
import { useGetAllowanceQuery } from '@/store/billing/api';
import { createThemedStyles, RADIUS, SIZE, SPACING, useColors } from '@/theme';

/** Below this window width, in units of the text size, the full text would truncate the title. */
const MIN_WIDTH_FOR_FULL_TEXT = 360;

function formatAllowance({ access, remainingToday, bonusBalance }: AllowanceStatus): string {
  if (access) return 'Unlimited';
  if (bonusBalance === 0) return `${remainingToday} left today`;
  return remainingToday === 0
    ? `${bonusBalance} bonus left`
    : `${remainingToday} left today +${bonusBalance}`;
}

function formatShortAllowance({ access, remainingToday, bonusBalance }: AllowanceStatus): string {
  return access ? 'Unlimited' : `${remainingToday + bonusBalance} left`;
}

export function AllowanceCounter(): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const navigation = useNavigation();
  const { width, fontScale } = useWindowDimensions();
  const { data: allowance } = useGetAllowanceQuery();
  if (!allowance) return null;

  const text = formatAllowance(allowance);
  return (
    <Touchable
      aria-label={`Matchas: ${text}`}
      onPress={() =>
        allowance.access
          ? navigation.navigate('Subscription')
          : navigation.navigate('Paywall', { trigger: 'upgrade' })
      }
      style={styles.target}
    >
      <View style={styles.pill}>
        <TeaBowl size={20} bowlColor={colors.matcha} />
        <Text variant="smallStrong" color="matcha" maxFontSizeMultiplier={1.2}>
          {width / fontScale < MIN_WIDTH_FOR_FULL_TEXT ? formatShortAllowance(allowance) : text}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  target: { minHeight: SIZE.touchTarget, justifyContent: 'center' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.full,
    backgroundColor: colors.matchaSurface,
  },
}));
