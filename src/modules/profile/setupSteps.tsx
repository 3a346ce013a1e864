import type { ComponentType, ReactNode } from 'react';

import { Notice } from '@/components';

import { BioStep } from './components/BioStep';
import { CodeStep } from './components/CodeStep';
import { DepartureDateField } from './components/DepartureDateField';
import { FieldErrorNotice } from './components/FieldAnchor';
import { PhotoGrid } from './components/PhotoGrid';
import { IdentityFields, ReasonField } from './components/ProfileFields';
import { StationPicker } from './components/StationPicker';
import type { FieldProps } from './hooks/useProfileForm';
import type { ProfileField } from './profileForm';

interface SetupStep {
  title: string;
  subtitle: string;
  fields: ProfileField[];
  Content: ComponentType<FieldProps>;
  /** Hides the heading while the keyboard is open, to leave room for the results. */
  isSearch?: boolean;
}

export const SETUP_STEPS: [SetupStep, ...SetupStep[]] = [
  {
    title: 'What’s your name?',
    subtitle: 'Just your first name. It goes on your card.',
    fields: ['firstName', 'gender'],
    Content: IdentityFields,
  },
  {
    title: 'Add your photos',
    subtitle: 'One is enough, six is the most. Make sure people could spot you in a café.',
    fields: ['photos'],
    Content: PhotoStep,
  },
  {
    title: 'What brings you here?',
    subtitle: 'It shows on your card.',
    fields: ['reason', 'departureDate'],
    Content: StayStep,
  },
  {
    title: 'Where are you based?',
    subtitle: 'Pick a station you know. Other members will see it. We never use GPS.',
    fields: ['station'],
    Content: StationStep,
    isSearch: true,
  },
  {
    title: 'Say a little hello',
    subtitle: 'Where are you from, and what would you like company for?',
    fields: ['bio'],
    Content: BioStep,
  },
  {
    title: 'Have a code?',
    subtitle: 'From a friend, a café or a creator. This is the only time you can add one.',
    fields: ['code'],
    Content: CodeStep,
  },
];

function PhotoStep({ form }: FieldProps): ReactNode {
  return (
    <>
      <PhotoGrid form={form} />
      <Notice
        icon="shield-checkmark"
        tone="matcha"
        text="We remove location data from every photo."
      />
    </>
  );
}

function StayStep({ form }: FieldProps): ReactNode {
  return (
    <>
      <ReasonField form={form} />
      <DepartureDateField form={form} />
    </>
  );
}

function StationStep({ form }: FieldProps): ReactNode {
  return (
    <StationPicker
      value={form.values.station}
      errorNotice={<FieldErrorNotice form={form} name="station" />}
      onChange={(station) => form.setValue('station', station)}
    />
  );
}
