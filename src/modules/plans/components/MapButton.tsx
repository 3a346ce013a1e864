import type { ReactNode } from 'react';

import { IconButton } from '@/components';
import { useOpenUrl } from '@/modules/shared/hooks/useOpenUrl';

export function MapButton({ name, url }: { name: string; url: string }): ReactNode {
  const openUrl = useOpenUrl();
  return (
    <IconButton
      icon="map-outline"
      color="primary"
      label={`Show ${name} on the map`}
      onPress={() => openUrl(url)}
    />
  );
}
