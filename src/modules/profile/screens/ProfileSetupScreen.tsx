import { type ReactNode, useState } from 'react';
import { useKeyboardState } from 'react-native-keyboard-controller';

import {
  Button,
  DetailHeader,
  ErrorNotice,
  ScrollScreen,
  useAnnouncement,
  useBackHandler,
} from '@/components';
import { SignOutDialog } from '@/modules/auth/components/SignOutDialog';
import { StepHeading } from '@/modules/auth/components/StepHeading';

import { SetupProgress } from '../components/SetupProgress';
import { useProfileSetup } from '../hooks/useProfileSetup';
import { SETUP_STEPS } from '../setupSteps';

export function ProfileSetupScreen(): ReactNode {
  const { form, stepIndex, openStep, finishSetup } = useProfileSetup();
  const { title, subtitle, fields, Content, isSearch } = SETUP_STEPS[stepIndex] ?? SETUP_STEPS[0];
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const [isSigningOut, setIsSigningOut] = useState(false);
  const goBack = (): void => openStep(stepIndex - 1);
  useBackHandler(stepIndex > 0, goBack);
  useAnnouncement(title);

  async function continueSetup(): Promise<void> {
    if (await form.validateFields(fields)) openStep(stepIndex + 1);
  }

  function renderMainButton(): ReactNode {
    if (stepIndex < SETUP_STEPS.length - 1)
      return <Button label="Continue" onPress={continueSetup} />;
    if (form.errors.code)
      return <Button label="Continue without a code" onPress={() => finishSetup('')} />;
    return (
      <Button
        label="Start swiping"
        variant="matcha"
        onPress={() => finishSetup(form.values.code)}
      />
    );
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
              onPress={() => setIsSigningOut(true)}
            />
          )}
        </DetailHeader>
      }
      footer={
        <>
          <ErrorNotice text={form.requestError} />
          {renderMainButton()}
        </>
      }
    >
      {!(isSearch && isKeyboardVisible) && <StepHeading title={title}>{subtitle}</StepHeading>}
      <Content form={form} />
      <SignOutDialog
        isOpen={isSigningOut}
        message="What you’ve filled in so far will be lost."
        onClose={() => setIsSigningOut(false)}
      />
    </ScrollScreen>
  );
}
