import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components';
import { createThemedStyles, RADIUS, SPACING } from '@/theme';

interface MessageBubbleProps {
  body: string;
  isOwn: boolean;
  /** Read before the body by screen readers, which cannot see the side that the bubble is on. */
  description: string;
}

export const MessageBubble = memo(function MessageBubble({
  body,
  isOwn,
  description,
}: MessageBubbleProps): ReactNode {
  const styles = useStyles();
  return (
    <View
      accessible
      role="group"
      aria-label={`${description}: ${body}`}
      style={[styles.bubble, isOwn ? styles.ownBubble : styles.otherBubble]}
    >
      <Text selectable color={isOwn ? 'surface' : 'text'}>
        {body}
      </Text>
    </View>
  );
});

const useStyles = createThemedStyles((colors) => ({
  bubble: { maxWidth: '82%', paddingHorizontal: 14, paddingVertical: 9, borderRadius: RADIUS.card },
  ownBubble: {
    alignSelf: 'flex-end',
    borderBottomRightRadius: SPACING.xs,
    backgroundColor: colors.primary,
  },
  otherBubble: {
    alignSelf: 'flex-start',
    borderBottomLeftRadius: SPACING.xs,
    backgroundColor: colors.surface,
  },
}));
