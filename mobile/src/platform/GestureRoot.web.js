// Leaves the gesture and animation libraries out of the web's first load.
export { View as GestureRoot } from 'react-native';
