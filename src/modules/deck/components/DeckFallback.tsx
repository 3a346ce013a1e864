import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { EmptyState, Skeleton, SkeletonBlock, useAnnouncement } from '@/components';
import { QueryFallback } from '@/modules/shared/components/QueryFallback';
import { useMe } from '@/modules/shared/hooks/useMe';
import { loadDeckPage } from '@/store/deck/thunks';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { createThemedStyles, RADIUS, SPACING } from '@/theme';

import { SwipeButtonsSkeleton } from './SwipeButtons';
import { EmptyBenchIllustration } from './illustrations';

const EMPTY_TITLE = 'No one new near you — check back later.';

/** What the deck shows without a card: the skeleton, or the empty, offline or error state. */
export function DeckFallback({ onOpenFilters }: { onOpenFilters: () => void }): ReactNode {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const isFiltered = useMe()?.genderFilter === 'same';
  const { stored, pageRequest, pageError } = useAppSelector((state) => state.deck);
  const refetch = (): Promise<void> => dispatch(loadDeckPage('refresh'));
  const isEmpty = !stored.hasMore && !pageError;
  useAnnouncement(useIsFocused() && isEmpty ? EMPTY_TITLE : null);

  if (!isEmpty) {
    const query = { error: pageError, isFetching: pageRequest !== null, refetch };
    return <QueryFallback query={query} skeleton={<CardSkeleton />} />;
  }
  return (
    <View style={styles.empty}>
      <EmptyState
        illustration={<EmptyBenchIllustration />}
        title={EMPTY_TITLE}
        message={
          isFiltered ? 'You’re only seeing your own gender.' : 'People land in Japan every day.'
        }
        action={
          isFiltered
            ? { label: 'Change filter', onPress: onOpenFilters }
            : { label: 'Check again', onPress: refetch }
        }
      />
    </View>
  );
}

function CardSkeleton(): ReactNode {
  const styles = useStyles();
  return (
    <Skeleton style={styles.skeleton}>
      <View style={styles.card}>
        <View style={styles.photo} />
        <View style={styles.lines}>
          <SkeletonBlock width="45%" height={28} />
          <SkeletonBlock width="60%" height={14} />
          <View style={styles.chips}>
            <SkeletonBlock width={92} height={28} radius={RADIUS.full} />
            <SkeletonBlock width={116} height={28} radius={RADIUS.full} />
          </View>
        </View>
      </View>
      <SwipeButtonsSkeleton />
    </Skeleton>
  );
}

const useStyles = createThemedStyles((colors) => ({
  // At this width, the title wraps after its dash.
  empty: { flex: 1, alignSelf: 'center', width: '100%', maxWidth: 336 },
  // The padding is the height below the circles in `DeckControls`.
  skeleton: { flex: 1, gap: SPACING.lg, paddingBottom: 28 },
  card: {
    flex: 1,
    borderRadius: RADIUS.sheet,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  photo: { flex: 1, backgroundColor: colors.border },
  lines: { gap: SPACING.md, padding: SPACING.lg },
  chips: { flexDirection: 'row', gap: SPACING.sm },
}));
