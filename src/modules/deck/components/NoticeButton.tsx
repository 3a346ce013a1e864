import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { Dialog, Icon, Text, Touchable } from '@/components';
import { createThemedStyles, RADIUS, SIZE, SPACING } from '@/theme';

import type { DeckNoticeContent } from '../hooks/useDeckNotice';

/** A notice reduced to its title, which opens the text and the action in a dialog. */
export function NoticeButton({ icon, title, text, action }: DeckNoticeContent): ReactNode {
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);

  function handleConfirm(): void {
    setIsOpen(false);
    action.onPress();
  }

  return (
    <View style={styles.container}>
      <Touchable
        aria-label={`${title}: ${text}`}
        onPress={() => setIsOpen(true)}
        style={styles.target}
      >
        <View style={styles.pill}>
          <Icon name={icon} size={18} color="treat" />
          <Text
            variant="smallStrong"
            color="treat"
            numberOfLines={1}
            maxFontSizeMultiplier={1.1}
            style={styles.title}
          >
            {title}
          </Text>
        </View>
      </Touchable>
      <Dialog
        isOpen={isOpen}
        icon={icon}
        tone="treat"
        title={title}
        message={text}
        confirmLabel={action.accessibilityLabel ?? action.label}
        onConfirm={handleConfirm}
        cancelLabel="Not now"
        onCancel={() => setIsOpen(false)}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { flex: 1, alignItems: 'flex-start' },
  target: { maxWidth: '100%', minHeight: SIZE.touchTarget, justifyContent: 'center' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.full,
    backgroundColor: colors.treatSurface,
  },
  title: { flexShrink: 1 },
}));
