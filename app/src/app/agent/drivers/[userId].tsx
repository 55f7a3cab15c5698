export { DriverScreen as default } from '../../../agent/drivers/driver-screen.tsx';
