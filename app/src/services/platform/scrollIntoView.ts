/** Keeps a selection made with the arrow keys visible. A phone has none. */
export function scrollIntoView(_view: unknown): void {}
