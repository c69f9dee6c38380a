// A browser has its own gestures, and the library would bring Reanimated into the page with it.
export { View as GestureRoot } from 'react-native';
