import { type ReactNode, useState } from 'react';

import { ErrorNotice, Notice, TextField } from '@/components';
import { DatePicker } from '@/components/DatePicker';
import { useMe } from '@/modules/shared/hooks/useMe';
import type { Profile } from '@/store/api/generatedApi';

import { ChipScroller } from './ChipScroller';
import { FormSection } from './FormSection';
import type { PlanForm } from '../hooks/usePlanForm';
import {
  buildDayChoices,
  buildTimeChoices,
  findLastDayWarning,
  getDateRange,
  parseTimeText,
} from '../planSchedule';

interface TimeSectionProps {
  form: PlanForm;
  otherProfile: Profile;
  now: number;
}

export function TimeSection({ form, otherProfile, now }: TimeSectionProps): ReactNode {
  const [hasCalendar, setHasCalendar] = useState(false);
  const ownDaysLeft = useMe()?.profile?.daysLeft ?? null;
  const { date, timeText } = form.values;
  const time = parseTimeText(timeText);
  const error = form.submitCount > 0 ? form.errors.timeText : null;
  const lastDayWarning =
    findLastDayWarning(date, {
      daysLeft: otherProfile.daysLeft,
      owner: `${otherProfile.firstName}’s`,
      now,
    }) ?? findLastDayWarning(date, { daysLeft: ownDaysLeft, owner: 'your', now });
  const setDate = (value: string): unknown => form.setFieldValue('date', value);
  const setTimeText = (value: string): unknown => form.setFieldValue('timeText', value);

  return (
    <FormSection
      title="When · Japan time"
      action={{
        label: hasCalendar ? 'Quick picks' : 'More times',
        icon: hasCalendar ? 'flash-outline' : 'calendar-outline',
        onPress: () => setHasCalendar(!hasCalendar),
      }}
    >
      {hasCalendar ? (
        <>
          <DatePicker value={date} {...getDateRange(now)} onChange={setDate} />
          <TextField
            label="Time"
            icon="time-outline"
            hint={time && time !== timeText ? `That’s ${time}.` : '24-hour clock, such as 18:45'}
            keyboardType="numbers-and-punctuation"
            returnKeyType="done"
            selectTextOnFocus
            value={timeText}
            error={error}
            onChangeText={setTimeText}
          />
        </>
      ) : (
        <>
          <ChipScroller
            label="Day"
            choices={buildDayChoices(date, now)}
            value={date}
            onChange={setDate}
          />
          <ChipScroller
            label="Time"
            choices={buildTimeChoices(date, time, now)}
            value={time}
            onChange={setTimeText}
          />
          <ErrorNotice text={error} />
        </>
      )}
      {lastDayWarning && <Notice icon="hourglass" tone="treat" text={lastDayWarning} />}
    </FormSection>
  );
}
