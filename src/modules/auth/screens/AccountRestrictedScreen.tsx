import { type ReactNode, useState } from 'react';

import {
  Button,
  EmptyStateContent,
  Row,
  RowGroup,
  ScrollScreen,
  useBackHandler,
} from '@/components';
import { useOpenUrl } from '@/modules/shared/hooks/useOpenUrl';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { dismissRejection } from '@/store/session/slice';
import type { Tone } from '@/theme';

import { NorenIllustration } from '../components/NorenIllustration';
import { SupportRow } from '../components/SupportRow';

interface Restriction {
  tone: Tone;
  title: string;
  message: string;
}

function getRestriction(rejectionCode: string | null): Restriction {
  switch (rejectionCode) {
    case 'account_underage':
      return {
        tone: 'neutral',
        title: 'This app is for adults 18+',
        message:
          'Sorry, you can’t use Ippuku. This account stays locked, and support can’t reopen it or change its birth date.',
      };
    case 'account_banned':
      return {
        tone: 'danger',
        title: 'Your account is banned',
        message:
          'A moderator found that it broke our community standards. If you think that’s a mistake, please write to us.',
      };
    default:
      return {
        tone: 'treat',
        title: 'Your account is suspended',
        message:
          'After a report, your profile and chats are hidden for now. We’ll email you if a moderator lifts the suspension.',
      };
  }
}

export function AccountRestrictedScreen(): ReactNode {
  const dispatch = useAppDispatch();
  const openUrl = useOpenUrl();
  const rejectionCode = useAppSelector((state) => state.session.rejectionCode);
  // The text must not change while the screen animates out.
  const [{ tone, title, message }] = useState(getRestriction(rejectionCode));

  function returnToSignIn(): void {
    dispatch(dismissRejection());
  }

  useBackHandler(true, returnToSignIn);

  return (
    <ScrollScreen footer={<Button label="Back to sign-in" onPress={returnToSignIn} />}>
      <EmptyStateContent
        illustration={<NorenIllustration tone={tone} />}
        title={title}
        message={message}
      />
      <RowGroup>
        <SupportRow />
        <Row
          icon="heart"
          label="Community standards"
          trailingIcon="open-outline"
          onPress={() => openUrl('/community')}
        />
        <Row
          icon="trash"
          tone="danger"
          label="Delete account"
          trailingIcon="open-outline"
          onPress={() => openUrl('/delete-account')}
        />
      </RowGroup>
    </ScrollScreen>
  );
}
