import { createNotifications } from '@resort-taxi/app/device/notifications/device-notifications.tsx';
import { tray } from 'expo-notifications';
import { Platform } from 'react-native';

const alert = {
  title: 'Your cab has arrived',
  body: 'ABC 123',
  href: '/trips/t',
  channel: 'trips',
};
const push = { identifier: 'push', content: { data: { seq: 7, href: alert.href } } };
let notifications;

beforeEach(async () => {
  Object.assign(tray, { isAllowed: false, showing: [], lastTap: null });
  notifications = createNotifications();
  await notifications.askPermission();
});

test('an alert is raised on its channel, and its late push is not', async () => {
  await notifications.show(alert, 7);
  await tray.receive(push);
  expect(tray.showing).toMatchObject([{ request: { trigger: { channelId: 'trips' } } }]);
  expect([...tray.channels]).toEqual(
    Platform.OS === 'android' ? ['offers', 'trips', 'messages', 'emergencies'] : [],
  );
});

test.each([false, true])('a push is not raised again (app asleep: %s)', async (isAppAsleep) => {
  await tray.receive(push, { isAppAsleep });
  await notifications.show(alert, 7);
  await notifications.show(alert, 8);
  expect(tray.showing.map(({ request }) => request.content.data.seq)).toEqual([7, 8]);
});

test('a tap that launched the app opens its screen once, and is not raised again', async () => {
  await tray.receive(push, { isAppAsleep: true });
  tray.tap();
  const opened = [];
  notifications.onOpen((href) => opened.push(href))();
  notifications.onOpen((href) => opened.push(href))();
  await notifications.show(alert, 7);
  expect(opened).toEqual(['/trips/t']);
  expect(tray.showing).toEqual([]);
});
