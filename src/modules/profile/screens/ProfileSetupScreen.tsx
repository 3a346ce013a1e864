import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import {
  Button,
  DetailHeader,
  ErrorNotice,
  ScrollScreen,
  Text,
  useAnnouncement,
  useBackHandler,
} from '@/components';
import { signOut } from '@/store/session/thunks';
import { useAppDispatch } from '@/store/hooks';
import { SPACING } from '@/theme';

import { SetupProgress } from '../components/SetupProgress';
import { useProfileSetup } from '../hooks/useProfileSetup';
import { SETUP_STEPS } from '../setupSteps';

export function ProfileSetupScreen(): ReactNode {
  const dispatch = useAppDispatch();
  const { form, stepIndex, openStep, finishSetup } = useProfileSetup();
  const { title, subtitle, fields, Content, isSearch } = SETUP_STEPS[stepIndex] ?? SETUP_STEPS[0];
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const isLastStep = stepIndex === SETUP_STEPS.length - 1;
  const goBack = (): void => openStep(stepIndex - 1);
  useBackHandler(stepIndex > 0, goBack);
  useAnnouncement(title);

  async function continueSetup(): Promise<void> {
    if (await form.validateFields(fields)) openStep(stepIndex + 1);
  }

  return (
    <ScrollScreen
      // Each step starts scrolled to its top.
      key={stepIndex}
      header={
        <DetailHeader
          variant="plain"
          leadingButton={stepIndex > 0 ? 'back' : 'none'}
          onBack={goBack}
        >
          <SetupProgress stepNumber={stepIndex + 1} stepCount={SETUP_STEPS.length} />
          {stepIndex === 0 && (
            <Button
              label="Sign out"
              variant="plain"
              isCompact
              onPress={() => dispatch(signOut())}
            />
          )}
        </DetailHeader>
      }
      footer={
        <>
          <ErrorNotice text={form.requestError} />
          {isLastStep ? (
            <Button
              label="Start swiping"
              variant="matcha"
              onPress={() => finishSetup(form.values.code)}
            />
          ) : (
            <Button label="Continue" onPress={continueSetup} />
          )}
          {isLastStep && form.errors.code ? (
            <Button
              label="Continue without a code"
              variant="plain"
              onPress={() => finishSetup('')}
            />
          ) : null}
        </>
      }
    >
      {!(isSearch && isKeyboardVisible) && (
        <View style={styles.heading}>
          <Text role="heading" variant="title">
            {title}
          </Text>
          <Text color="textSecondary">{subtitle}</Text>
        </View>
      )}
      <Content form={form} />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({ heading: { gap: SPACING.xs } });
