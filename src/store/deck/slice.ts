import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';

import { findCard, mergePage, type PageRequest } from './mergePage';
import {
  type DeckCard,
  type DeckPage,
  generatedApi,
  type SwipeKind,
  type SwipeRequest,
} from '../api/generatedApi';
import { refreshServerData } from '../connection/slice';
import { socketEvents } from '../connection/socketEvents';

/** A card that is leaving the deck, or coming back, on the side that `kind` swipes to. */
export interface CardMotion {
  card: DeckCard;
  kind: SwipeKind;
  direction: 'out' | 'in';
}

interface PendingSwipe extends SwipeRequest {
  /** Missing if the member answered a profile that is not among the cached cards. */
  card?: DeckCard;
}

interface DeckState {
  stored: {
    /** The station and filter that `cards` were selected for. */
    criteria: string | null;
    cards: DeckCard[];
    hasMore: boolean;
  };
  isStale: boolean;
  pageRequest: PageRequest | null;
  pageError: unknown;
  pendingSwipes: PendingSwipe[];
  motions: CardMotion[];
  lastPassedCard: DeckCard | null;
}

const initialState: DeckState = {
  stored: { criteria: null, cards: [], hasMore: true },
  isStale: true,
  pageRequest: null,
  pageError: null,
  pendingSwipes: [],
  motions: [],
  lastPassedCard: null,
};

const { completeProfile, getMe, updatePreferences, updateProfile } = generatedApi.endpoints;

export const deckSlice = createSlice({
  name: 'deck',
  initialState,
  reducers: {
    startPageRequest(state, { payload }: PayloadAction<Omit<PageRequest, 'changedIds'>>) {
      const changedIds = [
        ...state.pendingSwipes.map((swipe) => swipe.targetId),
        ...state.motions.filter(isExit).map((motion) => motion.card.profile.id),
      ];
      state.pageRequest = { ...payload, changedIds };
      state.pageError = null;
      state.isStale = false;
    },
    receivePage(state, { payload }: PayloadAction<{ id: string; page: DeckPage }>) {
      if (state.pageRequest?.id !== payload.id) return;
      state.stored.cards = mergePage(state.stored.cards, payload.page, state.pageRequest);
      state.stored.hasMore = payload.page.hasMore;
      state.pageRequest = null;
    },
    failPageRequest(state, { payload }: PayloadAction<{ id: string; error: unknown }>) {
      if (state.pageRequest?.id !== payload.id) return;
      state.isStale ||= state.pageRequest.mode === 'refresh';
      state.pageError = payload.error;
      state.pageRequest = null;
    },
    markDeckStale(state) {
      state.isStale = true;
      state.pageError = null;
    },
    startSwipe(state, { payload }: PayloadAction<SwipeRequest>) {
      const card = findCard(state.stored.cards, payload.targetId);
      state.pendingSwipes.push({ ...payload, card });
      state.motions = state.motions.filter(isExit);
      if (card && card === state.stored.cards[0]) {
        state.motions.push({ card, kind: payload.kind, direction: 'out' });
      }
      removeCard(state, payload.targetId);
      if (payload.kind === 'pass') state.lastPassedCard = card ?? null;
    },
    confirmSwipe(state, { payload: targetId }: PayloadAction<string>) {
      takePendingSwipe(state, targetId);
      // The server is answering again, so a page request that failed can be retried.
      state.pageError = null;
    },
    revertSwipe(state, { payload: targetId }: PayloadAction<string>) {
      const swipe = takePendingSwipe(state, targetId);
      if (swipe?.card) returnCard(state, swipe.card, swipe.kind);
    },
    returnPassedCard(state, { payload: userId }: PayloadAction<string>) {
      const card = state.lastPassedCard;
      if (card?.profile.id !== userId) return;
      returnCard(state, card, 'pass');
    },
    discardMember(state, { payload: userId }: PayloadAction<string>) {
      discardMember(state, userId);
    },
    finishExit(state, { payload: userId }: PayloadAction<string>) {
      state.motions = state.motions.filter(
        (motion) => !isExit(motion) || motion.card.profile.id !== userId,
      );
    },
  },
  selectors: {
    selectTopCard: (state) => state.stored.cards.at(0),
    /** Null while the pass is in flight, because an undo could overtake it. */
    selectUndoableCard: ({ lastPassedCard, pendingSwipes }) =>
      pendingSwipes.some((swipe) => swipe.targetId === lastPassedCard?.profile.id)
        ? null
        : lastPassedCard,
  },
  extraReducers: (builder) => {
    builder
      .addCase(socketEvents.block, (state, { payload }) => discardMember(state, payload.userId))
      .addMatcher(isAnyOf(refreshServerData, socketEvents['deck:update']), (state) => {
        deckSlice.caseReducers.markDeckStale(state);
      })
      .addMatcher(
        isAnyOf(
          getMe.matchFulfilled,
          completeProfile.matchFulfilled,
          updateProfile.matchFulfilled,
          updatePreferences.matchFulfilled,
        ),
        (state, { payload: { profile, genderFilter } }) => {
          const criteria = profile && [profile.station.id, profile.gender, genderFilter].join();
          const isChanged = state.stored.criteria !== null && state.stored.criteria !== criteria;
          if (isChanged) return { ...initialState, stored: { ...initialState.stored, criteria } };
          state.stored.criteria = criteria;
          return state;
        },
      );
  },
});

export const deckActions = deckSlice.actions;
export const { selectTopCard, selectUndoableCard } = deckSlice.selectors;

export function isExit(motion: CardMotion): boolean {
  return motion.direction === 'out';
}

function takePendingSwipe(state: DeckState, targetId: string): PendingSwipe | undefined {
  const swipe = state.pendingSwipes.find((pending) => pending.targetId === targetId);
  state.pendingSwipes = state.pendingSwipes.filter((pending) => pending !== swipe);
  return swipe;
}

function removeCard(state: DeckState, userId: string): void {
  state.stored.cards = state.stored.cards.filter((card) => card.profile.id !== userId);
  state.pageRequest?.changedIds.push(userId);
  if (state.lastPassedCard?.profile.id === userId) state.lastPassedCard = null;
}

/** Removes the card of `userId`, which a failure of its swipe in flight then cannot return. */
function discardMember(state: DeckState, userId: string): void {
  takePendingSwipe(state, userId);
  removeCard(state, userId);
}

function returnCard(state: DeckState, card: DeckCard, kind: SwipeKind): void {
  // A refresh may have brought the card back already.
  removeCard(state, card.profile.id);
  state.stored.cards.unshift(card);
  state.motions = [
    ...state.motions.filter((motion) => motion.card.profile.id !== card.profile.id),
    { card, kind, direction: 'in' },
  ];
}
