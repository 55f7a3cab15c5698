/** The system's side of expo-notifications, as its documentation describes it. */
export const tray = {
  isAllowed: false,
  channels: new Set(),
  showing: [],
  handler: undefined,
  lastTap: null,
  onTap: undefined,
  /** An app on screen is asked whether to show it. Otherwise the system just does. */
  async receive(request, { isAppAsleep = false } = {}) {
    const notification = { request };
    if (isAppAsleep || (await tray.handler.handleNotification(notification)).shouldShowBanner) {
      tray.showing.push(notification);
    }
  },
  tap() {
    tray.lastTap = { notification: tray.showing.pop() };
    tray.onTap?.(tray.lastTap);
  },
};

export const AndroidImportance = { HIGH: 6, MAX: 7 };
export const setNotificationChannelAsync = async (id) => tray.channels.add(id);
export const setNotificationHandler = (handler) => (tray.handler = handler);
export const getPermissionsAsync = async () => ({ granted: tray.isAllowed, canAskAgain: true });
export const requestPermissionsAsync = async () => ({ granted: (tray.isAllowed = true) });
export const scheduleNotificationAsync = (request) => tray.receive(request);
export const getPresentedNotificationsAsync = async () => tray.showing;
export const dismissAllNotificationsAsync = async () => (tray.showing = []);
export const getLastNotificationResponse = () => tray.lastTap;
export const clearLastNotificationResponse = () => (tray.lastTap = null);
export const getExpoPushTokenAsync = async () => ({ data: 'ExponentPushToken[test]' });

export function addNotificationResponseReceivedListener(listener) {
  tray.onTap = listener;
  return { remove: () => (tray.onTap = undefined) };
}
