import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { DeckCard } from '@/store/api/generatedApi';
import { FIXED_COLORS, RADIUS, SPACING } from '@/theme';

import { CoverPhoto } from './CoverPhoto';
import { TapArea } from './TapArea';

/** A tap on the left or right half pages through the photos. */
export function CardPhotos({ card: { profile, isTreat } }: { card: DeckCard }): ReactNode {
  const [requestedIndex, setRequestedIndex] = useState(0);
  const lastIndex = Math.max(0, profile.photos.length - 1);
  // A refresh can shorten the list.
  const photoIndex = Math.min(requestedIndex, lastIndex);
  const hasPages = lastIndex > 0;

  return (
    <View testID={`photo-${photoIndex + 1}-of-${profile.photos.length}`} style={styles.photos}>
      <CoverPhoto
        photo={profile.photos[photoIndex]}
        isTreat={isTreat}
        badgePosition={{ top: hasPages ? SPACING.xl : SPACING.md, left: SPACING.md }}
      />
      {hasPages && (
        <>
          <View style={styles.segments}>
            {profile.photos.map((photo, index) => (
              <View
                key={photo.id}
                style={[styles.segment, index !== photoIndex && styles.inactiveSegment]}
              />
            ))}
          </View>
          <TapArea
            gestureTestId={`previous-photo-${profile.id}`}
            onTap={() => setRequestedIndex(Math.max(0, photoIndex - 1))}
            style={styles.half}
          />
          <TapArea
            gestureTestId={`next-photo-${profile.id}`}
            onTap={() => setRequestedIndex(Math.min(lastIndex, photoIndex + 1))}
            style={styles.half}
          />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  photos: { flex: 1, flexDirection: 'row', overflow: 'hidden' },
  half: { flex: 1 },
  segments: {
    position: 'absolute',
    top: 10,
    left: SPACING.md,
    right: SPACING.md,
    flexDirection: 'row',
    gap: SPACING.xs,
  },
  segment: {
    flex: 1,
    height: 4,
    borderRadius: RADIUS.full,
    backgroundColor: FIXED_COLORS.paper,
    boxShadow: `0 0 2px ${FIXED_COLORS.backdrop}`,
  },
  // A mid tone is visible on both a light and a dark photo.
  inactiveSegment: { backgroundColor: FIXED_COLORS.clay, opacity: 0.35 },
});
