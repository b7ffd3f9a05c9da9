/** A phone's system moves the keyboard focus itself. */
export function focusAdjacentRadio(_event: unknown): void {}
