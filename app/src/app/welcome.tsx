export { WelcomeScreen as default } from '../account/welcome-screen.tsx';
