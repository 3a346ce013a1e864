import type { Page } from '@playwright/test';

import type { Account } from './server';

/** Stores what the app holds after a sign-in. A reload keeps the app's later changes to it. */
export async function storeSession(page: Page, { id, token }: Account): Promise<void> {
  await page.addInitScript(
    (credentials) => {
      if (location.protocol !== 'http:' || sessionStorage.getItem('ippuku.tutorialSeen')) return;
      sessionStorage.setItem('ippuku.tutorialSeen', 'true');
      sessionStorage.setItem('ippuku.userId', credentials.id);
      sessionStorage.setItem('ippuku.sessionToken', credentials.token);
    },
    { id, token },
  );
}
