export { BookingScreen as default } from '../rider/booking/booking-screen.tsx';
