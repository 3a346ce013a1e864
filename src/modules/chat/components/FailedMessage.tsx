import { setStringAsync } from 'expo-clipboard';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button, Icon, Text, useShowToast } from '@/components';
import { useAppDispatch } from '@/store/hooks';
import { discardMessage, type OutboxMessage } from '@/store/outbox/slice';
import { createThemedStyles, RADIUS, SPACING } from '@/theme';

/** A message that can never be sent. Its text stays until the member removes it. */
export function FailedMessage({ message }: { message: OutboxMessage }): ReactNode {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const reason =
    message.failureCode === 'invalid_input'
      ? 'It has a character that we can’t send.'
      : 'This chat has ended.';

  async function copyMessage(): Promise<void> {
    await setStringAsync(message.body);
    showToast({ icon: 'copy', text: 'Message copied' });
  }

  return (
    <View style={styles.card}>
      <View style={styles.reason}>
        <Icon name="alert-circle" size={18} color="danger" />
        <Text variant="smallStrong" color="danger" style={styles.reasonText}>
          {`Not sent to ${message.recipientName}. ${reason}`}
        </Text>
      </View>
      <Text numberOfLines={4}>{message.body}</Text>
      <View style={styles.actions}>
        <Button isCompact variant="plain" icon="copy-outline" label="Copy" onPress={copyMessage} />
        <Button
          isCompact
          variant="plain"
          icon="trash-outline"
          label="Remove"
          onPress={() => dispatch(discardMessage(message.clientId))}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    gap: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
    borderRadius: RADIUS.card,
    backgroundColor: colors.dangerSurface,
  },
  reason: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  reasonText: { flex: 1 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    marginRight: -SPACING.md,
  },
}));
