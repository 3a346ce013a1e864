import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { TeaBowl, Text } from '@/components';
import { useNow } from '@/modules/shared/hooks/useNow';
import type { AllowanceStatus } from '@/store/api/generatedApi';
import { createThemedStyles, RADIUS, SPACING } from '@/theme';
import type { PaywallTrigger } from '@/types/navigation';

import { describeAccess, describeReset } from '../accessText';
import { BenefitList } from './BenefitList';

const COUNTDOWN_INTERVAL_MS = 10_000;
/** On a shorter phone, the logo would push the products out of view. */
const MIN_HEIGHT_FOR_LOGO = 720;

interface PaywallIntroProps {
  trigger: PaywallTrigger;
  allowance: AllowanceStatus;
}

export function PaywallIntro({ trigger, allowance }: PaywallIntroProps): ReactNode {
  const styles = useStyles();
  const now = useNow(COUNTDOWN_INTERVAL_MS);
  const isTall = useWindowDimensions().height >= MIN_HEIGHT_FOR_LOGO;

  return (
    <View style={styles.intro}>
      {isTall && (
        <View style={styles.logo}>
          <TeaBowl size={64} />
        </View>
      )}
      <Text role="heading" variant={isTall ? 'title' : 'heading'} align="center">
        {getHeadline(trigger, allowance)}
      </Text>
      <Text color="textSecondary" align="center" style={styles.subtitle}>
        {allowance.access ? describeAccess(allowance.access) : describeReset(allowance, now)}
      </Text>
      <BenefitList />
    </View>
  );
}

function getHeadline(trigger: PaywallTrigger, { access, dailyLimit }: AllowanceStatus): string {
  if (access) return access.subscription?.willRenew ? 'You’re unlimited' : 'Add more days';
  return {
    daily_limit: `That’s today’s ${dailyLimit} matchas`,
    incoming_swipes: 'See who wants to meet',
    upgrade: 'Go unlimited',
  }[trigger];
}

const useStyles = createThemedStyles((colors) => ({
  intro: { alignItems: 'center', gap: SPACING.xs },
  logo: {
    marginBottom: SPACING.xs,
    padding: SPACING.lg,
    borderRadius: RADIUS.full,
    backgroundColor: colors.matchaSurface,
  },
  subtitle: { marginBottom: SPACING.sm },
}));
