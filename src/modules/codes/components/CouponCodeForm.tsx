import { useFormik } from 'formik';
import type { ReactNode } from 'react';

import { Button, Section } from '@/components';

import { CodeField } from './CodeField';
import { useClaimCode } from '../hooks/useClaimCode';

export function CouponCodeForm(): ReactNode {
  const claimCode = useClaimCode();
  const form = useFormik({
    initialValues: { code: '' },
    onSubmit: async ({ code }, { resetForm, setFieldError }) => {
      const errorText = await claimCode(code);
      if (errorText) setFieldError('code', errorText);
      else resetForm();
    },
  });
  const isEmpty = form.values.code.trim() === '';

  function submitCode(): void {
    if (!isEmpty && !form.isSubmitting) void form.submitForm();
  }

  return (
    <Section>
      <CodeField
        label="Enter a code"
        hint="Only codes from sign-up work here."
        value={form.values.code}
        error={form.errors.code}
        onChangeText={form.handleChange('code')}
        onSubmit={submitCode}
      />
      <Button
        label="Use code"
        variant="secondary"
        isDisabled={isEmpty}
        isLoading={form.isSubmitting}
        onPress={submitCode}
      />
    </Section>
  );
}
