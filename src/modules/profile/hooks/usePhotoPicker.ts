import { useEffect, useEffectEvent, useState } from 'react';

import { useAdapters } from '@/modules/shared/hooks/useAdapters';

interface PhotoPicker {
  status: 'idle' | 'picking' | 'denied' | 'failed';
  openPicker: () => Promise<void>;
}

/** Calls `onPicked` with each of up to `maxCount` photos that the member picks. */
export function usePhotoPicker(maxCount: number, onPicked: (uri: string) => void): PhotoPicker {
  const { photoLibrary } = useAdapters();
  const [status, setStatus] = useState<PhotoPicker['status']>('idle');

  function acceptPhotos(uris: string[]): void {
    // Some Android pickers ignore the selection limit.
    for (const uri of uris.slice(0, maxCount)) onPicked(uri);
  }

  const acceptRecoveredPhotos = useEffectEvent(acceptPhotos);
  useEffect(() => {
    void photoLibrary.recoverPickedPhotos().then((uris) => acceptRecoveredPhotos(uris));
  }, [photoLibrary]);

  async function openPicker(): Promise<void> {
    // The picker can close seconds before it returns, while it downloads from a cloud library.
    if (status === 'picking') return;
    setStatus('picking');
    const result = await photoLibrary.pickPhotos(maxCount);
    setStatus(result.status === 'picked' ? 'idle' : result.status);
    if (result.status === 'picked') acceptPhotos(result.uris);
  }

  return { status, openPicker };
}
