import { expectHeading, pressButton, requestDeletionCode } from '../pages/accounts';
import { defineScenes } from '../support';

defineScenes('site', {
  home: ({ openWebPage }) => openWebPage('/'),
  terms: ({ openWebPage }) => openWebPage('/terms'),
  privacy: ({ openWebPage }) => openWebPage('/privacy'),
  community: ({ openWebPage }) => openWebPage('/community'),
  'delete account': ({ openWebPage }) => openWebPage('/delete-account'),
  'delete account wrong code': async ({ openWebPage }) => {
    const page = await openWebPage('/delete-account');
    await requestDeletionCode(page, 'mina@example.com');
    await page.getByLabel('Code').fill('12345');
    await pressButton(page, 'Delete my account');
    await page.getByText('That code is wrong').waitFor();
    return page;
  },
  'delete account done': async ({ server, openWebPage }) => {
    const { email } = await server.createMember();
    const page = await openWebPage('/delete-account');
    await requestDeletionCode(page, email);
    await page.getByLabel('Code').fill(await server.getEmailCode(email));
    await pressButton(page, 'Delete my account');
    await expectHeading(page, 'Your account is deleted');
    return page;
  },
  'export link expired': ({ openWebPage }) => openWebPage('/data-export'),
});
