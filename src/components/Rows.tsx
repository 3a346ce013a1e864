import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING, type Tone } from '@/theme';

import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { RowContent } from './RowContent';
import { Section } from './Section';
import { SwitchIndicator } from './SwitchIndicator';
import { Text } from './Text';
import { Touchable } from './Touchable';

export function RowGroup({ title, children }: { title?: string; children: ReactNode }): ReactNode {
  return (
    <Section title={title}>
      <Card style={styles.group}>{children}</Card>
    </Section>
  );
}

interface BaseRowProps {
  icon: IconName;
  label: string;
  description?: string;
  tone?: Tone;
}

interface RowProps extends BaseRowProps {
  value?: string;
  /** Null for an action that opens no screen. */
  trailingIcon?: IconName | null;
  isDisabled?: boolean;
  /** Without it, the row only informs. */
  onPress?: () => void;
}

export function Row({
  value,
  trailingIcon = 'chevron-forward',
  isDisabled,
  onPress,
  ...contentProps
}: RowProps): ReactNode {
  const valueText = value ? (
    <Text variant="small" color="textSecondary">
      {value}
    </Text>
  ) : null;
  const content = <RowContent {...contentProps} value={valueText} />;
  if (!onPress) {
    return (
      <View accessible style={styles.row}>
        {content}
      </View>
    );
  }
  return (
    <Touchable disabled={isDisabled} onPress={() => onPress()} style={styles.row}>
      {content}
      {trailingIcon && <Icon name={trailingIcon} size={18} color="textSecondary" />}
    </Touchable>
  );
}

interface SwitchRowProps extends BaseRowProps {
  isOn: boolean;
  isDisabled?: boolean;
  onChange: (isOn: boolean) => void;
}

export function SwitchRow({
  isOn,
  isDisabled,
  onChange,
  ...contentProps
}: SwitchRowProps): ReactNode {
  return (
    <Touchable
      role="switch"
      aria-label={contentProps.label}
      accessibilityHint={contentProps.description}
      aria-checked={isOn}
      disabled={isDisabled}
      onPress={() => onChange(!isOn)}
      style={styles.row}
    >
      <RowContent {...contentProps} />
      <SwitchIndicator isOn={isOn} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  group: { paddingVertical: SPACING.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: 10 },
});
