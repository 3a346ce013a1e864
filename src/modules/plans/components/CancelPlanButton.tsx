import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button, Dialog } from '@/components';
import { getErrorText } from '@/modules/shared/errorText';
import { useCancelPlanMutation } from '@/store/plans/api';
import { SPACING } from '@/theme';

import { PLAN_ERROR_TEXTS } from '../planText';

interface CancelPlanButtonProps {
  planId: string;
  firstName: string;
}

export function CancelPlanButton({ planId, firstName }: CancelPlanButtonProps): ReactNode {
  const [isConfirming, setIsConfirming] = useState(false);
  const [cancelPlan, { error, reset }] = useCancelPlanMutation();

  function handleDismiss(): void {
    setIsConfirming(false);
    reset();
  }

  return (
    <>
      <Button
        label="Cancel plan"
        variant="plain"
        isCompact
        onPress={() => setIsConfirming(true)}
        style={styles.button}
      />
      <Dialog
        isOpen={isConfirming}
        icon="calendar-clear"
        tone="danger"
        title="Cancel this plan?"
        message={`We’ll let ${firstName} know. You can suggest another time afterwards.`}
        error={error && getErrorText(error, PLAN_ERROR_TEXTS)}
        confirmLabel="Yes, cancel it"
        onConfirm={async () => cancelPlan({ planId })}
        cancelLabel="Keep the plan"
        onCancel={handleDismiss}
      />
    </>
  );
}

const styles = StyleSheet.create({ button: { marginVertical: -SPACING.sm } });
