export { TripScreen as default } from '../../rider/trip/trip-screen.tsx';
