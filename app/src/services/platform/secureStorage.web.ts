import type { StateStorage } from 'zustand/middleware';

// The token may outlive the tab, because the server locks an idle session.
export const secureStorage: StateStorage = localStorage;

/** Survives a reload, and ends with the tab. */
export const windowStorage: StateStorage = sessionStorage;

/** Calls `listener` when another window may have changed `key` in `secureStorage`. */
export function subscribeToOtherWindows(
  key: string,
  listener: () => void,
): void {
  window.addEventListener('storage', (event) => {
    // The key is null when the whole storage was cleared.
    if ((event.key ?? key) === key) listener();
  });
  // A page in the back/forward cache receives no storage events.
  window.addEventListener('pageshow', (event) => {
    if (event.persisted) listener();
  });
}
