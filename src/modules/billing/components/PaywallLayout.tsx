import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, DetailHeader, ScrollScreen, Text, Touchable } from '@/components';
import { useOpenUrl } from '@/modules/shared/hooks/useOpenUrl';
import { SIZE, SPACING } from '@/theme';

const LEGAL_LINKS = [
  { label: 'Terms', path: '/terms' },
  { label: 'Privacy', path: '/privacy' },
];

interface PaywallLayoutProps {
  headerAction?: ReactNode;
  footer: ReactNode;
  children: ReactNode;
}

export function PaywallLayout({ headerAction, footer, children }: PaywallLayoutProps): ReactNode {
  const openUrl = useOpenUrl();
  return (
    <ScrollScreen
      header={<PaywallHeader>{headerAction}</PaywallHeader>}
      footer={footer}
      contentStyle={styles.content}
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

export function InviteButton({ isMainAction = false }: { isMainAction?: boolean }): ReactNode {
  const navigation = useNavigation();
  return (
    <Button
      label={
        isMainAction ? 'Invite a friend for 7 days free' : 'Or invite a friend for 7 days free'
      }
      variant={isMainAction ? 'matcha' : 'plain'}
      isCompact={!isMainAction}
      onPress={() => navigation.navigate('Invite')}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingVertical: 0 },
  links: { flexDirection: 'row', justifyContent: 'center', marginTop: -SPACING.lg },
  link: { minHeight: SIZE.touchTarget, justifyContent: 'center', paddingHorizontal: SPACING.md },
  linkText: { textDecorationLine: 'underline' },
});
