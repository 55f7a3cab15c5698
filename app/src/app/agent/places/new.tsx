export { NewPlaceScreen as default } from '../../../agent/places/place-screen.tsx';
