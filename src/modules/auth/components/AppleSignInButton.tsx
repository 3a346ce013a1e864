import {
  AppleAuthenticationButton,
  AppleAuthenticationButtonStyle,
  AppleAuthenticationButtonType,
} from 'expo-apple-authentication';
import { type ReactNode, useState } from 'react';
import { ActivityIndicator, StyleSheet, useColorScheme } from 'react-native';

import { ErrorNotice } from '@/components';
import { getErrorText } from '@/modules/shared/errorText';
import type { AppleSignInProvider } from '@/services/appleSignIn';
import { useCreateAppleNonceMutation, useSignInWithAppleMutation } from '@/store/account/api';
import { isApiError } from '@/store/api/errors';
import { useAppDispatch } from '@/store/hooks';
import { startSession } from '@/store/session/thunks';
import { RADIUS, SIZE, useColors } from '@/theme';

const FAILURE_TEXT = 'Sign in with Apple didn’t work. Try again, or use your email.';
const ERROR_TEXTS = { invalid_apple_credential: FAILURE_TEXT, service_unavailable: FAILURE_TEXT };

export function AppleSignInButton({ provider }: { provider: AppleSignInProvider }): ReactNode {
  const colors = useColors();
  const dispatch = useAppDispatch();
  const isDark = useColorScheme() === 'dark';
  const [createNonce] = useCreateAppleNonceMutation();
  const [signInWithApple] = useSignInWithAppleMutation();
  const [isPending, setIsPending] = useState(false);
  const [errorText, setErrorText] = useState<string | null>(null);

  async function signIn(): Promise<void> {
    setIsPending(true);
    setErrorText(null);
    try {
      const { nonce } = await createNonce().unwrap();
      const credential = await provider.requestCredential(nonce);
      if (!credential) return;
      const appleSignIn = { ...credential, tutorialSeen: true };
      await dispatch(startSession(await signInWithApple({ appleSignIn }).unwrap()));
    } catch (error) {
      setErrorText(isApiError(error) ? getErrorText(error, ERROR_TEXTS) : FAILURE_TEXT);
    } finally {
      setIsPending(false);
    }
  }

  if (isPending) {
    return (
      <ActivityIndicator aria-label="Signing in" color={colors.primary} style={styles.button} />
    );
  }
  return (
    <>
      <AppleAuthenticationButton
        testID="apple-sign-in"
        buttonType={AppleAuthenticationButtonType.CONTINUE}
        buttonStyle={
          isDark ? AppleAuthenticationButtonStyle.WHITE : AppleAuthenticationButtonStyle.BLACK
        }
        cornerRadius={RADIUS.control}
        onPress={signIn}
        style={styles.button}
      />
      <ErrorNotice text={errorText} />
    </>
  );
}

const styles = StyleSheet.create({ button: { width: '100%', height: SIZE.control } });
