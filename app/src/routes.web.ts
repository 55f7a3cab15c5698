type RouteContext = ReturnType<typeof require.context>;

/** Loads a route from `entryRoutes` if it is there, and otherwise from `lazyRoutes`. */
function combineRoutes(entryRoutes: RouteContext, lazyRoutes: RouteContext): RouteContext {
  const loadRoute = (file: string): unknown =>
    entryRoutes.keys().includes(file) ? entryRoutes(file) : lazyRoutes(file);
  return Object.assign(loadRoute, lazyRoutes);
}

// An export fetches most screens on first use. The routes up to booking are in its entry script,
// since each lazy level would cost a first ride a round trip, and so are the agent's route files,
// which are lazy by themselves. `expo start` disables `asyncRoutes` for single-page apps.
export const routes =
  process.env.NODE_ENV === 'production'
    ? combineRoutes(
        require.context(
          './app',
          true,
          /^\.\/(_layout|index|sign-in|book|\(tabs\)\/(_layout|ride)|agent\/.+)\.tsx$/,
          'sync',
        ),
        require.context('./app', true, /\.tsx$/, 'lazy'),
      )
    : require.context('./app', true, /\.tsx$/, 'sync');
