export { ReservationScreen as default } from '../../../rider/reservations/reservation-screen.tsx';
