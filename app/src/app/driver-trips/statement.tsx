export { StatementScreen as default } from '../../driver/statement/statement-screen.tsx';
