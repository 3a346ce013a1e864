import type { ReactNode } from 'react';

import { Button, DetailHeader, EmptyState, IconButton, Screen } from '@/components';
import { formatJapanTime } from '@/services/japanTime';
import type { BlockedUser } from '@/store/api/generatedApi';
import { useListBlockedUserPagesInfiniteQuery } from '@/store/safety/api';

import { DATE_PATTERN, getPersonName, PersonList } from '../components/PersonList';
import { ReportSheet } from '../components/ReportSheet';
import { UnblockDialog } from '../components/UnblockDialog';
import { FoldingScreenIllustration } from '../components/illustrations';
import { useSelection } from '../hooks/useSelection';

export function BlockedUsersScreen(): ReactNode {
  const query = useListBlockedUserPagesInfiniteQuery();
  const unblocking = useSelection<BlockedUser>();
  const reporting = useSelection<BlockedUser>();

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
              onPress={() => reporting.open(user)}
            />
            <Button
              isCompact
              variant="secondary"
              label="Unblock"
              accessibilityLabel={`Unblock ${getPersonName(user)}`}
              onPress={() => unblocking.open(user)}
            />
          </>
        )}
        emptyState={
          <EmptyState
            illustration={<FoldingScreenIllustration />}
            title="You haven’t blocked anyone"
            message="You can block someone from their profile or your chat. They won’t be told."
          />
        }
      />
      {unblocking.item && (
        <UnblockDialog {...unblocking.item} isOpen={unblocking.isOpen} onClose={unblocking.close} />
      )}
      {reporting.item && (
        <ReportSheet
          key={reporting.item.userId}
          {...reporting.item}
          isBlocked
          isOpen={reporting.isOpen}
          onClose={reporting.close}
        />
      )}
    </Screen>
  );
}
