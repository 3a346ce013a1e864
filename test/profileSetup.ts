import { screen, userEvent } from '@testing-library/react-native';

import { buildMe } from './factories';
import { pressControl } from './pressControl';
import { renderApp } from './renderApp';
import { InMemoryServer } from './server/InMemoryServer';
import type { Handlers } from './server/types';

const SETUP_STEPS = ['name', 'photos', 'stay', 'station', 'bio', 'code'] as const;

type SetupStep = (typeof SETUP_STEPS)[number];

function pasteText(label: string, text: string) {
  const user = userEvent.setup({ advanceTimers: jest.advanceTimersByTime });
  return user.paste(screen.getByLabelText(label), text);
}

const STEP_ANSWERS: Partial<Record<SetupStep, () => Promise<void>>> = {
  async name() {
    await pasteText('First name', 'Lena');
    await pressControl('Woman', 'radio');
  },
  photos: () => pressControl('Add photo 6'),
  stay: () => pressControl(/Studying/, 'radio'),
  station: () => pressControl(/Shibuya/, 'radio'),
  bio: () => pasteText('Bio (optional)', 'Hello'),
};

/** Answers each step, from `fromStep`, until `step` is shown. */
export async function advanceSetup(step: SetupStep, fromStep: SetupStep = 'name') {
  for (const name of SETUP_STEPS.slice(SETUP_STEPS.indexOf(fromStep), SETUP_STEPS.indexOf(step))) {
    await STEP_ANSWERS[name]?.();
    await pressControl('Continue');
  }
}

/** Starts the app for an adult without a profile, and answers the steps before `step`. */
export async function renderSetupStep(step: SetupStep, handlers: Handlers = {}) {
  const server = new InMemoryServer({ getMe: () => buildMe({ profile: null }), ...handlers });
  const app = await renderApp({ server });
  await advanceSetup(step);
  return app;
}

export function getSubmittedSetup(server: InMemoryServer) {
  return server.getRequests('completeProfile').at(-1)?.body;
}
