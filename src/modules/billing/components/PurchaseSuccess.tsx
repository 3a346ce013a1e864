import type { ReactNode } from 'react';
import { G, Path } from 'react-native-svg';

import { EmptyState, Illustration, Screen, TeaBowlShape, useAnnouncement } from '@/components';
import { formatCount } from '@/services/text';
import type { AllowanceStatus } from '@/store/api/generatedApi';
import { FIXED_COLORS } from '@/theme';

import { describeAccess } from '../accessText';
import { PaywallHeader } from './PaywallLayout';

const SPARKLE_PATH = 'M0-9C1-3 3-1 9 0 3 1 1 3 0 9-1 3-3 1-9 0-3-1-1-3 0-9z';
const SPARKLE_TRANSFORMS = [
  'translate(124 46) scale(1.3)',
  'translate(34 54)',
  'translate(132 104) scale(0.7)',
];

interface PurchaseSuccessProps {
  title: string;
  allowance: AllowanceStatus;
  action: { label: string; onPress: () => void };
}

export function PurchaseSuccess({ title, allowance, action }: PurchaseSuccessProps): ReactNode {
  const { access, bonusBalance } = allowance;
  const message = access
    ? describeAccess(access)
    : `You have ${formatCount(bonusBalance, 'bonus matcha')}. They never expire.`;
  useAnnouncement(`${title}. ${message}`);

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
