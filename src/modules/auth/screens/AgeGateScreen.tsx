import { useFormik } from 'formik';
import { type ReactNode, useState } from 'react';
import { Keyboard } from 'react-native';

import { Button, DetailHeader, Dialog, ErrorNotice, Notice, ScrollScreen } from '@/components';
import { getErrorText } from '@/modules/shared/errorText';
import { getJapanDate } from '@/services/japanTime';
import { useSetBirthDateMutation } from '@/store/account/api';
import { useAppDispatch } from '@/store/hooks';
import { signOut } from '@/store/session/thunks';

import { type BirthDate, findBirthDateError, parseBirthDate } from '../birthDate';
import { BirthDateField } from '../components/BirthDateField';
import { StepHeading } from '../components/StepHeading';
import { ERROR_NOTICE_CLEARANCE } from '../keyboardClearance';

const ERROR_TEXTS = {
  birth_date_out_of_range: 'That year doesn’t look right. Please check it.',
  birth_date_locked: 'This account already has a birth date. Sign out and in again to continue.',
};

/** The screen does not name the minimum age, which would invite a false date. */
export function AgeGateScreen(): ReactNode {
  const dispatch = useAppDispatch();
  const [saveBirthDate] = useSetBirthDateMutation();
  const [birthDate, setBirthDate] = useState<BirthDate | null>(null);
  const [isConfirming, setIsConfirming] = useState(false);

  const form = useFormik({
    initialValues: { day: '', month: '', year: '' },
    onSubmit: async (fields, { setStatus }) => {
      const today = getJapanDate(Date.now());
      const errorText = findBirthDateError(fields, today);
      setStatus(errorText);
      if (errorText) return;
      Keyboard.dismiss();
      setBirthDate(parseBirthDate(fields, today));
      setIsConfirming(true);
    },
  });

  async function confirmBirthDate({ isoDate }: BirthDate): Promise<void> {
    const { error } = await saveBirthDate({ birthDateUpdate: { birthDate: isoDate } });
    setIsConfirming(false);
    if (error) form.setStatus(getErrorText(error, ERROR_TEXTS));
  }

  return (
    <ScrollScreen
      keyboardClearance={ERROR_NOTICE_CLEARANCE}
      header={
        <DetailHeader variant="plain" leadingButton="none">
          <Button label="Sign out" variant="plain" isCompact onPress={() => dispatch(signOut())} />
        </DetailHeader>
      }
      footer={<Button label="Continue" onPress={form.submitForm} />}
    >
      <StepHeading title="When were you born?">You can’t change this later.</StepHeading>
      <BirthDateField
        fields={form.values}
        onChange={(name, digits) => {
          form.setStatus(undefined);
          void form.setFieldValue(name, digits);
        }}
        onSubmit={form.submitForm}
      />
      <ErrorNotice text={form.status} />
      <Notice icon="lock-closed" tone="matcha" text="People see your age, never your birthday." />
      {birthDate && (
        <Dialog
          isOpen={isConfirming}
          icon="calendar"
          title={`You’re ${birthDate.age}, right?`}
          message={`Born on ${birthDate.text}. This can’t be changed later.`}
          confirmLabel="Yes, that’s right"
          onConfirm={() => confirmBirthDate(birthDate)}
          cancelLabel="Change it"
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </ScrollScreen>
  );
}
