export { ImportScreen as default } from '../../../agent/places/import/import-screen.tsx';
