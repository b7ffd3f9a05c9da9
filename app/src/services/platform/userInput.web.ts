// Not `scroll`, which the app causes too.
const INPUT_EVENT_TYPES = [
  'pointerdown',
  'pointermove',
  'click',
  'wheel',
  'keydown',
  'input',
];

/** Listens in the capture phase, so that no control can hide an event. */
export function subscribeToUserInput(listener: () => void): () => void {
  const controller = new AbortController();
  for (const type of INPUT_EVENT_TYPES) {
    window.addEventListener(type, listener, {
      capture: true,
      passive: true,
      signal: controller.signal,
    });
  }
  return () => controller.abort();
}
