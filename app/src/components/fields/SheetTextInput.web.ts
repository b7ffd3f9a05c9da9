// The browser moves a focused field above the keyboard itself, and
// BottomSheetTextInput throws there.
export { TextInput as SheetTextInput } from 'react-native';
