import { UTCDate } from '@date-fns/utc';
import { addMonths } from 'date-fns/addMonths';
import { format } from 'date-fns/format';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { Calendar, type DateData } from 'react-native-calendars';

import { formatJapanTime, parseJapanTime } from '@/services/japanTime';
import { createThemedStyles, RADIUS, SIZE, SPACING } from '@/theme';

import { IconButton } from './IconButton';
import { Text } from './Text';
import { Touchable } from './Touchable';

const WEEKDAY_LABELS = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];
const MONDAY_INDEX = 1;
const CALENDAR_THEME = { calendarBackground: 'transparent', weekVerticalMargin: 0 };

/** Every date is "yyyy-MM-dd". */
interface DatePickerProps {
  value: string | null;
  minDate: string;
  maxDate?: string;
  onChange: (date: string) => void;
}

/** A month grid. Its header and days are the kit's own, for 44-point targets and dark mode. */
export function DatePicker({ value, minDate, maxDate, onChange }: DatePickerProps): ReactNode {
  const styles = useStyles();
  const [month, setMonth] = useState(() => getFirstOfMonth(value ?? minDate));

  return (
    <View>
      <View style={styles.header}>
        <IconButton
          icon="chevron-back"
          label="Previous month"
          isDisabled={month <= minDate}
          onPress={() => setMonth(shiftMonth(month, -1))}
        />
        <Text aria-live="polite" variant="subheading" maxFontSizeMultiplier={1.4}>
          {formatDate(month, 'MMMM yyyy')}
        </Text>
        <IconButton
          icon="chevron-forward"
          label="Next month"
          isDisabled={maxDate !== undefined && shiftMonth(month, 1) > maxDate}
          onPress={() => setMonth(shiftMonth(month, 1))}
        />
      </View>
      <Calendar
        initialDate={month}
        minDate={minDate}
        maxDate={maxDate}
        firstDay={MONDAY_INDEX}
        hideExtraDays
        markedDates={value ? { [value]: { selected: true } } : {}}
        customHeader={WeekdayRow}
        dayComponent={Day}
        theme={CALENDAR_THEME}
        style={styles.calendar}
        onDayPress={(day) => onChange(day.dateString)}
      />
    </View>
  );
}

function WeekdayRow(): ReactNode {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.weekdays}>
      {WEEKDAY_LABELS.map((label) => (
        <Text
          key={label}
          variant="caption"
          color="textSecondary"
          align="center"
          maxFontSizeMultiplier={1.2}
          style={styles.weekday}
        >
          {label}
        </Text>
      ))}
    </View>
  );
}

interface DayProps {
  date?: DateData;
  state?: string;
  marking?: { selected?: boolean };
  onPress?: (date?: DateData) => void;
}

function Day({ date, state, marking, onPress }: DayProps): ReactNode {
  const styles = useStyles();
  if (!date) return null;
  const label = formatDate(date.dateString, 'EEEE d MMMM yyyy');
  const isSelected = marking?.selected ?? false;
  return (
    <Touchable
      aria-label={isSelected ? `${label}, selected` : label}
      disabled={state === 'disabled'}
      onPress={() => onPress?.(date)}
      style={[styles.day, isSelected && styles.selectedDay]}
    >
      <Text
        variant="bodyStrong"
        color={isSelected ? 'surface' : 'text'}
        maxFontSizeMultiplier={1.6}
      >
        {date.day}
      </Text>
    </Touchable>
  );
}

function formatDate(date: string, pattern: string): string {
  return formatJapanTime(parseJapanTime(date), pattern);
}

function getFirstOfMonth(date: string): string {
  return formatDate(date, 'yyyy-MM-01');
}

function shiftMonth(month: string, monthCount: number): string {
  return format(addMonths(new UTCDate(month), monthCount), 'yyyy-MM-dd');
}

const useStyles = createThemedStyles((colors) => ({
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  // Room for six weeks, so that the month buttons stay under the finger.
  calendar: { minHeight: SIZE.touchTarget * 6 + SPACING.xxl, paddingLeft: 0, paddingRight: 0 },
  weekdays: { flexDirection: 'row', paddingVertical: SPACING.sm },
  weekday: { flex: 1 },
  day: {
    width: SIZE.touchTarget,
    height: SIZE.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
  },
  selectedDay: { backgroundColor: colors.primary },
}));
