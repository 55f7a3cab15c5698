// Lazy in an export, so that a rider's browser never fetches the driver's or the agent's screens.
// The mode must match the router's `asyncRoutes`, which `expo start` disables for single-page apps.
export const routes =
  process.env.NODE_ENV === 'production'
    ? require.context('./app', true, /\.tsx$/, 'lazy')
    : require.context('./app', true, /\.tsx$/, 'sync');
