import { BlurView } from 'expo-blur';
import { Image } from 'expo-image';
import { type ReactNode, use } from 'react';
import { StyleSheet, View } from 'react-native';

import { PhotoOriginContext, TeaBowl } from '@/components';
import type { IncomingSwipeSummary } from '@/store/api/generatedApi';
import { createThemedStyles, RADIUS } from '@/theme';

const BLUR_INTENSITY = 15;

interface IncomingSwipePreviewsProps {
  summary: IncomingSwipeSummary | undefined;
  size: number;
}

/** Up to three overlapping avatars, blurred for a free member. Without any, it shows the logo. */
export function IncomingSwipePreviews({ summary, size }: IncomingSwipePreviewsProps): ReactNode {
  const styles = useStyles();
  const photoOrigin = use(PhotoOriginContext);
  const circleStyle = [styles.circle, { width: size, height: size }];

  if (!summary?.previewUrls.length) {
    return (
      <View style={circleStyle}>
        <TeaBowl size={size * 0.66} />
      </View>
    );
  }
  return (
    <View style={styles.row}>
      {summary.previewUrls.map((url, index) => (
        <View key={index} style={[circleStyle, index > 0 && { marginLeft: -size / 2 }]}>
          <Image
            source={{ uri: summary.isUnlocked ? photoOrigin + url : url }}
            accessibilityLabel=""
            style={StyleSheet.absoluteFill}
          />
          {/* The server has already blurred the image, because on Android this only tints it. */}
          {!summary.isUnlocked && (
            <BlurView
              testID="preview-blur"
              intensity={BLUR_INTENSITY}
              style={StyleSheet.absoluteFill}
            />
          )}
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row' },
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
}));
