import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, ErrorNotice, Notice, Text, TextField } from '@/components';
import { DatePicker } from '@/components/DatePicker';
import { useMe } from '@/modules/shared/hooks/useMe';
import type { Profile } from '@/store/api/generatedApi';
import { SPACING } from '@/theme';

import { ChipScroller } from './ChipScroller';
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
    <View style={styles.section}>
      <View style={styles.header}>
        <Text role="heading" variant="overline" color="textSecondary" style={styles.title}>
          When · Japan time
        </Text>
        <Button
          label={hasCalendar ? 'Quick picks' : 'More times'}
          variant="plain"
          icon={hasCalendar ? 'flash-outline' : 'calendar-outline'}
          isCompact
          onPress={() => setHasCalendar(!hasCalendar)}
          style={styles.toggle}
        />
      </View>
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
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm },
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  title: { flexShrink: 1 },
  toggle: { marginVertical: -SPACING.sm, paddingHorizontal: 0 },
});
