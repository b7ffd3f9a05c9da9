/** A browser closes its keyboard when the focus moves. */
export function dismissKeyboard(): void {}

/** A browser keeps the focused field above its keyboard. */
export function useKeyboardHeight(): number {
  return 0;
}
