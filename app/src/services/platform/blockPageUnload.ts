/** A phone app has no page to unload. */
export function blockPageUnload(): () => void {
  return () => undefined;
}
