/** Development entry point: the same app, with fakes and test logins passed in. */
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { createElement } from 'react';
import { Platform } from 'react-native';

import { App } from '@/App';
import { type Adapters, createNativeAdapters } from '@/services/adapters';

import { FakeStorePrompt } from './FakeStorePrompt';
import { TestLogins } from './TestLogins';
import { createDevBilling } from './billing';
import { createPreviewAdapters } from './previewAdapters';

/** Set by `npm run dev`. The exported preview has none, and is served by the API itself. */
const apiPort = process.env.EXPO_PUBLIC_API_PORT;

function getApiUrl(): string {
  if (!apiPort) return window.location.origin;
  const expoHost = Platform.OS === 'web' ? window.location.host : Constants.expoConfig?.hostUri;
  return `http://${new URL(`http://${expoHost}`).hostname}:${apiPort}`;
}

const adapters: Adapters = {
  ...createNativeAdapters(getApiUrl()),
  ...(Platform.OS === 'web' && createPreviewAdapters()),
  billing: createDevBilling(),
};

registerRootComponent(() =>
  createElement(
    App,
    { adapters },
    createElement(FakeStorePrompt),
    apiPort ? createElement(TestLogins) : null,
  ),
);
