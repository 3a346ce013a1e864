import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, MAX_BAR_FONT_SCALE, Text, useAnnouncement } from '@/components';
import { DURATION_MS, SPACING, TONES, useColors } from '@/theme';

import { useIsOnline } from '../hooks/useIsOnline';

const OFFLINE_BANNER = { icon: 'cloud-offline', text: 'You’re offline', ...TONES.treat } as const;
const ONLINE_BANNER = { icon: 'cloud-done', text: 'Back online', ...TONES.matcha } as const;

/** Shows the connection state above `children`, and takes over their top inset meanwhile. */
export function ConnectionBanner({ children }: { children: ReactNode }): ReactNode {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const isOnline = useIsOnline();
  const [isVisible, setIsVisible] = useState(false);
  if (!isOnline && !isVisible) setIsVisible(true);

  useEffect(() => {
    if (!isOnline) return undefined;
    const timer = setTimeout(() => setIsVisible(false), DURATION_MS.toast);
    return () => clearTimeout(timer);
  }, [isOnline]);

  const { icon, text, foreground, background } = isOnline ? ONLINE_BANNER : OFFLINE_BANNER;
  useAnnouncement(isVisible ? text : null);

  return (
    <View style={[styles.layout, { backgroundColor: colors.background }]}>
      {isVisible && (
        <View style={{ paddingTop: insets.top, backgroundColor: colors[background] }}>
          <View style={styles.banner}>
            <Icon name={icon} size={16} color={foreground} />
            <Text
              variant="smallStrong"
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
              color={foreground}
            >
              {text}
            </Text>
          </View>
        </View>
      )}
      <SafeAreaInsetsContext value={isVisible ? { ...insets, top: 0 } : insets}>
        {children}
      </SafeAreaInsetsContext>
    </View>
  );
}

const styles = StyleSheet.create({
  layout: { flex: 1 },
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    padding: 6,
  },
});
