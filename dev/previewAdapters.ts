import { setStringAsync } from 'expo-clipboard';

import type { Adapters } from '@/services/adapters';
import type { KeyValueStorage } from '@/services/storage';

import { previewCalendar, previewReminders } from './previewPlanAdapters';

/** Session storage belongs to one tab, so two tabs are two members. */
const tabStorage: KeyValueStorage = {
  getItem: async (key) => window.sessionStorage.getItem(key),
  setItem: async (key, value) => window.sessionStorage.setItem(key, value),
  removeItem: async (key) => window.sessionStorage.removeItem(key),
};

/** Stand-ins for what a browser lacks. */
export function createPreviewAdapters(): Partial<Adapters> {
  return {
    storage: tabStorage,
    secureStorage: tabStorage,
    calendar: previewCalendar,
    reminders: previewReminders,
    shareText: async (text) => {
      await setStringAsync(text);
    },
  };
}
