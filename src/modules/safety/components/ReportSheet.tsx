import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Notice, Row, Sheet, Text, useShowToast } from '@/components';
import { useIsOnline } from '@/modules/shared/hooks/useIsOnline';

import { useReportForm } from '../hooks/useReportForm';
import type { SafetyOverlayProps } from '../overlayProps';
import { REPORT_REASON_OPTIONS } from '../reportReasons';
import { ReportDetails } from './ReportDetails';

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

  return (
    <Sheet isOpen={isOpen} title={`Report ${name}`} onClose={onClose}>
      {!isOnline && (
        <Notice
          icon="cloud-offline"
          tone="treat"
          text="Reporting needs a connection. You can send this when you’re back online."
        />
      )}
      {selectedOption ? (
        <ReportDetails
          form={form}
          option={selectedOption}
          name={name}
          canBlock={!isBlocked}
          isOnline={isOnline}
        />
      ) : (
        <View>
          <Text color="textSecondary">What’s wrong? We never say who reported them.</Text>
          {REPORT_REASON_OPTIONS.map(({ reason, ...rowProps }) => (
            <Row key={reason} {...rowProps} onPress={() => form.setFieldValue('reason', reason)} />
          ))}
        </View>
      )}
    </Sheet>
  );
}
