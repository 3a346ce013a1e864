import { NotificationFeedbackType, notificationAsync } from 'expo-haptics';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Button, ErrorNotice, Notice } from '@/components';
import { getErrorText } from '@/modules/shared/errorText';
import { useIsOnline } from '@/modules/shared/hooks/useIsOnline';
import { useAcceptPlanMutation, useDeclinePlanMutation } from '@/store/plans/api';
import { SPACING } from '@/theme';

import { PLAN_ERROR_TEXTS } from '../planText';

/** At the default text size. Narrower buttons are stacked. */
const MIN_BUTTON_WIDTH = 100;

export function PlanAnswerButtons({ planId }: { planId: string }): ReactNode {
  const isOnline = useIsOnline();
  const { fontScale } = useWindowDimensions();
  const buttonStyle = [styles.button, { flexBasis: MIN_BUTTON_WIDTH * fontScale }];
  const [acceptPlan, acceptResult] = useAcceptPlanMutation();
  const [declinePlan, declineResult] = useDeclinePlanMutation();
  const error = acceptResult.error ?? declineResult.error;

  async function handleAccept(): Promise<void> {
    declineResult.reset();
    const { data } = await acceptPlan({ planId });
    if (data) void notificationAsync(NotificationFeedbackType.Success);
  }

  async function handleDecline(): Promise<void> {
    acceptResult.reset();
    await declinePlan({ planId });
  }

  return (
    <>
      {isOnline ? (
        <ErrorNotice text={error && getErrorText(error, PLAN_ERROR_TEXTS)} />
      ) : (
        <Notice icon="cloud-offline" tone="treat" text="Answering needs a connection." />
      )}
      <View style={styles.buttons}>
        <Button
          label="Not this time"
          variant="secondary"
          isDisabled={!isOnline || acceptResult.isLoading}
          onPress={handleDecline}
          style={buttonStyle}
        />
        <Button
          label="I’m in"
          variant="matcha"
          isDisabled={!isOnline || declineResult.isLoading}
          onPress={handleAccept}
          style={buttonStyle}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  button: { flexGrow: 1, paddingHorizontal: SPACING.sm },
});
