export { View as DialogView } from 'react-native';
