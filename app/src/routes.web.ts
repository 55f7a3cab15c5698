// Lazy, so that a rider's browser never fetches the driver's or the agent's screens.
export const routes = require.context('./app', true, /\.tsx$/, 'lazy');
