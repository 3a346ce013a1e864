import type { ReactNode } from 'react';

import { DetailHeader, EmptyState, Screen } from '@/components';
import { QueryFallback } from '@/modules/shared/components/QueryFallback';
import { hasErrorCode } from '@/store/api/errors';
import { useListIncomingSwipePagesInfiniteQuery } from '@/store/deck/api';
import { useAppSelector } from '@/store/hooks';
import type { ScreenProps } from '@/types/navigation';

import { IncomingSwipeGrid, IncomingSwipeGridSkeleton } from '../components/IncomingSwipeGrid';
import { InvitationIllustration } from '../components/illustrations';
import { INCOMING_SWIPES_TITLE, NO_INCOMING_SWIPES_TEXT } from '../incomingSwipeText';

export function IncomingSwipesScreen({ navigation }: ScreenProps<'IncomingSwipes'>): ReactNode {
  const query = useListIncomingSwipePagesInfiniteQuery();
  const pendingSwipes = useAppSelector((state) => state.deck.pendingSwipes);
  const cards = query.data?.pages
    .flatMap((page) => page.items)
    .filter(({ profile }) => !pendingSwipes.some((swipe) => swipe.targetId === profile.id));

  function renderContent(): ReactNode {
    if (hasErrorCode(query.error, 'entitlement_required')) {
      return (
        <EmptyState
          illustration={<InvitationIllustration />}
          title="See who wants to meet"
          message="This comes with unlimited access."
          action={{
            label: 'See options',
            onPress: () => navigation.navigate('Paywall', { trigger: 'incoming_swipes' }),
          }}
        />
      );
    }
    if (!cards) return <QueryFallback query={query} skeleton={<IncomingSwipeGridSkeleton />} />;
    if (cards.length > 0) return <IncomingSwipeGrid cards={cards} query={query} />;
    return (
      <EmptyState
        illustration={<InvitationIllustration />}
        title={NO_INCOMING_SWIPES_TEXT}
        message="When someone sends you a matcha, they’ll appear here."
        action={{
          label: 'Go to the deck',
          onPress: () => navigation.popTo('Tabs', { screen: 'Deck' }),
        }}
      />
    );
  }

  return <Screen header={<DetailHeader title={INCOMING_SWIPES_TITLE} />}>{renderContent()}</Screen>;
}
