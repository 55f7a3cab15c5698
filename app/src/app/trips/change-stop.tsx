export { ChangeStopScreen as default } from '../../rider/change-stop/change-stop-screen.tsx';
