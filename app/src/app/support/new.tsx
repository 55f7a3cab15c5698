export { NewThreadScreen as default } from '../../support/new-thread-screen.tsx';
