import { useFormik } from 'formik';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { object, string } from 'yup';

import { Button, Notice, ScrollScreen, TextField } from '@/components';
import { getErrorText } from '@/modules/shared/errorText';
import { useAdapters } from '@/modules/shared/hooks/useAdapters';
import { useSendSignInCodeMutation } from '@/store/account/api';
import { useAppSelector } from '@/store/hooks';
import { SIZE, SPACING } from '@/theme';
import type { ScreenProps } from '@/types/navigation';

import { AppleSignInButton } from '../components/AppleSignInButton';
import { Brand } from '../components/Brand';
import { LegalConsent } from '../components/LegalConsent';

// The server alone decides what a valid address is.
const SCHEMA = object({ email: string().trim().required('Enter your email address.') });

const ERROR_TEXTS = {
  invalid_input: 'Enter an email address like name@example.com.',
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
    onSubmit: async (values, { setFieldError }) => {
      const email = values.email.trim();
      const { error } = await sendCode({ signInCodeRequest: { email } });
      if (error) setFieldError('email', getErrorText(error, ERROR_TEXTS));
      else navigation.navigate('SignInCode', { email });
    },
  });

  return (
    <ScrollScreen keyboardClearance={SIZE.control + SPACING.xl}>
      <View style={styles.brand}>
        <Brand caption="New in Japan? Let’s get a matcha." />
      </View>
      {wasSignedOut && (
        <Notice icon="information-circle" text="You’ve been signed out. Please sign in again." />
      )}
      <View style={styles.form}>
        <TextField
          label="Email"
          icon="mail-outline"
          placeholder="name@example.com"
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
