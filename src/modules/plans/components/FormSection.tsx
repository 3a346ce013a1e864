import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, type IconName, Text } from '@/components';
import { SPACING } from '@/theme';

interface FormSectionProps {
  title: string;
  /** Switches the section to its other mode. */
  action?: { label: string; icon: IconName; onPress: () => void };
  /** For a section without a text field, which would show its own. */
  error?: string | null;
  children: ReactNode;
}

export function FormSection({ title, action, error, children }: FormSectionProps): ReactNode {
  return (
    <View style={styles.section}>
      <View style={styles.header}>
        <Text role="heading" variant="overline" color="textSecondary" style={styles.title}>
          {title}
        </Text>
        {action && <Button {...action} variant="plain" isCompact style={styles.action} />}
      </View>
      {error ? (
        <Text variant="small" color="danger">
          {error}
        </Text>
      ) : null}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.sm,
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  title: { flexShrink: 1 },
  action: { marginVertical: -SPACING.sm, paddingHorizontal: 0 },
});
