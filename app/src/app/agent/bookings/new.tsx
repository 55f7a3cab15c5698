export { NewBookingScreen as default } from '../../../agent/bookings/form-screens.tsx';
