import type { Me } from '@/store/api/generatedApi';

import { pressButton } from '../pages/accounts';
import { ADULT, advanceSetup, CODE_FIELD_NAME, openFromYou, pickPortraits } from '../pages/profile';
import { defineScenes, failRequests, goOffline, stallRequests } from '../support';

const LONG_NAME = 'Maximiliana Featherstonehaugh-Villalobos';

async function openSetup({ server, openApp }, step) {
  const page = await openApp(await server.createAccount(ADULT));
  await advanceSetup(page, step);
  return page;
}

async function openEditor({ server, openApp }) {
  const page = await openApp(await server.createMember({ firstName: 'Tom', daysLeft: 12 }));
  await openFromYou(page, 'Edit profile');
  await page.getByRole('button', { name: 'Save' }).waitFor();
  return page;
}

defineScenes('setup', {
  'name with errors': async (fixtures) => {
    const page = await openSetup(fixtures, 'name');
    await pressButton(page, 'Continue');
    await page.getByText('Tell us what to call you.').waitFor();
    return page;
  },
  'photos with a failed and a running upload': async (fixtures) => {
    const page = await openSetup(fixtures, 'photos');
    await pickPortraits(page, 'lena-1');
    await page.getByRole('button', { name: 'Photo 1, main' }).waitFor();
    await failRequests(page, '**/api/photos');
    await pickPortraits(page, 'lena-1');
    await page.getByRole('button', { name: 'Retry photo 2' }).waitFor();
    await stallRequests(page, '**/api/photos');
    await pickPortraits(page, 'lena-1');
    await page.getByRole('progressbar', { name: 'Uploading photo 3' }).waitFor();
    return page;
  },
  stay: async (fixtures) => {
    const page = await openSetup(fixtures, 'stay');
    await page.getByRole('radio', { name: 'Visiting' }).click();
    return page;
  },
  station: async (fixtures) => {
    const page = await openSetup(fixtures, 'station');
    await page.getByRole('textbox', { name: 'Search stations' }).fill('shinju');
    await page.getByRole('radio', { name: /^Shinjuku 新宿/ }).click();
    return page;
  },
  bio: (fixtures) => openSetup(fixtures, 'bio'),
  'code accepted': async (fixtures) => {
    await fixtures.server.createCode({ code: 'MATCHA5', matchas: 5 });
    const page = await openSetup(fixtures, 'code');
    await page.getByRole('textbox', { name: CODE_FIELD_NAME }).fill('MATCHA5');
    await pressButton(page, 'Check code');
    await page.getByText(/That works/).waitFor();
    return page;
  },
  'code refused': async (fixtures) => {
    const page = await openSetup(fixtures, 'code');
    await page.getByRole('textbox', { name: CODE_FIELD_NAME }).fill('MATCHA6');
    await pressButton(page, 'Start swiping');
    await page.getByRole('button', { name: 'Continue without a code' }).waitFor();
    return page;
  },
  submitting: async (fixtures) => {
    const page = await openSetup(fixtures, 'code');
    await stallRequests(page, '**/api/me/profile');
    await pressButton(page, 'Start swiping');
    return page;
  },
  offline: async (fixtures) => {
    const page = await openSetup(fixtures, 'code');
    await goOffline(page);
    await pressButton(page, 'Start swiping');
    await page.getByText(/needs a connection/).waitFor();
    return page;
  },
});

defineScenes('profile', {
  'with a treat': async ({ server, openApp }) => {
    const tom = await server.createMember({ firstName: 'Tom' });
    const amara = await server.createMember({
      firstName: 'Amara',
      daysLeft: 12,
      stationId: 'tokyo-shimo-kitazawa',
    });
    await server.createSwipe(amara, tom, 'treat');
    const page = await openApp(tom);
    const response = page.waitForResponse('**/api/profiles/*');
    await pressButton(page, /^Amara, /);
    await response;
    return page;
  },
  'long name and bio': async ({ server, openApp }) => {
    await server.createMember({
      firstName: LONG_NAME,
      bio: 'Tea, trains and temples. '.repeat(12),
      photoCount: 1,
    });
    const page = await openApp(await server.createMember({ firstName: 'Tom' }));
    await pressButton(page, /^Maximiliana/);
    await page.getByRole('button', { name: /^Block/ }).scrollIntoViewIfNeeded();
    return page;
  },
  unavailable: async ({ server, openApp }) => {
    const tom = await server.createMember({ firstName: 'Tom' });
    const amara = await server.createMember({ firstName: 'Amara' });
    const page = await openApp(tom);
    await page.getByRole('button', { name: /^Amara, / }).waitFor();
    await server.callApi(amara, 'PUT', `/api/blocks/${tom.id}`);
    await pressButton(page, /^Amara, /);
    await page.getByText('This profile isn’t available').waitFor();
    return page;
  },
  'own, without a photo': async ({ server, openApp }) => {
    const tom = await server.createMember({ firstName: 'Tom' });
    const me = await server.callApi<Me>(tom, 'GET', '/api/me');
    const page = await openApp(tom, {
      beforeLoad: (newPage) =>
        newPage.route('**/api/me', (route) =>
          route.fulfill({ json: { ...me, profile: { ...me.profile, photos: [] } } }),
        ),
    });
    await openFromYou(page, 'View my profile');
    await page.getByRole('heading', { name: 'Your profile' }).waitFor();
    return page;
  },
  edit: openEditor,
  'edit, photo actions': async (fixtures) => {
    const page = await openEditor(fixtures);
    await pressButton(page, 'Photo 2');
    await page.getByText('Remove photo').waitFor();
    return page;
  },
  'edit, departure date': async (fixtures) => {
    const page = await openEditor(fixtures);
    await pressButton(page, /^Departure date/);
    await page.getByRole('button', { name: 'Next month' }).waitFor();
    return page;
  },
  'edit, station': async (fixtures) => {
    const page = await openEditor(fixtures);
    await pressButton(page, /^Home station/);
    await page.getByRole('radio', { name: /^Shibuya/ }).waitFor();
    return page;
  },
  'edit, discard': async (fixtures) => {
    const page = await openEditor(fixtures);
    await pressButton(page, 'Clear departure date');
    await pressButton(page, 'Back');
    await page.getByText('Discard your changes?').waitFor();
    return page;
  },
});
