import type { ReactNode } from 'react';
import { FlatList, useWindowDimensions, View } from 'react-native';

import { Avatar, Section, Text, Touchable } from '@/components';
import { createThemedStyles, RADIUS, SPACING } from '@/theme';

import { getOtherName } from '../chatText';
import type { MatchList } from '../hooks/useMatchList';

const AVATAR_SIZE = 64;
const ITEM_WIDTH = AVATAR_SIZE + SPACING.sm;

interface NewMatchListProps {
  list: MatchList;
  onOpenChat: (matchId: string) => void;
}

export function NewMatchList({ list, onOpenChat }: NewMatchListProps): ReactNode {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  if (!list.matches?.length) return null;

  return (
    <Section title="New matches">
      <FlatList
        horizontal
        showsHorizontalScrollIndicator={false}
        data={list.matches}
        renderItem={({ item: match }) => (
          <Touchable
            aria-label={`${getOtherName(match)}, new match`}
            onPress={() => onOpenChat(match.id)}
            style={[styles.item, { maxWidth: ITEM_WIDTH * Math.max(1, fontScale) }]}
          >
            <View style={styles.ring}>
              <Avatar photo={match.otherProfile?.photos[0]} size={AVATAR_SIZE} />
            </View>
            <Text variant="smallStrong" align="center" numberOfLines={1} style={styles.name}>
              {getOtherName(match)}
            </Text>
          </Touchable>
        )}
        onEndReached={list.loadNextPage}
        style={styles.list}
        contentContainerStyle={styles.content}
      />
    </Section>
  );
}

const useStyles = createThemedStyles((colors) => ({
  // The avatars scroll to the edges of the screen, past its padding.
  list: { marginHorizontal: -SPACING.lg },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg },
  item: { alignItems: 'center', gap: SPACING.xs },
  ring: { padding: 2, borderWidth: 2, borderColor: colors.matcha, borderRadius: RADIUS.full },
  name: { alignSelf: 'stretch' },
}));
