import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Icon, Photo, Text, Touchable } from '@/components';
import type { ProfilePhoto } from '@/store/api/generatedApi';
import { createThemedStyles, FIXED_COLORS, RADIUS, SIZE, SPACING, useColors } from '@/theme';

import type { PhotoUpload } from '../hooks/usePhotoUploads';

// A tile does not grow with its text.
const MAX_FONT_SCALE = 1.4;

/** How long a photo is held before it can be dragged. */
export const DRAG_DELAY_MS = 200;

interface TileProps {
  index: number;
  onPress: () => void;
}

export function PhotoTile({
  photo,
  index,
  onPress,
}: TileProps & { photo: ProfilePhoto }): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={index === 0 ? 'Photo 1, main' : `Photo ${index + 1}`}
      accessibilityHint="Move or remove this photo"
      onPress={onPress}
      // With a handler here, the long press that starts a drag does not also count as a press.
      onLongPress={() => undefined}
      delayLongPress={DRAG_DELAY_MS}
      style={styles.tile}
    >
      <Photo photo={photo} size="thumbnail" style={StyleSheet.absoluteFill} />
      <View style={styles.cornerBadge}>
        <Icon name="ellipsis-horizontal" size={16} fixedColor={FIXED_COLORS.ink} />
      </View>
      {index === 0 && (
        <Text maxFontSizeMultiplier={MAX_FONT_SCALE} variant="caption" style={styles.mainBadge}>
          Main
        </Text>
      )}
    </Touchable>
  );
}

interface EmptyTileProps extends TileProps {
  isNext: boolean;
  isBusy: boolean;
}

export function EmptyTile({ index, isNext, isBusy, onPress }: EmptyTileProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  return (
    <Touchable
      aria-label={`Add photo ${index + 1}`}
      aria-busy={isBusy}
      onPress={onPress}
      style={[styles.tile, styles.emptyTile, isNext && styles.nextTile]}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors.primary} />
      ) : (
        <Icon name={isNext ? 'add-circle' : 'add'} size={isNext ? 40 : 24} color="primary" />
      )}
    </Touchable>
  );
}

interface UploadTileProps {
  upload: PhotoUpload;
  index: number;
  onRetry: () => void;
  onRemove: () => void;
}

export function UploadTile({ upload, index, onRetry, onRemove }: UploadTileProps): ReactNode {
  const styles = useStyles();
  const percentage = Math.round(upload.progress * 100);
  return (
    <View style={styles.tile}>
      <Image source={{ uri: upload.uri }} accessibilityLabel="" style={StyleSheet.absoluteFill} />
      {upload.error ? (
        <Touchable aria-label={`Retry photo ${index + 1}`} onPress={onRetry} style={styles.overlay}>
          <Icon name="refresh" size={28} fixedColor={FIXED_COLORS.paper} />
          <Text
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            variant="smallStrong"
            style={styles.overlayText}
          >
            Retry
          </Text>
        </Touchable>
      ) : (
        <View
          accessible
          role="progressbar"
          aria-label={`Uploading photo ${index + 1}`}
          aria-valuenow={percentage}
          aria-valuemin={0}
          aria-valuemax={100}
          style={styles.overlay}
        >
          <ActivityIndicator aria-hidden color={FIXED_COLORS.paper} />
          <Text
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            variant="smallStrong"
            style={styles.overlayText}
          >{`${percentage}%`}</Text>
        </View>
      )}
      <Touchable
        aria-label={`Remove photo ${index + 1}`}
        onPress={onRemove}
        style={styles.removeButton}
      >
        <View style={styles.cornerBadge}>
          <Icon name="close" size={16} fixedColor={FIXED_COLORS.ink} />
        </View>
      </Touchable>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: {
    aspectRatio: 3 / 4,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADIUS.control,
    backgroundColor: colors.surface,
  },
  emptyTile: { borderWidth: 1.5, borderStyle: 'dashed', borderColor: colors.border },
  nextTile: { borderColor: colors.primary, backgroundColor: colors.highlight },
  cornerBadge: {
    position: 'absolute',
    top: 6,
    right: 6,
    padding: 5,
    borderRadius: RADIUS.full,
    backgroundColor: FIXED_COLORS.paper,
  },
  mainBadge: {
    position: 'absolute',
    bottom: 6,
    left: 6,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 2,
    overflow: 'hidden',
    borderRadius: RADIUS.small,
    color: FIXED_COLORS.paper,
    backgroundColor: FIXED_COLORS.forest,
  },
  overlay: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    // 70% ink keeps the text legible on a white photo.
    backgroundColor: `${FIXED_COLORS.ink}B3`,
  },
  overlayText: { color: FIXED_COLORS.paper },
  removeButton: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: SIZE.touchTarget,
    height: SIZE.touchTarget,
  },
}));
