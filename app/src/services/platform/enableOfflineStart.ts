/** A phone app starts from its installed bundle. */
export function enableOfflineStart(): void {}
