import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { Button, Chip, ErrorNotice, SkeletonBlock, TeaBowl, Text } from '@/components';
import { formatJapanTime } from '@/services/japanTime';
import { formatCount } from '@/services/text';
import type { Coupon } from '@/store/api/generatedApi';
import { createThemedStyles, RADIUS, SIZE, SPACING } from '@/theme';

import { formatTrial } from '../codeText';
import { useClaimCode } from '../hooks/useClaimCode';

const LOGO_SIZE = 64;
const NOTCH_SIZE = 20;

export function CouponCard({ coupon }: { coupon: Coupon }): ReactNode {
  const styles = useStyles();
  const claimCode = useClaimCode();
  const [errorText, setErrorText] = useState<string | null>(null);
  const { code, matchas, trialDays, isClaimable, claimedAt } = coupon;

  async function handleClaim(): Promise<void> {
    setErrorText(null);
    setErrorText(await claimCode(code));
  }

  return (
    <View style={styles.ticket}>
      <View style={styles.summary}>
        <View style={styles.logo}>
          <TeaBowl size={44} />
        </View>
        <View style={styles.texts}>
          <Text variant="heading">
            {trialDays > 0 ? `${formatTrial(trialDays)}, applied` : formatCount(matchas, 'matcha')}
          </Text>
          <Text variant="smallStrong" color="textSecondary" style={styles.code}>
            {code}
          </Text>
        </View>
      </View>
      <Perforation />
      {isClaimable && (
        <>
          <ErrorNotice text={errorText} />
          <Button label="Claim" variant="matcha" onPress={handleClaim} />
        </>
      )}
      {claimedAt !== null && (
        <Chip
          icon="checkmark-circle"
          tone="matcha"
          label={`Claimed on ${formatJapanTime(claimedAt, 'd MMMM')}`}
        />
      )}
      {trialDays > 0 && <Chip icon="people" tone="matcha" label="From a friend’s invite" />}
    </View>
  );
}

export function CouponCardSkeleton(): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.ticket}>
      <View style={styles.summary}>
        <SkeletonBlock width={LOGO_SIZE} height={LOGO_SIZE} radius={RADIUS.control} />
        <View style={[styles.texts, styles.skeletonLines]}>
          <SkeletonBlock width="55%" height={22} />
          <SkeletonBlock width="35%" height={14} />
        </View>
      </View>
      <Perforation />
      <SkeletonBlock height={SIZE.control} radius={RADIUS.control} />
    </View>
  );
}

function Perforation(): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.perforation}>
      <View style={styles.notch} />
      <View style={styles.dashes} />
      <View style={styles.notch} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  // Unlike `Card`, it has no shadow, which would run straight across the notches.
  ticket: {
    gap: SPACING.sm,
    padding: SPACING.lg,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
  },
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
  logo: {
    width: LOGO_SIZE,
    height: LOGO_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
    backgroundColor: colors.matchaSurface,
  },
  texts: { flex: 1 },
  code: { letterSpacing: 1.5 },
  skeletonLines: { gap: SPACING.sm },
  perforation: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    marginHorizontal: -SPACING.lg - NOTCH_SIZE / 2,
  },
  notch: {
    width: NOTCH_SIZE,
    height: NOTCH_SIZE,
    borderRadius: RADIUS.full,
    backgroundColor: colors.background,
  },
  // iOS draws a dashed border only if all four sides have one.
  dashes: { flex: 1, borderWidth: 0.75, borderStyle: 'dashed', borderColor: colors.border },
}));
