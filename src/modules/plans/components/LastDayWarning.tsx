import type { ReactNode } from 'react';

import { Notice } from '@/components';
import { useMe } from '@/modules/shared/hooks/useMe';
import type { Profile } from '@/store/api/generatedApi';

import { findLastDayWarning } from '../planSchedule';

interface LastDayWarningProps {
  date: string;
  otherProfile: Profile;
  now: number;
}

export function LastDayWarning({ date, otherProfile, now }: LastDayWarningProps): ReactNode {
  const ownDaysLeft = useMe()?.profile?.daysLeft ?? null;
  const text =
    findLastDayWarning(date, {
      daysLeft: otherProfile.daysLeft,
      owner: `${otherProfile.firstName}’s`,
      now,
    }) ?? findLastDayWarning(date, { daysLeft: ownDaysLeft, owner: 'your', now });
  return text ? <Notice icon="hourglass" tone="treat" text={text} /> : null;
}
