import type { ReactNode } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';

import { Avatar, Card, Text, useBottomInset } from '@/components';
import { PageStatus } from '@/modules/shared/components/PageStatus';
import { QueryFallback } from '@/modules/shared/components/QueryFallback';
import { SPACING } from '@/theme';

/** With no-break spaces, so that a narrow row keeps the date on one line. */
export const DATE_PATTERN = 'd\u00A0MMM\u00A0yyyy';

/** In a narrower window, the icon would push the actions onto a second line. */
const MIN_WIDTH_FOR_ICON = 375;
const MIN_TEXT_WIDTH = 110;

interface Person {
  userId: string;
  firstName: string | null;
}

interface PersonListProps<Item> {
  query: {
    data?: { pages: { items: Item[] }[] };
    error?: unknown;
    isFetching: boolean;
    isFetchingNextPage: boolean;
    isFetchNextPageError: boolean;
    hasNextPage: boolean;
    refetch: () => unknown;
    fetchNextPage: () => unknown;
  };
  introduction: string;
  emptyState: ReactNode;
  getDescription: (item: Item) => string;
  renderActions: (item: Item) => ReactNode;
}

export function getPersonName({ firstName }: Person): string {
  return firstName ?? 'Deleted member';
}

/** A paged list of people who are hidden from the member, so it shows no photo. */
export function PersonList<Item extends Person>({
  query,
  introduction,
  emptyState,
  getDescription,
  renderActions,
}: PersonListProps<Item>): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  const hasIcon = width / fontScale >= MIN_WIDTH_FOR_ICON;
  const bottomInset = useBottomInset();
  if (!query.data) return <QueryFallback query={query} />;
  const people = query.data.pages.flatMap((page) => page.items);
  if (people.length === 0) return emptyState;

  const canLoadNextPage = query.hasNextPage && !query.isFetching && !query.isFetchNextPageError;
  return (
    <FlatList
      data={people}
      keyExtractor={(person) => person.userId}
      contentContainerStyle={[styles.list, { paddingBottom: bottomInset + SPACING.xl }]}
      ListHeaderComponent={
        <Text variant="small" color="textSecondary" style={styles.introduction}>
          {introduction}
        </Text>
      }
      ListFooterComponent={
        <PageStatus
          isLoading={query.isFetchingNextPage}
          hasFailed={query.isFetchNextPageError}
          retryLabel="Load more"
          onRetry={query.fetchNextPage}
        />
      }
      onEndReached={() => canLoadNextPage && query.fetchNextPage()}
      renderItem={({ item }) => (
        <Card style={styles.row}>
          {hasIcon && <Avatar photo={null} size={44} />}
          <View style={{ flexGrow: 1, flexBasis: MIN_TEXT_WIDTH * fontScale }}>
            <Text variant="bodyStrong" numberOfLines={2}>
              {getPersonName(item)}
            </Text>
            <Text variant="small" color="textSecondary">
              {getDescription(item)}
            </Text>
          </View>
          <View style={styles.actions}>{renderActions(item)}</View>
        </Card>
      )}
    />
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.sm, padding: SPACING.lg },
  introduction: { marginBottom: SPACING.sm },
  // The actions wrap below the name with large text.
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: SPACING.md,
    rowGap: SPACING.sm,
    padding: SPACING.md,
  },
  actions: { flexDirection: 'row', alignItems: 'center' },
});
