export function getServerUrl(): string {
  return window.location.origin;
}
