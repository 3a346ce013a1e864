import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useEffect } from 'react';

import { useAdapters } from '@/modules/shared/hooks/useAdapters';
import { useGetPlanAgendaQuery } from '@/store/plans/api';

import { buildReminder } from '../planExports';

/** Keeps one local reminder for each accepted plan, and opens the chat of a pressed one. */
export function ReminderListener(): ReactNode {
  const { reminders, crashReporter } = useAdapters();
  const navigation = useNavigation();
  const upcomingPlans = useGetPlanAgendaQuery().data?.upcomingPlans;

  useEffect(() => {
    if (!upcomingPlans) return;
    reminders
      .replaceReminders(upcomingPlans.map(buildReminder))
      .catch((error: unknown) => crashReporter?.reportError(error));
  }, [upcomingPlans, reminders, crashReporter]);

  useEffect(
    () => reminders.subscribeToPresses((matchId) => navigation.navigate('Chat', { matchId })),
    [reminders, navigation],
  );

  return null;
}
