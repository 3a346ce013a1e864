import { type ReactNode, useState } from 'react';

import { TextField } from '@/components';
import { DatePicker } from '@/components/DatePicker';

import { ChipScroller } from './ChipScroller';
import { FormSection } from './FormSection';
import type { PlanForm } from '../hooks/usePlanForm';
import { buildDayChoices, buildTimeChoices, getDateRange, parseTimeText } from '../planSchedule';

interface TimeSectionProps {
  form: PlanForm;
  now: number;
}

export function TimeSection({ form, now }: TimeSectionProps): ReactNode {
  const [hasCalendar, setHasCalendar] = useState(false);
  const { date, timeText } = form.values;
  const time = parseTimeText(timeText);
  const error = form.submitCount > 0 ? form.errors.timeText : null;
  const setDate = (value: string): unknown => form.setFieldValue('date', value);
  const setTimeText = (value: string): unknown => form.setFieldValue('timeText', value);

  return (
    <FormSection
      title="When · Japan time"
      error={hasCalendar ? null : error}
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
        </>
      )}
    </FormSection>
  );
}
