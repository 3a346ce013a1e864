import { useEffect, useEffectEvent } from 'react';
import { Keyboard } from 'react-native';

import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { useCompleteProfileMutation } from '@/store/profile/api';
import { saveSetupDraft, setInviteCode, setSetupStep } from '@/store/setup/slice';

import { type ProfileForm, useProfileForm } from './useProfileForm';
import { buildProfileInput } from '../profileForm';
import { SETUP_STEPS } from '../setupSteps';

interface ProfileSetup {
  form: ProfileForm;
  stepIndex: number;
  openStep: (stepIndex: number) => void;
  finishSetup: (code: string) => Promise<void>;
}

/** Keeps the form and the step on the phone, so that setup resumes after a restart. */
export function useProfileSetup(): ProfileSetup {
  const dispatch = useAppDispatch();
  const { stored, inviteCode } = useAppSelector((state) => state.setup);
  const form = useProfileForm(stored.draft);
  const [completeProfile] = useCompleteProfileMutation();

  useEffect(() => {
    dispatch(saveSetupDraft(form.values));
  }, [dispatch, form.values]);

  const prefillCode = useEffectEvent((code: string) => form.setValue('code', code));
  useEffect(() => {
    if (inviteCode === null) return;
    prefillCode(inviteCode);
    dispatch(setInviteCode(null));
  }, [dispatch, inviteCode]);

  function openStep(stepIndex: number): void {
    Keyboard.dismiss();
    dispatch(setSetupStep(stepIndex));
  }

  async function finishSetup(code: string): Promise<void> {
    const profileSetupInput = { ...buildProfileInput(form.values), code: code.trim() || null };
    const { error } = await completeProfile({ profileSetupInput });
    if (!error) return;
    const errors = form.showRequestError(error);
    const invalidIndex = SETUP_STEPS.findIndex(({ fields }) =>
      fields.some((field) => errors[field]),
    );
    if (invalidIndex >= 0) openStep(invalidIndex);
  }

  return { form, stepIndex: stored.stepIndex, openStep, finishSetup };
}
