import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, Text } from '@/components';
import { SPACING } from '@/theme';

import { MessageBubble } from './MessageBubble';

export function PendingMessage({ body }: { body: string }): ReactNode {
  return (
    <View style={styles.message}>
      <MessageBubble body={body} isOwn description="You" />
      <View style={styles.mark}>
        <Icon name="time-outline" size={12} color="textSecondary" />
        <Text variant="caption" color="textSecondary">
          sending
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  message: { gap: 6 },
  mark: { flexDirection: 'row', alignItems: 'center', alignSelf: 'flex-end', gap: SPACING.xs },
});
