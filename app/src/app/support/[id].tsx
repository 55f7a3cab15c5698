export { ThreadScreen as default } from '../../support/thread-screen.tsx';
