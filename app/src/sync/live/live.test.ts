import { closeCodes } from '@resort-taxi/domain/contract/live.ts';
import { settle } from '@resort-taxi/test/phone/device.ts';
import { signedInPhone } from '@resort-taxi/test/phone/phone.ts';
import { expect, test } from 'vitest';

const news = (title) => ({ type: 'news', alert: { title } });
const said = ({ server }, type) => server.said.filter((message) => message.type === type);

test('a silent connection is noticed within 10 s and called "Reconnecting…" at 30 s', async () => {
  const { sync, server, timers } = await signedInPhone('rider1');
  await timers.pass(60_000);
  expect(sync.live.state.getState()).toEqual({ isOpen: true, isReconnecting: false });

  server.signal = 'dead';
  await timers.pass(10_000);
  expect(sync.live.state.getState()).toEqual({ isOpen: false, isReconnecting: false });
  await timers.pass(19_999);
  expect(sync.live.state.getState().isReconnecting).toBe(false);
  await timers.pass(1);
  expect(sync.live.state.getState().isReconnecting).toBe(true);

  server.signal = 'up';
  await timers.pass(14_000);
  expect(sync.live.state.getState()).toEqual({ isOpen: true, isReconnecting: false });
});

test('each missed message alerts once and in order, across a restart too', async () => {
  const phone = await signedInPhone('rider1');
  const { server } = phone;
  server.queue(news('one'));
  server.tell(server.queued[0]);
  await settle();
  server.signal = 'down';
  server.queue(news('two'));
  await phone.restart();
  server.queue(news('three'));
  server.signal = 'up';
  await phone.timers.pass(5000);
  await phone.restart();

  expect(phone.alerts.map(({ title }) => title)).toEqual(['one', 'two', 'three']);
  expect(said(phone, 'ack').map(({ seq }) => seq)).toEqual([1, 2, 3]);
});

test('a trip is watched again after a reconnection, until its last watcher leaves', async () => {
  const phone = await signedInPhone('rider1');
  const [first, second] = [phone.sync.live.watchTrip('t'), phone.sync.live.watchTrip('t')];
  phone.server.socket.close(1006);
  await phone.timers.pass(500);
  first();
  await settle();
  expect([said(phone, 'watch').length, said(phone, 'unwatch').length]).toEqual([2, 0]);
  second();
  await settle();
  expect(said(phone, 'unwatch')).toEqual([{ type: 'unwatch', tripId: 't' }]);
});

test('coming back to the screen replaces a socket that the phone slept through', async () => {
  const phone = await signedInPhone('rider1');
  phone.foreground.setState(false);
  phone.foreground.setState(true);
  await settle();
  expect(said(phone, 'hello')).toHaveLength(1);

  phone.foreground.setState(false);
  phone.timers.sleep(60_000);
  phone.foreground.setState(true);
  await settle();
  expect(said(phone, 'hello')).toHaveLength(2);
});

test('a session that the server ends signs the app out and is not tried again', async () => {
  const phone = await signedInPhone('rider1');
  phone.server.socket.close(closeCodes.signedOut);
  await phone.timers.pass(60_000);
  expect(phone.sync.session.state.getState().user).toBeNull();
  expect(phone.tokens.token).toBeNull();
  expect(phone.sync.live.state.getState().isReconnecting).toBe(false);
  expect(said(phone, 'hello')).toHaveLength(1);
});

test('a new role takes effect without signing in again', async () => {
  const { sync, server, timers } = await signedInPhone('rider1');
  server.answers['GET /v1/me'] = () => ({ id: 'rider1', role: 'driver' });
  server.socket.close(closeCodes.accountChanged);
  await timers.pass(500);
  expect(sync.session.state.getState().user.role).toBe('driver');
  expect(sync.live.state.getState().isOpen).toBe(true);
});
