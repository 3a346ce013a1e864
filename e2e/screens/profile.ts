import type { Me } from '@/store/api/generatedApi';

import { pressButton } from '../pages/accounts';
import { CODE_FIELD_NAME, openFromYou, pickPortraits, resumeSetup } from '../pages/profile';
import { defineScenes, failRequests, goOffline, stallRequests } from '../support';

const LONG_NAME = 'Maximiliana Featherstonehaugh-Villalobos';
const STATIONS_URL = /\/api\/stations/;

async function openEditor({ server, openApp }, daysLeft = 12) {
  const page = await openApp(await server.createMember({ firstName: 'Tom', daysLeft }));
  await openFromYou(page, 'Edit profile');
  await page.getByRole('button', { name: 'Save' }).waitFor();
  return page;
}

async function saveFirstName(page, firstName) {
  await page.getByRole('textbox', { name: 'First name' }).fill(firstName);
  await pressButton(page, 'Save');
}

defineScenes('setup', {
  'name with errors': async (fixtures) => {
    const page = await resumeSetup(fixtures, 'name', { draft: { firstName: '', gender: null } });
    await pressButton(page, 'Continue');
    await page.getByText('Tell us what to call you.').waitFor();
    return page;
  },
  'sign out': async (fixtures) => {
    const page = await resumeSetup(fixtures, 'name');
    await pressButton(page, 'Sign out');
    await page.getByText('Sign out?').waitFor();
    return page;
  },
  'photos denied': async (fixtures) => {
    const page = await resumeSetup(fixtures, 'photos', {
      draft: { photos: [] },
      path: '/?photos=denied',
    });
    await pressButton(page, 'Add photo 1');
    await page.getByRole('button', { name: 'Open Settings' }).waitFor();
    return page;
  },
  'photos with a failed and a running upload': async (fixtures) => {
    const page = await resumeSetup(fixtures, 'photos');
    await failRequests(page, '**/api/photos');
    await pickPortraits(page, 'lena-1');
    await page.getByRole('button', { name: 'Retry photo 2' }).waitFor();
    await stallRequests(page, '**/api/photos');
    await pickPortraits(page, 'lena-1');
    await page.getByRole('progressbar', { name: 'Uploading photo 3' }).waitFor();
    return page;
  },
  stay: async (fixtures) => {
    const page = await resumeSetup(fixtures, 'stay');
    await page.getByRole('radio', { name: 'Visiting' }).click();
    return page;
  },
  station: async (fixtures) => {
    const page = await resumeSetup(fixtures, 'station');
    await page.getByRole('textbox', { name: 'Search stations' }).fill('shinju');
    await page.getByRole('radio', { name: /^Shinjuku 新宿/ }).click();
    return page;
  },
  'station loading': (fixtures) =>
    resumeSetup(fixtures, 'station', { beforeLoad: (page) => stallRequests(page, STATIONS_URL) }),
  'station failed': async (fixtures) => {
    const page = await resumeSetup(fixtures, 'station', {
      beforeLoad: (newPage) => failRequests(newPage, STATIONS_URL),
    });
    await page.getByRole('button', { name: 'Try again' }).waitFor();
    return page;
  },
  'station not found': async (fixtures) => {
    const page = await resumeSetup(fixtures, 'station');
    await page.getByRole('textbox', { name: 'Search stations' }).fill('Dotonbori');
    await page.getByText('Nothing by that name').waitFor();
    return page;
  },
  bio: (fixtures) => resumeSetup(fixtures, 'bio'),
  'code accepted': async (fixtures) => {
    await fixtures.server.createCode({ code: 'MATCHA5', matchas: 5 });
    const page = await resumeSetup(fixtures, 'code');
    await page.getByRole('textbox', { name: CODE_FIELD_NAME }).fill('MATCHA5');
    await pressButton(page, 'Check code');
    await page.getByText(/That works/).waitFor();
    return page;
  },
  'code refused': async (fixtures) => {
    const page = await resumeSetup(fixtures, 'code');
    await page.getByRole('textbox', { name: CODE_FIELD_NAME }).fill('MATCHA6');
    await pressButton(page, 'Start swiping');
    await page.getByRole('button', { name: 'Continue without a code' }).waitFor();
    return page;
  },
  submitting: async (fixtures) => {
    const page = await resumeSetup(fixtures, 'code');
    await stallRequests(page, '**/api/me/profile');
    await pressButton(page, 'Start swiping');
    return page;
  },
  offline: async (fixtures) => {
    const page = await resumeSetup(fixtures, 'code');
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
  offline: async ({ server, openApp }) => {
    await server.createMember({ firstName: 'Amara' });
    const page = await openApp(await server.createMember({ firstName: 'Tom' }));
    await page.getByRole('button', { name: /^Amara, / }).waitFor();
    await goOffline(page);
    await pressButton(page, /^Amara, /);
    await page.getByRole('button', { name: 'Report Amara' }).waitFor();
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
  own: async ({ server, openApp }) => {
    const page = await openApp(await server.createMember({ firstName: 'Tom' }));
    await openFromYou(page, 'View my profile');
    await page.getByRole('heading', { name: 'Your profile' }).waitFor();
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
  edit: (fixtures) => openEditor(fixtures),
  'edit, departure date passed': (fixtures) => openEditor(fixtures, -3),
  'edit, invalid': async (fixtures) => {
    const page = await openEditor(fixtures);
    await saveFirstName(page, ' ');
    await page.getByText('Not saved yet').waitFor();
    return page;
  },
  'edit, saving': async (fixtures) => {
    const page = await openEditor(fixtures);
    await stallRequests(page);
    await saveFirstName(page, 'Tomás');
    return page;
  },
  'edit, failed': async (fixtures) => {
    const page = await openEditor(fixtures);
    await failRequests(page);
    await saveFirstName(page, 'Tomás');
    await page.getByText(/having trouble/).waitFor();
    return page;
  },
  'edit, offline': async (fixtures) => {
    const page = await openEditor(fixtures);
    await goOffline(page);
    await saveFirstName(page, 'Tomás');
    await page.getByText(/needs a connection/).waitFor();
    return page;
  },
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
