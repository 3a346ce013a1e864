import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { DetailHeader, type IconName, Row, RowGroup, ScrollScreen, Text } from '@/components';
import { useOpenUrl } from '@/modules/shared/hooks/useOpenUrl';
import { SPACING } from '@/theme';
import type { ScreenProps } from '@/types/navigation';

import { AmuletIllustration } from '../components/illustrations';

const HELPLINES = [
  { number: '110', icon: 'shield', tone: 'danger', label: 'Police', description: 'Call 110' },
  {
    number: '119',
    icon: 'medkit',
    tone: 'danger',
    label: 'Ambulance and fire',
    description: 'Call 119',
  },
  {
    number: '050-3816-2787',
    icon: 'chatbubbles',
    label: 'Japan Visitor Hotline',
    description: 'Call 050-3816-2787\nIn English, 24 hours',
  },
] as const;

const ADVICE: { icon: IconName; label: string; description: string }[] = [
  {
    icon: 'cafe',
    label: 'Meet in public',
    description: 'Choose a busy café near a station, and make your own way there and back.',
  },
  {
    icon: 'share-social',
    label: 'Tell a friend',
    description: 'Share who you’re meeting, where and when. Every accepted plan has a button.',
  },
  {
    icon: 'lock-closed',
    label: 'Keep some things private',
    description: 'Never send money, or share your address, passport or sign-in code.',
  },
  {
    icon: 'walk',
    label: 'Leave whenever you like',
    description:
      'A treat puts you under no obligation. Café staff or a kōban (police box) can help.',
  },
];

export function SafetyCentreScreen({ navigation }: ScreenProps<'SafetyCentre'>): ReactNode {
  const openUrl = useOpenUrl();

  return (
    <ScrollScreen header={<DetailHeader title="Safety centre" />}>
      <RowGroup title="Need help now?">
        {HELPLINES.map(({ number, ...rowProps }) => (
          <Row
            key={number}
            {...rowProps}
            trailingIcon="call"
            onPress={() => openUrl(`tel:${number}`)}
          />
        ))}
      </RowGroup>

      <RowGroup title="If something went wrong">
        <Row
          icon="flag"
          label="Report a past chat"
          description="A person reviews every report."
          onPress={() => navigation.navigate('PastChats')}
        />
        <Row
          icon="people"
          label="Community standards"
          trailingIcon="open-outline"
          onPress={() => openUrl('/community')}
        />
      </RowGroup>

      <View style={styles.adviceHeader}>
        <AmuletIllustration />
        <Text role="heading" variant="heading" align="center">
          Meeting someone new
        </Text>
      </View>
      <RowGroup>
        {ADVICE.map((advice) => (
          <Row key={advice.label} tone="matcha" {...advice} />
        ))}
      </RowGroup>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  adviceHeader: { alignItems: 'center', gap: SPACING.md, marginTop: SPACING.sm },
});
