import { setStringAsync } from 'expo-clipboard';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button, SkeletonBlock, Text, useShowToast } from '@/components';
import { useAdapters } from '@/modules/shared/hooks/useAdapters';
import type { InviteSummary } from '@/store/api/generatedApi';
import { createThemedStyles, RADIUS, SPACING } from '@/theme';

import { formatTrial } from '../codeText';

export function InviteCard({ invite }: { invite: InviteSummary }): ReactNode {
  const styles = useStyles();
  const showToast = useShowToast();
  const { shareText } = useAdapters();
  const { code, url, trialDays } = invite;

  async function copyCode(): Promise<void> {
    await setStringAsync(code);
    showToast({ icon: 'checkmark-circle', text: 'Code copied' });
  }

  function shareInvite(): void {
    shareText(
      `Join me on Ippuku, where newcomers to Japan meet over a matcha. ` +
        `Use my code ${code} and we both get ${formatTrial(trialDays)}: ${url}`,
    ).catch(() => showToast({ icon: 'alert-circle', text: 'Sharing didn’t open. Try Copy.' }));
  }

  return (
    <View style={styles.card}>
      <Text variant="overline" color="surface" align="center">
        Your invite code
      </Text>
      <Text
        selectable
        variant="title"
        color="surface"
        align="center"
        numberOfLines={1}
        adjustsFontSizeToFit
        // At 32 points it is as large as body text at the largest scale.
        allowFontScaling={false}
        // A screen reader would otherwise try to pronounce the code as a word.
        accessibilityLabel={Array.from(code).join(' ')}
        style={styles.code}
      >
        {code}
      </Text>
      <View style={styles.actions}>
        <Button
          label="Copy"
          icon="copy-outline"
          variant="secondary"
          onPress={copyCode}
          style={styles.action}
        />
        <Button
          label="Share"
          icon="share-outline"
          variant="secondary"
          onPress={shareInvite}
          style={styles.action}
        />
      </View>
    </View>
  );
}

export function InviteCardSkeleton(): ReactNode {
  return <SkeletonBlock height={176} radius={RADIUS.sheet} />;
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    gap: SPACING.xs,
    padding: SPACING.lg,
    paddingTop: SPACING.xl,
    borderRadius: RADIUS.sheet,
    backgroundColor: colors.primary,
  },
  code: { fontSize: 32, lineHeight: 44, letterSpacing: 4 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm, marginTop: SPACING.md },
  action: { flexGrow: 1 },
}));
