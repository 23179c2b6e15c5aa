import type { Locator, Page } from '@playwright/test';
import { expect } from './fixtures';
import { levelNow, SPOKEN } from './sound';

export const talkButton = (page: Page): Locator =>
  page.getByRole('button', { name: 'Push to talk' });
/** What shows through the talk button. */
export const talkFace = (page: Page): Locator => talkButton(page).locator('..');
export const radioStatus = (page: Page): Locator => page.getByRole('status', { name: 'Radio' });
export const dial = (page: Page): Locator => page.getByRole('slider', { name: 'Channel' });

export const radioReady = (page: Page): Promise<void> =>
  expect(radioStatus(page)).toContainText('Channel clear');

/** Puts the mouse down on a control. `page.mouse.up()` lets go. */
export async function hold(control: Locator): Promise<void> {
  await control.hover();
  await control.page().mouse.down();
}

/** Waits until the page sounds a pitch at this share of the level at which it was spoken. */
export const playsAt = (page: Page, hz: number, volume: number): Promise<void> =>
  expect
    .poll(async () => Math.abs((await levelNow(page, hz)) / SPOKEN - volume), { intervals: [100] })
    .toBeLessThan(0.03 + volume * 0.2);
