import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING, type Tone, TONES, useColors } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Text, useFontScale } from './Text';
import { useAnnouncement } from './useAnnouncement';

/** At the default text size. `action` wraps below a message that would be narrower. */
const MIN_MESSAGE_WIDTH = 136;

interface NoticeProps {
  icon: IconName;
  text: string;
  tone?: Tone;
  /** A compact button or an icon button at the end. */
  action?: ReactNode;
}

/** A tinted sentence of advice or status inside a screen. */
export function Notice({ icon, text, tone = 'neutral', action }: NoticeProps): ReactNode {
  const { foreground, background } = TONES[tone];
  const backgroundColor = useColors()[background];
  const fontScale = useFontScale();
  return (
    <View style={[styles.notice, { backgroundColor }]}>
      <View style={[styles.message, { flexBasis: MIN_MESSAGE_WIDTH * fontScale }]}>
        <Icon name={icon} size={20} color={foreground} />
        <Text variant="small" color={foreground} style={styles.text}>
          {text}
        </Text>
      </View>
      {action}
    </View>
  );
}

/** The reason that an action failed. It renders nothing without `text`. */
export function ErrorNotice({ text }: { text: string | null | undefined }): ReactNode {
  useAnnouncement(text);
  return text ? <Notice icon="alert-circle" tone="danger" text={text} /> : null;
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.small,
  },
  message: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
  },
  text: { flex: 1, paddingVertical: 10 },
});
