import { setStringAsync } from 'expo-clipboard';

import type { Adapters } from '@/services/adapters';
import { nativePhotoLibrary, type PhotoLibrary } from '@/services/photoLibrary';
import type { KeyValueStorage } from '@/services/storage';

import { previewCalendar, previewReminders } from './previewPlanAdapters';

/** Session storage belongs to one tab, so two tabs are two members. */
const tabStorage: KeyValueStorage = {
  getItem: async (key) => window.sessionStorage.getItem(key),
  setItem: async (key, value) => window.sessionStorage.setItem(key, value),
  removeItem: async (key) => window.sessionStorage.removeItem(key),
};

/** A browser cannot deny access to photos, so `?photos=denied` imitates a phone that does. */
function createPreviewPhotoLibrary(): PhotoLibrary {
  return new URL(location.href).searchParams.get('photos') === 'denied'
    ? { ...nativePhotoLibrary, pickPhotos: async () => ({ status: 'denied' }) }
    : nativePhotoLibrary;
}

/** Stand-ins for what a browser lacks. */
export function createPreviewAdapters(): Partial<Adapters> {
  return {
    storage: tabStorage,
    secureStorage: tabStorage,
    photoLibrary: createPreviewPhotoLibrary(),
    calendar: previewCalendar,
    reminders: previewReminders,
    shareText: async (text) => {
      await setStringAsync(text);
    },
  };
}
