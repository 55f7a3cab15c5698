export { PlacesScreen as default } from '../../../agent/places/places-screen.tsx';
