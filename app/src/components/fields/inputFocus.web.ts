import type { InputElement } from './types.ts';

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
