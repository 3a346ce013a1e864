import { buildMatch, buildMessage } from '../../factories/chat';
import type { Handlers } from '../types';

export function createChatHandlers(): Handlers {
  return {
    listMatches: () => ({ matches: [], nextCursor: null }),
    getMatch: ({ params }) => buildMatch({ id: String(params.match_id) }),
    closeMatch: () => null,
    listMessages: () => ({ messages: [], hasMore: false }),
    sendMessage: ({ body }) => buildMessage(1, body),
    updateReadMarker: () => null,
    getUnreadTotal: () => ({ unreadCount: 0 }),
  };
}
