// The address bar keeps the requested page, and React Navigation reads it there.

export function trackIncomingLinks(): () => void {
  return () => undefined;
}

export function getRequestedUrl(): Promise<string | null> {
  return Promise.resolve(window.location.href);
}

export function resetLocation(): void {
  window.history.replaceState(null, '', '/app/');
}
