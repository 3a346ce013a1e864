/** Links that open the phone's own maps app: Apple Maps on iOS, Google Maps on Android. */
import { Platform } from 'react-native';

import type { MeetingPlace, PlanDetails } from '@/store/api/generatedApi';

export function buildMapUrl(place: MeetingPlace): string {
  return Platform.OS === 'ios'
    ? `https://maps.apple.com/?ll=${formatCoordinates(place)}&q=${encodeURIComponent(place.name)}`
    : buildWebMapUrl(place);
}

export function buildMapSearchUrl(placeText: string): string {
  const query = encodeURIComponent(placeText);
  return Platform.OS === 'ios'
    ? `https://maps.apple.com/?q=${query}`
    : `https://www.google.com/maps/search/?api=1&query=${query}`;
}

/** Opens in any browser, for a friend whose phone is unknown. */
export function buildWebMapUrl(place: MeetingPlace): string {
  return `https://www.google.com/maps/search/?api=1&query=${formatCoordinates(place)}`;
}

/** Branches of a chain share a name, so only a free-text place is looked up by name. */
export function buildDirectionsUrl({ place, placeName }: PlanDetails): string {
  const destination = place ? formatCoordinates(place) : encodeURIComponent(placeName);
  return Platform.OS === 'ios'
    ? `https://maps.apple.com/?daddr=${destination}`
    : `https://www.google.com/maps/dir/?api=1&destination=${destination}`;
}

export function formatCoordinates({ lat, lng }: MeetingPlace): string {
  return `${lat},${lng}`;
}
