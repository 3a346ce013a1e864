import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { BlurView } from 'expo-blur';
import { Image } from 'expo-image';
import { type ReactNode, use, useCallback } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, PhotoOriginContext, TeaBowl, Text, Touchable } from '@/components';
import type { IncomingSwipeSummary } from '@/store/api/generatedApi';
import { useGetIncomingSwipeSummaryQuery } from '@/store/deck/api';
import { createThemedStyles, RADIUS, SPACING } from '@/theme';

const TITLE = 'Wants a matcha with you';
const PREVIEW_SIZE = 42;
const BLUR_INTENSITY = 15;

function formatSummary({ count, hasMore }: IncomingSwipeSummary): string {
  if (count === 0) return 'No one waiting right now';
  return `${count}${hasMore ? '+' : ''} ${count === 1 ? 'person' : 'people'} · See who`;
}

/** The top row of Chats. It opens the Paywall for a free member, and the grid for a paid one. */
export function IncomingSwipesRow(): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const photoOrigin = use(PhotoOriginContext);
  const { data: summary, refetch } = useGetIncomingSwipeSummaryQuery();
  // No socket event announces a matcha, and the tab stays mounted.
  useFocusEffect(useCallback(() => void refetch(), [refetch]));

  function handlePress(): void {
    if (summary?.isUnlocked === false) {
      navigation.navigate('Paywall', { trigger: 'incoming_swipes' });
    } else {
      navigation.navigate('IncomingSwipes');
    }
  }

  const description = summary ? formatSummary(summary) : 'See who';
  const previewUrls = summary?.previewUrls ?? [];
  return (
    <Touchable aria-label={`${TITLE}, ${description}`} onPress={handlePress} style={styles.row}>
      <View style={styles.previews}>
        {previewUrls.map((url, index) => (
          <View key={index} style={styles.preview}>
            <Image
              source={{ uri: summary?.isUnlocked ? photoOrigin + url : url }}
              accessibilityLabel=""
              style={StyleSheet.absoluteFill}
            />
            {/* The server has already blurred the image, because on Android this only tints it. */}
            {!summary?.isUnlocked && (
              <BlurView
                testID="preview-blur"
                intensity={BLUR_INTENSITY}
                style={StyleSheet.absoluteFill}
              />
            )}
          </View>
        ))}
        {previewUrls.length === 0 && (
          <View style={[styles.preview, styles.emptyPreview]}>
            <TeaBowl size={28} />
          </View>
        )}
      </View>
      <View style={styles.texts}>
        <Text variant="bodyStrong" color="matcha">
          {TITLE}
        </Text>
        <Text variant="small" color="matcha">
          {description}
        </Text>
      </View>
      <Icon name="chevron-forward" size={18} color="matcha" />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.lg,
    borderRadius: RADIUS.card,
    backgroundColor: colors.matchaSurface,
  },
  previews: { flexDirection: 'row', paddingLeft: PREVIEW_SIZE / 2 },
  preview: {
    width: PREVIEW_SIZE,
    height: PREVIEW_SIZE,
    marginLeft: -PREVIEW_SIZE / 2,
    borderRadius: RADIUS.full,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  emptyPreview: { alignItems: 'center', justifyContent: 'center' },
  texts: { flex: 1 },
}));
