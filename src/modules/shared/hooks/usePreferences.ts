import { useShowToast } from '@/components';
import { useUpdatePreferencesMutation } from '@/store/account/api';
import type { PreferencesUpdate } from '@/store/api/generatedApi';

import { getErrorText } from '../errorText';
import { useMe } from './useMe';

/** Returns the preferences, including a change in flight, and a function that saves a change. */
export function usePreferences(): {
  preferences: PreferencesUpdate;
  savePreferences: (update: PreferencesUpdate) => Promise<void>;
} {
  const me = useMe();
  const showToast = useShowToast();
  const [updatePreferences, { isLoading, originalArgs }] = useUpdatePreferencesMutation();
  const pendingUpdate = isLoading ? originalArgs?.preferencesUpdate : undefined;

  async function savePreferences(preferencesUpdate: PreferencesUpdate): Promise<void> {
    // Two requests in flight could be saved in either order.
    if (isLoading) return;
    const { error } = await updatePreferences({ preferencesUpdate });
    // A toast is visible even if the control has left the screen meanwhile.
    if (error) showToast({ icon: 'alert-circle', text: getErrorText(error) });
  }

  return { preferences: { ...me, ...pendingUpdate }, savePreferences };
}
