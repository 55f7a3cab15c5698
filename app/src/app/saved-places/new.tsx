export { NewSavedPlaceScreen as default } from '../../rider/saved-places/saved-place-screen.tsx';
