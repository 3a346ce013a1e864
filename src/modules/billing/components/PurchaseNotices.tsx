import type { ComponentProps, ReactNode } from 'react';

import { Button, Notice, useAnnouncement } from '@/components';
import { selectReceipts } from '@/store/billing/slice';
import { resubmitReceipts } from '@/store/billing/thunks';
import { useAppDispatch, useAppSelector } from '@/store/hooks';

import type { PurchaseStatus } from '../hooks/usePurchaseFlow';

type NoticeProps = ComponentProps<typeof Notice>;

const ERROR = { icon: 'alert-circle', tone: 'danger' } as const;

const NOTICES_BY_STATUS: Partial<Record<PurchaseStatus, NoticeProps>> = {
  cancelled: { icon: 'information-circle', text: 'Purchase cancelled. You weren’t charged.' },
  pending: {
    icon: 'time',
    tone: 'treat',
    text: 'Your payment is pending. We’ll add your purchase as soon as the store approves it.',
  },
  failed: { ...ERROR, text: 'The purchase didn’t go through. Nothing has changed.' },
  rejected: {
    ...ERROR,
    text: 'We couldn’t confirm this purchase. If you were charged, ask the store for a refund.',
  },
  inactive: { icon: 'information-circle', text: 'That purchase has ended or was refunded.' },
  other_account: {
    ...ERROR,
    text: 'This purchase belongs to another Ippuku account. Sign in to that one to use it.',
  },
  nothing_to_restore: { icon: 'information-circle', text: 'There’s nothing to restore.' },
  restore_failed: { ...ERROR, text: 'We couldn’t reach the store. Please try again.' },
};

const UNCONFIRMED_TEXT = 'Your purchase is saved. We’ll add it as soon as we can confirm it.';

export function PurchaseStatusNotice({ status }: { status: PurchaseStatus }): ReactNode {
  const notice = NOTICES_BY_STATUS[status];
  useAnnouncement(notice?.text);
  return notice ? <Notice {...notice} /> : null;
}

/** Shown while a receipt waits on the phone for the server's verdict. */
export function UnconfirmedPurchaseNotice(): ReactNode {
  const dispatch = useAppDispatch();
  const hasReceipts = useAppSelector((state) => selectReceipts(state).length > 0);
  useAnnouncement(hasReceipts ? UNCONFIRMED_TEXT : null);
  if (!hasReceipts) return null;
  return (
    <Notice
      icon="time"
      tone="treat"
      text={UNCONFIRMED_TEXT}
      action={
        <Button
          label="Retry"
          variant="plain"
          isCompact
          onPress={() => dispatch(resubmitReceipts())}
        />
      }
    />
  );
}
