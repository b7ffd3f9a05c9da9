import {
  createContext,
  use,
  type ComponentPropsWithRef,
  type ReactNode,
} from 'react';
import { Platform, StyleSheet, TextInput } from 'react-native';
import { useTheme } from '../../constants/theme.ts';
import { recordUserActivity } from '../../services/session/userActivity.ts';
import { applyBrowserFontScale } from '../applyBrowserFontScale.ts';
import { buildSelectionProps } from './inputFocus';
import { SheetTextInput } from './SheetTextInput';

export const IsInSheetContext = createContext(false);

export type BaseTextInputProps = ComponentPropsWithRef<typeof TextInput>;

/** A themed input without a frame. Inside a bottom sheet, it lifts the sheet above the keyboard. */
export function BaseTextInput({
  style,
  onChangeText,
  ...props
}: BaseTextInputProps): ReactNode {
  const theme = useTheme();
  const Input = (
    use(IsInSheetContext) ? SheetTextInput : TextInput
  ) as typeof TextInput;
  return (
    <Input
      placeholderTextColor={theme.text.muted}
      cursorColor={theme.fills.accent}
      keyboardAppearance={theme.isDark ? 'dark' : 'light'}
      autoComplete="off"
      // On a phone the blur closes the keyboard; in a browser it would only lose the focus.
      blurOnSubmit={Platform.OS === 'web' ? false : undefined}
      onChangeText={(text) => {
        recordUserActivity();
        onChangeText?.(text);
      }}
      style={applyBrowserFontScale([
        styles.input,
        { color: theme.text.primary },
        style,
      ])}
      {...props}
      {...buildSelectionProps(props)}
    />
  );
}

const styles = StyleSheet.create({
  // Below 16, Safari on iOS zooms the page when the field takes the focus.
  input: {
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    padding: 0,
    fontSize: 16,
  },
});
