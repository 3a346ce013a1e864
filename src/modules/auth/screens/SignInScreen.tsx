import { useFormik } from 'formik';
import type { ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { object, string } from 'yup';

import { Button, ErrorNotice, Notice, ScrollScreen, TextField } from '@/components';
import { getErrorText } from '@/modules/shared/errorText';
import { useAdapters } from '@/modules/shared/hooks/useAdapters';
import { useSendSignInCodeMutation } from '@/store/account/api';
import { hasErrorCode } from '@/store/api/errors';
import { useAppSelector } from '@/store/hooks';
import { SIZE, SPACING } from '@/theme';
import type { ScreenProps } from '@/types/navigation';

import { AppleSignInButton } from '../components/AppleSignInButton';
import { Brand } from '../components/Brand';
import { LegalConsent } from '../components/LegalConsent';
import { WelcomeArtwork } from '../components/WelcomeArtwork';

// The server alone decides what a valid address is.
const SCHEMA = object({ email: string().trim().required('Enter your email address.') });

const INVALID_EMAIL_TEXT = 'Enter an email address like you@example.com.';
const ERROR_TEXTS = {
  service_unavailable: 'We couldn’t send the email. Check the address, or try again in a moment.',
};

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>): ReactNode {
  const { appleSignIn } = useAdapters();
  const wasSignedOut = useAppSelector((state) => state.session.rejectionCode !== null);
  const [sendCode] = useSendSignInCodeMutation();

  const form = useFormik({
    initialValues: { email: '' },
    validationSchema: SCHEMA,
    validateOnBlur: false,
    onSubmit: async (values, { setFieldError, setStatus }) => {
      setStatus(undefined);
      const email = values.email.trim();
      const { error } = await sendCode({ signInCodeRequest: { email } });
      if (!error) {
        navigation.navigate('SignInCode', { email });
      } else if (hasErrorCode(error, 'invalid_input')) {
        setFieldError('email', INVALID_EMAIL_TEXT);
      } else {
        // The notice moves the button below `keyboardClearance`.
        Keyboard.dismiss();
        setStatus(getErrorText(error, ERROR_TEXTS));
      }
    },
  });

  return (
    <ScrollScreen keyboardClearance={SIZE.control + SPACING.xl}>
      <View style={styles.brand}>
        <Brand caption="New in Japan? Let’s get a matcha." artwork={<WelcomeArtwork />} />
      </View>
      {wasSignedOut && (
        <Notice icon="information-circle" text="You’ve been signed out. Please sign in again." />
      )}
      <View style={styles.form}>
        <TextField
          label="Email"
          icon="mail-outline"
          placeholder="you@example.com"
          value={form.values.email}
          error={form.submitCount > 0 ? form.errors.email : undefined}
          onChangeText={form.handleChange('email')}
          onSubmitEditing={() => form.isSubmitting || form.submitForm()}
          autoCapitalize="none"
          autoComplete="email"
          autoCorrect={false}
          inputMode="email"
          enterKeyHint="send"
        />
        <ErrorNotice text={form.status} />
        <Button label="Email me a code" isLoading={form.isSubmitting} onPress={form.submitForm} />
        {appleSignIn && <AppleSignInButton provider={appleSignIn} />}
      </View>
      <LegalConsent />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  brand: { flexGrow: 1, justifyContent: 'center' },
  form: { gap: SPACING.md },
});
