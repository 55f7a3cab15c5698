export { InboxLayout as default } from '../../../agent/support/inbox-layout.tsx';
