import { DAY, systemClock } from '@goodcheck/rules/clock';
import { createFakeStore } from '../fakes/billing';
import { addCrew } from '../support/crew';
import { expect, test } from './fixtures';

const button = (page, name) => page.getByRole('button', { name });

test('check 10: 15 days into a trial the open app shows Free limits, and Latch is off', async ({
  server,
  open,
}) => {
  const { hub, owner } = await addCrew(server);
  const page = await open({ as: owner, hubId: hub.id });
  const latch = page.getByRole('switch', { name: 'Latch' });
  await latch.click();
  await button(page, 'Start 14-day free trial').click();
  await expect(page.getByText('14 days left')).toBeVisible();
  await button(page, 'Add the other channels').click();
  await expect(button(page, 'Add the other channels')).toBeHidden();
  await button(page, 'Back').click();
  await latch.click();
  await expect(latch).toBeChecked();

  server.clock.advance(11 * DAY);
  await expect(page.getByText('Trial ends in 3 days.')).toBeVisible();
  server.clock.advance(4 * DAY);
  await expect(page.getByText('On Free, two channels are live.')).toBeVisible();
  await expect(latch).not.toBeChecked();

  await latch.click();
  await expect(page.getByText('Latch needs the Pro plan.')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Free' })).toBeVisible();
  await expect(button(page, 'free trial')).toBeHidden();
  await expect(page.getByText('This app sells nothing.')).toBeVisible();
});

test.describe('with a store', () => {
  const { verifyReceipt, purchases } = createFakeStore(systemClock);
  test.use({ entry: 'dev', serverOptions: { services: { verifyReceipt } } });

  test('an owner subscribes, and restoring brings the store’s latest word', async ({
    server,
    open,
  }) => {
    const { hub, owner } = await addCrew(server);
    const page = await open({ as: owner, hubId: hub.id, path: '/plan' });
    await button(page, 'Restore purchases').click();
    await expect(page.getByRole('alert')).toContainText('no purchase to restore');
    await button(page, 'Subscribe monthly').click();
    await expect(page.getByText('30 days left')).toBeVisible();
    await expect(button(page, 'Manage subscription')).toBeVisible();
    await expect(page.getByRole('alert')).toBeHidden();

    for (const purchase of purchases.values()) purchase.status = 'past_due';
    await button(page, 'Restore purchases').click();
    await expect(page.getByText('The store could not take the last payment.')).toBeVisible();
  });
});
