import type { ReactNode } from 'react';

import { Button, DetailHeader, EmptyState, Screen } from '@/components';
import { formatJapanTime } from '@/services/japanTime';
import type { PastChat } from '@/store/api/generatedApi';
import { useListPastChatPagesInfiniteQuery } from '@/store/safety/api';

import { DATE_PATTERN, getPersonName, PersonList } from '../components/PersonList';
import { ReportSheet } from '../components/ReportSheet';
import { SpeechBubblesIllustration } from '../components/illustrations';
import { useSelection } from '../hooks/useSelection';

export function PastChatsScreen(): ReactNode {
  const query = useListPastChatPagesInfiniteQuery();
  const reportSelection = useSelection<PastChat>();

  return (
    <Screen header={<DetailHeader title="Past chats" />}>
      <PersonList
        query={query}
        introduction="You can report someone even after your chat has gone. A moderator can still read it."
        getDescription={({ matchedAt }) => `Matched ${formatJapanTime(matchedAt, DATE_PATTERN)}`}
        renderActions={(chat) => (
          <Button
            isCompact
            variant="secondary"
            label="Report"
            accessibilityLabel={`Report ${getPersonName(chat)}`}
            onPress={() => reportSelection.open(chat)}
          />
        )}
        emptyState={
          <EmptyState
            illustration={<SpeechBubblesIllustration />}
            title="No past chats"
            message="Chats that end are listed here. To report a current one, open its menu."
          />
        }
      />
      {reportSelection.item && (
        <ReportSheet
          key={reportSelection.item.userId}
          {...reportSelection.item}
          isOpen={reportSelection.isOpen}
          onClose={reportSelection.close}
        />
      )}
    </Screen>
  );
}
