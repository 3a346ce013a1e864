import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SPACING, type Tone } from '@/theme';

import { type IconName, IconTile } from './Icon';
import { Text } from './Text';

/** At the default text size. `value` wraps below a label that would be narrower. */
const MIN_LABEL_WIDTH = 104;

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
  const { fontScale } = useWindowDimensions();
  return (
    <>
      {icon && <IconTile name={icon} tone={tone} />}
      <View style={styles.texts}>
        <View style={[styles.label, { flexBasis: MIN_LABEL_WIDTH * fontScale }]}>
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
