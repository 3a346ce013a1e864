import type { ReactNode } from 'react';

import { Chip } from '@/components';
import type { PlanDetails } from '@/store/api/generatedApi';

import { usePlanContext } from '../hooks/usePlanContext';
import { getPlanStatus } from '../planStatus';
import { formatPlanTime } from '../planText';

/** The plan of a row in Chats. A plan that is past, declined, cancelled or expired has no chip. */
export function PlanStatusChip({ plan }: { plan: PlanDetails | null }): ReactNode {
  return plan && <LiveStatusChip plan={plan} />;
}

function LiveStatusChip({ plan }: { plan: PlanDetails }): ReactNode {
  const context = usePlanContext();
  switch (getPlanStatus(plan, context)) {
    case 'awaiting_me':
      return <Chip icon="time-outline" label="Plan · waiting for you" />;
    case 'awaiting_other':
      return <Chip icon="time-outline" label="Plan · sent" />;
    case 'accepted':
    case 'in_progress':
      return (
        <Chip
          icon="checkmark-circle"
          tone="matcha"
          label={formatPlanTime(plan.startsAt, context.now)}
        />
      );
    default:
      return null;
  }
}
