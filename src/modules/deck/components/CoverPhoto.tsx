import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip, Icon, Photo } from '@/components';
import type { ProfilePhoto } from '@/store/api/generatedApi';
import { createThemedStyles, SPACING } from '@/theme';

interface CoverPhotoProps {
  /** Missing if a moderator removed the member's last photo. */
  photo: ProfilePhoto | undefined;
  isTreat: boolean;
  badgeTop?: number;
}

/** Fills its parent with a photo, under the "my treat" badge where that applies. */
export function CoverPhoto({ photo, isTreat, badgeTop = SPACING.sm }: CoverPhotoProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[StyleSheet.absoluteFill, styles.cover]}>
      {photo ? (
        <Photo photo={photo} size="card" style={StyleSheet.absoluteFill} />
      ) : (
        <Icon name="person" size={72} />
      )}
      {isTreat && (
        <View style={[styles.badge, { top: badgeTop }]}>
          <Chip tone="gold" icon="gift" label="my treat" />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  cover: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.highlight,
    pointerEvents: 'none',
  },
  badge: { position: 'absolute', left: SPACING.md },
}));
