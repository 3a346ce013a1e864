import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Avatar } from '@/components';
import { useMe } from '@/modules/shared/hooks/useMe';
import type { Profile } from '@/store/api/generatedApi';
import { createThemedStyles, RADIUS, SPACING } from '@/theme';

interface MatchAvatarsProps {
  otherProfile: Profile;
  size: number;
}

/** The member's avatar, overlapped by that of the other member. */
export function MatchAvatars({ otherProfile, size }: MatchAvatarsProps): ReactNode {
  const styles = useStyles();
  const myProfile = useMe()?.profile;
  return (
    <View style={styles.row}>
      <View style={styles.outline}>
        <Avatar photo={myProfile?.photos[0]} size={size} />
      </View>
      <View style={styles.outline}>
        <Avatar photo={otherProfile.photos[0]} size={size} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', justifyContent: 'center', marginBottom: SPACING.xs },
  outline: {
    marginHorizontal: -SPACING.sm,
    padding: SPACING.xs,
    borderRadius: RADIUS.full,
    backgroundColor: colors.background,
  },
}));
