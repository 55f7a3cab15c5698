// The web's sheet follows the pointer by itself, which keeps the gesture library out of its script.
export { View as GestureRoot } from 'react-native';
