import { type ReactNode, useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { Text } from '@/components';
import { createThemedStyles, RADIUS, SPACING } from '@/theme';

import { CODE_LENGTH, parseCodeInput } from '../emailCode';

interface EmailCodeFieldProps {
  code: string;
  isInvalid: boolean;
  onChange: (code: string) => void;
}

/** One box for each digit, under a single invisible input that takes typing, paste and autofill. */
export function EmailCodeField({ code, isInvalid, onChange }: EmailCodeFieldProps): ReactNode {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = Math.min(code.length, CODE_LENGTH - 1);

  return (
    <View>
      <View aria-hidden style={styles.boxes}>
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[
              styles.box,
              isFocused && index === activeIndex && styles.activeBox,
              isInvalid && styles.invalidBox,
            ]}
          >
            <Text variant="title">{code.charAt(index)}</Text>
          </View>
        ))}
      </View>
      <TextInput
        aria-label={`${CODE_LENGTH}-digit code`}
        value={code}
        onChangeText={(text) => onChange(parseCodeInput(text, code))}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        selection={{ start: code.length, end: code.length }}
        autoFocus
        caretHidden
        autoComplete="one-time-code"
        inputMode="numeric"
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  boxes: { flexDirection: 'row', gap: SPACING.sm },
  box: {
    flex: 1,
    minHeight: 58,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.small,
    borderWidth: 2,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  activeBox: { borderColor: colors.primary },
  invalidBox: { borderColor: colors.danger },
  // iOS delivers no touches to a view whose opacity is 0.01 or less.
  input: { opacity: 0.02, color: 'transparent' },
}));
