import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components';
import { PlanCard } from '@/modules/plans';
import type { MatchDetails, PlanDetails } from '@/store/api/generatedApi';
import { SPACING } from '@/theme';

import { FailedMessage } from './FailedMessage';
import { MessageBubble } from './MessageBubble';
import { PendingMessage } from './PendingMessage';
import { formatClockTime, getOtherName } from '../chatText';
import type { ThreadItem } from '../threadItems';

interface ThreadRowProps {
  item: ThreadItem;
  match: MatchDetails;
  onSuggestAnother: (plan: PlanDetails) => void;
}

export function ThreadRow({ item, match, onSuggestAnother }: ThreadRowProps): ReactNode {
  switch (item.kind) {
    case 'message':
      return (
        <MessageBubble
          body={item.message.body}
          isOwn={item.isOwn}
          description={`${item.isOwn ? 'You' : getOtherName(match)}, ${formatClockTime(item.time)}`}
        />
      );
    case 'plan':
      return (
        <View style={styles.plan}>
          <PlanCard
            plan={item.plan}
            otherProfile={match.otherProfile}
            isLatest={item.isLatest}
            onSuggestAnother={onSuggestAnother}
          />
        </View>
      );
    case 'unsent':
      return item.message.failureCode ? (
        <FailedMessage message={item.message} />
      ) : (
        <PendingMessage body={item.message.body} />
      );
    case 'separator':
      return (
        <Text variant="caption" color="textSecondary" align="center" style={styles.separator}>
          {item.text}
        </Text>
      );
    case 'status':
      return (
        <Text variant="caption" color="textSecondary" align="right">
          {item.text}
        </Text>
      );
  }
}

const styles = StyleSheet.create({
  plan: { paddingVertical: 6 },
  separator: { paddingTop: SPACING.md, paddingBottom: SPACING.xs },
});
