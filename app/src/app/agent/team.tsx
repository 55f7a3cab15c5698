export { TeamScreen as default } from '../../agent/staff/team-screen.tsx';
