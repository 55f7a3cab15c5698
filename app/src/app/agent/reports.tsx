export { ReportsScreen as default } from '../../agent/reports/reports-screen.tsx';
