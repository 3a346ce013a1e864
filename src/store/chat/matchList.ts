/** Reads and updates the cached chat list, so that a message does not cost a refetch of it. */
import type { ChatMessage, MatchDetails, MatchStage } from '../api/generatedApi';
import type { AppThunk, RootState } from '../types';
import { chatApi, MATCH_LISTS_TAG, UNREAD_TOTAL_TAG } from './api';

const selectListsByStage = {
  new: chatApi.endpoints.listMatchPages.select('new'),
  conversation: chatApi.endpoints.listMatchPages.select('conversation'),
};

function findMatch(state: RootState, stage: MatchStage, matchId: string): MatchDetails | undefined {
  const pages = selectListsByStage[stage](state).data?.pages ?? [];
  return pages.flatMap((page) => page.matches).find((match) => match.id === matchId);
}

export function selectListedMatch(state: RootState, matchId: string): MatchDetails | undefined {
  return findMatch(state, 'conversation', matchId) ?? findMatch(state, 'new', matchId);
}

/** Returns undefined while the list is being fetched, because the response would undo an update. */
function selectUpdatableConversation(state: RootState, matchId: string): MatchDetails | undefined {
  if (selectListsByStage.conversation(state).isLoading) return undefined;
  return findMatch(state, 'conversation', matchId);
}

function updateConversation(matchId: string, changes: Partial<MatchDetails>): AppThunk {
  return (dispatch) => {
    dispatch(
      chatApi.util.updateQueryData('listMatchPages', 'conversation', ({ pages }) => {
        const match = pages.flatMap((page) => page.matches).find(({ id }) => id === matchId);
        if (match) Object.assign(match, changes);
      }),
    );
  };
}

export function showMessageInList(message: ChatMessage): AppThunk {
  return (dispatch, getState) => {
    const isIncoming = message.senderId !== getState().session.userId;
    if (isIncoming) dispatch(chatApi.util.invalidateTags([UNREAD_TOTAL_TAG]));

    const match = selectUpdatableConversation(getState(), message.matchId);
    const nextSequence = (match?.lastMessage?.sequence ?? 0) + 1;
    if (!match || message.sequence > nextSequence) {
      dispatch(chatApi.util.invalidateTags([MATCH_LISTS_TAG]));
    } else if (message.sequence === nextSequence) {
      dispatch(
        updateConversation(match.id, {
          lastMessage: message,
          lastActivityAt: message.sentAt,
          unreadCount: match.unreadCount + Number(isIncoming),
        }),
      );
    }
  };
}

export function showReadMarkerInList(matchId: string, readSequence: number): AppThunk {
  return (dispatch, getState) => {
    const match = selectUpdatableConversation(getState(), matchId);
    if (match?.unreadCount === 0) return;
    if (match?.lastMessage?.sequence === readSequence) {
      dispatch(updateConversation(matchId, { unreadCount: 0 }));
    } else {
      dispatch(chatApi.util.invalidateTags([MATCH_LISTS_TAG]));
    }
  };
}
