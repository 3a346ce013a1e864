import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, FIXED_COLORS, RADIUS, SPACING, type Tone } from '@/theme';

import { Button, type ButtonVariant } from './Button';
import { DialogLayer } from './DialogLayer';
import { type IconName, IconTile } from './Icon';
import { ErrorNotice } from './Notice';
import { Text } from './Text';
import { useSinglePress } from './useSinglePress';

const CONFIRM_VARIANTS: Record<Tone, ButtonVariant> = {
  neutral: 'primary',
  treat: 'primary',
  matcha: 'matcha',
  danger: 'danger',
};

interface DialogProps {
  isOpen: boolean;
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
  error?: string | null;
  confirmLabel: string;
  /** While a returned promise is pending, the dialog cannot be cancelled. */
  onConfirm: () => unknown;
  cancelLabel?: string;
  /** Without it, the dialog has one button and cannot be dismissed. */
  onCancel?: () => void;
}

export function Dialog({
  isOpen,
  icon,
  tone = 'neutral',
  title,
  message,
  error,
  confirmLabel,
  onConfirm,
  cancelLabel = 'Cancel',
  onCancel,
}: DialogProps): ReactNode {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const { isPending, handlePress: handleConfirm } = useSinglePress(onConfirm);

  function handleCancel(): void {
    if (!isPending) onCancel?.();
  }

  return (
    <DialogLayer isOpen={isOpen} label={title} onRequestClose={handleCancel}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        style={styles.backdrop}
        contentContainerStyle={[
          styles.layout,
          { paddingTop: top + SPACING.lg, paddingBottom: bottom + SPACING.lg },
        ]}
      >
        <View
          // View flattening would make the buttons its siblings, whose escape gesture it never gets.
          collapsable={false}
          onAccessibilityEscape={handleCancel}
          style={styles.dialog}
        >
          <View style={styles.summary}>
            <IconTile name={icon} tone={tone} size={64} isRound />
            <Text role="heading" variant="heading" align="center" style={styles.text}>
              {title}
            </Text>
            <Text color="textSecondary" align="center" style={styles.text}>
              {message}
            </Text>
          </View>
          <ErrorNotice text={error} />
          <Button
            label={confirmLabel}
            variant={CONFIRM_VARIANTS[tone]}
            isLoading={isPending}
            onPress={() => void handleConfirm()}
          />
          {onCancel && (
            <Button label={cancelLabel} variant="plain" isDisabled={isPending} onPress={onCancel} />
          )}
        </View>
      </ScrollView>
    </DialogLayer>
  );
}

const useStyles = createThemedStyles((colors) => ({
  backdrop: { backgroundColor: FIXED_COLORS.backdrop },
  layout: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.lg,
  },
  dialog: {
    width: '100%',
    maxWidth: 340,
    gap: SPACING.sm,
    padding: SPACING.xl,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.sheet,
    backgroundColor: colors.surface,
  },
  summary: { alignItems: 'center', gap: SPACING.sm, marginBottom: SPACING.md },
  text: { alignSelf: 'stretch' },
}));
