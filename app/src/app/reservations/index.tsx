export { ReservationsScreen as default } from '../../rider/reservations/reservations-screen.tsx';
