export { BookingsScreen as default } from '../../../agent/bookings/bookings-screen.tsx';
