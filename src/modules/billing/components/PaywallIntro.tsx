import type { ReactNode } from 'react';
import { View } from 'react-native';

import { TeaBowl, Text } from '@/components';
import { useNow } from '@/modules/shared/hooks/useNow';
import type { AllowanceStatus } from '@/store/api/generatedApi';
import { createThemedStyles, RADIUS, SPACING } from '@/theme';
import type { PaywallTrigger } from '@/types/navigation';

import { describeAccess, describeReset } from '../accessText';
import { BenefitList } from './BenefitList';
import { useIsTallScreen } from '../hooks/useIsTallScreen';

const COUNTDOWN_INTERVAL_MS = 10_000;

interface PaywallIntroProps {
  trigger: PaywallTrigger;
  allowance: AllowanceStatus;
  isPackSelected?: boolean;
}

export function PaywallIntro({ trigger, allowance, isPackSelected }: PaywallIntroProps): ReactNode {
  const styles = useStyles();
  const now = useNow(COUNTDOWN_INTERVAL_MS);
  const isTall = useIsTallScreen();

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
      <BenefitList isPack={isPackSelected} />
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
