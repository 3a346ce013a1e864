import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text, Touchable } from '@/components';
import { useOpenUrl } from '@/modules/shared/hooks/useOpenUrl';
import { SIZE } from '@/theme';

export function LegalConsent(): ReactNode {
  return (
    <View>
      <Text variant="small" color="textSecondary" align="center">
        By continuing, you accept our
      </Text>
      <View style={styles.links}>
        <LegalLink label="Terms of use" path="/terms" />
        <Text variant="small" color="textSecondary">
          and
        </Text>
        <LegalLink label="Privacy policy" path="/privacy" />
      </View>
    </View>
  );
}

/** A link nested in the sentence's `Text` could not have a 44-point target. */
function LegalLink({ label, path }: { label: string; path: string }): ReactNode {
  const openUrl = useOpenUrl();
  return (
    <Touchable role="link" onPress={() => openUrl(path)} style={styles.link}>
      <Text variant="smallStrong" color="primary" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: 6,
  },
  link: { minHeight: SIZE.touchTarget },
  label: { textDecorationLine: 'underline' },
});
