import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, SIZE, SPACING } from '@/theme';

import { IconButton } from './IconButton';
import { Text } from './Text';

/** A detail title has one line, which the longest must fit on a small phone. */
const MAX_TITLE_FONT_SCALE = 1.25;

interface HeaderProps {
  title?: string;
  /** Follows the title: controls at the end, or the whole content if there is no title. */
  children?: ReactNode;
}

/** The large title of a tab. */
export function TabHeader({ title, children }: HeaderProps): ReactNode {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  return (
    <View style={[styles.row, styles.tabHeader, { paddingTop: top + SPACING.sm }]}>
      <Text role="heading" variant="title" numberOfLines={1} style={styles.title}>
        {title}
      </Text>
      {children}
    </View>
  );
}

interface DetailHeaderProps extends HeaderProps {
  /** `plain` has no surface or border, for onboarding steps and modal screens. */
  variant?: 'surface' | 'plain';
  leadingButton?: 'back' | 'close' | 'none';
  /** Replaces going back in the stack. */
  onBack?: () => void;
}

export function DetailHeader({
  title,
  variant = 'surface',
  leadingButton = 'back',
  onBack,
  children,
}: DetailHeaderProps): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const { top } = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.row,
        styles.detailHeader,
        variant === 'surface' && styles.surface,
        { paddingTop: top + SPACING.xs },
      ]}
    >
      {leadingButton === 'none' ? (
        <View style={styles.buttonSpacer} />
      ) : (
        <IconButton {...LEADING_BUTTONS[leadingButton]} onPress={onBack ?? navigation.goBack} />
      )}
      {title ? (
        <Text
          role="heading"
          variant="subheading"
          maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
          numberOfLines={1}
          style={styles.title}
        >
          {title}
        </Text>
      ) : null}
      {children}
    </View>
  );
}

const LEADING_BUTTONS = {
  back: { icon: 'chevron-back', label: 'Back' },
  close: { icon: 'close', label: 'Close' },
} as const;

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  tabHeader: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
  detailHeader: { gap: SPACING.xs, paddingHorizontal: SPACING.sm, paddingBottom: SPACING.xs },
  surface: {
    backgroundColor: colors.surface,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  title: { flex: 1, paddingVertical: SPACING.xs },
  buttonSpacer: { width: SPACING.sm, height: SIZE.touchTarget },
}));
