import type { ReactNode } from 'react';

import { DetailHeader, Screen } from '@/components';
import { QueryFallback } from '@/modules/shared/components/QueryFallback';
import { hasErrorCode } from '@/store/api/errors';
import { useGetMatchQuery } from '@/store/chat/api';
import { selectListedMatch } from '@/store/chat/matchList';
import { useAppSelector } from '@/store/hooks';
import type { ScreenProps } from '@/types/navigation';

import { ChatHeader } from '../components/ChatHeader';
import { ClosedChat } from '../components/ClosedChat';
import { Conversation } from '../components/Conversation';
import { ThreadSkeleton } from '../components/ThreadSkeleton';

export function ChatScreen({ route }: ScreenProps<'Chat'>): ReactNode {
  const { matchId } = route.params;
  const query = useGetMatchQuery({ matchId });
  // The chat list's copy opens the chat at once, and offline.
  const match = useAppSelector((state) => query.currentData ?? selectListedMatch(state, matchId));
  const isClosed = hasErrorCode(query.error, 'not_found');

  function renderContent(): ReactNode {
    if (isClosed) return <ClosedChat matchId={matchId} />;
    if (match) return <Conversation key={matchId} match={match} />;
    return <QueryFallback query={query} skeleton={<ThreadSkeleton />} />;
  }

  const header = match ? (
    <ChatHeader match={match} isClosed={isClosed} />
  ) : (
    <DetailHeader title="Chat" />
  );
  return <Screen header={header}>{renderContent()}</Screen>;
}
