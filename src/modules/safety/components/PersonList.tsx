import type { ReactNode } from 'react';
import { ActivityIndicator, FlatList, StyleSheet, View } from 'react-native';

import { Avatar, Button, Card, Text, useBottomInset } from '@/components';
import { QueryFallback } from '@/modules/shared/components/QueryFallback';
import { SPACING, useColors } from '@/theme';

/** With no-break spaces, so that a narrow row keeps the date on one line. */
export const DATE_PATTERN = 'd\u00A0MMM\u00A0yyyy';

interface Person {
  userId: string;
  firstName: string | null;
}

interface PersonListProps<Item> {
  query: {
    data?: { pages: { items: Item[] }[] };
    error?: unknown;
    isFetching: boolean;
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
  const colors = useColors();
  const bottomInset = useBottomInset();
  if (!query.data) return <QueryFallback query={query} />;
  const people = query.data.pages.flatMap((page) => page.items);
  if (people.length === 0) return emptyState;

  const footer = query.error ? (
    <Button variant="plain" label="Load more" onPress={async () => query.fetchNextPage()} />
  ) : (
    <ActivityIndicator aria-label="Loading more" color={colors.primary} />
  );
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
      ListFooterComponent={query.hasNextPage ? footer : null}
      onEndReached={() => query.hasNextPage && !query.error && query.fetchNextPage()}
      renderItem={({ item }) => (
        <Card style={styles.row}>
          <Avatar photo={null} size={44} />
          <View style={styles.texts}>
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
  // The actions wrap below the name on a narrow phone, or with large text.
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: SPACING.md,
    padding: SPACING.md,
  },
  texts: { flexGrow: 1, flexBasis: 110 },
  actions: { flexDirection: 'row', alignItems: 'center' },
});
