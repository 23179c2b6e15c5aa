import { getHub } from '@goodcheck/contracts/hubs';
import { addCrew, addPerson } from '../support/crew';
import { expect, test } from './fixtures';

const button = (page, name) => page.getByRole('button', { name, exact: true });

test('check 1: a Film hub on Free has 2 channels and a prompt to upgrade', async ({
  server,
  open,
}) => {
  const page = await open({ as: await addPerson(server, 'First AD') });
  await button(page, 'Create a hub').click();
  await expect(page.getByRole('radio')).toHaveCount(12);
  await page.getByRole('radio', { name: 'Film' }).click();
  for (const [name, error] of [
    ['', 'Enter a name.'],
    ['x'.repeat(61), 'Use at most 60 characters.'],
  ]) {
    await page.getByLabel('Hub name').fill(name);
    await button(page, 'Create hub').click();
    await expect(page.getByRole('alert')).toContainText(error);
  }
  await page.getByLabel('Hub name').fill('Harbor Lights');
  await button(page, 'Create hub').click();

  await expect(page.getByRole('slider', { name: 'Channel' })).toHaveAttribute('aria-valuemax', '2');
  const prompt = page.getByRole('button', { name: 'Pro adds 8 more channels. Upgrade' });
  await prompt.click();
  await expect(page.getByRole('row', { name: 'Channels 2 10' })).toBeVisible();
  await expect(page.getByText('This app sells nothing.')).toBeVisible();
  await button(page, 'Back').click();
  await button(page, 'Dismiss').click();
  await expect(prompt).toBeHidden();

  await button(page, 'Switch hub: Harbor Lights').click();
  await button(page, 'Create a hub').click();
  await expect(page.getByText('The Free plan has 1 hub.')).toBeVisible();
  await button(page, 'Back').click();
  await button(page, 'Harbor Lights').click();
  await expect(button(page, 'Push to talk')).toBeVisible();
});

test('an owner runs a hub, hands it over and leaves, and a member’s screen follows', async ({
  server,
  open,
}) => {
  const { hub, owner, members } = await addCrew(server, ['Second AD', 'First AC']);
  const page = await open({ as: owner, hubId: hub.id, path: '/admin' });
  const other = await open({ as: members[0], hubId: hub.id });
  const dial = other.getByRole('slider', { name: 'Channel' });

  await button(page, 'Rename hub').click();
  await page.getByLabel('Hub name').fill('Second Unit');
  await button(page, 'Save').click();
  await expect(button(other, 'Switch hub: Second Unit')).toBeVisible();

  await page.getByRole('button', { name: 'Camera Everyone' }).click();
  await page.getByLabel('Channel name').fill('A Camera');
  await page.getByRole('radio', { name: 'teal' }).click();
  await page.getByRole('radio', { name: '1' }).click();
  await page.getByRole('switch', { name: 'Restricted' }).click();
  await page.getByRole('switch', { name: 'First AC' }).click();
  await button(page, 'Back').click();
  await button(page, 'Cancel').click();
  await button(page, 'Save channel').click();
  await expect(dial).toHaveAttribute('aria-valuetext', /2.*Production/);
  await expect(other.getByText('Camera')).toHaveCount(0);
  expect((await owner.api.call(getHub, { params: { id: hub.id } })).channels[0]).toMatchObject({
    name: 'A Camera',
    colour: 'teal',
    restricted: true,
    memberIds: [members[1].id],
  });

  await page.getByRole('button', { name: 'First AC' }).click();
  await button(page, 'Remove from hub').click();
  await button(page, 'Remove').click();
  await expect(page.getByText('Members · 2 of 5')).toBeVisible();

  await page.getByRole('button', { name: 'Second AD' }).click();
  await page.getByRole('switch', { name: 'Admin' }).click();
  await expect(other.getByRole('switch', { name: 'All Call' })).toBeVisible();
  await button(page, 'Transfer ownership').click();
  await button(page, 'Transfer').click();
  await button(page, 'Leave hub').click();
  await button(page, 'Leave').click();
  await expect(page.getByText('Get your crew on the air')).toBeVisible();

  await button(other, 'Settings').click();
  await other.getByRole('button', { name: 'Hub Admin' }).click();
  await other.getByRole('button', { name: 'A Camera' }).click();
  await button(other, 'Delete channel').click();
  await button(other, 'Delete').click();
  await expect(other.getByText('Channels · 1 of 2')).toBeVisible();
  await button(other, 'Delete hub').click();
  await button(other, 'Delete').click();
  await expect(other.getByText('Get your crew on the air')).toBeVisible();
});
