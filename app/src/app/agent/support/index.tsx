import { createLazyScreen } from '../../../agent/lazy-screen.ts';

export default createLazyScreen('InboxScreen');
