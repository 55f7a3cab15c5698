export { EditBookingScreen as default } from '../../../../agent/bookings/form-screens.tsx';
