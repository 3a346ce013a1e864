import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button, ErrorNotice, Row, RowGroup } from '@/components';
import { useAdapters } from '@/modules/shared/hooks/useAdapters';
import type { Me } from '@/store/api/generatedApi';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { startSession } from '@/store/session/thunks';
import { SPACING } from '@/theme';

interface TestLogin {
  email: string;
  firstName: string;
  description: string;
}

/** A button over Sign-in that signs in as one of the seeded members. */
export function TestLogins(): ReactNode {
  const dispatch = useAppDispatch();
  const { apiUrl, httpClient } = useAdapters();
  const { top } = useSafeAreaInsets();
  const isVisible = useAppSelector(({ session }) => session.tutorialSeen && !session.token);
  const [logins, setLogins] = useState<TestLogin[]>([]);
  const [error, setError] = useState<string | null>(null);

  async function toggleLogins(): Promise<void> {
    setLogins(logins.length > 0 ? [] : (await httpClient.get<TestLogin[]>('/dev/logins')).data);
  }

  async function signIn(email: string): Promise<void> {
    const { token } = (await httpClient.post<{ token: string }>('/dev/sessions', { email })).data;
    const headers = { Authorization: `Bearer ${token}` };
    const me = (await httpClient.get<Me>('/api/me', { headers })).data;
    setLogins([]);
    await dispatch(startSession({ token, me }));
  }

  function showOutcome(action: Promise<void>): Promise<void> {
    setError(null);
    return action.catch((cause: Error) => setError(`${apiUrl}: ${cause.message}`));
  }

  if (!isVisible) return null;
  return (
    <View style={[styles.overlay, { top: top + SPACING.sm }]}>
      <Button
        label="Test logins"
        icon="flask"
        variant="secondary"
        isCompact
        onPress={() => showOutcome(toggleLogins())}
        style={styles.button}
      />
      <ErrorNotice text={error} />
      {logins.length > 0 && (
        <RowGroup>
          {logins.map(({ email, firstName, description }) => (
            <Row
              key={email}
              icon="person"
              label={firstName}
              description={description}
              onPress={() => showOutcome(signIn(email))}
            />
          ))}
        </RowGroup>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    left: SPACING.lg,
    right: SPACING.lg,
    gap: SPACING.sm,
    pointerEvents: 'box-none',
  },
  button: { alignSelf: 'flex-end' },
});
