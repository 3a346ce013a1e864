import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Avatar, Card, Chip, Text } from '@/components';
import { formatStationName, REASON_ICONS, REASON_LABELS } from '@/modules/shared/profileText';
import { SPACING } from '@/theme';

import { BioField } from './ProfileFields';
import type { FieldProps } from '../hooks/useProfileForm';

/** The bio field, under a summary of the card that it completes. */
export function BioStep({ form }: FieldProps): ReactNode {
  const { firstName, photos, reason, station } = form.values;
  return (
    <>
      <Card style={styles.card}>
        <Avatar photo={photos[0]} size={80} />
        <View style={styles.texts}>
          <Text variant="heading" numberOfLines={1}>
            {firstName}
          </Text>
          {station && (
            <Text variant="small" color="textSecondary">
              {formatStationName(station)}
            </Text>
          )}
          {reason && <Chip icon={REASON_ICONS[reason]} label={REASON_LABELS[reason]} />}
        </View>
      </Card>
      <BioField form={form} />
    </>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
  texts: { flex: 1, gap: SPACING.xs },
});
