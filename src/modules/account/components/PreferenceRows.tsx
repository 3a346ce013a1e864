import { type ComponentProps, type ReactNode, useState } from 'react';

import { SwitchRow, useShowToast } from '@/components';
import { getErrorText } from '@/modules/shared/errorText';
import { useMe } from '@/modules/shared/hooks/useMe';
import { useUpdatePreferencesMutation } from '@/store/account/api';

interface PreferenceRowProps extends Omit<ComponentProps<typeof SwitchRow>, 'isOn' | 'onChange'> {
  name: 'isPaused' | 'planEmailsEnabled';
}

/** A switch that moves at once, and moves back if the server does not save it. */
function PreferenceRow({ name, ...rowProps }: PreferenceRowProps): ReactNode {
  const me = useMe();
  const showToast = useShowToast();
  const [updatePreferences] = useUpdatePreferencesMutation();
  const [pendingValue, setPendingValue] = useState<boolean | null>(null);

  async function savePreference(isOn: boolean): Promise<void> {
    // Two requests in flight could be saved in either order.
    if (pendingValue !== null) return;
    setPendingValue(isOn);
    const { error } = await updatePreferences({ preferencesUpdate: { [name]: isOn } });
    setPendingValue(null);
    if (error) showToast({ icon: 'alert-circle', text: getErrorText(error) });
  }

  return <SwitchRow {...rowProps} isOn={pendingValue ?? !!me?.[name]} onChange={savePreference} />;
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
