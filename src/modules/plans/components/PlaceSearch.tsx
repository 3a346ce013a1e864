import type { ReactNode } from 'react';

import { TextField } from '@/components';
import { normalizeText } from '@/services/text';
import type { MeetingPlace } from '@/store/api/generatedApi';
import { MAX_LENGTHS } from '@/store/api/generatedLimits';

import { MapButton } from './MapButton';
import { PlaceOptions } from './PlaceOptions';
import { PlaceRow } from './PlaceRow';
import { usePlaceSearch } from '../hooks/usePlaceSearch';
import { buildMapSearchUrl } from '../mapUrls';

interface PlaceSearchProps {
  text: string;
  error: string | null | undefined;
  onChangeText: (text: string) => void;
  /** `place` is null if the member chooses `text` itself. */
  onSelect: (place: MeetingPlace | null) => void;
}

export function PlaceSearch({ text, error, onChangeText, onSelect }: PlaceSearchProps): ReactNode {
  const { places, isError } = usePlaceSearch(text);
  const typedPlace = normalizeText(text);
  return (
    <>
      <TextField
        label="Somewhere else"
        isLabelHidden
        icon="search"
        placeholder="Search, or type any place"
        hint={isError ? 'Search isn’t working right now, but you can type a place.' : undefined}
        autoFocus
        autoCorrect={false}
        returnKeyType="search"
        limit={MAX_LENGTHS.PlanProposal.placeText}
        value={text}
        error={error}
        onChangeText={onChangeText}
      />
      {typedPlace !== '' && (
        <PlaceRow
          icon="create"
          title={typedPlace}
          description="Use what I typed"
          accessory={<MapButton name={typedPlace} url={buildMapSearchUrl(typedPlace)} />}
          isSelected={false}
          onPress={() => onSelect(null)}
        />
      )}
      <PlaceOptions places={places} selectedPlace={null} onSelect={onSelect} />
    </>
  );
}
