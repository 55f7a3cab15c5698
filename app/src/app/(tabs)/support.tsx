export { ThreadListScreen as default } from '../../support/thread-list-screen.tsx';
