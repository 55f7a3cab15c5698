export { AgentLayout as default } from '../../agent/shell/agent-layout.tsx';
