// React Native reports no hardware key combinations.

export const SHORTCUT_LABEL: string | null = null;

export function subscribeToSearchShortcut(_listener: () => void): () => void {
  return () => undefined;
}
