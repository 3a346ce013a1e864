import AsyncStorage from '@react-native-async-storage/async-storage';
import type { AxiosInstance } from 'axios';

import { type AppleSignInProvider, nativeAppleSignIn } from './appleSignIn';
import type { Billing } from './billing';
import { type Calendar, nativeCalendar } from './calendar';
import type { CrashReporter } from './crashReporter';
import { createHttpClient } from './httpClient';
import { nativePhotoLibrary, type PhotoLibrary } from './photoLibrary';
import { nativeReminders, type Reminders } from './reminders';
import { openShareSheet, type ShareText } from './share';
import { createSocketClient, type SocketClient } from './socketClient';
import { type KeyValueStorage, nativeSecureStorage } from './storage';

/** Everything outside the app that it talks to. An entry point passes these to `App`. */
export interface Adapters {
  apiUrl: string;
  httpClient: AxiosInstance;
  socketClient: SocketClient;
  storage: KeyValueStorage;
  secureStorage: KeyValueStorage;
  photoLibrary: PhotoLibrary;
  calendar: Calendar;
  reminders: Reminders;
  shareText: ShareText;
  appleSignIn: AppleSignInProvider | null;
  billing: Billing | null;
  crashReporter: CrashReporter | null;
}

export function createNativeAdapters(apiUrl: string): Adapters {
  return {
    apiUrl,
    httpClient: createHttpClient(apiUrl),
    socketClient: createSocketClient(apiUrl),
    storage: AsyncStorage,
    secureStorage: nativeSecureStorage,
    photoLibrary: nativePhotoLibrary,
    calendar: nativeCalendar,
    reminders: nativeReminders,
    shareText: openShareSheet,
    appleSignIn: nativeAppleSignIn,
    billing: null,
    crashReporter: null,
  };
}
