import { expectHeading, pressButton, requestDeletionCode } from '../pages/accounts';
import { defineScenes } from '../support';

defineScenes('site', {
  home: ({ openWebPage }) => openWebPage('/'),
  invite: ({ openWebPage }) => openWebPage('/invite/K7MQ2XRD'),
  'page not found': ({ openWebPage }) => openWebPage('/missing'),
  terms: ({ openWebPage }) => openWebPage('/terms'),
  privacy: ({ openWebPage }) => openWebPage('/privacy'),
  community: ({ openWebPage }) => openWebPage('/community'),
  'delete account': ({ openWebPage }) => openWebPage('/delete-account'),
  'delete account invalid email': async ({ openWebPage }) => {
    const page = await openWebPage('/delete-account');
    await page.getByLabel('Email address').fill('mina.example.com');
    await pressButton(page, 'Email me a code');
    await page.getByRole('alert').waitFor();
    return page;
  },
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
  'delete account not found': async ({ server, openWebPage }) => {
    const page = await openWebPage('/delete-account');
    await requestDeletionCode(page, 'mina@example.com');
    await page.getByLabel('Code').fill(await server.getEmailCode('mina@example.com'));
    await pressButton(page, 'Delete my account');
    await expectHeading(page, 'No account uses that address');
    return page;
  },
  'export link expired': ({ openWebPage }) => openWebPage('/data-export'),
});
