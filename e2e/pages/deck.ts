import type { Locator, Page } from '@playwright/test';

const DRAG_OFFSETS = {
  right: { x: 150, y: 10 },
  left: { x: -150, y: 10 },
  up: { x: 0, y: -170 },
};

type Direction = keyof typeof DRAG_OFFSETS;

export const EMPTY_DECK_TEXT = 'No one new near you — check back later.';

export function getTopCard(page: Page): Locator {
  return page.getByTestId('top-card');
}

/** Drags the top card past the threshold and keeps holding it. */
export async function holdCard(page: Page, direction: Direction): Promise<void> {
  // Hovering waits until the card has stopped moving.
  await getTopCard(page).hover();
  const box = (await getTopCard(page).boundingBox())!;
  const { x, y } = DRAG_OFFSETS[direction];
  await page.mouse.down();
  await page.mouse.move(box.x + box.width / 2 + x, box.y + box.height / 2 + y, { steps: 10 });
}

export async function swipeCard(page: Page, direction: Direction): Promise<void> {
  await holdCard(page, direction);
  await page.mouse.up();
}

export async function pressSwipeButton(
  page: Page,
  name: 'Pass' | 'My treat' | 'Matcha',
): Promise<void> {
  await page.getByRole('button', { name, exact: true }).click();
}

/** Presses the top row of Chats, which opens the Paywall for a free member. */
export async function openIncomingSwipes(page: Page): Promise<void> {
  await page.getByRole('tab', { name: /Chats/ }).click();
  await page.getByRole('button', { name: /^Wants a matcha with you, (\d|No one)/ }).click();
}
