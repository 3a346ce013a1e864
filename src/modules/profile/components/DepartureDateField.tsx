import { type ReactNode, useState } from 'react';

import { IconButton, Sheet } from '@/components';
import { DatePicker } from '@/components/DatePicker';
import { useNow } from '@/modules/shared/hooks/useNow';
import { formatJapanTime, getJapanDate, parseJapanTime } from '@/services/japanTime';

import { FieldAnchor } from './FieldAnchor';
import { FieldGroup } from './FieldGroup';
import { PickerButton } from './PickerButton';
import type { FieldProps } from '../hooks/useProfileForm';
import { isPastDate } from '../profileForm';

const CLOCK_INTERVAL_MS = 60_000;

export function DepartureDateField({ form }: FieldProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const now = useNow(CLOCK_INTERVAL_MS);
  const { departureDate } = form.values;
  const isPast = isPastDate(departureDate, now);

  function selectDate(date: string | null): void {
    form.setValue('departureDate', date);
    setIsOpen(false);
  }

  return (
    <FieldAnchor form={form} name="departureDate">
      <FieldGroup
        label="Leaving Japan (optional)"
        hint={
          isPast
            ? 'This date has passed. Still here? Choose a new one, or clear it.'
            : 'In your last 30 days, your card shows how many are left.'
        }
        error={form.errors.departureDate}
      >
        <PickerButton
          label="Departure date"
          icon="calendar-outline"
          text={
            departureDate
              ? formatJapanTime(parseJapanTime(departureDate), 'EEE d MMMM yyyy')
              : 'Add a date'
          }
          accessory={
            departureDate && (
              <IconButton
                icon="close-circle"
                label="Clear departure date"
                color="textSecondary"
                onPress={() => selectDate(null)}
              />
            )
          }
          onPress={() => setIsOpen(true)}
        />
        <Sheet isOpen={isOpen} title="When do you leave?" onClose={() => setIsOpen(false)}>
          <DatePicker
            value={isPast ? null : departureDate}
            minDate={getJapanDate(now)}
            onChange={selectDate}
          />
        </Sheet>
      </FieldGroup>
    </FieldAnchor>
  );
}
