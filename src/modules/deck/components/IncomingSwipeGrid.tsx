import type { ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { Skeleton, SkeletonBlock, Text, useBottomInset } from '@/components';
import { PageStatus } from '@/modules/shared/components/PageStatus';
import type { DeckCard } from '@/store/api/generatedApi';
import { SPACING } from '@/theme';

import { IncomingSwipeTile, IncomingSwipeTileSkeleton } from './IncomingSwipeTile';

const SKELETON_TILE_COUNT = 4;

interface IncomingSwipeGridProps {
  cards: DeckCard[];
  query: {
    hasNextPage: boolean;
    isFetching: boolean;
    isFetchingNextPage: boolean;
    isError: boolean;
    isFetchNextPageError: boolean;
    fetchNextPage: () => unknown;
  };
}

export function IncomingSwipeGrid({ cards, query }: IncomingSwipeGridProps): ReactNode {
  const bottomInset = useBottomInset();

  return (
    <FlatList
      testID="incoming-swipes"
      data={cards}
      numColumns={2}
      keyExtractor={(card) => card.profile.id}
      renderItem={({ item }) => <IncomingSwipeTile card={item} />}
      onEndReached={() => {
        if (query.hasNextPage && !query.isFetching && !query.isError) query.fetchNextPage();
      }}
      ListHeaderComponent={<Text color="textSecondary">Send one back to start chatting.</Text>}
      ListFooterComponent={
        <PageStatus
          isLoading={query.isFetchingNextPage}
          hasFailed={query.isFetchNextPageError}
          retryLabel="Load more"
          onRetry={() => query.fetchNextPage()}
        />
      }
      columnWrapperStyle={styles.row}
      contentContainerStyle={[styles.grid, { paddingBottom: bottomInset + SPACING.lg }]}
    />
  );
}

export function IncomingSwipeGridSkeleton(): ReactNode {
  return (
    <Skeleton style={[styles.row, styles.skeleton]}>
      <SkeletonBlock width="65%" height={22} />
      {Array.from({ length: SKELETON_TILE_COUNT }, (_, index) => (
        <IncomingSwipeTileSkeleton key={index} />
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  grid: { gap: SPACING.lg, padding: SPACING.lg },
  row: { flexDirection: 'row', justifyContent: 'space-between' },
  skeleton: {
    flexShrink: 1,
    flexWrap: 'wrap',
    rowGap: SPACING.lg,
    padding: SPACING.lg,
    overflow: 'hidden',
  },
});
