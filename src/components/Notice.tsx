import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING, type Tone, TONES, useColors } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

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
  return (
    <View style={[styles.notice, { backgroundColor }]}>
      <Icon name={icon} size={20} color={foreground} />
      <Text variant="small" color={foreground} style={styles.text}>
        {text}
      </Text>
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
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.small,
  },
  text: { flex: 1, paddingVertical: 10 },
});
