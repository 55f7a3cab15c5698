export { SavedPlaceScreen as default } from '../../rider/saved-places/saved-place-screen.tsx';
