/** React Native's setImmediate is a microtask, and its timers wait for the next frame. */
export function waitForNextTask(): Promise<void> {
  return new Promise((resolve) => requestIdleCallback(() => resolve()));
}
