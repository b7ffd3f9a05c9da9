/** Makes the browser ask before closing or reloading, until the returned function is called. */
export function blockPageUnload(): () => void {
  const preventUnload = (event: Event): void => event.preventDefault();
  window.addEventListener('beforeunload', preventUnload);
  return () => window.removeEventListener('beforeunload', preventUnload);
}
