import { expect, test } from './fixtures';

test('a browser says that reminders need the phone app', async ({ ann, phoneOf }) => {
  const phone = await phoneOf(ann, 'Settings');
  await phone.tap(/^Reminders/);
  await phone.sees('Reminders need the phone app');
  await expect(phone.page.getByRole('switch')).toHaveCount(0);
});
