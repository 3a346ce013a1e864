import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { MaxFontScaleContext, Screen, useAnnouncement } from '@/components';
import { useMe } from '@/modules/shared/hooks/useMe';
import { CITY_LABELS } from '@/modules/shared/profileText';
import { selectTopCard } from '@/store/deck/slice';
import { useAppSelector } from '@/store/hooks';
import { SPACING } from '@/theme';

import { formatCardLabel, MAX_CARD_FONT_SCALE } from '../cardText';
import { AllowanceCounter } from '../components/AllowanceCounter';
import { CardStack } from '../components/CardStack';
import { DeckControls } from '../components/DeckControls';
import { DeckFallback } from '../components/DeckFallback';
import { DeckHeader } from '../components/DeckHeader';
import { FilterButton } from '../components/FilterButton';
import { FilterSheet } from '../components/FilterSheet';
import { useDeckLoading } from '../hooks/useDeckLoading';

export function DeckScreen(): ReactNode {
  const isFocused = useIsFocused();
  const topCard = useAppSelector(selectTopCard);
  const [isFilterOpen, setIsFilterOpen] = useState(false);
  const city = useMe()?.profile?.station.city;
  useDeckLoading();
  useAnnouncement(isFocused && topCard ? formatCardLabel(topCard, city) : null);

  const header = (
    <DeckHeader title={city && CITY_LABELS[city]}>
      <AllowanceCounter />
      <FilterButton onPress={() => setIsFilterOpen(true)} />
    </DeckHeader>
  );

  return (
    <Screen header={header}>
      <View style={styles.deck}>
        {!topCard && (
          <View style={StyleSheet.absoluteFill}>
            <DeckFallback onOpenFilters={() => setIsFilterOpen(true)} />
          </View>
        )}
        <View style={styles.stack}>
          <MaxFontScaleContext value={MAX_CARD_FONT_SCALE}>
            <CardStack />
          </MaxFontScaleContext>
        </View>
        <DeckControls />
      </View>
      <FilterSheet isOpen={isFilterOpen} onClose={() => setIsFilterOpen(false)} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  deck: { flex: 1, marginHorizontal: SPACING.md },
  // A dragged card passes over the buttons.
  stack: { flex: 1, zIndex: 1, pointerEvents: 'box-none' },
});
