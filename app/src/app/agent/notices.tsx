export { NoticesScreen as default } from '../../agent/notices/notices-screen.tsx';
