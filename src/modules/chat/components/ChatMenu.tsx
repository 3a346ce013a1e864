import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { IconButton, Row, Sheet } from '@/components';
import { BlockDialog } from '@/modules/safety/components/BlockDialog';
import { ReportSheet } from '@/modules/safety/components/ReportSheet';
import type { MatchDetails } from '@/store/api/generatedApi';

import { UnmatchDialog } from './UnmatchDialog';
import { getOtherName } from '../chatText';
import { useReturnToChats } from '../hooks/useReturnToChats';

type Overlay = 'menu' | 'unmatch' | 'block' | 'report';

interface ChatMenuProps {
  match: MatchDetails;
  isClosed: boolean;
  /** Missing if the profile is no longer visible. */
  onViewProfile?: () => void;
}

export function ChatMenu({ match, isClosed, onViewProfile }: ChatMenuProps): ReactNode {
  const returnToChats = useReturnToChats();
  const [overlay, setOverlay] = useState<Overlay | null>(null);
  const closeOverlay = (): void => setOverlay(null);
  const safetyProps = {
    userId: match.otherUserId,
    firstName: match.otherProfile?.firstName ?? null,
    onClose: closeOverlay,
    onBlocked: returnToChats,
  };

  return (
    <>
      <IconButton icon="ellipsis-horizontal" label="Chat menu" onPress={() => setOverlay('menu')} />
      <Sheet isOpen={overlay === 'menu'} title={getOtherName(match)} onClose={closeOverlay}>
        <View>
          {onViewProfile && (
            <Row
              icon="person"
              label="View profile"
              onPress={() => {
                closeOverlay();
                onViewProfile();
              }}
            />
          )}
          {!isClosed && (
            <Row
              icon="unlink"
              label={match.otherProfile ? 'Unmatch' : 'Remove chat'}
              trailingIcon={null}
              onPress={() => setOverlay('unmatch')}
            />
          )}
          <Row
            icon="ban"
            tone="danger"
            label="Block"
            trailingIcon={null}
            onPress={() => setOverlay('block')}
          />
          <Row
            icon="flag"
            tone="danger"
            label="Report"
            trailingIcon={null}
            onPress={() => setOverlay('report')}
          />
        </View>
      </Sheet>
      <UnmatchDialog
        match={match}
        isOpen={overlay === 'unmatch'}
        onClose={closeOverlay}
        onUnmatched={returnToChats}
      />
      <BlockDialog isOpen={overlay === 'block'} {...safetyProps} />
      <ReportSheet isOpen={overlay === 'report'} {...safetyProps} />
    </>
  );
}
