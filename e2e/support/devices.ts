import type { ViewportSize } from '@playwright/test';

export interface Device {
  viewport: ViewportSize;
  safeAreaInsets: { top: number; bottom: number };
}

export const PHONE: Device = {
  viewport: { width: 390, height: 844 },
  safeAreaInsets: { top: 47, bottom: 34 },
};

export const SMALL_PHONE: Device = {
  viewport: { width: 320, height: 568 },
  safeAreaInsets: { top: 20, bottom: 0 },
};

export const LAPTOP: Device = {
  viewport: { width: 1280, height: 800 },
  safeAreaInsets: { top: 0, bottom: 0 },
};
