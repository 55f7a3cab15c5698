export { DriversScreen as default } from '../../../agent/drivers/drivers-screen.tsx';
