import type { ChatMessage, MatchDetails } from '@/store/api/generatedApi';

import { buildProfile, START_TIME } from '../factories';

export const MATCH_ID = 'match-amara';

/** A match with Amara that has no message yet. */
export function buildMatch(overrides: Partial<MatchDetails> = {}): MatchDetails {
  const otherProfile = overrides.otherProfile ?? buildProfile();
  return {
    id: MATCH_ID,
    otherUserId: otherProfile.id,
    otherProfile,
    createdAt: START_TIME.toISOString(),
    lastActivityAt: START_TIME.toISOString(),
    lastMessage: null,
    unreadCount: 0,
    latestPlan: null,
    ...overrides,
  };
}

/** A message from Amara whose body is "Message <sequence>". */
export function buildMessage(sequence: number, overrides: Partial<ChatMessage> = {}): ChatMessage {
  return {
    id: `message-${sequence}`,
    matchId: MATCH_ID,
    sequence,
    senderId: 'user-amara',
    clientId: `client-${sequence}`,
    body: `Message ${sequence}`,
    sentAt: START_TIME.toISOString(),
    ...overrides,
  };
}

export function buildMessages(count: number): ChatMessage[] {
  return Array.from({ length: count }, (_, index) => buildMessage(index + 1));
}
