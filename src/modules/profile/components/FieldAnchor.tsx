import type { ReactNode } from 'react';

import { ErrorNotice, ScrollAnchor } from '@/components';

import type { FieldProps } from '../hooks/useProfileForm';
import type { ProfileField } from '../profileForm';

interface NamedFieldProps extends FieldProps {
  name: ProfileField;
}

/** Scrolls `children` into view when a submission finds `name` to be the first invalid field. */
export function FieldAnchor({
  form,
  name,
  children,
}: NamedFieldProps & { children: ReactNode }): ReactNode {
  const request = form.scrollRequest?.field === name ? form.scrollRequest : null;
  return <ScrollAnchor request={request}>{children}</ScrollAnchor>;
}

/** The error of a field that can be taller than the screen, to be placed above that field. */
export function FieldErrorNotice({ form, name }: NamedFieldProps): ReactNode {
  return form.errors[name] ? (
    <FieldAnchor form={form} name={name}>
      <ErrorNotice text={form.errors[name]} />
    </FieldAnchor>
  ) : null;
}
