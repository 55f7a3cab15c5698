export { HomeScreen as default } from '../../rider/home/home-screen.tsx';
