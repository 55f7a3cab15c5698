export { CrashScreen as ErrorBoundary } from '../navigation/crash-screen.tsx';
export { RootLayout as default } from '../navigation/root-layout.tsx';
