import { type ReactNode, useRef } from 'react';
import { Platform, StyleSheet, type TextInput, View } from 'react-native';

import { MaxFontScaleContext, TextField } from '@/components';
import { SPACING } from '@/theme';

import type { BirthDateFields } from '../birthDate';
import { extractDigits } from '../digits';

// The three fields share one row, also on a 320-point screen.
const MAX_FONT_SCALE = 1.5;

const PARTS = [
  { name: 'day', label: 'Day', placeholder: 'DD' },
  { name: 'month', label: 'Month', placeholder: 'MM' },
  { name: 'year', label: 'Year', placeholder: 'YYYY' },
] as const;

interface BirthDateFieldProps {
  fields: BirthDateFields;
  onChange: (name: keyof BirthDateFields, digits: string) => void;
  onSubmit: () => void;
}

/** Day, month and year. Filling one moves the focus forward, and Backspace in an empty one back. */
export function BirthDateField({ fields, onChange, onSubmit }: BirthDateFieldProps): ReactNode {
  const inputsRef = useRef<(TextInput | null)[]>([]);
  return (
    <MaxFontScaleContext value={MAX_FONT_SCALE}>
      <View style={styles.row}>
        {PARTS.map(({ name, ...inputProps }, index) => {
          const digitCount = inputProps.placeholder.length;
          return (
            <View key={name} style={name === 'year' ? styles.year : styles.dayOrMonth}>
              <TextField
                {...inputProps}
                ref={(input) => {
                  inputsRef.current[index] = input;
                }}
                value={fields[name]}
                onChangeText={(text) => {
                  const digits = extractDigits(text).slice(0, digitCount);
                  onChange(name, digits);
                  if (digits.length === digitCount) inputsRef.current[index + 1]?.focus();
                }}
                onKeyPress={({ nativeEvent: { key } }) => {
                  if (key === 'Backspace' && !fields[name]) inputsRef.current[index - 1]?.focus();
                }}
                onSubmitEditing={onSubmit}
                autoFocus={index === 0}
                // These values are React Native's own, and invalid in the preview's HTML.
                autoComplete={Platform.select({ native: `birthdate-${name}` as const })}
                maxFontSizeMultiplier={MAX_FONT_SCALE}
                inputMode="numeric"
                style={styles.input}
              />
            </View>
          );
        })}
      </View>
    </MaxFontScaleContext>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  dayOrMonth: { flex: 2 },
  year: { flex: 3 },
  input: { textAlign: 'center' },
});
