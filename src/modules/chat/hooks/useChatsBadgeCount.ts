import { useGetUnreadTotalQuery, useListMatchPagesInfiniteQuery } from '@/store/chat/api';

const SUBSCRIPTION_ONLY = { selectFromResult: () => ({}) };

export function useChatsBadgeCount(): number {
  // The tab bar keeps the lists current, so they are readable offline even if Chats was not opened.
  useListMatchPagesInfiniteQuery('new', SUBSCRIPTION_ONLY);
  useListMatchPagesInfiniteQuery('conversation', SUBSCRIPTION_ONLY);
  return useGetUnreadTotalQuery().data?.unreadCount ?? 0;
}
