import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button, ErrorNotice, Notice, Row, Sheet, Text, useShowToast } from '@/components';
import { useIsOnline } from '@/modules/shared/hooks/useIsOnline';

import { useReportForm } from '../hooks/useReportForm';
import type { SafetyOverlayProps } from '../overlayProps';
import { REPORT_REASON_OPTIONS } from '../reportReasons';
import { ReportDetails } from './ReportDetails';

const OFFLINE_NOTICE = (
  <Notice icon="cloud-offline" tone="treat" text="Reporting needs a connection." />
);

interface ReportSheetProps extends SafetyOverlayProps {
  /** Omits the offer to block. */
  isBlocked?: boolean;
}

/** Asks for a reason, then for details. Closing the sheet keeps the draft. */
export function ReportSheet({
  isOpen,
  userId,
  firstName,
  onClose,
  onBlocked,
  isBlocked = false,
}: ReportSheetProps): ReactNode {
  const isOnline = useIsOnline();
  const showToast = useShowToast();
  const form = useReportForm(userId, ({ shouldBlock }) => {
    // A toast outlives the screen, which a block or an underage report can close.
    showToast({ icon: 'shield-checkmark', text: 'Thanks, a person will review this.' });
    onClose();
    if (shouldBlock) onBlocked?.();
  });
  const name = firstName ?? 'this person';
  const selectedOption = REPORT_REASON_OPTIONS.find(({ reason }) => reason === form.values.reason);

  const footer = selectedOption ? (
    <>
      {isOnline ? <ErrorNotice text={form.status} /> : OFFLINE_NOTICE}
      <Button
        variant="danger"
        label="Send report"
        isLoading={form.isSubmitting}
        isDisabled={!isOnline}
        onPress={form.submitForm}
      />
    </>
  ) : (
    !isOnline && OFFLINE_NOTICE
  );

  return (
    <Sheet isOpen={isOpen} title={`Report ${name}`} footer={footer} onClose={onClose}>
      {selectedOption ? (
        <ReportDetails form={form} option={selectedOption} name={name} canBlock={!isBlocked} />
      ) : (
        <>
          <Text color="textSecondary">What’s wrong? We won’t say it was you.</Text>
          <View>
            {REPORT_REASON_OPTIONS.map(({ reason, ...rowProps }) => (
              <Row
                key={reason}
                {...rowProps}
                onPress={() => form.setFieldValue('reason', reason)}
              />
            ))}
          </View>
        </>
      )}
    </Sheet>
  );
}
