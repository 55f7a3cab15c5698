export { SharedTripScreen as default } from '../../share/shared-trip-screen.tsx';
