import { accountRoutes } from '@resort-taxi/domain/contract/accounts.ts';
import { closeCodes } from '@resort-taxi/domain/contract/live.ts';
import { test } from '@resort-taxi/test/support/api-test.ts';
import { expect } from 'vitest';

async function requestCode(world, contact, deliveredTo = contact) {
  await world.client().call(accountRoutes.sendCode, { body: { contact } });
  return world.providers.mailbox.to(deliveredTo).at(-1).text.match(/\d{6}/)[0];
}
const signIn = (world, contact, code) =>
  world.client().call(accountRoutes.signIn, { body: { contact, code } });
const getWrongCode = (code) => (code === '000000' ? '000001' : '000000');
const email = 'jo@example.com';

test.for([
  [email, [' Jo@Example.COM ', 'jo@example.com\u200b']],
  ['+16045550152', ['(604) 555-0152', '1 604 555 0152', '\u202a+1 604‑555‑0152\u202c']],
  ['+61412345678', ['+61 412 345 678', '+61 (0)412 345 678']],
])('%s is one account however it is typed', async ([stored, spellings], { world }) => {
  const { user } = await signIn(world, stored, await requestCode(world, stored));
  expect(user.email ?? user.phone).toBe(stored);
  for (const typed of spellings) {
    const code = await requestCode(world, typed, stored);
    expect((await signIn(world, typed, `${code.slice(0, 3)} ${code.slice(3)}`)).user.id).toBe(
      user.id,
    );
  }
});

test('what is neither an address nor a number is refused with the cause', async ({ world }) => {
  for (const contact of [
    'jo@',
    '555-0152',
    'jo@example.com, al@example.com',
    'jo@example.com\r\nBcc: al@example.com',
  ]) {
    await expect(requestCode(world, contact)).rejects.toMatchObject({ code: 'invalid_contact' });
  }
});

test('a code works once, for ten minutes and five tries', async ({ world }) => {
  const expectRejected = (code) =>
    expect(signIn(world, email, code)).rejects.toMatchObject({ code: 'wrong_code' });

  let code = await requestCode(world, email);
  const raced = await Promise.allSettled([signIn(world, email, code), signIn(world, email, code)]);
  expect(raced.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);

  code = await requestCode(world, email);
  await world.advance(601);
  await expectRejected(code);

  code = await requestCode(world, email);
  for (let tries = 0; tries < 5; tries++) await expectRejected(getWrongCode(code));
  await expectRejected(code);
});

test('a contact gets five codes in ten minutes, across a restart too', async ({ world }) => {
  for (let sent = 0; sent < 5; sent++) await requestCode(world, email);
  await world.restart();
  await expect(requestCode(world, email)).rejects.toMatchObject({ status: 429 });
  await world.advance(600);
  await expect(requestCode(world, email)).resolves.toMatch(/\d{6}/);
});

test('twenty wrong tries lock a contact for a day and leave its sessions alone', async ({
  world,
}) => {
  const rider = await world.rider({ email });
  let code;
  for (let codes = 0; codes < 5; codes++) {
    code = await requestCode(world, email);
    await Promise.allSettled([1, 2, 3, 4].map(() => signIn(world, email, getWrongCode(code))));
  }
  await expect(signIn(world, email, code)).rejects.toMatchObject({ code: 'too_many_wrong_codes' });
  expect(await rider.call(accountRoutes.me)).toMatchObject({ email });
  await world.advance(24 * 3600);
  expect((await signIn(world, email, await requestCode(world, email))).user.id).toBe(rider.id);
});

test('sixty guests on one network all sign in', async ({ world }) => {
  const guests = Array.from({ length: 60 }, (_, n) => `+160455501${String(n).padStart(2, '0')}`);
  const sessions = await Promise.all(
    guests.map(async (guest) => signIn(world, guest, await requestCode(world, guest))),
  );
  expect(sessions.map(({ user }) => user.phone)).toEqual(guests);
});

test('without a text provider a phone number is pointed to e-mail', async ({ world }) => {
  delete world.providers.sms;
  await expect(requestCode(world, '+16045550152')).rejects.toMatchObject({ code: 'cannot_text' });
});

test('a session lasts thirty days from its last use', async ({ world }) => {
  const rider = await world.rider();
  for (let month = 0; month < 2; month++) {
    await world.advance(29 * 86_400);
    expect((await rider.send(accountRoutes.me)).status).toBe(200);
  }
  await world.advance(30 * 86_400);
  expect((await rider.send(accountRoutes.me)).status).toBe(401);
});

test('signing out ends that session and its socket, and no other', async ({ world }) => {
  const phone = await world.rider({ email });
  const laptop = world.client((await signIn(world, email, await requestCode(world, email))).token);
  const live = await phone.connect();
  await phone.call(accountRoutes.signOut);
  expect(await live.closed).toBe(closeCodes.signedOut);
  expect((await phone.send(accountRoutes.me)).status).toBe(401);
  expect((await laptop.send(accountRoutes.me)).status).toBe(200);
});

test('nobody gives themselves a role', async ({ world }) => {
  const rider = await world.rider();
  const body = { role: 'agent', isManager: true };
  expect(await rider.call(accountRoutes.updateMe, { body })).toMatchObject({
    role: 'rider',
    isManager: false,
  });
});
