/** Logged by Chromium's software renderer, not by the app. */
const RENDERER_WARNING = /GL Driver Message|software WebGL/;
/** Chromium logs every 4xx response, including those that the app handles. */
const API_CLIENT_ERROR = /responded with a status of 4\d\d.*\/v1\//;
/** Chromium warns when the app closes a socket in mid-handshake, as a sign-out may. */
const CANCELLED_HANDSHAKE = /WebSocket is closed before the connection is established/;

/** Collects console errors, console warnings and uncaught exceptions from pages. */
export function createConsoleMonitor() {
  const messages = [];
  const allowedPatterns = [RENDERER_WARNING, API_CLIENT_ERROR, CANCELLED_HANDSHAKE];
  return {
    watchPage(page) {
      page.on('pageerror', (error) => messages.push(String(error.stack)));
      page.on('console', (message) => {
        if (!['error', 'warning'].includes(message.type())) return;
        messages.push(`${message.text()} (${message.location().url})`);
      });
    },
    /** For a test that causes errors on purpose, such as by going offline. */
    allowMessage: (pattern) => allowedPatterns.push(pattern),
    getUnexpectedMessages: () =>
      messages.filter((message) => !allowedPatterns.some((pattern) => pattern.test(message))),
  };
}
