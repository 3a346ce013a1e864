import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { Chip, Icon, Photo } from '@/components';
import type { ProfilePhoto } from '@/store/api/generatedApi';
import { createThemedStyles } from '@/theme';

interface CoverPhotoProps {
  /** Missing if a moderator removed the member's last photo. */
  photo: ProfilePhoto | undefined;
  isTreat: boolean;
  badgePosition: Pick<ViewStyle, 'top' | 'bottom' | 'left'>;
}

/** Fills its parent with a photo, under the "my treat" badge where that applies. */
export function CoverPhoto({ photo, isTreat, badgePosition }: CoverPhotoProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[StyleSheet.absoluteFill, styles.cover]}>
      {photo ? (
        <Photo photo={photo} size="card" style={StyleSheet.absoluteFill} />
      ) : (
        <Icon name="person" size={72} />
      )}
      {isTreat && (
        <View style={[styles.badge, badgePosition]}>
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
  badge: { position: 'absolute' },
}));
