import { useIsFocused } from '@react-navigation/native';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Text, Touchable, useAnnouncement } from '@/components';
import { useMe } from '@/modules/shared/hooks/useMe';
import { formatDaysLeft } from '@/modules/shared/profileText';
import { FIXED_COLORS, RADIUS, SIZE, SPACING } from '@/theme';
import type { ScreenProps } from '@/types/navigation';

import { MatchArtwork } from '../components/MatchArtwork';
import { createPopAnimation, createRiseAnimation, IMPACT_TIME_MS } from '../matchAnimations';

const TITLE = 'It’s a matcha!';
const TITLE_ANIMATION = createPopAnimation(60);
const MESSAGE_ANIMATION = createRiseAnimation(240, 24);
// The buttons start off screen, where a late tap on the deck's buttons cannot press them.
const BUTTONS_ANIMATION = createRiseAnimation(320, 200);

export function MatchScreen({ navigation, route }: ScreenProps<'Match'>): ReactNode {
  const { matchId, profile } = route.params;
  const insets = useSafeAreaInsets();
  const isAnimated = !useReducedMotion();
  const myPhoto = useMe()?.profile?.photos[0];
  // The connection banner takes over the top inset while it is behind the status bar.
  const isBehindStatusBar = useIsFocused() && insets.top > 0;
  const message = `You and ${profile.firstName} both want to meet.`;
  useAnnouncement(`${TITLE} ${message}`);

  useEffect(() => {
    const playHaptic = (): void => void notificationAsync(NotificationFeedbackType.Success);
    const timer = setTimeout(playHaptic, isAnimated ? IMPACT_TIME_MS : 0);
    return () => clearTimeout(timer);
  }, [isAnimated]);

  return (
    <View style={[styles.screen, { paddingBottom: insets.bottom + SPACING.lg }]}>
      {isBehindStatusBar && <StatusBar style="light" />}
      <ScrollView
        tabIndex={0}
        alwaysBounceVertical={false}
        contentContainerStyle={[styles.content, { paddingTop: insets.top + SPACING.xl }]}
      >
        <MatchArtwork photos={[myPhoto, profile.photos[0]]} />
        <Animated.View style={[styles.title, isAnimated && TITLE_ANIMATION]}>
          <Text
            role="heading"
            variant="display"
            maxFontSizeMultiplier={1}
            align="center"
            style={styles.lightText}
          >
            {TITLE}
          </Text>
        </Animated.View>
        <Animated.View style={isAnimated && MESSAGE_ANIMATION}>
          <Text align="center" style={styles.lightText}>
            {message}
          </Text>
          {profile.daysLeft !== null && (
            <Text align="center" style={styles.lightText}>
              They have {formatDaysLeft(profile.daysLeft)} in Japan.
            </Text>
          )}
        </Animated.View>
      </ScrollView>
      <Animated.View style={[styles.buttons, isAnimated && BUTTONS_ANIMATION]}>
        <Touchable
          onPress={() => navigation.replace('Chat', { matchId })}
          style={[styles.button, styles.filledButton]}
        >
          <Text variant="bodyStrong" style={styles.darkText}>
            Chat
          </Text>
        </Touchable>
        <Touchable onPress={navigation.goBack} style={styles.button}>
          <Text variant="bodyStrong" style={styles.lightText}>
            Keep swiping
          </Text>
        </Touchable>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: FIXED_COLORS.forest, overflow: 'hidden' },
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingBottom: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    overflow: 'hidden',
  },
  title: { marginTop: SPACING.sm },
  lightText: { color: FIXED_COLORS.paper },
  darkText: { color: FIXED_COLORS.forest },
  buttons: { gap: SPACING.sm, paddingHorizontal: SPACING.xl, paddingTop: SPACING.sm },
  button: {
    minHeight: SIZE.control,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
  },
  filledButton: { backgroundColor: FIXED_COLORS.paper },
});
