import { type ReactNode, useState } from 'react';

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
  // A pressed reminder changes the parameters of an open screen, whose state must not carry over.
  return <Chat key={route.params.matchId} matchId={route.params.matchId} />;
}

function Chat({ matchId }: { matchId: string }): ReactNode {
  const query = useGetMatchQuery({ matchId });
  // The chat list's copy opens the chat at once, and offline.
  const match = useAppSelector((state) => query.data ?? selectListedMatch(state, matchId));
  const isClosed = useIsClosed(query.error);

  function renderContent(): ReactNode {
    if (isClosed) return <ClosedChat matchId={matchId} />;
    if (match) return <Conversation match={match} />;
    return <QueryFallback query={query} skeleton={<ThreadSkeleton />} />;
  }

  const header = match ? (
    <ChatHeader match={match} isClosed={isClosed} />
  ) : (
    <DetailHeader title="Chat" />
  );
  return <Screen header={header}>{renderContent()}</Screen>;
}

/** True from a 404 until a request succeeds, so that an outage does not reopen the chat. */
function useIsClosed(error: unknown): boolean {
  const [wasClosed, setWasClosed] = useState(false);
  const isClosed = hasErrorCode(error, 'not_found') || (wasClosed && error !== undefined);
  if (isClosed !== wasClosed) setWasClosed(isClosed);
  return isClosed;
}
