/** Loads messages over HTTP into their thread. Each thunk rejects with an `ApiError`. */
import { generatedApi, type ListMessagesApiArg, type MessagePage } from '../api/generatedApi';
import type { AppThunk } from '../types';
import { addMessages, restartThread, selectThread, STORED_MESSAGE_COUNT } from './slice';
import { getFirstSequence, getLastContiguousSequence, hasOlderMessages } from './threads';

const CATCH_UP_LIMIT = 100;

function fetchMessagePage(request: ListMessagesApiArg): AppThunk<Promise<MessagePage>> {
  return (dispatch) => {
    const query = dispatch(
      generatedApi.endpoints.listMessages.initiate(request, { forceRefetch: true }),
    );
    return query.unwrap().finally(query.unsubscribe);
  };
}

/** Fetches what follows the last contiguous message, or the latest page if too much is missing. */
export function catchUpThread(matchId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const thread = selectThread(getState(), matchId);
    const hasRecentHistory =
      thread && (thread.length >= STORED_MESSAGE_COUNT || !hasOlderMessages(thread));
    if (hasRecentHistory) {
      const afterSequence = getLastContiguousSequence(thread);
      const { messages, hasMore } = await dispatch(
        fetchMessagePage({ matchId, afterSequence, limit: CATCH_UP_LIMIT }),
      );
      if (!hasMore) {
        dispatch(addMessages({ matchId, messages }));
        return;
      }
    }
    const { messages } = await dispatch(fetchMessagePage({ matchId }));
    dispatch(restartThread({ matchId, messages }));
  };
}

export function loadOlderMessages(matchId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const beforeSequence = getFirstSequence(selectThread(getState(), matchId) ?? []);
    const { messages } = await dispatch(fetchMessagePage({ matchId, beforeSequence }));
    dispatch(addMessages({ matchId, messages }));
  };
}
