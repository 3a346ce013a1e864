import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text, useAnnouncement } from '@/components';
import { SPACING } from '@/theme';

interface FieldGroupProps {
  label?: string;
  hint?: string;
  error?: string;
  children: ReactNode;
}

/** Gives a control that is not a `TextField` the same label above and error below. */
export function FieldGroup({ label, hint, error, children }: FieldGroupProps): ReactNode {
  useAnnouncement(error);
  const note = error ?? hint;
  return (
    <View style={styles.group}>
      {label ? <Text variant="smallStrong">{label}</Text> : null}
      {children}
      {note ? (
        <Text variant="small" color={error ? 'danger' : 'textSecondary'}>
          {note}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({ group: { gap: SPACING.sm } });
