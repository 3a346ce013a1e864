import { addMinutes } from 'date-fns/addMinutes';

import {
  expectHeading,
  openSignIn,
  openYouTab,
  pressButton,
  requestCode,
  showNextSlide,
  submitBirthDate,
  submitEmail,
} from '../pages/accounts';
import {
  defineScenes,
  expect,
  failRequests,
  type Fixtures,
  goOffline,
  stallRequests,
} from '../support';

const EMAIL = 'mina@example.com';

async function openCodeStep(fixtures: Fixtures) {
  const page = await openSignIn(fixtures);
  await requestCode(page, EMAIL);
  return page;
}

async function openAgeGate({ server, openApp }: Fixtures) {
  const page = await openApp(await server.createAccount());
  await expectHeading(page, 'When were you born?');
  return page;
}

async function openRestricted({ server, openApp }: Fixtures, status: 'suspended' | 'banned') {
  const page = await openApp(await server.createMember({ status }));
  await expectHeading(page, `Your account is ${status}`);
  return page;
}

async function openYou({ server, openApp }: Fixtures, ...buttonNames: (string | RegExp)[]) {
  const tom = await server.createMember({ firstName: 'Tom', email: 'tom@example.com' });
  await server.setAllowance(tom, { used: 3, bonusBalance: 5 });
  const page = await openApp(tom);
  await openYouTab(page);
  await expect(page.getByText('7 days free')).toBeVisible();
  for (const name of buttonNames) await pressButton(page, name);
  return page;
}

defineScenes('onboarding', {
  'tutorial 1': async ({ openApp }) => {
    const page = await openApp(null);
    await expectHeading(page, 'Find your people');
    return page;
  },
  'tutorial 2': async ({ openApp }) => {
    const page = await openApp(null);
    await showNextSlide(page, 'Swipe up: my treat');
    return page;
  },
  'tutorial 3': async ({ openApp }) => {
    const page = await openApp(null);
    await showNextSlide(page, 'Swipe up: my treat');
    await showNextSlide(page, 'Make a plan');
    return page;
  },
  'sign-in': openSignIn,
  'sign-in invalid': async (fixtures) => {
    const page = await openSignIn(fixtures);
    await submitEmail(page, 'mina@example');
    await expect(page.getByText('Enter an email address like')).toBeVisible();
    return page;
  },
  'sign-in submitting': async (fixtures) => {
    const page = await openSignIn(fixtures);
    await stallRequests(page);
    await submitEmail(page, EMAIL);
    return page;
  },
  'sign-in offline': async (fixtures) => {
    const page = await openSignIn(fixtures);
    await goOffline(page);
    await submitEmail(page, EMAIL);
    await expect(page.getByText('This needs a connection')).toBeVisible();
    return page;
  },
  'sign-in after an expired session': async ({ server, openApp }) => {
    const page = await openApp({ ...(await server.createAccount()), token: 'expired' });
    await expect(page.getByText('You’ve been signed out')).toBeVisible();
    return page;
  },
  code: async (fixtures) => {
    const page = await openCodeStep(fixtures);
    await page.getByLabel('6-digit code').pressSequentially('482');
    return page;
  },
  'code submitting': async (fixtures) => {
    const page = await openCodeStep(fixtures);
    await stallRequests(page);
    await page.getByLabel('6-digit code').fill('482913');
    return page;
  },
  'code wrong': async (fixtures) => {
    const page = await openCodeStep(fixtures);
    const code = await fixtures.server.getEmailCode(EMAIL);
    await page.getByLabel('6-digit code').fill(code === '482913' ? '482914' : '482913');
    await expect(page.getByText('That code is wrong')).toBeVisible();
    return page;
  },
  'code offline': async (fixtures) => {
    const page = await openCodeStep(fixtures);
    await fixtures.clock.advanceTo(addMinutes(fixtures.clock.getTime(), 1));
    await goOffline(page);
    await page.getByLabel('6-digit code').fill('482913');
    await expect(page.getByText('This needs a connection')).toBeVisible();
    return page;
  },
  'age gate': openAgeGate,
  'age gate invalid': async (fixtures) => {
    const page = await openAgeGate(fixtures);
    await submitBirthDate(page, '06151999');
    await expect(page.getByText('That date doesn’t exist')).toBeVisible();
    return page;
  },
  'age gate confirmation': async (fixtures) => {
    const page = await openAgeGate(fixtures);
    await submitBirthDate(page, '15061999');
    await expectHeading(page, 'You’re 27, right?');
    return page;
  },
  'age gate submitting': async (fixtures) => {
    const page = await openAgeGate(fixtures);
    await submitBirthDate(page, '15061999');
    await stallRequests(page);
    await pressButton(page, 'Yes, that’s right');
    return page;
  },
  'age gate offline': async (fixtures) => {
    const page = await openAgeGate(fixtures);
    await goOffline(page);
    await submitBirthDate(page, '15061999');
    await pressButton(page, 'Yes, that’s right');
    await expect(page.getByText('This needs a connection')).toBeVisible();
    return page;
  },
  underage: async (fixtures) => {
    const page = await openAgeGate(fixtures);
    await submitBirthDate(page, '11012010');
    await pressButton(page, 'Yes, that’s right');
    await expectHeading(page, 'This app is for adults 18+');
    return page;
  },
  suspended: (fixtures) => openRestricted(fixtures, 'suspended'),
  banned: (fixtures) => openRestricted(fixtures, 'banned'),
});

defineScenes('account', {
  loading: async ({ server, openApp }) => {
    const page = await openApp(await server.createMember(), {
      beforeLoad: (page) => stallRequests(page),
    });
    await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
    return page;
  },
  'load failed': async ({ server, openApp }) => {
    const page = await openApp(await server.createMember(), {
      beforeLoad: (page) => failRequests(page),
    });
    await expectHeading(page, 'That didn’t load');
    return page;
  },
  you: (fixtures) => openYou(fixtures),
  'you loading': async ({ server, openApp }) => {
    const page = await openApp(await server.createMember({ firstName: 'Tom' }), {
      beforeLoad: (newPage) => stallRequests(newPage, /\/api\/(allowance|coupons|invite)$/),
    });
    await openYouTab(page);
    return page;
  },
  'you end': async (fixtures) => {
    const page = await openYou(fixtures);
    await page.getByRole('button', { name: 'Delete account' }).scrollIntoViewIfNeeded();
    return page;
  },
  'you long name unlimited paused': async ({ server, openApp }) => {
    const firstName = 'Maximiliana Wilhelmina-Konstantinopoulou';
    const member = await server.createMember({ firstName, isPaused: true });
    await server.createEntitlement(member);
    const page = await openApp(member);
    await openYouTab(page);
    await expect(page.getByText('Unlimited', { exact: true }).last()).toBeVisible();
    return page;
  },
  crash: async ({ server, openApp }) => {
    const tom = await server.createMember();
    const { profile } = await server.callApi<{ profile: object }>(tom, 'GET', '/api/me');
    const cards = [{ profile: { ...profile, firstName: {} }, isTreat: false }];
    const page = await openApp(tom, {
      beforeLoad: async (newPage) => {
        // React logs the error that a name which is not text causes.
        await newPage.addInitScript('console.error = () => {}');
        await newPage.route('**/api/deck', (route) =>
          route.fulfill({ json: { cards, hasMore: false } }),
        );
      },
    });
    await page.getByText('We spilled something').waitFor();
    return page;
  },
  'you offline': async (fixtures) => {
    const page = await openYou(fixtures);
    await goOffline(page);
    await page.getByRole('switch', { name: 'Pause my profile' }).click();
    await expect(page.getByText('This needs a connection')).toBeVisible();
    return page;
  },
  'download my data': (fixtures) => openYou(fixtures, 'Download my data'),
  'download my data offline': async (fixtures) => {
    const page = await openYou(fixtures, 'Download my data');
    await goOffline(page);
    await pressButton(page, 'Download');
    await expect(page.getByText('This needs a connection')).toBeVisible();
    return page;
  },
  'sign out': (fixtures) => openYou(fixtures, /^Sign out/),
  about: (fixtures) => openYou(fixtures, 'About'),
  'about attribution': async (fixtures) => {
    const page = await openYou(fixtures, 'About');
    await page.getByText('Area selection').scrollIntoViewIfNeeded();
    return page;
  },
  'delete account': (fixtures) => openYou(fixtures, 'Delete account'),
  'delete account submitting': async (fixtures) => {
    const page = await openYou(fixtures, 'Delete account', 'Delete my account');
    await stallRequests(page);
    await pressButton(page, 'Delete for good');
    return page;
  },
  'delete account failed': async (fixtures) => {
    const page = await openYou(fixtures, 'Delete account', 'Delete my account');
    await failRequests(page);
    await pressButton(page, 'Delete for good');
    await expect(page.getByText('having trouble')).toBeVisible();
    return page;
  },
});
