/** Leaves out the message, which may quote patient data, even where a line of it looks like a frame. */
export function listStackFrames({
  stack,
  message,
}: Error): string[] | undefined {
  return stack?.replace(message, '').match(/(?<=^ {4}at ).+/gm) ?? undefined;
}
