import { signedInPhone } from '@resort-taxi/test/phone/phone.ts';
import { sampleTrip } from '@resort-taxi/test/phone/sample-trip.ts';
import { expect, test } from 'vitest';

const MINUTE = 60_000;
const HOUR = 60 * MINUTE;
const error = (phone) => phone.sync.clock.now() - phone.timers.trueTime();

test.each([HOUR, -HOUR])('a phone whose clock is %d ms off keeps server time', async (off) => {
  const phone = await signedInPhone('driver1', { clockErrorMs: off });
  expect(error(phone)).toBe(0);

  phone.server.signal = 'down';
  await phone.restart(20 * MINUTE);
  expect(error(phone)).toBe(0);
});

test.each([
  [HOUR, true],
  [-HOUR, true],
  [HOUR, false],
  [-HOUR, false],
])('a jump of %d ms mid-trip with no signal adds no time (on screen: %s)', async (jump, shown) => {
  const phone = await signedInPhone();
  phone.server.queue({ type: 'trip_status', trip: sampleTrip({ status: 'in_progress' }) });
  phone.server.signal = 'down';
  phone.foreground.setState(shown);
  phone.timers.setClockBy(jump);
  await phone.timers.pass(5000);
  expect(error(phone)).toBe(0);

  await phone.restart(MINUTE);
  expect(error(phone)).toBe(0);
});

test('time asleep counts, though the monotonic clock stood still', async () => {
  const phone = await signedInPhone('rider1');
  phone.server.signal = 'down';
  phone.foreground.setState(false);
  phone.timers.sleep(8 * HOUR);
  phone.foreground.setState(true);
  expect(error(phone)).toBe(0);
});

test('a locked phone’s naps between fixes count toward the trip', async () => {
  const phone = await signedInPhone();
  phone.server.queue({ type: 'trip_status', trip: sampleTrip({ status: 'in_progress' }) });
  phone.server.signal = 'down';
  phone.foreground.setState(false);
  for (let fix = 0; fix < 120; fix++) {
    phone.timers.sleep(4900);
    await phone.timers.pass(100);
    expect(error(phone)).toBe(0);
  }
});

test('a heartbeat that was held up does not set time back', async () => {
  const phone = await signedInPhone();
  const sent = new Date(phone.timers.trueTime()).toISOString();
  await phone.timers.pass(7000);
  phone.server.tell({ type: 'heartbeat', now: sent });
  expect(error(phone)).toBe(0);
});

test('a clock set back while the app was closed does not undo time', async () => {
  const phone = await signedInPhone();
  const before = phone.sync.clock.now();
  phone.server.signal = 'down';
  phone.sync.stop();
  phone.timers.setClockBy(-HOUR);
  await phone.restart(MINUTE);
  expect(phone.sync.clock.now()).toBe(before);
});
