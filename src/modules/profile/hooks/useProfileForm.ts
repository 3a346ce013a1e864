import { useFormik } from 'formik';
import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { getErrorText } from '@/modules/shared/errorText';
import type { ProfileDraft } from '@/store/setup/slice';

import { type PhotoUploads, usePhotoUploads } from './usePhotoUploads';
import {
  getProfileErrors,
  PROFILE_SCHEMA,
  type ProfileErrors,
  type ProfileField,
} from '../profileForm';

export interface ProfileForm {
  values: ProfileDraft;
  errors: ProfileErrors;
  /** Why the last request failed, if no field is at fault. */
  requestError: string | null;
  /** The first invalid field of the last submission, until any value changes. */
  scrollRequest: { field: string } | null;
  isDirty: boolean;
  uploads: PhotoUploads;
  setValue: <Field extends ProfileField>(field: Field, value: ProfileDraft[Field]) => void;
  /** Shows the errors of `fields` alone, and returns whether there are none. */
  validateFields: (fields: readonly ProfileField[]) => Promise<boolean>;
  /** Shows a failed request beside its fields, and returns their errors. */
  showRequestError: (error: unknown) => ProfileErrors;
}

export function useProfileForm(initialValues: ProfileDraft): ProfileForm {
  const [requestError, setRequestError] = useState<string | null>(null);
  const [errors, setErrors] = useState<ProfileErrors>({});
  const [scrollRequest, setScrollRequest] = useState<ProfileForm['scrollRequest']>(null);
  const { values, dirty, setFormikState, validateForm } = useFormik({
    initialValues,
    validationSchema: PROFILE_SCHEMA,
    validateOnChange: false,
    // Setup validates a step at a time, so each screen submits after `validateFields`.
    onSubmit: () => undefined,
  });

  function showErrors(fieldErrors: ProfileErrors): void {
    const [field] = Object.keys(fieldErrors);
    setErrors(fieldErrors);
    setScrollRequest(field ? { field } : null);
  }

  function clearError(field: ProfileField): void {
    setErrors(({ [field]: _cleared, ...others }) => others);
    setScrollRequest(null);
    setRequestError(null);
  }

  function updateValue<Field extends ProfileField>(
    field: Field,
    getValue: (current: ProfileDraft) => ProfileDraft[Field],
  ): void {
    // `setValues` sees the last render, so it would lose one of two uploads that end together.
    setFormikState((state) => ({
      ...state,
      values: { ...state.values, [field]: getValue(state.values) },
    }));
    clearError(field);
  }

  const uploads = usePhotoUploads((photo) => {
    updateValue('photos', ({ photos }) => [...photos, photo]);
    AccessibilityInfo.announceForAccessibility('Photo added');
  });

  return {
    values,
    errors,
    requestError,
    scrollRequest,
    isDirty: dirty || uploads.items.length > 0,
    uploads: {
      ...uploads,
      removeUpload(id) {
        uploads.removeUpload(id);
        clearError('photos');
      },
    },

    setValue: (field, value) => updateValue(field, () => value),

    async validateFields(fields) {
      const allErrors = { ...(await validateForm()) };
      if (uploads.items.length > 0) {
        allErrors.photos = uploads.items.some((upload) => upload.error)
          ? 'A photo didn’t upload. Try it again, or remove it.'
          : 'Just a moment, your photos are still uploading.';
      }
      const invalidFields = fields.filter((field) => allErrors[field]);
      showErrors(Object.fromEntries(invalidFields.map((field) => [field, allErrors[field]])));
      setRequestError(null);
      return invalidFields.length === 0;
    },

    showRequestError(error) {
      const fieldErrors = getProfileErrors(error);
      showErrors(fieldErrors);
      setRequestError(Object.keys(fieldErrors).length === 0 ? getErrorText(error) : null);
      return fieldErrors;
    },
  };
}

export interface FieldProps {
  form: ProfileForm;
}
