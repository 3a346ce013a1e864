import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useCallback } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { EmptyState, Screen, Section, TabHeader } from '@/components';
import { IncomingSwipesRow } from '@/modules/deck/components/IncomingSwipesRow';
import { UpcomingPlans } from '@/modules/plans';
import { PageStatus } from '@/modules/shared/components/PageStatus';
import { QueryFallback } from '@/modules/shared/components/QueryFallback';
import { useNow } from '@/modules/shared/hooks/useNow';
import { useAppSelector } from '@/store/hooks';
import { selectOutboxMessages } from '@/store/outbox/slice';
import { SPACING } from '@/theme';

import { CLOCK_INTERVAL_MS } from '../chatText';
import { ConversationRow } from '../components/ConversationRow';
import { FailedMessage } from '../components/FailedMessage';
import { NewMatchList } from '../components/NewMatchList';
import { ChatIllustration } from '../components/illustrations';
import { useIsCompact } from '../hooks/useIsCompact';
import { type MatchList, useMatchList } from '../hooks/useMatchList';

export function ChatsScreen(): ReactNode {
  const navigation = useNavigation();
  const now = useNow(CLOCK_INTERVAL_MS);
  const newMatchList = useMatchList('new');
  const conversationList = useMatchList('conversation');
  const conversations = conversationList.matches ?? [];
  // In a compact window, the top row would push the retry button out of view.
  const hasOnlyError = useIsCompact() && !conversationList.matches && !!conversationList.error;
  const failedMessages = useAppSelector(selectOutboxMessages).filter(
    ({ failureCode }) => failureCode,
  );

  const openChat = useCallback(
    (matchId: string) => navigation.navigate('Chat', { matchId }),
    [navigation],
  );

  return (
    <Screen header={<TabHeader title="Chats" />}>
      <FlatList
        data={conversations}
        renderItem={({ item, index }) => (
          <ConversationRow
            match={item}
            now={now}
            isFirst={index === 0}
            isLast={index === conversations.length - 1}
            onOpenChat={openChat}
          />
        )}
        ListHeaderComponent={
          <View style={styles.header}>
            {!hasOnlyError && <IncomingSwipesRow />}
            <UpcomingPlans onOpenChat={openChat} />
            {failedMessages.map((message) => (
              <FailedMessage key={message.clientId} message={message} />
            ))}
            <NewMatchList list={newMatchList} onOpenChat={openChat} />
            {conversations.length > 0 && <Section title="Messages" />}
          </View>
        }
        ListEmptyComponent={
          <NoConversations newMatchList={newMatchList} conversationList={conversationList} />
        }
        ListFooterComponent={
          <PageStatus
            isLoading={conversationList.isFetchingNextPage}
            hasFailed={conversationList.isFetchNextPageError}
            retryLabel="Load more chats"
            onRetry={conversationList.loadNextPage}
          />
        }
        onEndReached={
          conversationList.isFetchNextPageError ? undefined : conversationList.loadNextPage
        }
        contentContainerStyle={styles.content}
      />
    </Screen>
  );
}

interface NoConversationsProps {
  newMatchList: MatchList;
  conversationList: MatchList;
}

function NoConversations({ newMatchList, conversationList }: NoConversationsProps): ReactNode {
  const navigation = useNavigation();
  const isCompact = useIsCompact();
  const lists = [conversationList, newMatchList];
  const unloadedList = lists.find(({ matches }) => !matches);

  if (unloadedList) {
    const refetch = (): unknown => Promise.all(lists.map((list) => list.refetch()));
    return <QueryFallback query={{ ...unloadedList, refetch }} />;
  }
  if (newMatchList.matches?.length) {
    return (
      <EmptyState
        illustration={!isCompact && <ChatIllustration />}
        title="Say hello"
        message="Tap a new match to start chatting."
      />
    );
  }
  return (
    <EmptyState
      illustration={<ChatIllustration />}
      title="No chats yet"
      message="Match with someone to start one."
      action={{
        label: 'Find people',
        onPress: () => navigation.navigate('Tabs', { screen: 'Deck' }),
      }}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingBottom: SPACING.lg },
  header: { gap: SPACING.lg, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
});
