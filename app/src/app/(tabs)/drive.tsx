export { DriveScreen as default } from '../../driver/drive-screen.tsx';
