import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Avatar, DetailHeader, MaxFontScaleContext, Text, Touchable } from '@/components';
import { formatDaysLeft } from '@/modules/shared/profileText';
import type { MatchDetails, Profile } from '@/store/api/generatedApi';
import { SIZE, SPACING } from '@/theme';

import { ChatMenu } from './ChatMenu';
import { getOtherName } from '../chatText';

/** The header does not scroll, and must leave room for messages above the keyboard. */
const MAX_FONT_SCALE = 1.3;

interface ChatHeaderProps {
  match: MatchDetails;
  isClosed: boolean;
}

/** Stays when the chat closes, so that the member can still report the other person. */
export function ChatHeader({ match, isClosed }: ChatHeaderProps): ReactNode {
  const navigation = useNavigation();
  const profile = isClosed ? null : match.otherProfile;
  const openProfile = profile
    ? () => navigation.navigate('Profile', { profile, source: 'chat' })
    : undefined;

  const summary = (
    <MaxFontScaleContext value={MAX_FONT_SCALE}>
      <Avatar photo={profile?.photos[0]} size={40} />
      <View style={styles.texts}>
        <Text role="heading" variant="subheading" numberOfLines={1}>
          {getOtherName(match)}
        </Text>
        {profile && <Subtitle profile={profile} />}
      </View>
    </MaxFontScaleContext>
  );

  return (
    <DetailHeader>
      {profile ? (
        <Touchable
          accessibilityHint="Opens their profile"
          onPress={openProfile}
          style={styles.summary}
        >
          {summary}
        </Touchable>
      ) : (
        <View style={styles.summary}>{summary}</View>
      )}
      <ChatMenu match={match} isClosed={isClosed} onViewProfile={openProfile} />
    </DetailHeader>
  );
}

function Subtitle({ profile: { station, daysLeft } }: { profile: Profile }): ReactNode {
  return (
    <View style={styles.subtitle}>
      <Text variant="caption" color="textSecondary" numberOfLines={1}>
        {station.name}
      </Text>
      {daysLeft !== null && (
        <Text variant="caption" color="textSecondary" numberOfLines={1} style={styles.daysLeft}>
          {`· ${formatDaysLeft(daysLeft)}`}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: SIZE.touchTarget,
    paddingVertical: SPACING.xs,
  },
  texts: { flex: 1 },
  subtitle: { flexDirection: 'row', gap: SPACING.xs },
  daysLeft: { flexShrink: 0, maxWidth: '100%' },
});
