import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button, Card, Chip, Text, TeaBowl } from '@/components';
import { formatJapanTime } from '@/services/japanTime';
import { formatCount } from '@/services/text';
import type { Coupon } from '@/store/api/generatedApi';
import { createThemedStyles, RADIUS, SPACING } from '@/theme';

import { formatTrial } from '../codeText';

interface CouponCardProps {
  coupon: Coupon;
  onClaim: () => Promise<void>;
}

export function CouponCard({ coupon, onClaim }: CouponCardProps): ReactNode {
  const styles = useStyles();
  const { code, matchas, trialDays, isClaimable, claimedAt } = coupon;
  return (
    <Card style={styles.card}>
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
      <View style={styles.perforation} />
      {isClaimable && <Button label="Claim" variant="matcha" onPress={onClaim} />}
      {claimedAt !== null && (
        <Chip
          icon="checkmark-circle"
          tone="matcha"
          label={`Claimed on ${formatJapanTime(claimedAt, 'd MMMM')}`}
        />
      )}
      {trialDays > 0 && <Chip icon="people" tone="matcha" label="From a friend’s invite" />}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { gap: SPACING.lg },
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
  logo: { padding: 10, borderRadius: RADIUS.control, backgroundColor: colors.matchaSurface },
  texts: { flex: 1 },
  code: { letterSpacing: 1.5 },
  // iOS draws a dashed border only if all four sides have one.
  perforation: { borderWidth: 0.75, borderStyle: 'dashed', borderColor: colors.border },
}));
