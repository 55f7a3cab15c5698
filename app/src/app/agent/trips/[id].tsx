export { TripDetailScreen as default } from '../../../agent/trips/trip-detail-screen.tsx';
