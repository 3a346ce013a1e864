import { type ReactNode, useState } from 'react';

import {
  Button,
  DetailHeader,
  EmptyStateContent,
  IconButton,
  Notice,
  Row,
  RowGroup,
  ScrollScreen,
  SpilledTeaIllustration,
} from '@/components';
import { ProfileAnswerBar } from '@/modules/deck/components/ProfileAnswerBar';
import { BlockDialog } from '@/modules/safety/components/BlockDialog';
import { ReportSheet } from '@/modules/safety/components/ReportSheet';
import { useMe } from '@/modules/shared/hooks/useMe';
import { hasErrorCode } from '@/store/api/errors';
import { useGetProfileQuery } from '@/store/profile/api';
import type { ScreenProps } from '@/types/navigation';

import { MissingPhotoNotice } from '../components/MissingPhotoNotice';
import { ProfileDetails } from '../components/ProfileDetails';

export function ProfileScreen(props: ScreenProps<'Profile'>): ReactNode {
  return props.route.params.source === 'self' ? (
    <OwnProfile {...props} />
  ) : (
    <OtherProfile {...props} />
  );
}

function OwnProfile({ navigation, route }: ScreenProps<'Profile'>): ReactNode {
  const profile = useMe()?.profile ?? route.params.profile;
  return (
    <ScrollScreen
      header={<DetailHeader title="Your profile" />}
      footer={<Button label="Edit profile" onPress={() => navigation.navigate('EditProfile')} />}
    >
      {profile.photos.length > 0 ? (
        <Notice icon="eye" text="This is how other members see you." />
      ) : (
        <MissingPhotoNotice />
      )}
      <ProfileDetails profile={profile} />
    </ScrollScreen>
  );
}

/** Shows the profile from the route at once, so it also opens offline, then refreshes it. */
function OtherProfile({ navigation, route }: ScreenProps<'Profile'>): ReactNode {
  const { profile: knownProfile, source } = route.params;
  const { currentData: view, error } = useGetProfileQuery({ userId: knownProfile.id });
  const [overlay, setOverlay] = useState<'block' | 'report' | null>(null);

  const profile = view?.profile ?? knownProfile;
  const isUnavailable = hasErrorCode(error, 'not_found');
  const canSwipe = !isUnavailable && source !== 'chat' && (view?.canSwipe ?? true);
  const overlayProps = {
    userId: profile.id,
    firstName: profile.firstName,
    onClose: () => setOverlay(null),
    // A block also ends the chat under this screen.
    onBlocked: () => navigation.popTo(source === 'incoming_swipes' ? 'IncomingSwipes' : 'Tabs'),
  };

  return (
    <ScrollScreen
      header={
        <DetailHeader title={profile.firstName}>
          <IconButton
            icon="flag-outline"
            label={`Report ${profile.firstName}`}
            onPress={() => setOverlay('report')}
          />
        </DetailHeader>
      }
      footer={canSwipe && <ProfileAnswerBar profile={profile} onAnswered={navigation.goBack} />}
    >
      {isUnavailable ? (
        <EmptyStateContent
          illustration={<SpilledTeaIllustration />}
          title="This profile isn’t available"
          message="There are plenty more people to meet."
          action={{ label: 'Go back', onPress: () => navigation.goBack() }}
        />
      ) : (
        <ProfileDetails profile={profile} incomingSwipeKind={view?.incomingSwipeKind} />
      )}
      <RowGroup title="Safety">
        <Row
          icon="flag"
          label="Report"
          description="A person reads every report"
          trailingIcon={null}
          onPress={() => setOverlay('report')}
        />
        <Row
          icon="ban"
          tone="danger"
          label="Block"
          description="We won’t tell them"
          trailingIcon={null}
          onPress={() => setOverlay('block')}
        />
      </RowGroup>
      <BlockDialog isOpen={overlay === 'block'} {...overlayProps} />
      <ReportSheet isOpen={overlay === 'report'} {...overlayProps} />
    </ScrollScreen>
  );
}
