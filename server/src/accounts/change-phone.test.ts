import { accountRoutes } from '@resort-taxi/domain/contract/accounts.ts';
import { phoneRoutes } from '@resort-taxi/domain/contract/phone.ts';
import { test } from '@resort-taxi/test/support/api-test.ts';
import { expect } from 'vitest';

const OLD_PHONE = '+16045550101';
const NEW_PHONE = '+16045550142';

async function requestCode(world, user, phone = NEW_PHONE) {
  await user.call(phoneRoutes.sendCode, { body: { phone } });
  return world.providers.mailbox.to(NEW_PHONE).at(-1).text.match(/\d{6}/)[0];
}

const confirmPhone = (user, code) =>
  user.call(phoneRoutes.confirm, { body: { phone: NEW_PHONE, code } });

test('a number typed in local format is saved as E.164 once confirmed', async ({ world }) => {
  const rider = await world.rider({ phone: OLD_PHONE });
  const code = await requestCode(world, rider, '(604) 555-0142');
  expect(await confirmPhone(rider, code)).toMatchObject({ phone: NEW_PHONE });
});

test('a wrong code keeps the old number', async ({ world }) => {
  const rider = await world.rider({ phone: OLD_PHONE });
  const code = await requestCode(world, rider);
  await expect(confirmPhone(rider, `${code}0`)).rejects.toMatchObject({ code: 'wrong_code' });
  expect(await rider.call(accountRoutes.me)).toMatchObject({ phone: OLD_PHONE });
});

test('the code does not sign in', async ({ world }) => {
  const code = await requestCode(world, await world.rider());
  await expect(
    world.client().call(accountRoutes.signIn, { body: { contact: NEW_PHONE, code } }),
  ).rejects.toMatchObject({ code: 'wrong_code' });
});

test('the code does not work for another account', async ({ world }) => {
  const code = await requestCode(world, await world.rider());
  await expect(confirmPhone(await world.rider(), code)).rejects.toMatchObject({
    code: 'wrong_code',
  });
});

test('another account’s number is refused, but only after its code', async ({ world }) => {
  await world.rider({ phone: NEW_PHONE });
  const rider = await world.rider();
  const code = await requestCode(world, rider);
  await expect(confirmPhone(rider, code)).rejects.toMatchObject({ code: 'phone_taken' });
});

test('an e-mail address is not accepted as a phone number', async ({ world }) => {
  await expect(requestCode(world, await world.rider(), 'jo@example.com')).rejects.toMatchObject({
    code: 'invalid_phone',
  });
});

test('one user can request five codes in ten minutes, across numbers', async ({ world }) => {
  const rider = await world.rider();
  for (let index = 0; index < 5; index++)
    await rider.call(phoneRoutes.sendCode, { body: { phone: `604555011${index}` } });
  await expect(requestCode(world, rider)).rejects.toMatchObject({ code: 'too_many_codes' });
});
