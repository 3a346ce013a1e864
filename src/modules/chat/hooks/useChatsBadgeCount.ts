import { useGetUnreadTotalQuery, useListMatchPagesInfiniteQuery } from '@/store/chat/api';

const LIST_OPTIONS = {
  selectFromResult: () => ({}),
  // A cold start returns to the first page, which bounds what is saved on the phone.
  refetchCachedPages: false,
};

export function useChatsBadgeCount(): number {
  // The tab bar keeps the lists current, so they are readable offline even if Chats was not opened.
  useListMatchPagesInfiniteQuery('new', LIST_OPTIONS);
  useListMatchPagesInfiniteQuery('conversation', LIST_OPTIONS);
  return useGetUnreadTotalQuery().data?.unreadCount ?? 0;
}
