import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card, Chip, Notice, Section, TeaBowl, Text, useFontScale } from '@/components';
import type { AllowanceStatus } from '@/store/api/generatedApi';
import { createThemedStyles, RADIUS, SPACING } from '@/theme';

import { describeAccess, ENTITLEMENT_NAMES } from '../accessText';
import { BenefitList } from './BenefitList';

/** At the default text size. The texts wrap below the logo if they would be narrower. */
const MIN_TEXT_WIDTH = 130;

export function AccessCard({ allowance }: { allowance: AllowanceStatus }): ReactNode {
  const styles = useStyles();
  const fontScale = useFontScale();
  const { access, dailyLimit } = allowance;
  const subscription = access?.subscription;
  const textColor = access ? 'surface' : 'text';

  return (
    <Card style={styles.card}>
      <View style={[styles.summary, access && styles.unlimitedSummary]}>
        <View style={[styles.logo, access && styles.unlimitedLogo]}>
          <TeaBowl size={40} />
        </View>
        <View style={[styles.texts, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>
          <Text role="heading" variant="heading" color={textColor}>
            {access ? ENTITLEMENT_NAMES[access.kind] : 'Free'}
          </Text>
          <Text variant="small" color={access ? textColor : 'textSecondary'}>
            {access
              ? describeAccess(access)
              : `${dailyLimit} matchas a day, with unlimited chats and plans.`}
          </Text>
        </View>
      </View>
      <View style={styles.details}>
        {subscription?.isInGracePeriod && (
          <Notice
            icon="card"
            tone="danger"
            text="Your last payment didn’t go through. Update it in the store to stay unlimited."
          />
        )}
        {subscription && !subscription.willRenew && (
          <Chip icon="close-circle" label="Won’t renew" />
        )}
        <Section title={access ? undefined : 'With unlimited'}>
          <BenefitList />
        </Section>
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { padding: 0 },
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.lg,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  unlimitedSummary: { borderBottomWidth: 0, backgroundColor: colors.matcha },
  logo: { padding: SPACING.md, borderRadius: RADIUS.full, backgroundColor: colors.matchaSurface },
  unlimitedLogo: { backgroundColor: colors.surface },
  texts: { flexGrow: 1, flexShrink: 1 },
  details: { gap: SPACING.lg, padding: SPACING.lg },
}));
