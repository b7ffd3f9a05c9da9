/** A browser's back button belongs to its history. */
export function useBackButton(): void {}
