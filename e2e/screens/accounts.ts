import {
  expectHeading,
  openYouTab,
  pressButton,
  requestCode,
  showNextSlide,
  submitBirthDate,
} from '../pages/accounts';
import {
  defineScenes,
  expect,
  failRequests,
  type Fixtures,
  goOffline,
  stallRequests,
} from '../support';

async function openSignIn({ openApp }: Fixtures) {
  const page = await openApp(null);
  await pressButton(page, 'Skip');
  await expectHeading(page, 'Ippuku');
  return page;
}

async function openCodeStep(fixtures: Fixtures) {
  const page = await openSignIn(fixtures);
  await requestCode(page, 'mina@example.com');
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
    await page.getByRole('textbox', { name: 'Email' }).fill('mina@example');
    await pressButton(page, 'Email me a code');
    await expect(page.getByText('Enter an email address like')).toBeVisible();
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
    const code = await fixtures.server.getEmailCode('mina@example.com');
    await page.getByLabel('6-digit code').fill(code === '482913' ? '482914' : '482913');
    await expect(page.getByText('That code is wrong')).toBeVisible();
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
  'sign out': (fixtures) => openYou(fixtures, /^Sign out/),
  about: (fixtures) => openYou(fixtures, 'About'),
  'about attribution': async (fixtures) => {
    const page = await openYou(fixtures, 'About');
    await page.getByText('Area selection').scrollIntoViewIfNeeded();
    return page;
  },
  'delete account': (fixtures) => openYou(fixtures, 'Delete account'),
  'delete account failed': async (fixtures) => {
    const page = await openYou(fixtures, 'Delete account', 'Delete my account');
    await failRequests(page);
    await pressButton(page, 'Delete for good');
    await expect(page.getByText('having trouble')).toBeVisible();
    return page;
  },
});
