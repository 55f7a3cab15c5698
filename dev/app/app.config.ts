import type { ExpoConfig } from 'expo/config';

const routerOptions = { asyncRoutes: { web: true }, sitemap: false };

const config: ExpoConfig = {
  name: 'Resort Taxi',
  slug: 'resort-taxi-dev',
  scheme: 'resort-taxi-dev',
  platforms: ['ios', 'android', 'web'],
  userInterfaceStyle: 'automatic',
  web: { output: 'single', favicon: '../../app/assets/icons/splash.png' },
  plugins: [['expo-router', routerOptions]],
  // The plugin sets this too, but `expo start` builds its web bundle URL without running plugins.
  extra: { router: routerOptions },
};

export default config;
