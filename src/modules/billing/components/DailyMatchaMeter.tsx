import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { TeaBowl } from '@/components';
import type { AllowanceStatus } from '@/store/api/generatedApi';
import { SPACING, useColors } from '@/theme';

/** One bowl for each of the day's matchas, empty once it is used. The row above has the number. */
export function DailyMatchaMeter({ allowance }: { allowance: AllowanceStatus }): ReactNode {
  const colors = useColors();
  const emptyBowlProps = { bowlColor: colors.border, teaColor: colors.surface, hasSteam: false };
  return (
    <View aria-hidden style={styles.row}>
      {Array.from({ length: allowance.dailyLimit }, (_, index) => (
        <TeaBowl key={index} size={25} {...(index >= allowance.remainingToday && emptyBowlProps)} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'space-between', paddingBottom: SPACING.md },
});
