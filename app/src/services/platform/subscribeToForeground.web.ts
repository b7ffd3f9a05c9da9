/** Calls `listener` when the user leaves, closes or returns to this window. */
export function subscribeToForeground(
  listener: (isInForeground: boolean) => void,
): () => void {
  const controller = new AbortController();
  const options = { signal: controller.signal };
  for (const eventName of ['blur', 'beforeunload', 'pagehide', 'focus']) {
    window.addEventListener(
      eventName,
      () => listener(eventName === 'focus'),
      options,
    );
  }
  document.addEventListener(
    'visibilitychange',
    () => listener(!document.hidden),
    options,
  );
  return () => controller.abort();
}
