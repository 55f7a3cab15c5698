export { BookingScreen as default } from '../../../../agent/bookings/booking-screen.tsx';
