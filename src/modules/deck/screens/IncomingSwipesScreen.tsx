import type { ReactNode } from 'react';
import { ActivityIndicator, FlatList, StyleSheet } from 'react-native';

import {
  Button,
  DetailHeader,
  EmptyState,
  Screen,
  Skeleton,
  SkeletonBlock,
  Text,
  useBottomInset,
} from '@/components';
import { QueryFallback } from '@/modules/shared/components/QueryFallback';
import { hasErrorCode } from '@/store/api/errors';
import { useListIncomingSwipePagesInfiniteQuery } from '@/store/deck/api';
import { useAppSelector } from '@/store/hooks';
import { RADIUS, SPACING, useColors } from '@/theme';
import type { ScreenProps } from '@/types/navigation';

import { IncomingSwipeTile, TILE_WIDTH } from '../components/IncomingSwipeTile';
import { InvitationIllustration } from '../components/illustrations';

export function IncomingSwipesScreen({ navigation }: ScreenProps<'IncomingSwipes'>): ReactNode {
  const colors = useColors();
  const bottomInset = useBottomInset();
  const query = useListIncomingSwipePagesInfiniteQuery();
  const pendingSwipes = useAppSelector((state) => state.deck.pendingSwipes);
  const items = query.data?.pages
    .flatMap((page) => page.items)
    .filter(({ profile }) => !pendingSwipes.some((swipe) => swipe.targetId === profile.id));

  function renderFooter(): ReactNode {
    if (query.isFetchingNextPage) {
      return <ActivityIndicator aria-label="Loading more" color={colors.primary} />;
    }
    if (!query.isFetchNextPageError) return null;
    return <Button label="Load more" variant="secondary" onPress={() => query.fetchNextPage()} />;
  }

  function renderContent(): ReactNode {
    if (hasErrorCode(query.error, 'entitlement_required')) {
      return (
        <EmptyState
          illustration={<InvitationIllustration />}
          title="See who wants to meet"
          message="This comes with unlimited access."
          action={{
            label: 'See options',
            onPress: () => navigation.navigate('Paywall', { trigger: 'incoming_swipes' }),
          }}
        />
      );
    }
    if (!items) return <QueryFallback query={query} skeleton={<GridSkeleton />} />;
    if (items.length === 0) {
      return (
        <EmptyState
          illustration={<InvitationIllustration />}
          title="No one waiting right now"
          message="When someone sends you a matcha, they’ll appear here."
          action={{
            label: 'Go to the deck',
            onPress: () => navigation.popTo('Tabs', { screen: 'Deck' }),
          }}
        />
      );
    }
    return (
      <FlatList
        testID="incoming-swipes"
        data={items}
        numColumns={2}
        keyExtractor={(item) => item.profile.id}
        renderItem={({ item }) => <IncomingSwipeTile card={item} />}
        onEndReached={() => {
          if (query.hasNextPage && !query.isFetching && !query.isError) void query.fetchNextPage();
        }}
        ListHeaderComponent={<Text color="textSecondary">Send one back to start chatting.</Text>}
        ListFooterComponent={<>{renderFooter()}</>}
        columnWrapperStyle={styles.row}
        contentContainerStyle={[styles.grid, { paddingBottom: bottomInset + SPACING.lg }]}
      />
    );
  }

  return (
    <Screen header={<DetailHeader title="Wants a matcha with you" />}>{renderContent()}</Screen>
  );
}

function GridSkeleton(): ReactNode {
  return (
    <Skeleton style={[styles.row, styles.skeleton]}>
      {Array.from({ length: 4 }, (_, index) => (
        <SkeletonBlock key={index} width={TILE_WIDTH} height={240} radius={RADIUS.card} />
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  grid: { gap: SPACING.lg, padding: SPACING.lg },
  row: { flexDirection: 'row', justifyContent: 'space-between' },
  skeleton: { flexWrap: 'wrap', rowGap: SPACING.lg, padding: SPACING.lg },
});
