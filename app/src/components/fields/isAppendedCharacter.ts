/** A mask applies only to typing at the end: anywhere else, it would move the caret. */
export function isAppendedCharacter(
  previousText: string,
  text: string,
): boolean {
  return text !== '' && text.slice(0, -1) === previousText;
}
