import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import {
  Button,
  type Choice,
  Notice,
  SegmentedControl,
  Skeleton,
  SkeletonBlock,
} from '@/components';
import type { MeetingPlace, PlaceSuggestions } from '@/store/api/generatedApi';
import { RADIUS, SPACING } from '@/theme';

import { PlaceOptions } from './PlaceOptions';

type Area = keyof PlaceSuggestions;

export interface SuggestionsQuery {
  data?: PlaceSuggestions;
  isFetching: boolean;
  refetch: () => unknown;
}

interface SuggestedPlacesProps {
  query: SuggestionsQuery;
  otherFirstName: string;
  selectedPlace: MeetingPlace | null;
  onSelect: (place: MeetingPlace) => void;
}

export function SuggestedPlaces({
  query,
  otherFirstName,
  selectedPlace,
  onSelect,
}: SuggestedPlacesProps): ReactNode {
  const [area, setArea] = useState<Area>('nearMe');
  const areaChoices: Choice<Area>[] = [
    { value: 'nearMe', label: 'Near me' },
    { value: 'halfway', label: 'Halfway' },
    { value: 'nearOther', label: `Near ${otherFirstName}` },
  ];
  const places = query.data?.[area] ?? [];
  // A place from another area or from search stays visible, since it is the one that is sent.
  const isSelectionUnlisted = selectedPlace && !places.some(({ id }) => id === selectedPlace.id);

  return (
    <>
      <SegmentedControl
        label="Area"
        choices={areaChoices.filter(({ value }) => query.data?.[value] !== null)}
        value={area}
        onChange={setArea}
      />
      {places.length === 0 && <SuggestionsFallback query={query} />}
      <PlaceOptions
        places={isSelectionUnlisted ? [...places, selectedPlace] : places}
        selectedPlace={selectedPlace}
        onSelect={onSelect}
      />
    </>
  );
}

function SuggestionsFallback({ query }: { query: SuggestionsQuery }): ReactNode {
  if (query.data) {
    return (
      <Notice icon="cafe" text="We don’t know any places there yet. Search or type one below." />
    );
  }
  if (query.isFetching) {
    return (
      <Skeleton style={styles.skeleton}>
        {[0, 1, 2].map((index) => (
          <SkeletonBlock key={index} height={60} radius={RADIUS.control} />
        ))}
      </Skeleton>
    );
  }
  return (
    <Notice
      icon="alert-circle"
      text="Suggestions didn’t load."
      action={<Button label="Try again" variant="plain" isCompact onPress={query.refetch} />}
    />
  );
}

const styles = StyleSheet.create({ skeleton: { gap: SPACING.sm } });
