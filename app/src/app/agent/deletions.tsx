export { DeletionsScreen as default } from '../../agent/deletions/deletions-screen.tsx';
