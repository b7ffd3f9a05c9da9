/** React Native's setImmediate is a microtask, so it would not yield. */
export function waitForNextTask(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve));
}
