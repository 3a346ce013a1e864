import { isAnyOf } from '@reduxjs/toolkit';

import { hasErrorCode } from '../api/errors';
import type { ChatMessage, MatchDetails } from '../api/generatedApi';
import type { MatchJoinRequest } from '../api/generatedSocketTypes';
import { socketEvents } from '../connection/socketEvents';
import type { AppThunk, StartListening } from '../types';
import { chatApi, getMatchTag, MATCH_LISTS_TAG } from './api';
import { selectListedMatch, showMessageInList, showReadMarkerInList } from './matchList';
import { addMessages, removeChat, selectStoredMatchIds, selectThread } from './slice';
import { getLastContiguousSequence } from './threads';

const PREFETCHED_THREAD_COUNT = 10;

export function receiveMessage(message: ChatMessage): AppThunk {
  return (dispatch, getState) => {
    const { matchId, sequence } = message;
    const lastSequence = getLastContiguousSequence(selectThread(getState(), matchId) ?? []);
    dispatch(addMessages({ matchId, messages: [message] }));
    dispatch(showMessageInList(message));
    if (sequence > lastSequence + 1) dispatch(chatApi.util.invalidateTags([getMatchTag(matchId)]));
  };
}

/** Makes the most recent conversations readable offline before the member opens them. */
function prefetchThreads(matches: MatchDetails[]): AppThunk {
  return (dispatch, getState) => {
    for (const { id, lastMessage } of matches.slice(0, PREFETCHED_THREAD_COUNT)) {
      const lastSequence = getLastContiguousSequence(selectThread(getState(), id) ?? []);
      if (lastMessage && lastMessage.sequence > lastSequence) {
        dispatch(chatApi.util.prefetch('syncThread', id, { force: true }));
      }
    }
  };
}

/** A 404 removes the chat from the phone. A chat that is read-only or on a later page stays. */
function revalidateMatch(matchId: string): AppThunk {
  return (dispatch) => dispatch(chatApi.util.prefetch('getMatch', { matchId }, { force: true }));
}

/** Finds the chats that closed without an event, such as while the phone was offline. */
function revalidateUnlistedMatches(): AppThunk {
  return (dispatch, getState) => {
    for (const matchId of selectStoredMatchIds(getState())) {
      if (!selectListedMatch(getState(), matchId)) dispatch(revalidateMatch(matchId));
    }
  };
}

export function registerChatListeners(startListening: StartListening): void {
  startListening({
    actionCreator: socketEvents['message:new'],
    effect: ({ payload }, { dispatch }) => dispatch(receiveMessage(payload.message)),
  });

  startListening({
    actionCreator: socketEvents['match:new'],
    effect: async ({ payload }, { dispatch, extra }) => {
      const request: MatchJoinRequest = { matchId: payload.matchId };
      // A failure needs no retry: a socket that reconnects enters the rooms of all its matches.
      await extra.socketClient.sendEvent('match:join', request).catch(() => undefined);
      dispatch(chatApi.util.invalidateTags(['Matches']));
    },
  });

  startListening({
    actionCreator: socketEvents['match:closed'],
    effect: ({ payload }, { dispatch }) => {
      dispatch(chatApi.util.invalidateTags(['Matches']));
      dispatch(revalidateMatch(payload.matchId));
    },
  });

  startListening({
    matcher: isAnyOf(socketEvents['plan:new'], socketEvents['plan:update'], socketEvents.block),
    effect: (_, { dispatch }) => {
      dispatch(chatApi.util.invalidateTags([MATCH_LISTS_TAG]));
    },
  });

  startListening({
    matcher: chatApi.endpoints.listMatchPages.matchFulfilled,
    effect: ({ payload }, { dispatch }) => {
      dispatch(prefetchThreads(payload.pages[0]?.matches ?? []));
      dispatch(revalidateUnlistedMatches());
    },
  });

  startListening({
    matcher: chatApi.endpoints.getMatch.matchRejected,
    effect: ({ payload, meta }, { dispatch }) => {
      if (hasErrorCode(payload, 'not_found')) dispatch(removeChat(meta.arg.originalArgs.matchId));
    },
  });

  startListening({
    matcher: chatApi.endpoints.updateReadMarker.matchFulfilled,
    effect: ({ meta }, { dispatch }) => {
      const { matchId, readMarker } = meta.arg.originalArgs;
      dispatch(showReadMarkerInList(matchId, readMarker.sequence));
    },
  });
}
