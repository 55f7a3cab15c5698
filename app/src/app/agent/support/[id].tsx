export { ThreadPane as default } from '../../../agent/support/thread-pane.tsx';
