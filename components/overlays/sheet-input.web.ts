/** `BottomSheetTextInput` throws in a browser when it loses the focus. */
export { TextInput as SheetInput } from 'react-native';
