export { RatesScreen as default } from '../rider/rates/rates-screen.tsx';
