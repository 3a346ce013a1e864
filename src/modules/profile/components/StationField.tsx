import { type ReactNode, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Sheet } from '@/components';
import { formatStationName } from '@/modules/shared/profileText';
import { SPACING } from '@/theme';

import { FieldAnchor } from './FieldAnchor';
import { FieldGroup } from './FieldGroup';
import { PickerButton } from './PickerButton';
import { StationPicker } from './StationPicker';
import type { FieldProps } from '../hooks/useProfileForm';

/** The chosen station, which opens the search in a sheet. */
export function StationField({ form }: FieldProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const { height } = useWindowDimensions();
  const { station } = form.values;

  return (
    <FieldAnchor form={form} name="station">
      <FieldGroup
        label="Home station"
        hint="Other members see this station. We never use GPS."
        error={form.errors.station}
      >
        <PickerButton
          label="Home station"
          icon="train-outline"
          text={station ? formatStationName(station) : 'Pick a station'}
          onPress={() => setIsOpen(true)}
        />
        <Sheet isOpen={isOpen} title="Where are you based?" onClose={() => setIsOpen(false)}>
          {/* The minimum height keeps the sheet still while the number of results changes. */}
          <View style={{ minHeight: height, gap: SPACING.lg }}>
            <StationPicker
              value={station}
              onChange={(selected) => {
                form.setValue('station', selected);
                setIsOpen(false);
              }}
            />
          </View>
        </Sheet>
      </FieldGroup>
    </FieldAnchor>
  );
}
