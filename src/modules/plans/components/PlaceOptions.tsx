import type { ReactNode } from 'react';

import type { IconName } from '@/components';
import type { MeetingPlace, PlaceKind } from '@/store/api/generatedApi';

import { MapButton } from './MapButton';
import { PlaceRow } from './PlaceRow';
import { buildMapUrl } from '../mapUrls';
import { describePlaceOption } from '../planText';

const KIND_ICONS: Record<PlaceKind, IconName> = {
  cafe: 'cafe',
  tea_house: 'leaf',
  other: 'storefront',
};

interface PlaceOptionsProps {
  places: MeetingPlace[];
  selectedPlace: MeetingPlace | null;
  onSelect: (place: MeetingPlace) => void;
}

export function PlaceOptions({ places, selectedPlace, onSelect }: PlaceOptionsProps): ReactNode {
  return places.map((place) => (
    <PlaceRow
      key={place.id}
      icon={KIND_ICONS[place.kind]}
      title={place.name}
      titleNote={place.nameJa}
      description={describePlaceOption(place)}
      accessory={<MapButton name={place.name} url={buildMapUrl(place)} />}
      isSelected={place.id === selectedPlace?.id}
      onPress={() => onSelect(place)}
    />
  ));
}
