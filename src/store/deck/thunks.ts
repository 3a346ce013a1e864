import { nanoid } from '@reduxjs/toolkit';

import { hasErrorCode } from '../api/errors';
import type { SwipeRequest, SwipeResult } from '../api/generatedApi';
import type { AppThunk } from '../types';
import { deckApi } from './api';
import type { PageRequest } from './mergePage';
import { deckActions, selectUndoableCard } from './slice';

const LOW_CARD_COUNT = 8;

const { createSwipe, getDeckPage, undoPass } = deckApi.endpoints;

export function loadDeckPage(mode: PageRequest['mode']): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const { stored, pendingSwipes } = getState().deck;
    const cachedIds = mode === 'append' ? stored.cards.map((card) => card.profile.id) : [];
    const excludedIds = [...cachedIds, ...pendingSwipes.map((swipe) => swipe.targetId)];
    const id = nanoid();
    dispatch(deckActions.startPageRequest({ id, mode }));
    const request = dispatch(getDeckPage.initiate({ deckPageRequest: { excludedIds } }));
    const { data: page, error } = await request;
    request.reset();
    dispatch(
      page ? deckActions.receivePage({ id, page }) : deckActions.failPageRequest({ id, error }),
    );
  };
}

/** Refreshes a stale deck, or extends a short one. It makes one request at a time. */
export function loadDeckPageIfDue(): AppThunk {
  return (dispatch, getState) => {
    const { stored, isStale, pageRequest, pageError } = getState().deck;
    if (pageRequest || pageError) return;
    if (isStale) {
      void dispatch(loadDeckPage('refresh'));
    } else if (stored.hasMore && stored.cards.length <= LOW_CARD_COUNT) {
      void dispatch(loadDeckPage('append'));
    }
  };
}

/**
 * Removes the card at once, and returns it to the deck if the request fails. Resolves to null for
 * a repeat of a swipe in flight, and for a member who became hidden after the card was loaded.
 */
export function sendSwipe(swipe: SwipeRequest): AppThunk<Promise<SwipeResult | null>> {
  return async (dispatch, getState) => {
    const { targetId } = swipe;
    if (getState().deck.pendingSwipes.some((pending) => pending.targetId === targetId)) return null;
    dispatch(deckActions.startSwipe(swipe));
    const request = dispatch(createSwipe.initiate({ swipeRequest: swipe }));
    try {
      const result = await request.unwrap();
      dispatch(deckApi.util.updateQueryData('getAllowance', undefined, () => result.allowance));
      dispatch(removeIncomingSwipe(targetId));
      dispatch(deckActions.confirmSwipe(targetId));
      return result;
    } catch (error) {
      if (hasErrorCode(error, 'not_found')) {
        dispatch(deckActions.discardMember(targetId));
        return null;
      }
      dispatch(deckActions.revertSwipe(targetId));
      throw error;
    } finally {
      request.reset();
    }
  };
}

export function undoLastPass(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const targetId = selectUndoableCard(getState())?.profile.id;
    if (!targetId) return;
    try {
      await dispatch(undoPass.initiate({ targetId })).unwrap();
      dispatch(deckActions.returnPassedCard(targetId));
    } catch (error) {
      if (hasErrorCode(error, 'not_found') || hasErrorCode(error, 'swipe_final')) {
        dispatch(deckActions.discardMember(targetId));
      }
      throw error;
    }
  };
}

function removeIncomingSwipe(senderId: string): AppThunk<unknown> {
  return deckApi.util.updateQueryData('listIncomingSwipePages', undefined, ({ pages }) => {
    for (const page of pages) {
      page.items = page.items.filter((item) => item.profile.id !== senderId);
    }
  });
}
