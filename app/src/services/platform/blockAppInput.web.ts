/**
 * Keeps events from a hidden app's shortcuts on `document` and `window`. The
 * returned function undoes that and returns the focus to where it was.
 */
export function blockAppInput(): () => void {
  const focusedElement = document.activeElement;
  const controller = new AbortController();
  for (const type of ['keydown', 'paste', 'dragover', 'drop']) {
    document.documentElement.addEventListener(
      type,
      (event) => event.stopPropagation(),
      { signal: controller.signal },
    );
  }
  // A full-screen element is drawn above every other.
  if (document.fullscreenElement) void document.exitFullscreen();
  return () => {
    controller.abort();
    // The app is inert until React has rendered.
    requestAnimationFrame(() => {
      if (focusedElement instanceof HTMLElement) {
        focusedElement.focus({ preventScroll: true });
      }
    });
  };
}
