import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { type ReactNode, useCallback } from 'react';
import { View } from 'react-native';

import { Icon, Text, Touchable } from '@/components';
import { useGetIncomingSwipeSummaryQuery } from '@/store/deck/api';
import { createThemedStyles, RADIUS, SPACING } from '@/theme';

import { describeIncomingSwipes, INCOMING_SWIPES_TITLE } from '../incomingSwipeText';
import { IncomingSwipePreviews } from './IncomingSwipePreviews';

/** The top row of Chats. It opens the Paywall for a free member, and the grid for a paid one. */
export function IncomingSwipesRow(): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const { data: summary, refetch } = useGetIncomingSwipeSummaryQuery();
  // No socket event announces a matcha, and the tab stays mounted.
  useFocusEffect(useCallback(() => void refetch(), [refetch]));

  function handlePress(): void {
    if (summary?.isUnlocked === false) {
      navigation.navigate('Paywall', { trigger: 'incoming_swipes' });
    } else {
      navigation.navigate('IncomingSwipes');
    }
  }

  const description = describeIncomingSwipes(summary);
  return (
    <Touchable
      aria-label={`${INCOMING_SWIPES_TITLE}, ${description}`}
      onPress={handlePress}
      style={styles.row}
    >
      <IncomingSwipePreviews summary={summary} size={42} />
      <View style={styles.texts}>
        <Text variant="bodyStrong" color="matcha">
          {INCOMING_SWIPES_TITLE}
        </Text>
        <Text variant="small" color="matcha">
          {description}
        </Text>
      </View>
      <Icon name="chevron-forward" size={18} color="matcha" />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.lg,
    borderRadius: RADIUS.card,
    backgroundColor: colors.matchaSurface,
  },
  texts: { flex: 1 },
}));
