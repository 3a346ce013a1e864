import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { type ElementType, type ReactNode, type Ref, use, useState } from 'react';
import { Platform, TextInput, type TextInputProps, View } from 'react-native';

import { countCodePoints } from '@/services/text';
import { createThemedStyles, FONT_FAMILY, RADIUS, SIZE, SPACING, useColors } from '@/theme';

import { Icon, type IconName } from './Icon';
import { IsInSheetContext } from './Sheet';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

const COUNTER_THRESHOLD = 0.8;

interface TextFieldProps extends Omit<TextInputProps, 'maxLength'> {
  label: string;
  /** Keeps the label for screen readers only, where a heading or an icon already explains it. */
  isLabelHidden?: boolean;
  icon?: IconName;
  hint?: string;
  error?: string | null;
  /** Shows a counter near this many code points. Longer text is kept, for validation to refuse. */
  limit?: number;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelHidden = false,
  icon,
  hint,
  error,
  limit,
  value,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  useAnnouncement(error);

  const isInSheet = use(IsInSheetContext);
  // A sheet's portal delivers `value` one render late, so a controlled input would drop keystrokes.
  const valueProps = isInSheet ? { defaultValue: value } : { value };
  // BottomSheetTextInput lifts its sheet above the keyboard, and throws on blur in a browser.
  const Input: ElementType<TextInputProps> =
    isInSheet && Platform.OS !== 'web' ? BottomSheetTextInput : TextInput;
  const length = countCodePoints(value ?? '');
  const hasCounter = limit !== undefined && length >= limit * COUNTER_THRESHOLD;
  const note = error || hint;

  return (
    <View style={styles.field}>
      {!isLabelHidden && (
        <Text aria-hidden variant="smallStrong">
          {label}
        </Text>
      )}
      <View style={[styles.box, isFocused && styles.focusedBox, !!error && styles.invalidBox]}>
        {icon && <Icon name={icon} size={20} color="textSecondary" />}
        <Input
          aria-label={label}
          accessibilityHint={note}
          placeholderTextColor={colors.textSecondary}
          selectionColor={colors.matcha}
          maxFontSizeMultiplier={2}
          style={[styles.input, inputProps.multiline && styles.multilineInput, style]}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...valueProps}
          {...inputProps}
        />
      </View>
      {note || hasCounter ? (
        <View style={styles.footer}>
          <Text variant="small" color={error ? 'danger' : 'textSecondary'} style={styles.note}>
            {note}
          </Text>
          {hasCounter && (
            <Text variant="small" color={length > limit ? 'danger' : 'textSecondary'}>
              {`${length} / ${limit}`}
            </Text>
          )}
        </View>
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: { gap: 6 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  focusedBox: { borderColor: colors.primary },
  invalidBox: { borderColor: colors.danger },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: SIZE.control - 2,
    paddingHorizontal: 0,
    paddingVertical: SPACING.md,
    fontFamily: FONT_FAMILY.medium,
    fontSize: 16,
    color: colors.text,
    // The box's border shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multilineInput: { minHeight: 112, textAlignVertical: 'top' },
  footer: { flexDirection: 'row', gap: SPACING.sm },
  note: { flex: 1 },
}));
