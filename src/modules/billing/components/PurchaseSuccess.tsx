import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { G, Path } from 'react-native-svg';

import { EmptyState, Illustration, Screen, TeaBowlShape, useAnnouncement } from '@/components';
import { formatCount } from '@/services/text';
import type { AllowanceStatus } from '@/store/api/generatedApi';
import { FIXED_COLORS } from '@/theme';
import type { PaywallTrigger } from '@/types/navigation';

import { describeAccess } from '../accessText';
import { PaywallHeader } from './PaywallLayout';

const SPARKLE_PATH = 'M0-9C1-3 3-1 9 0 3 1 1 3 0 9-1 3-3 1-9 0-3-1-1-3 0-9z';
const SPARKLE_TRANSFORMS = [
  'translate(124 46) scale(1.3)',
  'translate(34 54)',
  'translate(132 104) scale(0.7)',
];

const TITLES = { purchased: 'You’re all set', restored: 'Purchases restored' };

interface PurchaseSuccessProps {
  status: keyof typeof TITLES;
  trigger: PaywallTrigger;
  allowance: AllowanceStatus;
}

export function PurchaseSuccess({ status, trigger, allowance }: PurchaseSuccessProps): ReactNode {
  const navigation = useNavigation();
  const title = TITLES[status];
  const { access, bonusBalance } = allowance;
  const message = access
    ? describeAccess(access)
    : `You have ${formatCount(bonusBalance, 'bonus matcha')}. They never expire.`;
  useAnnouncement(`${title}. ${message}`);

  const action =
    trigger === 'incoming_swipes' && access
      ? {
          label: 'See who',
          onPress: () => navigation.dispatch(StackActions.replace('IncomingSwipes')),
        }
      : { label: 'Continue', onPress: navigation.goBack };
  const illustration = (
    <Illustration tone="matcha">
      <G transform="translate(32 30) scale(1.5)">
        <TeaBowlShape />
      </G>
      {SPARKLE_TRANSFORMS.map((transform) => (
        <Path key={transform} d={SPARKLE_PATH} transform={transform} fill={FIXED_COLORS.gold} />
      ))}
    </Illustration>
  );
  return (
    <Screen header={<PaywallHeader />}>
      <EmptyState illustration={illustration} title={title} message={message} action={action} />
    </Screen>
  );
}
