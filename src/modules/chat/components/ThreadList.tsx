import { type ReactNode, useEffect, useRef, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { IconButton } from '@/components';
import { PageStatus } from '@/modules/shared/components/PageStatus';
import type { MatchDetails, PlanDetails } from '@/store/api/generatedApi';
import { SPACING } from '@/theme';

import { ThreadRow } from './ThreadRow';
import { ThreadStart } from './ThreadStart';
import type { OlderHistory } from '../hooks/useOlderHistory';
import type { ThreadItem } from '../threadItems';

// The list scrolls to a new message only within this distance of the latest one.
const AUTOSCROLL_THRESHOLD = 120;
const SCROLL_ANCHOR = { minIndexForVisible: 0, autoscrollToTopThreshold: AUTOSCROLL_THRESHOLD };

interface ThreadListProps {
  match: MatchDetails;
  items: ThreadItem[];
  isStartLoaded: boolean;
  olderHistory: OlderHistory;
  onSuggestAnother: (plan: PlanDetails) => void;
}

export function ThreadList({
  match,
  items,
  isStartLoaded,
  olderHistory,
  onSuggestAnother,
}: ThreadListProps): ReactNode {
  const listRef = useRef<FlatList<ThreadItem>>(null);
  const [isScrolledBack, setIsScrolledBack] = useState(false);
  const latestUnsentKey = items[0]?.kind === 'unsent' ? items[0].key : null;

  useEffect(() => {
    if (latestUnsentKey) listRef.current?.scrollToOffset({ offset: 0 });
  }, [latestUnsentKey]);

  return (
    <View style={styles.container}>
      <FlatList
        ref={listRef}
        inverted
        role="log"
        aria-label="Messages"
        tabIndex={0}
        data={items}
        renderItem={({ item }) => (
          <View style={styles.row}>
            <ThreadRow item={item} match={match} onSuggestAnother={onSuggestAnother} />
          </View>
        )}
        initialNumToRender={20}
        // Android cannot select text in a list that clips its rows.
        removeClippedSubviews={false}
        maintainVisibleContentPosition={SCROLL_ANCHOR}
        onScroll={({ nativeEvent }) =>
          setIsScrolledBack(nativeEvent.contentOffset.y > AUTOSCROLL_THRESHOLD)
        }
        onEndReached={olderHistory.status === 'failed' ? undefined : olderHistory.loadPage}
        ListFooterComponent={
          isStartLoaded ? (
            <ThreadStart otherProfile={match.otherProfile} createdAt={match.createdAt} />
          ) : (
            <PageStatus
              isLoading={olderHistory.status === 'loading'}
              hasFailed={olderHistory.status === 'failed'}
              retryLabel="Load earlier messages"
              onRetry={olderHistory.loadPage}
            />
          )
        }
        ListFooterComponentStyle={styles.footer}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
      {isScrolledBack && (
        <View style={styles.latestButton}>
          <IconButton
            icon="chevron-down"
            label="Go to the latest message"
            variant="raised"
            onPress={() => listRef.current?.scrollToOffset({ offset: 0 })}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  content: { flexGrow: 1, paddingHorizontal: 14, paddingVertical: SPACING.sm },
  footer: { flexGrow: 1, justifyContent: 'center' },
  row: { paddingVertical: 3 },
  latestButton: { position: 'absolute', right: SPACING.md, bottom: SPACING.md },
});
