import type { IconName } from '@/components';
import type { ReportReason } from '@/store/api/generatedApi';

export interface ReportReasonOption {
  reason: ReportReason;
  icon: IconName;
  label: string;
  description: string;
}

export const REPORT_REASON_OPTIONS: ReportReasonOption[] = [
  {
    reason: 'fake',
    icon: 'person-remove',
    label: 'Fake profile',
    description: 'Not who they say they are',
  },
  {
    reason: 'harassment',
    icon: 'hand-left',
    label: 'Harassment',
    description: 'Threats, abuse or sexual pressure',
  },
  {
    reason: 'underage',
    icon: 'alert-circle',
    label: 'Underage',
    description: 'You believe they’re under 18',
  },
  {
    reason: 'spam',
    icon: 'megaphone',
    label: 'Spam',
    description: 'Selling, scams or asking for money',
  },
  {
    reason: 'other',
    icon: 'ellipsis-horizontal',
    label: 'Other',
    description: 'Anything else that worries you',
  },
];
