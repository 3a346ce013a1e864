import type { ReactNode } from 'react';
import { Keyboard, Modal, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, FIXED_COLORS, RADIUS, SPACING, type Tone } from '@/theme';

import { Button, type ButtonVariant } from './Button';
import { type IconName, IconTile } from './Icon';
import { ErrorNotice } from './Notice';
import { Text } from './Text';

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
  return (
    <Modal
      visible={isOpen}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onShow={() => Keyboard.dismiss()}
      onRequestClose={() => onCancel?.()}
    >
      <ScrollView
        keyboardShouldPersistTaps="handled"
        style={styles.backdrop}
        contentContainerStyle={[
          styles.layout,
          { paddingTop: top + SPACING.lg, paddingBottom: bottom + SPACING.lg },
        ]}
      >
        <View onAccessibilityEscape={onCancel} style={styles.dialog}>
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
          <Button label={confirmLabel} variant={CONFIRM_VARIANTS[tone]} onPress={onConfirm} />
          {onCancel && <Button label={cancelLabel} variant="plain" onPress={onCancel} />}
        </View>
      </ScrollView>
    </Modal>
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
    borderRadius: RADIUS.sheet,
    backgroundColor: colors.surface,
  },
  summary: { alignItems: 'center', gap: SPACING.sm, marginBottom: SPACING.md },
  text: { alignSelf: 'stretch' },
}));
