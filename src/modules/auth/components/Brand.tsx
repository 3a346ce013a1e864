import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { G } from 'react-native-svg';

import { Illustration, TeaBowlShape, Text } from '@/components';
import { SPACING } from '@/theme';

interface BrandProps {
  caption: string;
  /** Replaces the logo. */
  artwork?: ReactNode;
}

/** The logo, the wordmark and one line below them. */
export function Brand({ caption, artwork = <Logo /> }: BrandProps): ReactNode {
  return (
    <View style={styles.brand}>
      {artwork}
      <Text role="heading" variant="display" style={styles.wordmark}>
        Ippuku
      </Text>
      <Text color="textSecondary" align="center">
        {caption}
      </Text>
    </View>
  );
}

function Logo(): ReactNode {
  return (
    <Illustration tone="matcha">
      <G transform="translate(29 26) scale(1.6)">
        <TeaBowlShape />
      </G>
    </Illustration>
  );
}

const styles = StyleSheet.create({
  brand: { alignItems: 'center' },
  wordmark: { marginTop: SPACING.sm },
});
