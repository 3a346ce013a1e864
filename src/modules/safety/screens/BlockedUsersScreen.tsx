import type { ReactNode } from 'react';

import { Button, DetailHeader, EmptyState, IconButton, Screen } from '@/components';
import { formatJapanTime } from '@/services/japanTime';
import type { BlockedUser } from '@/store/api/generatedApi';
import { useListBlockedUserPagesInfiniteQuery } from '@/store/safety/api';

import { DATE_PATTERN, getPersonName, PersonList } from '../components/PersonList';
import { ReportSheet } from '../components/ReportSheet';
import { UnblockDialog } from '../components/UnblockDialog';
import { GardenGateIllustration } from '../components/illustrations';
import { useSelection } from '../hooks/useSelection';

export function BlockedUsersScreen(): ReactNode {
  const query = useListBlockedUserPagesInfiniteQuery();
  const unblockSelection = useSelection<BlockedUser>();
  const reportSelection = useSelection<BlockedUser>();

  return (
    <Screen header={<DetailHeader title="Blocked users" />}>
      <PersonList
        query={query}
        introduction="You and these people can’t see or message each other. They aren’t told."
        getDescription={({ blockedAt }) => `Since ${formatJapanTime(blockedAt, DATE_PATTERN)}`}
        renderActions={(user) => (
          <>
            <IconButton
              icon="flag-outline"
              color="textSecondary"
              label={`Report ${getPersonName(user)}`}
              onPress={() => reportSelection.open(user)}
            />
            <Button
              isCompact
              variant="secondary"
              label="Unblock"
              accessibilityLabel={`Unblock ${getPersonName(user)}`}
              onPress={() => unblockSelection.open(user)}
            />
          </>
        )}
        emptyState={
          <EmptyState
            illustration={<GardenGateIllustration />}
            title="You haven’t blocked anyone"
            message="You can block someone from their profile or your chat. They won’t be told."
          />
        }
      />
      {unblockSelection.item && (
        <UnblockDialog
          {...unblockSelection.item}
          isOpen={unblockSelection.isOpen}
          onClose={unblockSelection.close}
        />
      )}
      {reportSelection.item && (
        <ReportSheet
          key={reportSelection.item.userId}
          {...reportSelection.item}
          isBlocked
          isOpen={reportSelection.isOpen}
          onClose={reportSelection.close}
        />
      )}
    </Screen>
  );
}
