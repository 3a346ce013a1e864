import { createAction } from '@reduxjs/toolkit';
import type { CombinedState, EndpointDefinitions } from '@reduxjs/toolkit/query';

/** The slices whose `stored` property is saved on the phone, for each member. */
export const STORED_SLICE_NAMES = ['billing', 'chat', 'deck', 'outbox', 'setup'] as const;

export type StoredSliceName = (typeof STORED_SLICE_NAMES)[number];

export type MemberState = Partial<Record<StoredSliceName, object>> & {
  api?: CombinedState<EndpointDefinitions, string, 'api'>;
};

export const restoreMemberState = createAction<MemberState>('persistence/restoreMemberState');
