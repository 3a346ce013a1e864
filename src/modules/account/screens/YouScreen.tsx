import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Row, RowGroup, ScrollScreen, TabHeader } from '@/components';
import { MissingPhotoNotice } from '@/modules/profile/components/MissingPhotoNotice';
import { useMe } from '@/modules/shared/hooks/useMe';
import { SPACING } from '@/theme';

import { DataExportRow } from '../components/DataExportRow';
import { MatchaSection } from '../components/MatchaSection';
import { PauseRow, PlanEmailsRow } from '../components/PreferenceRows';
import { ProfileSummary } from '../components/ProfileSummary';
import { SignOutRow } from '../components/SignOutRow';

export function YouScreen(): ReactNode {
  const navigation = useNavigation();
  const me = useMe();
  if (!me?.profile) return null;

  return (
    <ScrollScreen header={<TabHeader title="You" />} contentStyle={styles.content}>
      <ProfileSummary profile={me.profile} isPaused={me.isPaused} />
      <MissingPhotoNotice />
      <MatchaSection />
      <RowGroup title="Safety">
        <Row
          icon="shield-checkmark"
          label="Safety centre"
          onPress={() => navigation.navigate('SafetyCentre')}
        />
        <Row icon="ban" label="Blocked users" onPress={() => navigation.navigate('BlockedUsers')} />
        <PauseRow />
      </RowGroup>
      <RowGroup title="Account">
        {me.email && <PlanEmailsRow />}
        <DataExportRow />
        <Row icon="information-circle" label="About" onPress={() => navigation.navigate('About')} />
      </RowGroup>
      <RowGroup>
        <SignOutRow email={me.email} />
        <Row
          icon="trash"
          tone="danger"
          label="Delete account"
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </RowGroup>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({ content: { paddingTop: SPACING.xs } });
