import { readFile } from 'node:fs/promises';

import {
  expectHeading,
  openSignIn,
  openYouTab,
  pressButton,
  requestDeletionCode,
  showNextSlide,
  signIn,
  submitBirthDate,
} from './pages/accounts';
import { advanceSetup, openFromYou } from './pages/profile';
import { expect, goOffline, restoreNetwork, test } from './support';

const EMAIL = 'mina@example.com';

function expectRevokedToken(server, account) {
  return expect(() =>
    expect(server.callApi(account, 'GET', '/api/me')).rejects.toThrow('401'),
  ).toPass();
}

test('acceptance 1: the tutorial shows on first open and never after Done', async ({ openApp }) => {
  const page = await openApp(null);
  await expectHeading(page, 'Find your people');
  await showNextSlide(page, 'Swipe up: my treat');
  await showNextSlide(page, 'Make a plan');
  await pressButton(page, 'Done');
  await expectHeading(page, 'Ippuku');

  await page.reload();

  await expectHeading(page, 'Ippuku');
  await expect(page.getByText('Find your people')).toHaveCount(0);
});

test('acceptance 2: a 17-year-old is blocked and cannot reach the deck', async ({
  server,
  openApp,
}) => {
  const page = await openSignIn({ openApp });
  await signIn(page, server, EMAIL);
  await submitBirthDate(page, '11012010');
  await expectHeading(page, 'You’re 17, right?');

  await pressButton(page, 'Yes, that’s right');

  await expectHeading(page, 'This app is for adults 18+');
  await pressButton(page, 'Back to sign-in');
  await signIn(page, server, EMAIL);
  await expectHeading(page, 'This app is for adults 18+');
});

test('account: a newcomer goes from the tutorial to the deck', async ({ server, openApp }) => {
  await server.createMember({ firstName: 'Amara' });
  const page = await openSignIn({ openApp });

  await signIn(page, server, EMAIL);
  await submitBirthDate(page, '15061999');
  await pressButton(page, 'Yes, that’s right');
  await advanceSetup(page, 'code');
  await pressButton(page, 'Start swiping');

  await expect(page.getByText('Amara')).toBeVisible();
});

test('account: signing out revokes the token, and signing in returns', async ({
  server,
  openApp,
}) => {
  const tom = await server.createMember({ firstName: 'Tom' });
  const page = await openApp(tom);
  await openYouTab(page);

  await pressButton(page, /^Sign out/);
  await pressButton(page, 'Yes, sign out');

  await expectHeading(page, 'Ippuku');
  await expectRevokedToken(server, tom);
  await signIn(page, server, tom.email);
  await openYouTab(page);
});

test('offline: signing out revokes the token once the connection returns', async ({
  server,
  openApp,
}) => {
  const tom = await server.createMember({ firstName: 'Tom' });
  const page = await openApp(tom);
  await openFromYou(page, /^Sign out/);
  await goOffline(page);
  await pressButton(page, 'Yes, sign out');
  await expectHeading(page, 'Ippuku');

  await restoreNetwork(page);

  await expectRevokedToken(server, tom);
});

test('account: deletion leaves the other person a chat with Deleted member', async ({
  server,
  openApp,
}) => {
  const tom = await server.createMember({ firstName: 'Tom' });
  const amara = await server.createMember({ firstName: 'Amara' });
  await server.createMessage(await server.createMatch(tom, amara), tom, 'Hello!');
  const amaraPage = await openApp(amara);
  await amaraPage.getByRole('tab', { name: /Chats/ }).click();
  await expect(amaraPage.getByText('Hello!')).toBeVisible();
  const tomPage = await openApp(tom);
  await openFromYou(tomPage, 'Delete account');

  await pressButton(tomPage, 'Delete my account');
  await pressButton(tomPage, 'Delete for good');

  await expect(tomPage.getByText('Your account is deleted.')).toBeVisible();
  await expect(amaraPage.getByText('Deleted member')).toBeVisible();
});

test('account: a ban outlives deletion on the web', async ({ server, openApp, openWebPage }) => {
  await server.createMember({ email: EMAIL, status: 'banned' });
  const webPage = await openWebPage('/delete-account');
  await requestDeletionCode(webPage, EMAIL);
  await webPage.getByLabel('Code').fill(await server.getEmailCode(EMAIL));
  await pressButton(webPage, 'Delete my account');
  await expectHeading(webPage, 'Your account is deleted');
  const page = await openSignIn({ openApp });

  await signIn(page, server, EMAIL);

  await expectHeading(page, 'Your account is banned');
});

test('meeting: pause hides a member from decks and keeps their chats', async ({
  server,
  openApp,
}) => {
  const tom = await server.createMember({ firstName: 'Tom' });
  const noah = await server.createMember({ firstName: 'Noah' });
  const amara = await server.createMember({ firstName: 'Amara' });
  await server.createMessage(await server.createMatch(tom, amara), tom, 'Hello!');
  await server.createSwipe(noah, amara, 'pass');
  const noahPage = await openApp(noah);
  await expect(noahPage.getByText('Tom')).toBeVisible();
  const tomPage = await openApp(tom);
  await openYouTab(tomPage);

  const response = tomPage.waitForResponse('**/api/me/preferences');
  await tomPage.getByRole('switch', { name: 'Pause my profile' }).click();
  await response;

  const freshNoahPage = await openApp(noah);
  await expect(freshNoahPage.getByText('No one new near you')).toBeVisible();
  const amaraPage = await openApp(amara);
  await amaraPage.getByRole('tab', { name: /Chats/ }).click();
  await expect(amaraPage.getByText('Hello!')).toBeVisible();
});

test('meeting: export downloads one archive with the data and photos', async ({
  server,
  openApp,
}) => {
  const page = await openApp(await server.createMember({ firstName: 'Tom' }));
  await openFromYou(page, 'Download my data');
  // With the header that openApp sets, every navigation would load the app again.
  await page.setExtraHTTPHeaders({});

  const downloadEvent = page.waitForEvent('download');
  await pressButton(page, 'Download');

  const download = await downloadEvent;
  const archive = await readFile(await download.path(), 'latin1');
  expect(download.suggestedFilename()).toBe('ippuku-data-2027-01-11.zip');
  expect(archive).toContain('account.json');
  expect(archive).toContain('photos/1.webp');
});
