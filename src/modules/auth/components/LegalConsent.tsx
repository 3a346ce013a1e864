import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text, Touchable } from '@/components';
import { useOpenUrl } from '@/modules/shared/hooks/useOpenUrl';
import { SIZE, SPACING } from '@/theme';

const LINKS = [
  { label: 'Terms of use', path: '/terms' },
  { label: 'Privacy policy', path: '/privacy' },
];

export function LegalConsent(): ReactNode {
  const openUrl = useOpenUrl();
  return (
    <View>
      <Text variant="small" color="textSecondary" align="center">
        By continuing, you agree to these:
      </Text>
      <View style={styles.links}>
        {LINKS.map(({ label, path }) => (
          <Touchable key={path} role="link" onPress={() => openUrl(path)} style={styles.link}>
            <Text variant="smallStrong" color="primary" style={styles.label}>
              {label}
            </Text>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
  link: { minHeight: SIZE.touchTarget, paddingHorizontal: SPACING.md, paddingTop: SPACING.xs },
  label: { textDecorationLine: 'underline' },
});
