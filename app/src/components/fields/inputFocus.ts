import { dismissKeyboard } from '../../services/platform/keyboard';
import type { InputElement, InputState, SelectionProps } from './types.ts';

/** Typing then replaces a single line, as after Tab, and continues a multi-line text. */
export function focusInput(
  input: InputElement,
  { isMultiline, textLength }: InputState,
): void {
  input.focus();
  input.setSelection(isMultiline ? textLength : 0, textLength);
}

export const closeOnScreenKeyboard: (input: InputElement) => void =
  dismissKeyboard;

export function buildSelectionProps({
  selectTextOnFocus,
  onFocus,
}: SelectionProps): SelectionProps {
  return { selectTextOnFocus, onFocus };
}
