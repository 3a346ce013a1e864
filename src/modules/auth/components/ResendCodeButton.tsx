import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button, Text } from '@/components';
import { useNow } from '@/modules/shared/hooks/useNow';
import { SPACING } from '@/theme';

// Mail can take a while to arrive, and an address gets only five codes an hour.
const RESEND_DELAY_SECONDS = 30;

/** `onResend` resolves to whether a new code was sent. */
export function ResendCodeButton({ onResend }: { onResend: () => Promise<boolean> }): ReactNode {
  const now = useNow(1000);
  const [sentAt, setSentAt] = useState(now);
  const elapsedSeconds = Math.max(0, Math.round((now - sentAt) / 1000));
  const remainingSeconds = RESEND_DELAY_SECONDS - elapsedSeconds;

  async function resendCode(): Promise<void> {
    if (await onResend()) setSentAt(Date.now());
  }

  if (remainingSeconds <= 0) {
    return <Button label="Send a new code" variant="plain" onPress={resendCode} />;
  }
  return (
    <Text variant="small" color="textSecondary" align="center" style={styles.countdown}>
      {`You can ask for a new code in ${remainingSeconds} s`}
    </Text>
  );
}

const styles = StyleSheet.create({ countdown: { paddingVertical: SPACING.lg } });
