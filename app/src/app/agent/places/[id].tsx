export { PlaceScreen as default } from '../../../agent/places/place-screen.tsx';
