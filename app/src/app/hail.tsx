export { HailScreen as default } from '../driver/hail/hail-screen.tsx';
