export { TripSearchScreen as default } from '../../../agent/trips/trip-search-screen.tsx';
