import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { DetailHeader, ScrollScreen, Text, Touchable } from '@/components';
import { useOpenUrl } from '@/modules/shared/hooks/useOpenUrl';
import { SIZE, SPACING } from '@/theme';

const LEGAL_LINKS = [
  { label: 'Terms', path: '/terms' },
  { label: 'Privacy', path: '/privacy' },
];

interface PaywallLayoutProps {
  headerAction?: ReactNode;
  footer?: ReactNode;
  children: ReactNode;
}

export function PaywallLayout({ headerAction, footer, children }: PaywallLayoutProps): ReactNode {
  const openUrl = useOpenUrl();
  return (
    <ScrollScreen
      header={<PaywallHeader>{headerAction}</PaywallHeader>}
      footer={footer}
      contentStyle={[styles.content, Boolean(footer) && styles.aboveFooter]}
    >
      {children}
      <View style={styles.links}>
        {LEGAL_LINKS.map(({ label, path }) => (
          <Touchable key={path} role="link" onPress={() => openUrl(path)} style={styles.link}>
            <Text variant="caption" color="textSecondary" style={styles.linkText}>
              {label}
            </Text>
          </Touchable>
        ))}
      </View>
    </ScrollScreen>
  );
}

export function PaywallHeader({ children }: { children?: ReactNode }): ReactNode {
  return (
    <DetailHeader variant="plain" leadingButton="close">
      {children}
    </DetailHeader>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: 0 },
  aboveFooter: { paddingBottom: 0 },
  // The links' touch targets supply the gap above them.
  links: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'center',
    marginTop: -SPACING.lg,
  },
  link: { minHeight: SIZE.touchTarget, justifyContent: 'center', paddingHorizontal: SPACING.md },
  linkText: { textDecorationLine: 'underline' },
});
