import type { ReactNode } from 'react';
import { View } from 'react-native';

import { TeaBowl, Text } from '@/components';
import { IncomingSwipePreviews } from '@/modules/deck/components/IncomingSwipePreviews';
import { formatSenderCount } from '@/modules/deck/incomingSwipeText';
import { useNow } from '@/modules/shared/hooks/useNow';
import type { AllowanceStatus } from '@/store/api/generatedApi';
import { useGetIncomingSwipeSummaryQuery } from '@/store/deck/api';
import { createThemedStyles, RADIUS, SPACING } from '@/theme';
import type { PaywallTrigger } from '@/types/navigation';

import { describeAccess, describeReset } from '../accessText';
import { BenefitList } from './BenefitList';
import { useIsTallScreen } from '../hooks/useIsTallScreen';

const COUNTDOWN_INTERVAL_MS = 10_000;
const ARTWORK_SIZE = 96;

interface PaywallIntroProps {
  trigger: PaywallTrigger;
  allowance: AllowanceStatus;
  isPackSelected?: boolean;
}

export function PaywallIntro({ trigger, allowance, isPackSelected }: PaywallIntroProps): ReactNode {
  const styles = useStyles();
  const now = useNow(COUNTDOWN_INTERVAL_MS);
  const isTall = useIsTallScreen();
  const { currentData: summary } = useGetIncomingSwipeSummaryQuery(undefined, {
    skip: trigger !== 'incoming_swipes',
  });

  function getSubtitle(): string {
    if (allowance.access) return describeAccess(allowance.access);
    if (summary?.count) return `${formatSenderCount(summary)} sent you a matcha.`;
    return describeReset(allowance, now);
  }

  const artwork = summary?.previewUrls.length ? (
    <IncomingSwipePreviews summary={summary} size={ARTWORK_SIZE} />
  ) : (
    <View style={styles.logo}>
      <TeaBowl size={64} />
    </View>
  );

  return (
    <View style={styles.intro}>
      {isTall && <View style={styles.artwork}>{artwork}</View>}
      <Text role="heading" variant={isTall ? 'title' : 'heading'} align="center">
        {getHeadline(trigger, allowance)}
      </Text>
      <Text color="textSecondary" align="center" style={styles.subtitle}>
        {getSubtitle()}
      </Text>
      <BenefitList isPack={isPackSelected} />
    </View>
  );
}

function getHeadline(trigger: PaywallTrigger, allowance: AllowanceStatus): string {
  const { access, dailyLimit, remainingToday } = allowance;
  if (access) return access.subscription?.willRenew ? 'You’re unlimited' : 'Add more days';
  if (trigger === 'incoming_swipes') return 'See who wants to meet';
  // The allowance can reset at midnight while the Paywall is open.
  const isAtLimit = trigger === 'daily_limit' && remainingToday < dailyLimit;
  return isAtLimit ? `That’s today’s ${dailyLimit} matchas` : 'Go unlimited';
}

const useStyles = createThemedStyles((colors) => ({
  intro: { alignItems: 'center', gap: SPACING.xs },
  artwork: { marginBottom: SPACING.xs },
  logo: {
    width: ARTWORK_SIZE,
    height: ARTWORK_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
    backgroundColor: colors.matchaSurface,
  },
  subtitle: { marginBottom: SPACING.sm },
}));
