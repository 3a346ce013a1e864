import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card, Chip, Notice, TeaBowl, Text } from '@/components';
import type { AllowanceStatus } from '@/store/api/generatedApi';
import { createThemedStyles, RADIUS, SPACING } from '@/theme';

import { describeAccess, ENTITLEMENT_NAMES } from '../accessText';
import { BenefitList } from './BenefitList';

export function AccessCard({ allowance }: { allowance: AllowanceStatus }): ReactNode {
  const styles = useStyles();
  const { access, dailyLimit } = allowance;
  const subscription = access?.subscription;

  return (
    <Card style={styles.card}>
      <View style={styles.summary}>
        <View style={styles.logo}>
          <TeaBowl size={40} />
        </View>
        <View style={styles.texts}>
          <Text role="heading" variant="heading">
            {access ? ENTITLEMENT_NAMES[access.kind] : 'Free'}
          </Text>
          <Text variant="small" color="textSecondary">
            {access
              ? describeAccess(access)
              : `${dailyLimit} matchas a day, with unlimited chats and plans.`}
          </Text>
        </View>
      </View>
      {subscription?.isInGracePeriod && (
        <Notice
          icon="card"
          tone="danger"
          text="Your last payment didn’t go through. Update it in the store to stay unlimited."
        />
      )}
      {subscription && !subscription.willRenew && <Chip icon="close-circle" label="Won’t renew" />}
      <View style={styles.benefits}>
        {!access && (
          <Text variant="overline" color="textSecondary">
            With unlimited
          </Text>
        )}
        <BenefitList />
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { gap: SPACING.lg },
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  logo: { padding: SPACING.md, borderRadius: RADIUS.full, backgroundColor: colors.matchaSurface },
  texts: { flex: 1 },
  benefits: {
    gap: SPACING.sm,
    paddingTop: SPACING.lg,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));
