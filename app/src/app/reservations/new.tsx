export { NewReservationScreen as default } from '../../rider/reservations/reservation-form-screens.tsx';
