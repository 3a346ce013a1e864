import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { EmptyState, useAnnouncement } from '@/components';
import { SPACING } from '@/theme';

import { FailedMessage } from './FailedMessage';
import { EmptyBowlIllustration } from './illustrations';
import { useIsCompact } from '../hooks/useIsCompact';
import { useReturnToChats } from '../hooks/useReturnToChats';
import { useUnsentMessages } from '../hooks/useUnsentMessages';

const TITLE = 'This chat has ended';

/** The same for an unmatch, a block and a sanction, so that it reveals none of them. */
export function ClosedChat({ matchId }: { matchId: string }): ReactNode {
  const returnToChats = useReturnToChats();
  const failedMessages = useUnsentMessages(matchId).filter(({ failureCode }) => failureCode);
  const hasIllustration = !useIsCompact() || failedMessages.length === 0;
  useAnnouncement(TITLE);

  return (
    <ScrollView contentContainerStyle={styles.content}>
      {failedMessages.map((message) => (
        <FailedMessage key={message.clientId} message={message} />
      ))}
      <EmptyState
        illustration={hasIllustration && <EmptyBowlIllustration />}
        title={TITLE}
        message="You can’t send messages here any more."
        action={{ label: 'Back to Chats', onPress: returnToChats }}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingTop: SPACING.lg },
});
