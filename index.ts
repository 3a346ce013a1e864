/** Production entry point. */
import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';

import { App } from '@/App';
import { type Adapters, createNativeAdapters } from '@/services/adapters';
import { startBugsnag } from '@/services/bugsnag';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
const bugsnagApiKey = process.env.EXPO_PUBLIC_BUGSNAG_API_KEY;

if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL must be set to the origin of the server');

const adapters: Adapters = {
  ...createNativeAdapters(new URL(apiUrl).origin),
  crashReporter: bugsnagApiKey ? startBugsnag(bugsnagApiKey) : null,
};

void preventAutoHideAsync();
registerRootComponent(() => createElement(App, { adapters }));
