export { NoThreadPane as default } from '../../../agent/support/no-thread-pane.tsx';
