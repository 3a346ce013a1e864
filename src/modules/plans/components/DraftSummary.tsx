import type { ReactNode } from 'react';

import { Text } from '@/components';
import { useScaledWindow } from '@/modules/shared/hooks/useScaledWindow';
import { parseJapanTime } from '@/services/japanTime';

import type { PlanFormValues } from '../hooks/usePlanForm';
import { parseTimeText } from '../planSchedule';
import { DRINK_LABELS, formatPlanTime } from '../planText';

const MIN_HEIGHT_FOR_WHOLE_FORM = 800;

/** Repeats the time and drink where they are out of view, so that no default is sent unseen. */
export function DraftSummary({ values, now }: { values: PlanFormValues; now: number }): ReactNode {
  const isFormVisible = useScaledWindow().height >= MIN_HEIGHT_FOR_WHOLE_FORM;
  const time = parseTimeText(values.timeText);
  if (isFormVisible || !time) return null;
  return (
    <Text variant="smallStrong" color="textSecondary" align="center" maxFontSizeMultiplier={1.3}>
      {`${formatPlanTime(parseJapanTime(values.date, time), now)} · ${DRINK_LABELS[values.drink]}`}
    </Text>
  );
}
