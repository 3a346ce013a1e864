import type { ComponentProps, ReactNode } from 'react';

import { SwitchRow } from '@/components';
import { usePreferences } from '@/modules/shared/hooks/usePreferences';

interface PreferenceRowProps extends Omit<ComponentProps<typeof SwitchRow>, 'isOn' | 'onChange'> {
  name: 'isPaused' | 'planEmailsEnabled';
}

/** A switch that moves at once, and moves back if the server does not save it. */
function PreferenceRow({ name, ...rowProps }: PreferenceRowProps): ReactNode {
  const { preferences, savePreferences } = usePreferences();
  return (
    <SwitchRow
      {...rowProps}
      isOn={!!preferences[name]}
      onChange={(isOn) => savePreferences({ [name]: isOn })}
    />
  );
}

export function PauseRow(): ReactNode {
  return (
    <PreferenceRow
      name="isPaused"
      icon="pause"
      label="Pause my profile"
      description="Hide from decks, keep chats"
    />
  );
}

export function PlanEmailsRow(): ReactNode {
  return (
    <PreferenceRow
      name="planEmailsEnabled"
      icon="mail"
      label="Plan emails"
      description="Sent when the app is closed"
    />
  );
}
