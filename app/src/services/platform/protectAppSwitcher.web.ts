/** A page has no control over the browser's tab previews. */
export function protectAppSwitcher(): void {}
