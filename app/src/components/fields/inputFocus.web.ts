import type { InputElement, SelectionProps } from './types.ts';

export function focusInput(input: InputElement): void {
  input.focus();
  if (input instanceof HTMLInputElement) input.select();
  else if (input instanceof HTMLTextAreaElement)
    input.selectionStart = input.value.length;
}

/** With a mouse there is none, and a blur would only lose the focus. */
export function closeOnScreenKeyboard(input: InputElement): void {
  if (matchMedia('(pointer: coarse)').matches) input.blur();
}

/**
 * react-native-web selects in a timer. On a busy page that fires after the
 * first keys, which the next key then replaces.
 */
export function buildSelectionProps({
  selectTextOnFocus,
  onFocus,
}: SelectionProps): SelectionProps {
  return {
    selectTextOnFocus: false,
    onFocus(event) {
      if (selectTextOnFocus && event.target instanceof HTMLInputElement)
        event.target.select();
      onFocus?.(event);
    },
  };
}
