import { createAction, type UnknownAction } from '@reduxjs/toolkit';

import type {
  BlockEvent,
  MatchClosedEvent,
  MatchNewEvent,
  MessageNewEvent,
  PlanNewEvent,
  PlanUpdateEvent,
} from '../api/generatedSocketTypes';

/** The action that is dispatched for each event from the server. */
export const socketEvents = {
  'message:new': createAction<MessageNewEvent>('socket/message:new'),
  'plan:new': createAction<PlanNewEvent>('socket/plan:new'),
  'plan:update': createAction<PlanUpdateEvent>('socket/plan:update'),
  'match:new': createAction<MatchNewEvent>('socket/match:new'),
  'match:closed': createAction<MatchClosedEvent>('socket/match:closed'),
  block: createAction<BlockEvent>('socket/block'),
  'deck:update': createAction('socket/deck:update'),
  'account:update': createAction('socket/account:update'),
};

export function createSocketAction(eventName: string, payload: unknown): UnknownAction {
  return { type: `socket/${eventName}`, payload };
}
