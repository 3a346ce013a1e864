import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SPACING, type Tone } from '@/theme';

import { type IconName, IconTile } from './Icon';
import { Text, useFontScale } from './Text';

// Both widths are at the default text size, and grow with it.
/** `value` wraps below a description that would be narrower. */
const MIN_DESCRIPTION_WIDTH = 112;
/** In a narrower window the icon is left out, so that words are not broken. */
const MIN_WINDOW_WIDTH_FOR_ICON = 200;

interface RowContentProps {
  icon?: IconName;
  tone?: Tone;
  label: string;
  labelNote?: string | null;
  description?: string;
  value?: ReactNode;
}

/** The icon tile and texts of every kind of row. The row lays them out horizontally. */
export function RowContent({
  icon,
  tone,
  label,
  labelNote,
  description,
  value,
}: RowContentProps): ReactNode {
  const { width } = useWindowDimensions();
  const fontScale = useFontScale();
  const isIconVisible = width >= MIN_WINDOW_WIDTH_FOR_ICON * fontScale;
  const flexBasis = description ? MIN_DESCRIPTION_WIDTH * fontScale : 'auto';
  return (
    <>
      {icon && isIconVisible && <IconTile name={icon} tone={tone} />}
      <View style={styles.texts}>
        <View style={[styles.label, { flexBasis }]}>
          <View style={styles.labelLine}>
            <Text variant="bodyStrong" color={tone === 'danger' ? 'danger' : 'text'}>
              {label}
            </Text>
            {labelNote ? (
              <Text variant="small" color="textSecondary">
                {labelNote}
              </Text>
            ) : null}
          </View>
          {description ? (
            <Text variant="small" color="textSecondary">
              {description}
            </Text>
          ) : null}
        </View>
        {value}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.md,
  },
  label: { flexGrow: 1, flexShrink: 1 },
  labelLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: SPACING.xs,
  },
});
