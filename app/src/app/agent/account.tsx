export { AgentAccountScreen as default } from '../../agent/shell/agent-account-screen.tsx';
