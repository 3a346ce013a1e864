import type { ReactNode } from 'react';

import { IconButton } from '@/components';
import { useOpenUrl } from '@/modules/shared/hooks/useOpenUrl';
import type { MeetingPlace } from '@/store/api/generatedApi';

import { buildMapUrl } from '../mapUrls';

export function MapButton({ place }: { place: MeetingPlace }): ReactNode {
  const openUrl = useOpenUrl();
  return (
    <IconButton
      icon="map-outline"
      color="primary"
      label={`Show ${place.name} on the map`}
      onPress={() => openUrl(buildMapUrl(place))}
    />
  );
}
