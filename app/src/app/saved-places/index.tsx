export { SavedPlacesScreen as default } from '../../rider/saved-places/saved-places-screen.tsx';
