import type { FormikProps } from 'formik';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, IconTile, OptionRow, Text, TextField, useAnnouncement } from '@/components';
import { SPACING } from '@/theme';

import { MAX_NOTE_LENGTH, type ReportValues } from '../hooks/useReportForm';
import type { ReportReasonOption } from '../reportReasons';

interface ReportDetailsProps {
  form: FormikProps<ReportValues>;
  option: ReportReasonOption;
  name: string;
  canBlock: boolean;
}

export function ReportDetails({ form, option, name, canBlock }: ReportDetailsProps): ReactNode {
  const { note, shouldBlock } = form.values;
  // This step replaces the row that had the screen reader's focus.
  useAnnouncement(`${option.label} selected. Add a note, or send the report.`);

  function clearReason(): void {
    form.setStatus(undefined);
    void form.setFieldValue('reason', null);
  }

  return (
    <>
      <View style={styles.reason}>
        <IconTile name={option.icon} tone="danger" />
        <Text variant="bodyStrong" style={styles.reasonLabel}>
          {option.label}
        </Text>
        <Button
          isCompact
          variant="secondary"
          label="Change"
          accessibilityLabel="Change reason"
          onPress={clearReason}
        />
      </View>
      <TextField
        multiline
        label="What happened? (optional)"
        hint="A moderator will see their profile, and can read your whole chat and plans with them."
        value={note}
        limit={MAX_NOTE_LENGTH}
        error={form.errors.note}
        onChangeText={form.handleChange('note')}
      />
      {canBlock && (
        <OptionRow
          role="checkbox"
          title={`Also block ${name}`}
          description="You won’t see each other again."
          isSelected={shouldBlock}
          onPress={() => form.setFieldValue('shouldBlock', !shouldBlock)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  reason: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.md },
  reasonLabel: { flexGrow: 1, flexShrink: 1 },
});
