import type { StateStorage } from 'zustand/middleware';

// The token may outlive the tab, because the server locks an idle session.
export const secureStorage: StateStorage = localStorage;
