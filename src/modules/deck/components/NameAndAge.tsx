import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components';
import type { Profile } from '@/store/api/generatedApi';
import { FONT_FAMILY, type TextVariant } from '@/theme';

interface NameAndAgeProps {
  profile: Profile;
  variant: TextVariant;
}

/** One line, in which a long name is truncated and the age stays. */
export function NameAndAge({ profile, variant }: NameAndAgeProps): ReactNode {
  return (
    <View style={styles.row}>
      <Text variant={variant} numberOfLines={1} style={styles.name}>
        {profile.firstName}
      </Text>
      <Text variant={variant} style={styles.age}>
        {profile.age}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 6 },
  name: { flexShrink: 1 },
  age: { fontFamily: FONT_FAMILY.medium, flexShrink: 0 },
});
