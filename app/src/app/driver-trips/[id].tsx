export { PastTripScreen as default } from '../../driver/past-trip-screen.tsx';
