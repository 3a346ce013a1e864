import { setStringAsync } from 'expo-clipboard';

import type { Adapters } from '@/services/adapters';
import type { Calendar } from '@/services/calendar';
import { nativePhotoLibrary, type PhotoLibrary } from '@/services/photoLibrary';
import type { Reminders } from '@/services/reminders';
import type { KeyValueStorage } from '@/services/storage';

/** Session storage belongs to one tab, so two tabs are two members. */
const tabStorage: KeyValueStorage = {
  getItem: async (key) => window.sessionStorage.getItem(key),
  setItem: async (key, value) => window.sessionStorage.setItem(key, value),
  removeItem: async (key) => window.sessionStorage.removeItem(key),
};

/** A browser has no event form and no local notifications, so these log what a phone would do. */
const previewCalendar: Calendar = {
  openEventForm: async (event) => console.info('Calendar event', event),
};

const previewReminders: Reminders = {
  replaceReminders: async (reminders) => console.info('Reminders', reminders),
  subscribeToPresses: () => () => undefined,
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
