import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card, Section, Text } from '@/components';
import { formatCount } from '@/services/text';
import { createThemedStyles, RADIUS, SIZE, SPACING } from '@/theme';

export function InviteSteps({ trialDays }: { trialDays: number }): ReactNode {
  const styles = useStyles();
  const steps = [
    'Share your code with a friend.',
    'They enter it when they set up their profile.',
    `You both get ${formatCount(trialDays, 'day')} of unlimited matchas, added to any you have.`,
  ];

  return (
    <Section title="How it works">
      <Card style={styles.steps}>
        {steps.map((step, index) => (
          <View key={step} accessible style={styles.step}>
            <View style={styles.number}>
              <Text variant="bodyStrong" color="primary" maxFontSizeMultiplier={1.5}>
                {index + 1}
              </Text>
            </View>
            <Text style={styles.stepText}>{step}</Text>
          </View>
        ))}
      </Card>
    </Section>
  );
}

const useStyles = createThemedStyles((colors) => ({
  steps: { gap: SPACING.lg },
  step: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  number: {
    width: SIZE.iconTile,
    height: SIZE.iconTile,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
    backgroundColor: colors.highlight,
  },
  stepText: { flex: 1 },
}));
