export { HistoryScreen as default } from '../../rider/history/history-screen.tsx';
