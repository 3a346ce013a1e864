import { type ReactNode, useState } from 'react';

import {
  Button,
  DetailHeader,
  Dialog,
  Notice,
  Row,
  RowGroup,
  ScrollScreen,
  useShowToast,
} from '@/components';
import { getErrorText } from '@/modules/shared/errorText';
import { useDeleteAccountMutation } from '@/store/account/api';
import { useAppDispatch } from '@/store/hooks';
import { endSession } from '@/store/session/thunks';

import { DataExportRow } from '../components/DataExportRow';
import { PauseRow } from '../components/PreferenceRows';

export function DeleteAccountScreen(): ReactNode {
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const [isConfirming, setIsConfirming] = useState(false);
  const [deleteAccount, { error, reset }] = useDeleteAccountMutation();

  async function confirmDeletion(): Promise<void> {
    const result = await deleteAccount();
    if (result.error) return;
    await dispatch(endSession({ isForced: false }));
    showToast({ icon: 'checkmark-circle', text: 'Your account is deleted.' });
  }

  function cancelDeletion(): void {
    setIsConfirming(false);
    reset();
  }

  return (
    <ScrollScreen
      header={<DetailHeader title="Delete account" />}
      footer={
        <Button label="Delete my account" variant="danger" onPress={() => setIsConfirming(true)} />
      }
    >
      <Notice
        icon="warning"
        tone="treat"
        text="This doesn’t cancel a subscription. Cancel it in your app store, or you’ll still be charged."
      />
      <RowGroup title="What’s removed">
        <Row
          icon="person"
          label="Your profile"
          description="Photos, name, bio, birth date and email"
        />
        <Row
          icon="albums"
          label="Your activity"
          description="Swipes, upcoming plans, bonus matchas and free days"
        />
      </RowGroup>
      <RowGroup title="What’s kept">
        <Row
          icon="chatbubbles"
          label="Messages you sent"
          description="Shown as from “Deleted member”"
        />
        <Row
          icon="shield-checkmark"
          label="Safety and purchase records"
          description="Reports, sanctions and other people’s blocks still apply if you join again"
        />
      </RowGroup>
      <RowGroup title="Before you go">
        <PauseRow />
        <DataExportRow />
      </RowGroup>
      <Dialog
        isOpen={isConfirming}
        icon="trash"
        tone="danger"
        title="Delete your account?"
        message="Your profile and photos go straight away. This can’t be undone."
        error={error && getErrorText(error)}
        confirmLabel="Delete for good"
        onConfirm={confirmDeletion}
        cancelLabel="Keep my account"
        onCancel={cancelDeletion}
      />
    </ScrollScreen>
  );
}
