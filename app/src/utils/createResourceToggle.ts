/** Returns a function that acquires or releases one resource. Repeating a state does nothing. */
export function createResourceToggle(
  acquireResource: () => () => void,
): (isNeeded: boolean) => void {
  let releaseResource: (() => void) | undefined;
  return (isNeeded) => {
    if (isNeeded) {
      releaseResource ??= acquireResource();
    } else {
      releaseResource?.();
      releaseResource = undefined;
    }
  };
}
