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
import { TITLE_ANIMATION } from '../matchAnimations';

const TITLE = 'It’s a matcha!';

export function MatchScreen({ navigation, route }: ScreenProps<'Match'>): ReactNode {
  const { matchId, profile } = route.params;
  const insets = useSafeAreaInsets();
  const isAnimated = !useReducedMotion();
  const myPhoto = useMe()?.profile?.photos[0];
  const message = `You and ${profile.firstName} both want to meet.`;
  useAnnouncement(`${TITLE} ${message}`);
  useEffect(() => void notificationAsync(NotificationFeedbackType.Success), []);

  return (
    <View style={[styles.screen, { paddingBottom: insets.bottom + SPACING.lg }]}>
      <StatusBar style="light" />
      <ScrollView contentContainerStyle={[styles.content, { paddingTop: insets.top + SPACING.xl }]}>
        <MatchArtwork photos={[myPhoto, profile.photos[0]]} />
        <Animated.View style={[styles.texts, isAnimated && TITLE_ANIMATION]}>
          <Text role="heading" variant="display" align="center" style={styles.lightText}>
            {TITLE}
          </Text>
          <View>
            <Text align="center" style={styles.lightText}>
              {message}
            </Text>
            {profile.daysLeft !== null && (
              <Text align="center" style={styles.lightText}>
                {profile.firstName} has {formatDaysLeft(profile.daysLeft)} in Japan.
              </Text>
            )}
          </View>
        </Animated.View>
      </ScrollView>
      <View style={styles.buttons}>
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
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: FIXED_COLORS.forest },
  content: { flexGrow: 1, justifyContent: 'center', gap: SPACING.xl, overflow: 'hidden' },
  texts: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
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
