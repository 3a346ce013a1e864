import { type ReactNode, useState } from 'react';

import { Button, DetailHeader, ErrorNotice, ScrollScreen, Text, useShowToast } from '@/components';
import { getErrorText } from '@/modules/shared/errorText';
import { useSendSignInCodeMutation, useSignInWithEmailMutation } from '@/store/account/api';
import { useAppDispatch } from '@/store/hooks';
import { startSession } from '@/store/session/thunks';
import type { ScreenProps } from '@/types/navigation';

import { EmailCodeField } from '../components/EmailCodeField';
import { ResendCodeButton } from '../components/ResendCodeButton';
import { StepHeading } from '../components/StepHeading';
import { CODE_LENGTH } from '../emailCode';
import { ERROR_NOTICE_CLEARANCE } from '../keyboardClearance';

const ERROR_TEXTS = {
  invalid_email_code:
    'That code is wrong or has expired. Check the latest email. After five tries, you need a new code.',
};

export function SignInCodeScreen({ route }: ScreenProps<'SignInCode'>): ReactNode {
  const { email } = route.params;
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const [sendCode] = useSendSignInCodeMutation();
  const [signInWithEmail] = useSignInWithEmailMutation();
  const [code, setCode] = useState('');
  const [isSubmitting, setIsSubmitting] = useState(false);
  const [errorText, setErrorText] = useState<string | null>(null);
  const isCodeRefused = errorText === ERROR_TEXTS.invalid_email_code;

  async function submitCode(completeCode: string): Promise<void> {
    setIsSubmitting(true);
    setErrorText(null);
    try {
      const emailSignIn = { email, code: completeCode, tutorialSeen: true };
      await dispatch(startSession(await signInWithEmail({ emailSignIn }).unwrap()));
    } catch (error) {
      setErrorText(getErrorText(error, ERROR_TEXTS));
      setIsSubmitting(false);
    }
  }

  function changeCode(nextCode: string): void {
    if (isSubmitting || nextCode === code) return;
    setCode(nextCode);
    setErrorText(null);
    if (nextCode.length === CODE_LENGTH) void submitCode(nextCode);
  }

  async function resendCode(): Promise<boolean> {
    const { error } = await sendCode({ signInCodeRequest: { email } });
    if (error) {
      setErrorText(getErrorText(error));
      return false;
    }
    setCode('');
    setErrorText(null);
    showToast({ icon: 'mail', text: 'A new code is on its way.' });
    return true;
  }

  return (
    <ScrollScreen
      keyboardClearance={ERROR_NOTICE_CLEARANCE}
      header={<DetailHeader variant="plain" />}
      footer={
        <Button
          label="Continue"
          // Sending a refused code again would use up one of its five attempts.
          isDisabled={code.length < CODE_LENGTH || isCodeRefused}
          isLoading={isSubmitting}
          onPress={() => submitCode(code)}
        />
      }
    >
      <StepHeading title="Check your email">
        We sent a {CODE_LENGTH}-digit code to <Text variant="bodyStrong">{email}</Text>. If it isn’t
        there, look in your spam folder.
      </StepHeading>
      <EmailCodeField code={code} isInvalid={isCodeRefused} onChange={changeCode} />
      <ErrorNotice text={errorText} />
      <ResendCodeButton onResend={resendCode} />
    </ScrollScreen>
  );
}
