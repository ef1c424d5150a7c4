// The sheet's own input throws on blur in a browser, where no keyboard needs avoiding.
export { TextInput as SheetInput } from 'react-native';
