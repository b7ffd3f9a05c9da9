// A page belongs to the server that sent it, and the browser separates storage by origin.

export const canChangeServer: boolean = false;

export function restoreServerUrl(): Promise<void> {
  return Promise.resolve();
}

export function saveServerUrl(url: string): Promise<void> {
  return Promise.reject(new Error(`a page can't change its server to ${url}`));
}

export function getServerUrl(): string {
  return window.location.origin;
}

export const useServerUrl: () => string | null = getServerUrl;

export function observeServerUrl(listener: (url: string) => void): void {
  listener(getServerUrl());
}

export function getStorageKeySuffix(): string {
  return '';
}
