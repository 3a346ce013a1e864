import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { Icon, Section, Text, Touchable } from '@/components';
import { useMe } from '@/modules/shared/hooks/useMe';
import type { Profile } from '@/store/api/generatedApi';
import { createThemedStyles, RADIUS, SIZE, SPACING } from '@/theme';

import { MatchAvatars } from './MatchAvatars';
import { buildOpeners } from '../openers';

interface EmptyThreadProps {
  otherProfile: Profile;
  onSelectOpener: (text: string) => void;
}

export function EmptyThread({ otherProfile, onSelectOpener }: EmptyThreadProps): ReactNode {
  const styles = useStyles();
  const myProfile = useMe()?.profile;
  if (!myProfile) return null;

  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      <View style={styles.greeting}>
        <MatchAvatars otherProfile={otherProfile} size={80} />
        <Text role="heading" variant="heading" align="center">
          {`Say hello to ${otherProfile.firstName}`}
        </Text>
        <Text color="textSecondary" align="center">
          You both want to meet.
        </Text>
      </View>
      <Section title="Try an opener">
        {buildOpeners(myProfile, otherProfile).map((opener) => (
          <Touchable
            key={opener}
            accessibilityHint="Puts this in the message field"
            onPress={() => onSelectOpener(opener)}
            style={styles.opener}
          >
            <Icon name="chatbubble-ellipses-outline" size={18} color="matcha" />
            <Text style={styles.openerText}>{opener}</Text>
          </Touchable>
        ))}
      </Section>
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  content: { flexGrow: 1, gap: SPACING.lg, padding: SPACING.lg },
  greeting: { flexGrow: 1, justifyContent: 'center', gap: SPACING.xs },
  opener: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: SIZE.touchTarget,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  openerText: { flex: 1 },
}));
