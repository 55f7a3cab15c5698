export { DriverTripsScreen as default } from '../../driver/driver-trips-screen.tsx';
